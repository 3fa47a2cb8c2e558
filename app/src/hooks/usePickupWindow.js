import { useSyncExternalStore } from 'react';
import { onTick } from '../services/onTick';
import { serverNow } from '../services/serverClock';
import { pickupWindow } from '../utils/pickerWindow';

/** The times that can be booked ahead, moving on with the server's clock. */
export function usePickupWindow() {
  return {
    earliest: useSyncExternalStore(onTick, () => pickupWindow(serverNow()).earliest),
    latest: useSyncExternalStore(onTick, () => pickupWindow(serverNow()).latest),
  };
}
