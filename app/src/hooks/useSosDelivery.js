import { useEffect } from 'react';
import { deliverSosEvent, useSosOutbox } from '../store/sosOutbox';
import { useOnline } from './useOnline';

const RETRY_MS = 5000;

/** Empties the SOS outbox: at once, on coming back online, and every few seconds until it is done. */
export function useSosDelivery() {
  const oldest = useSosOutbox(({ waiting }) => waiting[0]);
  const online = useOnline();

  useEffect(() => {
    if (!oldest) return undefined;
    deliverSosEvent(oldest);
    const timer = setInterval(deliverSosEvent, RETRY_MS, oldest);
    return () => clearInterval(timer);
  }, [oldest, online]);
}
