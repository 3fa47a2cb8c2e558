import { hasEnded } from '../../core/bookingStates.js';
import { billOf } from '../../core/fares.js';
import { billTrip } from '../payments/billTrip.js';
import { refuse, refuseMissing } from '../Refusal.js';
import { endUnserved } from '../requests/endUnserved.js';
import { isoTime } from '../stamps.js';

/** The operator ends a booking that its driver or its rider cannot. */
export function closeBooking(services, tx, booking, { reason: closeReason, fare }) {
  if (hasEnded(booking.status)) return booking.closeReason === null ? refuse('INVALID_STATE') : booking;
  const now = services.clock.now();
  if (booking.status !== 'on_trip')
    return endUnserved(tx, booking, { status: 'cancelled', cancelledBy: 'operator', closeReason }, now);

  const line = { kind: 'operator_fare', amount: fare ?? refuseMissing('fare'), quantity: null };
  return billTrip(services, tx, booking, {
    status: 'completed',
    endedAt: isoTime(now),
    closeReason,
    ...billOf([line], { promo: booking.promo }),
  });
}
