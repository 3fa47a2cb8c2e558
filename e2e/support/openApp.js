import { PLACES } from '../../test-support/samples.js';
import { PATIENCE_MS } from '../../test-support/waitFor.js';

const saved = (name, state) => ({ name, value: JSON.stringify({ state, version: 1 }) });

function savedOnPhone({ rider, language }) {
  return [
    ...(rider ? [{ name: 'session.v1', value: rider.token }, saved('rider.session', { user: rider.user })] : []),
    ...(language ? [saved('device.preferences', { language })] : []),
  ];
}

// Runs in the page. The app sizes text in rem, so this is what a browser's text size setting does.
function enlargeText(scale) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`html { font-size: ${scale * 100}% }`);
  document.adoptedStyleSheets = [sheet];
}

/**
 * The app at `url` in a phone-sized page, signed in if given a `rider`. A null `position` denies location.
 * `before(page)` runs ahead of loading. Page errors and calls to any other host go to `onFault`; the latter are blocked.
 */
export async function openApp(browser, options) {
  const { url, rider, language, position = PLACES.mumbaiAirport, textScale, before, onFault, ...more } = options;
  const { origin, host } = new URL(url);
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    storageState: { cookies: [], origins: [{ origin, localStorage: savedOnPhone({ rider, language }) }] },
    ...(position && { geolocation: { latitude: position.lat, longitude: position.lng } }),
    ...more,
    permissions: [...(position ? ['geolocation'] : []), ...(more.permissions ?? [])],
  });
  context.setDefaultTimeout(PATIENCE_MS);
  await context.route(
    (address) => address.protocol.startsWith('http') && address.host !== host,
    (route) => {
      onFault(`The page called an outside host: ${route.request().url()}`);
      return route.abort();
    },
  );

  const page = await context.newPage();
  page.on('pageerror', (error) => onFault(`The page threw: ${error.stack ?? error}`));
  // React reports a fault caught by an error boundary only to the console.
  page.on('console', (message) => {
    if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) onFault(`The page logged: ${message.text()}`);
  });
  page.on('websocket', (socket) => {
    if (new URL(socket.url()).host !== host) onFault(`The page opened a socket to an outside host: ${socket.url()}`);
  });
  if (textScale) await page.addInitScript(enlargeText, textScale);
  await before?.(page);
  await page.goto(url);
  return page;
}
