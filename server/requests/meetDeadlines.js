import { deadlineOf, requestClosesAt } from '../bookings/phases.js';
import { listOverdueIds, lockBooking } from '../bookings/queries.js';
import { changeBooking } from '../bookings/records.js';
import { endUnserved } from './endUnserved.js';
import { withNearbyDrivers } from './inviteNearbyDrivers.js';

const BATCH = 100;

/** The changes that open a booking made ahead to drivers' claims. */
export const openedToClaims = (presence, booking) =>
  withNearbyDrivers(presence, { ...booking, internal: { ...booking.internal, offered: true } });

async function moveOn({ clock, presence }, tx, id) {
  const booking = await lockBooking(tx, { id });
  const now = clock.now();
  // Another server, or the rider, may have got there first.
  if ((deadlineOf(booking) ?? Infinity) > now) return;
  if (Date.parse(requestClosesAt(booking)) <= now) await endUnserved(tx, booking, { status: 'no_driver' }, now);
  else changeBooking(tx, booking, openedToClaims(presence, booking));
}

/** Offers bookings made ahead to dispatch when their time comes, and ends requests that no driver took. */
export async function meetDeadlines(services) {
  const { db, clock } = services;
  let ids;
  do {
    ids = await listOverdueIds(db, { now: clock.now(), limit: BATCH });
    await Promise.all(ids.map((id) => db.write((tx) => moveOn(services, tx, id))));
  } while (ids.length === BATCH);
}
