import { hasDriver } from '../../../core/bookingStates.js';
import { countsAsSilentAt } from '../../../core/cabProgress.js';
import { lockBooking } from '../../bookings/queries.js';
import { changeBooking, contactOf, requireOwnBooking } from '../../bookings/records.js';
import { spendAllowance } from '../../db/allowances.js';
import { refuseMissing } from '../../Refusal.js';
import { endUnserved } from '../../requests/endUnserved.js';
import { isoTime, newId } from '../../stamps.js';
import { problems } from './queries.js';

const REPORTS = { max: 10, minutes: 60 };

const hasSilentCab = ({ presence }, booking, now) =>
  hasDriver(booking.status) && countsAsSilentAt(booking, presence.lastPing(booking.driverId, booking.id)) <= now;

/** Frees the rider to book. A trip that had begun stays open for its meter, or for the operator to close. */
const leaveTrip = (tx, booking, now) =>
  booking.status === 'on_trip'
    ? changeBooking(tx, booking, { leftAt: booking.leftAt ?? isoTime(now) })
    : endUnserved(tx, booking, { status: 'cancelled', cancelledBy: 'rider' }, now);

export const reportProblem = (services, { rider, params, body: { kind, text }, write }) =>
  write(async (tx) => {
    const now = services.clock.now();
    const booking = requireOwnBooking(await lockBooking(tx, params), rider);
    await spendAllowance(tx, { key: `problem ${rider.id}`, ...REPORTS }, now);
    const problem = {
      id: newId(),
      bookingId: booking.id,
      userId: rider.id,
      kind,
      text: text?.trim() || (kind === 'trip_over' ? '' : refuseMissing('text')),
      createdAt: isoTime(now),
      reply: null,
      resolvedAt: null,
    };
    problems.insert(tx, problem);
    if (kind === 'trip_over' && hasSilentCab(services, booking, now)) await leaveTrip(tx, booking, now);
    tx.publish('problem', { ...problem, rider: contactOf(rider) });
    return problem;
  });
