import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { serverUrl } from '../lib/serverUrl';

export const useConnectionStore = create(() => ({ online: true, socketConnected: false, socketTried: false }));

export const useOnline = () => useConnectionStore((state) => state.online);

/** Whether this session's socket has had its first try, whatever came of it. */
export const useSocketTried = () => useConnectionStore((state) => state.socketTried);
export const setSocketTried = (socketTried) => useConnectionStore.setState({ socketTried });

/** Resolves when the network or the socket comes back, or after `ms` at the latest. */
export function untilReconnected(ms) {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, ms);
    const stop = useConnectionStore.subscribe((now, before) => {
      if (now.online > before.online || now.socketConnected > before.socketConnected) finish();
    });
    function finish() {
      clearTimeout(timer);
      stop();
      resolve();
    }
  });
}

export function setSocketConnected(socketConnected) {
  useConnectionStore.setState({ socketConnected });
  // The socket is often the first to know that the server has gone or come back.
  if (socketConnected !== useConnectionStore.getState().online) NetInfo.refresh();
}

/** Follows whether our own server can be reached, and whether the app is in front. Returns how to stop. */
export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: serverUrl('/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isInternetReachable: online }) => {
    // Not a boolean while a probe is under way.
    if (typeof online !== 'boolean') return;
    useConnectionStore.setState({ online });
    onlineManager.setOnline(online);
  });
  const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

  return () => {
    stopNetInfo();
    appState.remove();
  };
}
