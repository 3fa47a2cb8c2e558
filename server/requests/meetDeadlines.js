import { opensToAllAt, warnsRiderAt } from '../../core/schedule.js';
import { deadlineOf, hasRunOut } from '../bookings/phases.js';
import { lockBooking } from '../bookings/queries.js';
import { changeBooking } from '../bookings/records.js';
import { textRider } from '../bookings/texts.js';
import { endUnserved } from './endUnserved.js';
import { withClaimants } from './inviting.js';
import { listOverdueIds } from './queries.js';

const BATCH = 50;

async function giveUp(services, tx, booking, now) {
  await endUnserved(tx, booking, { status: 'no_driver' }, now);
  if (booking.mode === 'later') textRider(services, tx, booking, 'ride_failed');
}

function lookForDriver(services, tx, booking, now) {
  const pickupAt = Date.parse(booking.scheduledAt);
  const changes = { offered: true, held: booking.internal.held && now < opensToAllAt(pickupAt) };
  if (now >= warnsRiderAt(pickupAt)) changes.textsSent = textRider(services, tx, booking, 'ride_not_taken');
  changeBooking(tx, booking, withClaimants(services.presence, booking, changes));
}

async function moveOn(services, tx, id) {
  const booking = await lockBooking(tx, { id });
  const now = services.clock.now();
  // Another server, or the rider, may have got there first.
  if ((deadlineOf(booking) ?? Infinity) > now) return;
  await (hasRunOut(booking, now) ? giveUp : lookForDriver)(services, tx, booking, now);
}

/** Takes bookings made ahead through their steps as their time comes, and ends requests that no driver took. */
export async function meetDeadlines(services) {
  const { db, clock } = services;
  let ids;
  do {
    ids = await listOverdueIds(db, { now: clock.now(), limit: BATCH });
    await Promise.all(ids.map((id) => db.write((tx) => moveOn(services, tx, id))));
  } while (ids.length === BATCH);
}
