import { useEffect } from 'react';
import { useOnline } from '../store/connectionStore';
import { useSessionStore } from '../store/sessionStore';
import { deliverSosEvent, useSosOutbox } from '../store/sosOutbox';

const RETRY_MS = 5000;

/** Sends the rider's waiting SOS events: at once, on coming back online, and every few seconds until it is done. */
export function useSosDelivery() {
  const riderId = useSessionStore(({ user }) => user?.id);
  const oldest = useSosOutbox(({ waiting }) => waiting.find(({ userId }) => userId === riderId));
  const online = useOnline();

  useEffect(() => {
    if (!oldest) return undefined;
    deliverSosEvent(oldest);
    const timer = setInterval(deliverSosEvent, RETRY_MS, oldest);
    return () => clearInterval(timer);
  }, [oldest, online]);
}
