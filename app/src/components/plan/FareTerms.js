import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { formatDistance, formatDuration } from '../../utils/format';
import { AppText } from '../common/AppText';

function coverOf({ tripType, outstationKind }, { distanceM, durationS }, tariffs, t) {
  const least = (field) => Math.min(...tariffs.map((tariff) => tariff[field]));
  const [{ days, hours }] = tariffs;
  if (tripType === 'rental') return t('fareTerms.covers.rental', { hours, km: least('includedKm') });
  if (days) {
    const distance = formatDistance(Math.max(distanceM, days * least('minKmPerDay') * 1000));
    return t('fareTerms.covers.days', { days, distance });
  }
  const kind = tripType === 'outstation' ? outstationKind : tripType;
  return t(`fareTerms.covers.${kind}`, { distance: formatDistance(distanceM), time: formatDuration(durationS) });
}

/** One line on what the fares of these `tariffs` include, and what is extra. `route` is the quote or the booking. */
export function FareTerms({ trip, route, tariffs }) {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color={colors.textMuted}>
      {coverOf(trip, route, tariffs, t)} {t(`fareTerms.extra.${trip.tripType}`)}
    </AppText>
  );
}
