import { isRequested } from '../bookings/phases.js';
import { lockBooking } from '../bookings/queries.js';
import { changeBooking } from '../bookings/records.js';
import { createRota } from '../jobs/createRota.js';
import { listInvitations } from './queries.js';

const MAX_INVITED = 200;

function invitedNow(presence, { pickup, carClasses, internal }) {
  if (internal.held) return [internal.reservedDriverId];
  const nearest = carClasses.flatMap((carClass) => presence.nearestFree(pickup, carClass));
  return [...new Set([...internal.invited, ...nearest])].slice(0, MAX_INVITED);
}

/** The changes that add the nearest free drivers of each asked class to those already invited. */
export function withNearbyDrivers(presence, booking) {
  const invited = invitedNow(presence, booking);
  return { driversAsked: invited.length, internal: { ...booking.internal, invited } };
}

/** The changes that make these `internal` ones to a booking made ahead, and invite whoever may then claim it. */
export function withClaimants(presence, booking, changes) {
  const internal = { ...booking.internal, ...changes };
  return internal.offered ? withNearbyDrivers(presence, { ...booking, internal }) : { internal };
}

/** Gives the sweep that tells drivers who have come online, free or near of the requests that are still open. */
export function createInviting({ db, presence }) {
  const hasNewcomers = (request) => invitedNow(presence, request).length > request.internal.invited.length;

  const invite = ({ id }) =>
    db.write(async (tx) => {
      const booking = await lockBooking(tx, { id });
      if (isRequested(booking) && hasNewcomers(booking))
        changeBooking(tx, booking, withNearbyDrivers(presence, booking));
    });

  return createRota({
    pageSize: 100,
    pagesPerSweep: 20,
    listPage: (page) => listInvitations(db, page),
    visit: (requests) => Promise.all(requests.filter(hasNewcomers).map(invite)),
  });
}
