import { canMove } from '../../core/bookingStates.js';
import { billOf, finalFareLines } from '../../core/fares.js';
import { changeBooking } from '../bookings/records.js';
import { billTrip } from '../payments/billTrip.js';
import { refuse } from '../Refusal.js';
import { dropOut } from '../requests/dropOut.js';
import { isoTime } from '../stamps.js';
import { checkPin } from './checkPin.js';
import { readMeter } from './readMeter.js';

async function start(services, tx, booking, { pin }) {
  const wrongPin = await checkPin(services, tx, booking, pin);
  const startedAt = isoTime(services.clock.now());
  return wrongPin ?? changeBooking(tx, booking, { status: 'on_trip', startedAt, startPin: null });
}

function complete(services, tx, booking, report) {
  const now = services.clock.now();
  const meter = readMeter(booking, report, now);
  const { fares, quotedFare, promo } = booking;
  const { routeChanged, extras } = report;
  const lines = finalFareLines({
    tariff: fares[0].tariff,
    route: booking,
    agreedFare: quotedFare,
    meter,
    routeChanged,
  });
  const bill = billOf(lines, { promo, extras });
  return billTrip(services, tx, booking, { status: 'completed', endedAt: isoTime(now), meter, ...bill });
}

const MOVES = {
  arriving: ({ clock }, tx, booking) =>
    changeBooking(tx, booking, { status: 'arriving', arrivedAt: isoTime(clock.now()) }),
  on_trip: start,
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
