import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceipt } from '../../hooks/useReceipt';
import { useOnline } from '../../store/connectionStore';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { RefusalNotice } from '../common/RefusalNotice';
import { ReceiptEmailSheet } from './ReceiptEmailSheet';

/** Where a trip's receipt goes, or with `canResend` a way to get it again. Nothing where mail is not set up. */
export function Receipt({ booking, canResend }) {
  const { t } = useTranslation();
  const disabled = !useOnline();
  const { canMail, needsEmail, email, send } = useReceipt(booking);
  const [isAsking, setAsking] = useState(false);
  if (!canMail) return null;

  const ask = { title: t('receipt.addEmail'), busy: send.busy, disabled, onPress: () => setAsking(true) };
  const isUntouched = !send.busy && !send.error && !send.result;
  // The outbox keeps trying after MAIL_UNAVAILABLE, so asking again would send a second copy.
  const retry = send.error?.code === 'MAIL_UNAVAILABLE' ? undefined : send.retry;

  return (
    <>
      {send.result && <Notice tone="success" text={t('receipt.sent', { email: send.result.sentTo })} />}
      {send.error?.code !== 'EMAIL_MISSING' && <RefusalNotice error={send.error} onRetry={retry} />}
      {needsEmail && <Notice icon={Mail} text={t('refusal.EMAIL_MISSING')} action={ask} />}
      {!needsEmail && !canResend && isUntouched && (
        <Notice icon={Mail} text={booking.isBusiness ? t('receipt.business') : t('receipt.onItsWay', { email })} />
      )}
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
      <ReceiptEmailSheet visible={isAsking} onClose={() => setAsking(false)} onSubmit={send.run} />
    </>
  );
}
