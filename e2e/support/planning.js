import { waitFor } from '../../test-support/waitFor.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const alert = (page, text) => page.getByRole('alert').filter({ hasText: text });
export const placeRows = (page) => page.getByRole('button').and(page.getByTestId('place'));

const CLASS_NAMES = { hatchback: 'Hatchback', sedan: 'Sedan', suv: 'SUV' };

export const classCard = (page, carClass, role = 'checkbox') =>
  page.getByRole(role, { name: new RegExp(`^${CLASS_NAMES[carClass]},`) });

export const fareDetailsButton = (page, carClass) => button(page, `${CLASS_NAMES[carClass]} fare details`);

/** Opens Home for a new rider, and waits until it knows the pickup, if it can. */
export async function openHome({ server, open }, options) {
  const rider = await server.signIn({ name: 'Asha Rao' });
  const page = await open({ rider, ...options });
  if (options?.position === undefined) await page.getByRole('button', { name: /^(Pickup|पिकअप): / }).waitFor();
  return { rider, page };
}

/** Types in a field of the place search, and takes the first place whose name holds the text. */
export async function choosePlace(page, name, text) {
  await field(page, name).fill(text);
  await placeRows(page).filter({ hasText: text }).first().click();
}

export const timePart = (page, label, part) => page.getByRole('combobox', { name: `${label}: ${part}`, exact: true });

/** Sets any of the `Date`, `Hour` and `Minute` of a time field, by the captions in their lists. */
export async function pickTime(page, label, parts) {
  for (const [part, caption] of Object.entries(parts))
    await timePart(page, label, part).selectOption({ label: caption });
}

/** Waits until the map has stopped moving, and gives the boxes of the place names on it. */
export async function settledMapNames(page) {
  let previous;
  return waitFor(async () => {
    const boxes = await page.getByTestId('map-name').evaluateAll(async (names) => {
      for (let frame = 0; frame < 10; frame++) await new Promise(requestAnimationFrame);
      return names.map((name) => name.getBoundingClientRect().toJSON()).filter(({ width }) => width > 0);
    });
    const isStill = boxes.length > 0 && JSON.stringify(boxes) === previous;
    previous = JSON.stringify(boxes);
    return isStill && boxes;
  }, 'the map to settle');
}

/** The rider's open booking, once the server has one. */
export const openBookingOf = (rider) =>
  waitFor(async () => (await rider.get('/bookings', { scope: 'open' }))[0], 'a booking to be made');
