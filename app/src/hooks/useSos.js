import { useState } from 'react';
import { composeSms } from '../services/composeSms';
import { serverNow } from '../services/serverClock';
import { useRiderPosition } from '../store/locationStore';
import { usePingStore } from '../store/pingStore';
import { useTripLink } from '../store/resources/trips';
import { useCity } from '../store/resources/service';
import { useSessionStore } from '../store/sessionStore';
import { queueSosEvent } from '../store/sosOutbox';
import { rememberAlert, useSosStore } from '../store/sosStore';
import { isoOf } from '../utils/isoOf';
import { sosPosition } from '../utils/sosPosition';
import { sosMessage } from '../utils/tripMessages';

// India's single emergency number, for a phone that has not yet loaded its city.
const NATIONAL_HOTLINE = '112';
// Tapping again, or texting the same people one by one, is still the same alert.
const SAME_ALERT_MS = 60_000;

function whereRiderIs(booking) {
  const { position } = useRiderPosition.getState();
  const now = serverNow();
  const fix = position && { ...position, at: isoOf(Date.parse(position.at) + now - Date.now()) };
  return sosPosition({ booking, fix, ping: usePingStore.getState()[booking.id], now });
}

function tellOperator({ id: bookingId }, sentTo, { best }) {
  const { lastAlert: last } = useSosStore.getState();
  const isRecent = last?.bookingId === bookingId && serverNow() - Date.parse(last.at) < SAME_ALERT_MS;
  if (isRecent && sentTo.every((phone) => last.sentTo.includes(phone))) return;
  const event = { bookingId, lat: best?.lat, lng: best?.lng, positionAt: best?.at, at: isoOf(serverNow()), sentTo };
  const key = queueSosEvent(useSessionStore.getState().user.id, event);
  rememberAlert({ key, bookingId, sentTo, at: event.at });
}

/**
 * `alert(contacts)` tells the operator and opens the composer, from what is already on the phone: it waits on neither
 * network nor location. With no contacts it tells the operator alone.
 * `outcome` is null at first, then "unknown", "sent", "cancelled", or "failed" on a device that cannot text.
 */
export function useSos(booking) {
  const city = useCity(booking.cityId);
  const link = useTripLink(booking, { wantedNow: true }).url;
  const [outcome, setOutcome] = useState(null);

  async function alert(contacts) {
    const where = whereRiderIs(booking);
    const sentTo = contacts.map(({ phone }) => phone);
    // First, since the composer answers only when the rider comes back, which may be never.
    tellOperator(booking, sentTo, where);
    if (sentTo.length === 0) return;
    setOutcome('unknown');
    const text = sosMessage({ riderName: useSessionStore.getState().user.name, booking, where, link, city });
    setOutcome(await composeSms(sentTo, text).catch(() => 'failed'));
  }

  return { alert, outcome, hotline: city?.policeHotline ?? NATIONAL_HOTLINE };
}
