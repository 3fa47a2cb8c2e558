import { canMove } from '../../core/bookingStates.js';
import { finalFareLines, totalOf } from '../../core/fares.js';
import { amountsFor } from '../bookings/agreeTerms.js';
import { changeBooking } from '../bookings/records.js';
import { billTrip } from '../payments/billTrip.js';
import { refuse, refuseMissing } from '../Refusal.js';
import { endUnserved } from '../requests/endUnserved.js';
import { openedToClaims } from '../requests/meetDeadlines.js';
import { isoTime } from '../stamps.js';

function complete(services, tx, booking, { distanceM, durationS, routeChanged }) {
  const meter = {
    distanceM: Math.round(distanceM ?? refuseMissing('distanceM')),
    durationS: Math.round(durationS ?? refuseMissing('durationS')),
  };
  const { tariff } = booking.fares[0];
  const fareLines = finalFareLines({ tariff, route: booking, agreedFare: booking.quotedFare, meter, routeChanged });
  const finalFare = totalOf(fareLines);
  return billTrip(services, tx, booking, {
    status: 'completed',
    endedAt: isoTime(services.clock.now()),
    meter,
    fareLines,
    finalFare,
    ...amountsFor(finalFare, booking.promo),
  });
}

function dropOut({ clock, presence }, tx, booking) {
  if (booking.mode === 'now')
    return endUnserved(tx, booking, { status: 'cancelled', cancelledBy: 'driver' }, clock.now());
  const unassigned = { status: 'confirmed', driverId: null, driver: null, assignedAt: null };
  return changeBooking(tx, booking, { ...unassigned, ...openedToClaims(presence, booking) });
}

const MOVES = {
  arriving: (_, tx, booking) => changeBooking(tx, booking, { status: 'arriving' }),
  on_trip: ({ clock }, tx, booking) =>
    changeBooking(tx, booking, { status: 'on_trip', startedAt: isoTime(clock.now()) }),
  completed: complete,
  cancelled: dropOut,
};

export const REPORTED_STATUSES = Object.keys(MOVES);

export function reportStatus(services, tx, booking, report) {
  if (booking.driverId !== report.driverId) refuse('INVALID_STATE', { message: 'This booking is not that driver’s.' });
  if (booking.status === report.status) return booking;
  if (!canMove(booking.status, report.status)) refuse('INVALID_STATE');
  return MOVES[report.status](services, tx, booking, report);
}
