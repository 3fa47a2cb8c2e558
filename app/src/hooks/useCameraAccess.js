import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { loadQrDecoder } from '../services/scanner/loadQrDecoder';

async function prepareCamera() {
  const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
  if (!granted) return canAskAgain ? 'denied' : 'blocked';
  await loadQrDecoder();
  return 'ready';
}

/** Asks for the camera on mount. `state` is asking, ready, denied, blocked (only Settings can allow it) or broken. */
export function useCameraAccess() {
  const [state, setState] = useState('asking');
  const fail = useCallback(() => setState('broken'), []);

  useEffect(() => {
    if (state === 'asking') prepareCamera().then(setState, fail);
  }, [state, fail]);

  return { state, fail, askAgain: () => setState('asking') };
}
