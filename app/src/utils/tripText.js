import { isCalledOff } from '@citycab/core/bookingStates.js';
import { payableOn } from '@citycab/core/fares.js';
import { formatPhone } from '@citycab/core/phone.js';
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
  if (isCalledOff(status)) return null;
  if (amountDue !== null) return formatMoney(amountDue);
  return estimateLow === null ? null : formatFareRange(payableOn(estimateLow, promo), payableOn(estimateHigh, promo));
}

export function fareName({ tripType, amountDue, estimateLow }) {
  if (tripType === 'rental') return i18n.t('trips.fare.package');
  if (amountDue !== null) return i18n.t('trips.fare.exact');
  return i18n.t(estimateLow === null ? 'trips.fare.metered' : 'trips.fare.estimate');
}

/** A rental's package, such as "Half day, 4 h · 40 km", and its `extras`. Null for any other trip. */
export function describePackage({ tripType, fares }) {
  if (tripType !== 'rental') return null;
  const { kind, hours, includedKm, extraKm, extraHour } = fares[0].tariff;
  return {
    name: `${i18n.t(`packageKind.${kind}`)}, ${i18n.t('rental.allowance', { hours, km: includedKm })}`,
    // Until it is booked, each class has its own rates.
    extras:
      fares.length === 1 && i18n.t('rental.extras', { perKm: formatMoney(extraKm), perHour: formatMoney(extraHour) }),
  };
}

/** The rows of a DetailTable for what only some trips have: a package, another passenger, a note for the driver. */
export function termRows(booking) {
  const { passenger, pickup } = booking;
  const rental = describePackage(booking);
  return [
    ['rental.package', rental?.name],
    ['tripDetail.beyondPackage', rental?.extras],
    ['tripDetail.passenger', passenger && `${passenger.name}, ${formatPhone(passenger.phone)}`],
    ['tripDetail.note', pickup?.note],
  ]
    .filter(([, value]) => value)
    .map(([key, value]) => ({ label: i18n.t(key), value }));
}
