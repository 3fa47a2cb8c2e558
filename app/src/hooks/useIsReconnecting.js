import { useState } from 'react';
import { useConnectionStore } from '../store/connectionStore';

/** True from a lost connection until the ride, last heard of at `updatedAt`, has been heard of again. */
export function useIsReconnecting(updatedAt) {
  // A socket can take most of a minute to notice that the network has gone.
  const isDown = useConnectionStore(({ online, socketConnected }) => !online || !socketConnected);
  const [staleUpdate, setStaleUpdate] = useState(null);
  if (isDown && staleUpdate !== updatedAt) setStaleUpdate(updatedAt);
  return isDown || staleUpdate === updatedAt;
}
