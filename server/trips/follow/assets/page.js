/* global document, DOMParser, location */

// The server writes the page; this only fetches it again while the trip lasts.
const EVERY_MS = 4000;
const PATIENCE_MS = 10_000;

async function fetchMain() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(PATIENCE_MS) });
  return new DOMParser().parseFromString(await response.text(), 'text/html').querySelector('main');
}

async function refresh() {
  const shown = document.querySelector('main[data-live]');
  if (!shown) return;
  if (!document.hidden) {
    const fresh = await fetchMain().catch(() => null);
    document.querySelector('[role=alert]').hidden = fresh !== null;
    if (fresh && !fresh.isEqualNode(shown)) shown.replaceWith(fresh);
  }
  setTimeout(refresh, EVERY_MS);
}

setTimeout(refresh, EVERY_MS);
