import assert from 'node:assert/strict';
import { MINUTE, movableClock } from '../test-support/movableClock.js';
import { confirmButton, skipAhead } from './support/auction.js';
import { browserTest } from './support/browserTest.js';
import {
  alert,
  button,
  choosePlace,
  heading,
  openBookingOf,
  openHome,
  pickTime,
  radio,
  timePart,
} from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';

// Los Angeles is still on the day before, and moves its clocks within the week.
const TEN_IN_INDIA = Date.parse('2031-03-05T10:00:00+05:30');
const PICKUP = 'Pickup time';
const RETURN = 'Return time';

const atTen = () => ({ server: { clock: movableClock({ startAt: TEN_IN_INDIA }) } });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const choice = (page, part, caption) =>
  timePart(page, PICKUP, part).getByRole('option', { name: caption, exact: true });

/** The phone is set to Los Angeles, and its clock is stopped 10 minutes fast. */
async function openLater(tools, { tripType, drop }) {
  const { rider, page } = await openHome(tools, {
    timezoneId: 'America/Los_Angeles',
    // Animations never end on a stopped clock.
    reducedMotion: 'reduce',
    before: (page) => page.addInitScript((now) => (Date.now = () => now), TEN_IN_INDIA + 10 * MINUTE),
  });
  await radio(page, tripType).click();
  await button(page, 'Book later').click();
  await choosePlace(page, 'Drop', drop);
  return { rider, page };
}

async function openSchedule(tools) {
  const opened = await openLater(tools, { tripType: 'Local', drop: 'Bandra' });
  await button(opened.page, 'Choose a time').click();
  await shown(opened.page, 'Wed, 5 Mar, 10:45 am').waitFor();
  return opened;
}

async function book({ page, rider }) {
  await button(page, 'Continue').click();
  await confirmButton(page).click();
  await heading(page, 'Trips').waitFor();
  return openBookingOf(rider);
}

browserTest(
  'acceptance check 2: Book later with a time 8 days ahead is refused, and the date is not selectable',
  async (tools) => {
    const { page } = await openSchedule(tools);
    assert.ok(await choice(page, 'Date', 'Wed, 12 Mar').isEnabled());
    assert.ok(await choice(page, 'Date', 'Thu, 13 Mar').isDisabled());

    await timePart(page, PICKUP, 'Date').press('End');
    await shown(page, 'Wed, 12 Mar, 10:00 am').waitFor();
    await timePart(page, PICKUP, 'Date').press('ArrowDown');
    await alert(page, 'The latest is Wed, 12 Mar, 10:00 am').waitFor();
    await shown(page, 'Wed, 12 Mar, 10:00 am').waitFor();
    await saveScreenshot(page, 'state too late');
  },
  atTen(),
);

browserTest(
  'at 10:00 in India on a phone set to Los Angeles, 10:29 is refused and 10:30 is booked',
  async (tools) => {
    const { page, rider } = await openSchedule(tools);
    assert.ok(await choice(page, 'Hour', '9 am').isDisabled());
    assert.ok(await choice(page, 'Minute', ':29').isDisabled());
    await pickTime(page, PICKUP, { Minute: ':30' });
    await shown(page, 'Wed, 5 Mar, 10:30 am').waitFor();

    assert.equal((await book({ page, rider })).scheduledAt, '2031-03-05T05:00:00.000Z');
  },
  atTen(),
);

browserTest(
  'at 10:00 in India on a phone set to Los Angeles, 7 days on at 10:00 is booked and 10:01 is refused',
  async (tools) => {
    const { page, rider } = await openSchedule(tools);
    await pickTime(page, PICKUP, { Date: 'Wed, 12 Mar' });
    await shown(page, 'Wed, 12 Mar, 10:00 am').waitFor();
    assert.ok(await choice(page, 'Minute', ':01').isDisabled());
    assert.ok(await choice(page, 'Hour', '11 am').isDisabled());

    assert.equal((await book({ page, rider })).scheduledAt, '2031-03-12T04:30:00.000Z');
  },
  atTen(),
);

browserTest(
  'a time that the clock overtakes while the screen is open is refused beside the field',
  async (tools) => {
    const { page } = await openSchedule(tools);
    await skipAhead(tools.server, page, 16 * MINUTE);
    await page.getByRole('group', { name: PICKUP }).getByText('Choose a time between 30 minutes and 7 days').waitFor();
    assert.ok(await button(page, 'Continue').isDisabled());

    await pickTime(page, PICKUP, { Minute: ':46' });
    await button(page, 'Continue').click();
    await confirmButton(page).waitFor();
  },
  atTen(),
);

browserTest(
  'a return is asked for after its start, and one too early is refused beside the field with the earliest time',
  async (tools) => {
    const { page, rider } = await openLater(tools, { tripType: 'Outstation', drop: 'Pune' });
    await radio(page, 'Return').click();
    assert.equal(await page.getByRole('group', { name: RETURN }).count(), 0);
    await button(page, 'Choose a time').click();

    await pickTime(page, RETURN, { Date: 'Fri, 7 Mar', Hour: '6 pm', Minute: ':00' });
    await pickTime(page, PICKUP, { Date: 'Fri, 7 Mar', Hour: '6 pm', Minute: ':00' });
    await page
      .getByRole('group', { name: RETURN })
      .getByText(/The earliest is Fri, 7 Mar, \d+:\d\d pm/)
      .waitFor();
    assert.ok(await button(page, 'Continue').isDisabled());
    await saveScreenshot(page, 'state return too early');

    await pickTime(page, RETURN, { Date: 'Sun, 9 Mar' });
    const { scheduledAt, returnAt } = await book({ page, rider });
    assert.deepEqual([scheduledAt, returnAt], ['2031-03-07T12:30:00.000Z', '2031-03-09T12:30:00.000Z']);
  },
  atTen(),
);
