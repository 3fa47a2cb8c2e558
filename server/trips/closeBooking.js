import { hasEnded } from '../../core/bookingStates.js';
import { billOf } from '../../core/fares.js';
import { textRider } from '../bookings/texts.js';
import { billTrip } from '../payments/billTrip.js';
import { refuse, refuseMissing } from '../Refusal.js';
import { endUnserved } from '../requests/endUnserved.js';
import { isoTime } from '../stamps.js';

async function callOff(services, tx, booking, closeReason) {
  const ending = { status: 'cancelled', cancelledBy: 'operator', closeReason };
  const cancelled = await endUnserved(tx, booking, ending, services.clock.now());
  // Whoever booked ahead is not looking at the app.
  if (booking.mode === 'later') textRider(services, tx, cancelled, 'ride_closed');
  return cancelled;
}

/** The operator ends a booking that its driver or its rider cannot. */
export function closeBooking(services, tx, booking, { reason: closeReason, fare }) {
  if (hasEnded(booking.status)) return booking.closeReason === null ? refuse('INVALID_STATE') : booking;
  if (booking.status !== 'on_trip') return callOff(services, tx, booking, closeReason);

  const line = { kind: 'operator_fare', amount: fare ?? refuseMissing('fare'), quantity: null };
  return billTrip(services, tx, booking, {
    status: 'completed',
    endedAt: isoTime(services.clock.now()),
    closeReason,
    ...billOf([line], { promo: booking.promo }),
  });
}
