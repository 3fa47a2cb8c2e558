import { serverNow } from '../services/serverClock';
import { createRiderStore } from './riderData';

const NO_OFFERS = {};

/**
 * Each search's latest offer from each driver: `{[bookingId]: {[driverId]: offer}}`.
 * An offer that can no longer be taken stays, with `gone` ("expired" or "withdrawn") and `goneAt`, a performance.now().
 */
export const useOffersStore = createRiderStore(() => ({}));

export const offersIn = (state, bookingId) => state[bookingId] ?? NO_OFFERS;
export const knownOffers = (bookingId) => offersIn(useOffersStore.getState(), bookingId);

/** An offer by its id, even one that its driver has since replaced. */
export function findOffer(offers, offerId) {
  for (const latest of Object.values(offers)) {
    for (let offer = latest; offer; offer = offer.earlier) if (offer.id === offerId) return offer;
  }
  return null;
}

function store(bookingId, changed) {
  if (changed.length === 0) return;
  const offers = { ...knownOffers(bookingId) };
  for (const offer of changed) offers[offer.driverId] = offer;
  useOffersStore.setState({ [bookingId]: offers });
}

const hasRunOut = (offer) => offer.expiresAtMs <= serverNow();
const arrived = (offer) => ({
  ...offer,
  expiresAtMs: Date.parse(offer.expiresAt),
  gone: null,
  goneAt: null,
  earlier: knownOffers(offer.rideRequestId)[offer.driverId] ?? null,
});
const ended = (offer, reason) => ({ ...offer, gone: reason, goneAt: performance.now() });

// Ids sort by time, so an event that comes late never brings back an older offer.
function isNews({ id, rideRequestId, driverId }) {
  const known = knownOffers(rideRequestId)[driverId];
  return !known || id > known.id;
}

export function rememberOffer(offer) {
  if (isNews(offer)) store(offer.rideRequestId, [arrived(offer)]);
}

export function endOffer({ id, rideRequestId, driverId, reason }) {
  const offer = knownOffers(rideRequestId)[driverId];
  // A replacement arrives with this event, and takes the card over without its greying.
  if (offer?.id === id && !offer.gone && reason !== 'replaced') store(rideRequestId, [ended(offer, reason)]);
}

/** Greys out the offers whose time is up, without waiting to hear it from the server. */
export function expireOffers(bookingId) {
  const due = Object.values(knownOffers(bookingId)).filter((offer) => !offer.gone && hasRunOut(offer));
  store(
    bookingId,
    due.map((offer) => ended(offer, 'expired')),
  );
}

/** Takes in the server's list of live offers. Only those known before asking can be judged by their absence. */
export function reconcileOffers(bookingId, liveOffers, knownBeforeAsking) {
  const liveIds = new Set(liveOffers.map(({ id }) => id));
  const vanished = Object.values(knownOffers(bookingId)).filter(
    (offer) => !offer.gone && !liveIds.has(offer.id) && knownBeforeAsking[offer.driverId]?.id === offer.id,
  );
  store(bookingId, [
    ...vanished.map((offer) => ended(offer, hasRunOut(offer) ? 'expired' : 'withdrawn')),
    ...liveOffers.filter(isNews).map(arrived),
  ]);
}
