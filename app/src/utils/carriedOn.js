const isNoWorse = (renewal, offer) =>
  renewal.fare <= offer.fare &&
  renewal.etaMin <= offer.etaMin &&
  renewal.plate === offer.plate &&
  renewal.carClass === offer.carClass;

const isRenewalOf = (renewal, offer) => Date.parse(renewal.createdAt) < offer.expiresAtMs && isNoWorse(renewal, offer);

/**
 * What the offer of `offerId` has become, given its driver's `latest`, whose `earlier` ones are chained to it.
 * It is carried on by each renewal that was made while it lived and has no worse term. Null if it is not theirs.
 */
export function carriedOn(offerId, latest) {
  if (!latest || latest.id === offerId) return latest ?? null;
  const earlier = carriedOn(offerId, latest.earlier);
  return earlier && earlier === latest.earlier && isRenewalOf(latest, earlier) ? latest : earlier;
}
