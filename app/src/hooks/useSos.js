import { useState } from 'react';
import { composeSms } from '../services/composeSms';
import { serverNow } from '../services/serverClock';
import { useRiderPosition } from '../store/locationStore';
import { usePingStore } from '../store/pingStore';
import { useCity } from '../store/resources/service';
import { useSessionStore } from '../store/sessionStore';
import { queueSosEvent } from '../store/sosOutbox';
import { sosMessage } from '../utils/tripMessages';

// India's single emergency number, for a phone that has not yet loaded its city.
const NATIONAL_HOTLINE = '112';

/**
 * `alert(contacts)` opens the composer from what is already on the phone, waiting on neither network nor location.
 * `outcome` is null at first, then "unknown", "sent", "cancelled", or "failed" on a device that cannot text.
 */
export function useSos(booking) {
  const city = useCity(booking.cityId);
  const [outcome, setOutcome] = useState(null);

  async function alert(contacts) {
    const { position } = useRiderPosition.getState();
    const ping = usePingStore.getState()[booking.id];
    const { id: riderId, name: riderName } = useSessionStore.getState().user;
    const sentTo = contacts.map(({ phone }) => phone);
    // Queued first: the composer answers only when the rider comes back, which may be never.
    queueSosEvent(riderId, {
      bookingId: booking.id,
      lat: position?.lat,
      lng: position?.lng,
      at: new Date(serverNow()).toISOString(),
      sentTo,
    });
    setOutcome('unknown');
    setOutcome(
      await composeSms(sentTo, sosMessage({ riderName, booking, position, ping, city })).catch(() => 'failed'),
    );
  }

  return { alert, outcome, hotline: city?.policeHotline ?? NATIONAL_HOTLINE };
}
