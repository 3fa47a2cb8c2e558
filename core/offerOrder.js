const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

const byFare = (a, b) => a.fare - b.fare;
const byEta = (a, b) => a.etaMin - b.etaMin;
const byRating = (a, b) => b.driverRating - a.driverRating;
const byModel = (a, b) => compareText(a.carModel.toLowerCase(), b.carModel.toLowerCase());
// Only ever breaks a tie, where a known record goes before none.
const byRecord = ({ driverRecord: a }, { driverRecord: b }) =>
  a && b ? a.cancelPct - b.cancelPct || b.onTimePct - a.onTimePct : Number(!a) - Number(!b);
// The driver, not the offer, breaks the last tie, so that a renewed offer keeps its place.
const byDriver = (a, b) => compareText(a.driverId, b.driverId);

const ORDERS = {
  fare: (a, b) => byFare(a, b) || byEta(a, b) || byRating(a, b) || byRecord(a, b) || byDriver(a, b),
  eta: (a, b) => byEta(a, b) || ORDERS.fare(a, b),
  rating: (a, b) => byRating(a, b) || ORDERS.fare(a, b),
  model: (a, b) => byModel(a, b) || ORDERS.fare(a, b),
};

export const OFFER_SORTS = Object.keys(ORDERS);

export const sortOffers = (offers, sort) => [...offers].sort(ORDERS[sort]);

const firstBy = (offers, order) =>
  offers.reduce((best, offer) => (best && order(best, offer) <= 0 ? best : offer), null);

/** The offer that leads each of the three numeric sorts; null where there are no offers. */
export const bestOffers = (offers) => ({
  cheapest: firstBy(offers, ORDERS.fare),
  fastest: firstBy(offers, ORDERS.eta),
  bestRated: firstBy(offers, ORDERS.rating),
});

/** What to propose for an offer that ran out: its driver's renewal, else the closest fare, its class first. */
export function nearestEqual(lost, offers) {
  const differs = (offer, field) => Number(offer[field] !== lost[field]);
  const fareGap = (offer) => Math.abs(offer.fare - lost.fare);
  return firstBy(
    offers.filter(({ id }) => id !== lost.id),
    (a, b) =>
      differs(a, 'driverId') - differs(b, 'driverId') ||
      differs(a, 'carClass') - differs(b, 'carClass') ||
      fareGap(a) - fareGap(b) ||
      ORDERS.fare(a, b),
  );
}

/** The offer that "Book for me" takes, or null: the cheapest within both limits. */
export const bestWithin = (offers, { maxFare, maxEtaMin }) =>
  firstBy(
    offers.filter(({ fare, etaMin }) => fare <= maxFare && etaMin <= maxEtaMin),
    ORDERS.fare,
  );
