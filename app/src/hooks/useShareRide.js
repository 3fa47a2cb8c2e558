import { useState } from 'react';
import { shareText } from '../services/shareText';
import { usePingStore } from '../store/pingStore';
import { useCity } from '../store/resources/service';
import { useTripLink } from '../store/resources/trips';
import { shareMessage } from '../utils/tripMessages';

/** `state` is null, then "busy" while the link is fetched, then "offered", "copied" or "failed". */
export function useShareRide(booking) {
  const city = useCity(booking.cityId);
  const { fetchUrl } = useTripLink(booking, { wantedNow: false });
  const [state, setState] = useState(null);

  async function share() {
    setState('busy');
    const link = await fetchUrl();
    const ping = usePingStore.getState()[booking.id];
    setState(await shareText(shareMessage({ booking, link, ping, city })).catch(() => 'failed'));
  }

  return { share, state };
}
