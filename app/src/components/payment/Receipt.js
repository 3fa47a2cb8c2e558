import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceipt } from '../../hooks/useReceipt';
import { useOnline } from '../../store/connectionStore';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { RefusalNotice } from '../common/RefusalNotice';
import { PrintInvoice } from './PrintInvoice';
import { ReceiptEmailSheet } from './ReceiptEmailSheet';

function ReceiptByMail({ booking, canResend }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabled = !useOnline();
  const { canMail, needsEmail, email, refused, send } = useReceipt(booking);
  const [isAsking, setAsking] = useState(false);
  if (!canMail) return null;

  const ask = { title: t('receipt.addEmail'), busy: send.busy, disabled, onPress: () => setAsking(true) };
  const correct = {
    ...ask,
    title: t('receipt.correct'),
    ...(refused?.field === 'billingEmail' && { onPress: () => navigation.navigate('BusinessProfile') }),
  };
  const isUntouched = !send.busy && !send.error && !send.result && !refused;
  // The outbox keeps trying after MAIL_UNAVAILABLE, so asking again would send a second copy.
  const retry = send.error?.code === 'MAIL_UNAVAILABLE' ? undefined : send.retry;

  return (
    <>
      {send.result && <Notice tone="success" text={t('receipt.sent', { email: send.result.sentTo })} />}
      {refused && <Notice tone="danger" text={t('receipt.refused', { email: refused.sentTo })} action={correct} />}
      {send.error?.code !== 'EMAIL_MISSING' && <RefusalNotice error={send.error} onRetry={retry} />}
      {needsEmail && <Notice icon={Mail} text={t('refusal.EMAIL_MISSING')} action={ask} />}
      {email && !canResend && isUntouched && <Notice icon={Mail} text={t('receipt.onItsWay', { email })} />}
      {!needsEmail && canResend && (
        <Button
          compact
          variant="secondary"
          icon={Mail}
          title={t('receipt.resend')}
          busy={send.busy}
          disabled={disabled}
          onPress={() => send.run()}
        />
      )}
      <ReceiptEmailSheet
        visible={isAsking}
        email={refused?.sentTo}
        onClose={() => setAsking(false)}
        onSubmit={send.run}
      />
    </>
  );
}

/** Where a paid trip's receipt goes; or with `canResend`, ways to get it again and to print it. */
export function Receipt({ booking, status = booking.paymentStatus, canResend }) {
  if (status !== 'paid') return null;
  return (
    <>
      <ReceiptByMail booking={booking} canResend={canResend} />
      {canResend && <PrintInvoice booking={booking} />}
    </>
  );
}
