import { isRequested } from '../bookings/phases.js';
import { listRequests, lockBooking } from '../bookings/queries.js';
import { changeBooking } from '../bookings/records.js';
import { NEWEST } from '../stamps.js';

const MAX_INVITED = 200;
const PAGE = 200;

/** The changes that add the nearest free drivers of each asked class to those already invited. */
export function withNearbyDrivers(presence, { pickup, carClasses, internal }) {
  const nearest = carClasses.flatMap((carClass) => presence.nearestFree(pickup, carClass));
  const invited = [...new Set([...internal.invited, ...nearest])].slice(0, MAX_INVITED);
  return { driversAsked: invited.length, internal: { ...internal, invited } };
}

/** Tells drivers who have come online, free or near of the requests that are still open. */
export async function inviteNearbyDrivers({ db, presence }) {
  function withNewcomers(booking) {
    const changes = withNearbyDrivers(presence, booking);
    return changes.driversAsked > booking.internal.invited.length ? changes : null;
  }

  const invite = ({ id }) =>
    db.write(async (tx) => {
      const booking = await lockBooking(tx, { id });
      const changes = isRequested(booking) && withNewcomers(booking);
      if (changes) changeBooking(tx, booking, changes);
    });

  let page = [];
  do {
    page = await listRequests(db, { before: page.at(-1)?.id ?? NEWEST, limit: PAGE });
    await Promise.all(page.filter(withNewcomers).map(invite));
  } while (page.length === PAGE);
}
