import { useState } from 'react';
import { shareText } from '../services/shareText';
import { usePingStore } from '../store/pingStore';
import { useCity } from '../store/resources/service';
import { shareMessage } from '../utils/tripMessages';

/** `outcome` is null until `share()` has ended, then "offered", "copied" or "failed". */
export function useShareRide(booking) {
  const city = useCity(booking.cityId);
  const [outcome, setOutcome] = useState(null);

  async function share() {
    const ping = usePingStore.getState()[booking.id];
    setOutcome(await shareText(shareMessage({ booking, ping, city })).catch(() => 'failed'));
  }

  return { share, outcome };
}
