import { hasEnded } from '@citycab/core/bookingStates.js';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { useWayToPay } from '../../hooks/useWayToPay';
import { useCity } from '../../store/resources/service';
import { formatCityDateTime } from '../../utils/cityTime';
import { fareName, meterText, termRows, tripFareText, tripKindText } from '../../utils/tripText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DetailTable } from '../common/DetailTable';

/** What was booked and, until the trip has a bill, what it is expected to cost. */
export function TripFacts({ booking }) {
  const { t } = useTranslation();
  const city = useCity(booking.cityId);
  const wayToPay = useWayToPay(booking);
  const { status, carClass, returnAt, meter, isBusiness, promoCode, quotedFare, rating } = booking;
  const isOpen = !hasEnded(status);
  const fare = isOpen && tripFareText(booking);
  const tags = rating?.tags.map((tag) => t(`rateTrip.tag.${tag}`, { defaultValue: tag }));
  const row = (name, value) => value && { label: t(name), value };
  const caption = (text) => (
    <AppText variant="caption" color={colors.textMuted}>
      {text}
    </AppText>
  );

  return (
    <Card>
      <DetailTable
        rows={[
          row('tripDetail.trip', tripKindText(booking)),
          row('tripDetail.car', carClass && t(`carClass.${carClass}`)),
          ...termRows(booking),
          row('tripDetail.returnAt', returnAt && formatCityDateTime(returnAt, city)),
          row('tripDetail.travelled', meter && meterText(meter)),
          row('tripDetail.bookedAs', isBusiness && t('tripDetail.business')),
          row('tripDetail.payment', isOpen && wayToPay),
          row('tripDetail.promo', isOpen && promoCode),
          row('tripDetail.rating', rating && t('rateTrip.star', { count: rating.stars })),
          fare && { label: fareName(booking), value: fare, strong: true },
        ]}
      />
      {fare && quotedFare === null ? caption(t('tripDetail.metered')) : null}
      {tags?.length > 0 && caption(tags.join(' · '))}
      {rating?.comment ? <AppText color={colors.textMuted}>“{rating.comment}”</AppText> : null}
    </Card>
  );
}
