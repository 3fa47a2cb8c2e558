import { payableOn } from '@citycab/core/fares.js';
import { i18n } from '../i18n';
import { formatDistance, formatDuration, formatFareRange, formatMoney } from './format';

export const tripTime = ({ scheduledAt, startedAt, createdAt }) => startedAt ?? scheduledAt ?? createdAt;

export const meterText = ({ distanceM, durationS }) => `${formatDistance(distanceM)} · ${formatDuration(durationS)}`;

/** "Local", "Outstation, Return", or how a trip that was not booked in the app came to be the rider's. */
export function tripKindText({ source, tripType, outstationKind }) {
  if (source !== 'app') return i18n.t(`trips.source.${source}`);
  return [i18n.t(`tripType.${tripType}`), outstationKind && i18n.t(`outstationKind.${outstationKind}`)]
    .filter(Boolean)
    .join(', ');
}

/** What the trip costs or is expected to; null if it was called off, or is on the meter with no estimate. */
export function tripFareText({ status, amountDue, estimateLow, estimateHigh, promo }) {
  if (status === 'cancelled' || status === 'no_driver') return null;
  if (amountDue !== null) return formatMoney(amountDue);
  return estimateLow === null ? null : formatFareRange(payableOn(estimateLow, promo), payableOn(estimateHigh, promo));
}
