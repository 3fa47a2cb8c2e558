import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { useSecondsLeft } from '../../hooks/clock';
import { awaitPaymentOf } from '../../store/awaitedPayment';
import { useChange } from '../../store/changes';
import { useOnline } from '../../store/connectionStore';
import { cancelPayment } from '../../store/resources/payments';
import { formatCountdown, formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { RefusalNotice } from '../common/RefusalNotice';
import { OpenProvider } from './OpenProvider';

/** A pending payment that the rider has until `expiresAt` to approve, or may give up. */
export function AwaitApproval({ payment: { id, bookingId, method, amount, openUrl, expiresAt } }) {
  const { t } = useTranslation();
  const online = useOnline();
  const secondsLeft = useSecondsLeft(expiresAt);
  const cancel = useChange(cancelPayment, { subject: id });
  useEffect(() => awaitPaymentOf(bookingId), [bookingId]);
  if (secondsLeft === 0) return <Notice tone="warning" text={t('payment.pending')} />;

  const where = method === 'bharat_qr' ? 'upi' : 'provider';
  return (
    <>
      <RefusalNotice error={cancel.error} onRetry={cancel.retry} />
      <AppText variant="strong" role="status" center>
        {t(`payment.approve.${where}`, { amount: formatMoney(amount) })}
      </AppText>
      <AppText variant="caption" color={colors.textMuted} center>
        {t('payment.approveWithin', { time: formatCountdown(secondsLeft) })}
      </AppText>
      {openUrl && <OpenProvider url={openUrl} title={t(`payment.open.${where}`)} disabled={cancel.busy} />}
      <Button
        compact
        variant="secondary"
        title={t('payment.payOtherwise')}
        busy={cancel.busy}
        disabled={!online}
        onPress={() => cancel.run({ id, bookingId })}
      />
    </>
  );
}
