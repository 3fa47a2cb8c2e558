import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notifier } from '../services/notifier/Notifier';
import { useOnline } from '../store/connectionStore';
import { useAcknowledgement } from '../store/resources/safety';
import { useSessionStore } from '../store/sessionStore';
import { deliverSosEvent, useSosOutbox } from '../store/sosOutbox';
import { amendAlert, useSosStore } from '../store/sosStore';

const RETRY_MS = 5000;

function useAcknowledgementNotice() {
  const { t } = useTranslation();
  const alert = useSosStore(({ lastAlert }) => (lastAlert?.stored && !lastAlert.acknowledgedAt ? lastAlert : null));
  const acknowledgedAt = useAcknowledgement(alert);

  useEffect(() => {
    if (!alert || !acknowledgedAt) return;
    amendAlert(alert.key, { acknowledgedAt });
    if (useSosStore.getState().isOpen) return;
    Notifier.show(t('sos.title'), t('sos.seen'), { bookingId: alert.bookingId, about: 'sos' });
  }, [alert, acknowledgedAt, t]);
}

/**
 * Sends the rider's waiting SOS events: at once, on coming back online, and every few seconds until it is done.
 * Then tells the rider when the operator has taken the alert up.
 */
export function useSosDelivery() {
  const riderId = useSessionStore(({ user }) => user?.id);
  const oldest = useSosOutbox(({ waiting }) => waiting.find(({ userId }) => userId === riderId));
  const online = useOnline();
  useAcknowledgementNotice();

  useEffect(() => {
    if (!oldest) return undefined;
    deliverSosEvent(oldest);
    const timer = setInterval(deliverSosEvent, RETRY_MS, oldest);
    return () => clearInterval(timer);
  }, [oldest, online]);
}
