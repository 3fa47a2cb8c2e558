import { goesStaleAt } from '@citycab/core/cabProgress.js';
import { usePingStore } from '../store/pingStore';
import { useHasPassed } from './clock';

/** A booking's latest `ping`, if any, and whether its cab has been quiet for so long that it `isLost`. */
export function useCabSighting({ id, assignedAt, placesHidden }) {
  const ping = usePingStore((pings) => pings[id]);
  const isQuiet = useHasPassed(goesStaleAt(ping ?? { at: assignedAt }));
  return { ping, isLost: isQuiet && !placesHidden };
}
