import { LIMITS } from '../../core/limits.js';
import { lockRider } from '../accounts/users.js';
import { agreeTerms } from '../bookings/agreeTerms.js';
import { hasRunOut } from '../bookings/phases.js';
import { lockBooking } from '../bookings/queries.js';
import { addBooking, draftBooking } from '../bookings/records.js';
import { riderView } from '../bookings/views.js';
import { withPayer } from '../payments/payer.js';
import { checkTrip, tripFrom } from '../pricing/checkTrip.js';
import { faresOfClasses, quoteTrip } from '../pricing/quoteTrip.js';
import { refuse, refuseMissing } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { endUnserved } from './endUnserved.js';
import { withNearbyDrivers } from './inviting.js';
import { findStanding } from './queries.js';

function faresAsked(quote, { mode, tripType, carClass, carClasses }) {
  const asked =
    mode === 'now' && carClasses ? carClasses : [carClass ?? refuseMissing(mode === 'now' ? 'carClasses' : 'carClass')];
  return faresOfClasses(quote, asked, tripType);
}

async function requireStanding(tx, rider) {
  const [, standing] = await Promise.all([lockRider(tx, rider), findStanding(tx, { userId: rider.id })]);
  return standing.unpaid < LIMITS.unpaidTrips ? standing : refuse('UNPAID_TRIPS');
}

/** Ends the rider's open search if they asked for that, or if it has run out since the last sweep. */
async function makeWay(tx, id, { replacesSearch }, now) {
  const search = await lockBooking(tx, { id });
  if (search.status !== 'searching') return;
  if (hasRunOut(search, now)) await endUnserved(tx, search, { status: 'no_driver' }, now);
  else if (replacesSearch) await endUnserved(tx, search, { status: 'cancelled', cancelledBy: 'rider' }, now);
}

function startSearch({ settings, presence, clock }, draft, { rider, body, write }) {
  const searchExpiresAt = isoTime(Date.parse(draft.createdAt) + settings.searchTtlS * 1000);
  const booking = Object.assign(draft, { searchExpiresAt }, withNearbyDrivers(presence, draft));
  return write(async (tx) => {
    const { searchId, unpaid } = await requireStanding(tx, rider);
    if (searchId) await makeWay(tx, searchId, body, clock.now());
    addBooking(tx, booking);
    // The ride that was in the way may have ended since the count, as the last unpaid one allowed.
    if (unpaid === LIMITS.unpaidTrips - 1) await requireStanding(tx, rider);
    return booking;
  });
}

async function bookAhead(services, draft, { rider, body, write }) {
  const [fare] = draft.fares;
  const fareMode = body.fareMode ?? refuseMissing('fareMode');
  if ((body.expectedFare ?? fare.estimate) !== fare.estimate) refuse('FARE_CHANGED');
  const quotedFare = fareMode === 'exact' ? fare.estimate : null;
  const range = fareMode === 'estimate' && { estimateLow: fare.low, estimateHigh: fare.high };
  const choices = await withPayer(services, rider, body);
  return write(async (tx) => {
    const { upcoming } = await requireStanding(tx, rider);
    if (upcoming >= LIMITS.upcomingRides) refuse('TOO_MANY_UPCOMING');
    const terms = await agreeTerms(services, tx, { booking: draft, rider, fare, quotedFare, choices });
    return addBooking(tx, { ...draft, fareMode, ...range, ...terms });
  });
}

export async function createBooking(services, call) {
  const { rider, body } = call;
  const isLater = body.mode === 'later';
  const trip = tripFrom(body);
  trip.scheduledAt = isLater ? (trip.scheduledAt ?? refuseMissing('scheduledAt')) : null;
  if (trip.outstationKind === 'return' && !trip.returnAt) refuseMissing('returnAt');
  const city = checkTrip(services, trip);
  const quote = await quoteTrip(services, city, trip);
  const draft = draftBooking({ rider, city, trip, quote, fares: faresAsked(quote, body), now: services.clock.now() });
  return riderView(await (isLater ? bookAhead : startSearch)(services, draft, call));
}
