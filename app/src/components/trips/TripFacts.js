import { hasEnded } from '@citycab/core/bookingStates.js';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { useCity } from '../../store/resources/service';
import { formatCityDateTime } from '../../utils/cityTime';
import { meterText, tripFareText, tripKindText } from '../../utils/tripText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DetailTable } from '../common/DetailTable';

/** What was booked and, until the trip has a bill, what it is expected to cost. */
export function TripFacts({ booking }) {
  const { t } = useTranslation();
  const city = useCity(booking.cityId);
  const { status, carClass, returnAt, meter, isBusiness, paymentMethod, promoCode, quotedFare, rating } = booking;
  const isOpen = !hasEnded(status);
  const fare = isOpen && tripFareText(booking);
  const showsMethod = isOpen || (booking.paymentStatus === 'paid' && booking.amountDue > 0);
  const row = (name, value) => value && { label: t(name), value };

  return (
    <Card>
      <DetailTable
        rows={[
          row('tripDetail.trip', tripKindText(booking)),
          row('tripDetail.car', carClass && t(`carClass.${carClass}`)),
          row('tripDetail.returnAt', returnAt && formatCityDateTime(returnAt, city)),
          row('tripDetail.travelled', meter && meterText(meter)),
          row('tripDetail.bookedAs', isBusiness && t('tripDetail.business')),
          row('payment.mode', showsMethod && paymentMethod && t(`paymentMethod.${paymentMethod}`)),
          row('tripDetail.promo', isOpen && promoCode),
          row('tripDetail.rating', rating && t('rateTrip.star', { count: rating.stars })),
          fare && {
            ...row(quotedFare === null ? 'tripDetail.estimatedFare' : 'tripDetail.exactFare', fare),
            strong: true,
          },
        ]}
      />
      {fare && quotedFare === null ? (
        <AppText variant="caption" color={colors.textMuted}>
          {t('tripDetail.metered')}
        </AppText>
      ) : null}
      {rating?.comment ? <AppText color={colors.textMuted}>“{rating.comment}”</AppText> : null}
    </Card>
  );
}
