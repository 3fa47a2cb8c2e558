import { isExtra, totalOf } from '@citycab/core/fares.js';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FareLines } from '../ride/FareLines';

/** A completed trip's fare, line by line, down to what is paid. */
export function TripBill({ booking, status = booking.paymentStatus }) {
  const { t } = useTranslation();
  const { tripType, fareLines, quotedFare, finalFare, discount, promoCode, amountDue } = booking;
  // Its lines then give the planned distance and time, which the meter's will not match.
  const isAsAgreed = tripType !== 'rental' && finalFare - totalOf(fareLines.filter(isExtra)) === quotedFare;
  const rental = tripType === 'rental' && booking.fares[0].tariff;
  const discounted = [
    { label: t('payment.beforeDiscount'), value: formatMoney(finalFare) },
    { label: t('payment.discount', { code: promoCode }), value: formatMoney(-discount), color: colors.successText },
  ];
  const total = {
    label: t(`payment.total.${status}`),
    value: formatMoney(amountDue),
    strong: true,
  };

  return (
    <Card>
      <FareLines lines={fareLines} totals={discount > 0 ? [...discounted, total] : [total]} />
      {isAsAgreed && (
        <AppText variant="caption" color={colors.textMuted}>
          {t('payment.agreed')}
        </AppText>
      )}
      {rental && (
        <AppText variant="caption" color={colors.textMuted}>
          {t('payment.package', {
            kind: t(`packageKind.${rental.kind}`),
            hours: rental.hours,
            km: rental.includedKm,
            extraKm: formatMoney(rental.extraKm),
            extraHour: formatMoney(rental.extraHour),
          })}
        </AppText>
      )}
    </Card>
  );
}
