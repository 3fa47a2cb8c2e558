import { CAR_CLASSES } from '../../core/carClasses.js';
import { withNearbyDrivers } from '../dispatch/inviteNearbyDrivers.js';
import { checkTrip, tripFrom } from '../pricing/checkTrip.js';
import { fareOfClass, quoteTrip } from '../pricing/quoteTrip.js';
import { refuse, refuseMissing } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { agreeTerms } from './agreeTerms.js';
import { addBooking, draftBooking } from './records.js';
import { riderView } from './views.js';

function faresAsked(quote, { mode, carClass, carClasses }) {
  const asked =
    mode === 'now' && carClasses ? carClasses : [carClass ?? refuseMissing(mode === 'now' ? 'carClasses' : 'carClass')];
  return CAR_CLASSES.filter((name) => asked.includes(name)).map(
    (name) => fareOfClass(quote, name) ?? refuse('PACKAGE_UNAVAILABLE', { field: 'packageId' }),
  );
}

const asSearch = ({ settings, presence }, draft, now) => ({
  searchExpiresAt: isoTime(now + settings.searchTtlS * 1000),
  ...withNearbyDrivers(presence, draft),
});

function asReservation(services, draft, { rider, body }) {
  const [fare] = draft.fares;
  const fareMode = body.fareMode ?? refuseMissing('fareMode');
  if ((body.expectedFare ?? fare.estimate) !== fare.estimate) refuse('FARE_CHANGED');
  const quotedFare = fareMode === 'exact' ? fare.estimate : null;
  return {
    fareMode,
    ...(fareMode === 'estimate' && { estimateLow: fare.low, estimateHigh: fare.high }),
    ...agreeTerms(services, { booking: draft, rider, fare, quotedFare, choices: body }),
  };
}

export async function createBooking(services, call) {
  const { rider, body, write } = call;
  const isLater = body.mode === 'later';
  const trip = tripFrom(body);
  trip.scheduledAt = isLater ? (trip.scheduledAt ?? refuseMissing('scheduledAt')) : null;
  if (trip.outstationKind === 'return' && !trip.returnAt) refuseMissing('returnAt');
  const city = checkTrip(services, trip);
  const quote = await quoteTrip(services, city, trip);

  const now = services.clock.now();
  const draft = draftBooking({ rider, city, trip, quote, fares: faresAsked(quote, body), now });
  const booking = Object.assign(draft, isLater ? asReservation(services, draft, call) : asSearch(services, draft, now));
  return write(async (tx) => riderView(addBooking(tx, booking)));
}
