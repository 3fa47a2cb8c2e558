import { LIMITS } from '../../core/limits.js';
import { lockRider } from '../accounts/users.js';
import { agreeTerms } from '../bookings/agreeTerms.js';
import { countUnsettled } from '../bookings/queries.js';
import { addBooking, draftBooking } from '../bookings/records.js';
import { riderView } from '../bookings/views.js';
import { checkTrip, tripFrom } from '../pricing/checkTrip.js';
import { faresOfClasses, quoteTrip } from '../pricing/quoteTrip.js';
import { refuse, refuseMissing } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { withNearbyDrivers } from './inviteNearbyDrivers.js';
import { meetDeadlines } from './meetDeadlines.js';

function faresAsked(quote, { mode, tripType, carClass, carClasses }) {
  const asked =
    mode === 'now' && carClasses ? carClasses : [carClass ?? refuseMissing(mode === 'now' ? 'carClasses' : 'carClass')];
  return faresOfClasses(quote, asked, tripType);
}

async function startSearch(services, draft, { write }) {
  const searchExpiresAt = isoTime(Date.parse(draft.createdAt) + services.settings.searchTtlS * 1000);
  const booking = Object.assign(draft, { searchExpiresAt }, withNearbyDrivers(services.presence, draft));
  const add = () => write(async (tx) => addBooking(tx, booking));
  try {
    return await add();
  } catch (error) {
    if (error.code !== 'ACTIVE_BOOKING_EXISTS') throw error;
    // The ride in the way may be a search that ran out since the last sweep.
    await meetDeadlines(services);
    return add();
  }
}

async function bookAhead(services, draft, { rider, body, write }) {
  const [fare] = draft.fares;
  const fareMode = body.fareMode ?? refuseMissing('fareMode');
  if ((body.expectedFare ?? fare.estimate) !== fare.estimate) refuse('FARE_CHANGED');
  const quotedFare = fareMode === 'exact' ? fare.estimate : null;
  const range = fareMode === 'estimate' && { estimateLow: fare.low, estimateHigh: fare.high };
  return write(async (tx) => {
    const [, { upcoming }] = await Promise.all([lockRider(tx, rider), countUnsettled(tx, { userId: rider.id })]);
    if (upcoming >= LIMITS.upcomingRides) refuse('TOO_MANY_UPCOMING');
    const terms = await agreeTerms(services, tx, { booking: draft, rider, fare, quotedFare, choices: body });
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
