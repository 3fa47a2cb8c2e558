import { agreedAmountOf, whyAmountDiffers } from '@citycab/core/agreedAmount.js';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../utils/format';
import { Notice } from '../common/Notice';

/** Why a completed trip does not cost what was agreed, and why it was not charged by itself. */
export function AmountDiffers({ booking, status }) {
  const { t } = useTranslation();
  const { source, quotedFare, amountDue, paymentMethod, payments } = booking;
  const agreed = agreedAmountOf(booking);
  const amount = formatMoney(agreed);
  const reasons = whyAmountDiffers(booking).map((reason) => t(`payment.differs.${reason}`, { amount }));
  const wasHeldBack =
    status === 'unpaid' &&
    amountDue > agreed &&
    payments?.length === 0 &&
    ['wallet', 'pay_later'].includes(paymentMethod);

  const sentences = [
    reasons.length > 0 &&
      source === 'app' &&
      t(quotedFare === null ? 'payment.agreedUpTo' : 'payment.agreedTo', { amount }),
    ...reasons,
    wasHeldBack && agreed === 0 && source !== 'app' && t('payment.differs.tag_unconfirmed'),
    wasHeldBack && t('payment.heldBack'),
  ].filter(Boolean);
  return sentences.length > 0 && <Notice tone={wasHeldBack ? 'warning' : 'info'} text={sentences.join(' ')} />;
}
