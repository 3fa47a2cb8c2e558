import { create } from 'zustand';
import { tokenVault } from '../lib/tokenVault';
import { setApiSession } from '../services/api';
import { closeRealtime, openRealtime } from '../services/realtime';
import { resumeChanges } from './changes';
import { setSocketConnected, setSocketTried, useConnectionStore } from './connectionStore';
import { endOffer, rememberOffer } from './offersStore';
import { rememberPing } from './pingStore';
import { hearBooking, refreshBooking, refreshBookingLists, refreshOpenBookings } from './resources/bookings';
import { createRiderStore, loadSavedData, wipeRiderData } from './riderData';
import { queueSignOut, sendSignOuts } from './unsentSignOuts';

export const useSessionStore = createRiderStore(() => ({ token: null, user: null }), {
  name: 'session',
  version: 1,
  partialize: ({ user }) => ({ user }),
});

/** Why the rider is back at Sign-in, if they did not simply sign out: "rejected" or "deleted". */
export const useSessionEnd = create(() => ({ cause: null }));

export const setUser = (user) => useSessionStore.setState({ user });

// The lists of ended trips wait for the socket's first try, and so have missed nothing when that succeeds.
function catchUpOnLists() {
  if (useConnectionStore.getState().socketTried) refreshBookingLists();
  else refreshOpenBookings();
  setSocketTried(true);
}

function beginSession(token, user) {
  const onRejected = () => endSession('rejected');
  useSessionEnd.setState({ cause: null });
  setApiSession({ token, onRejected });
  setSocketTried(false);
  openRealtime({
    token,
    events: {
      offer: rememberOffer,
      'offer:expired': endOffer,
      'booking:status': hearBooking,
      'booking:added': refreshBookingLists,
      ping: rememberPing,
    },
    // Whatever happened before a room was joined, or while the socket was down, has to be fetched.
    onRoomJoined: refreshBooking,
    onConnection(connected) {
      setSocketConnected(connected);
      if (connected) catchUpOnLists();
    },
    onFailedTry: () => setSocketTried(true),
    onRejected,
  });
  useSessionStore.setState({ token, user });
}

export async function endSession(cause) {
  useSessionEnd.setState({ cause });
  setApiSession(null);
  closeRealtime();
  setSocketConnected(false);
  await Promise.all([tokenVault.erase(), wipeRiderData()]);
}

/**
 * Loads everything kept on the phone, and takes up the saved session if there is one.
 * `beforeResuming` must load the code that defines the rider's stores and changes, where it comes separately.
 */
export async function restoreSession({ beforeResuming } = {}) {
  // A keystore restored from another phone cannot be read; the rider then signs in again.
  const [token] = await Promise.all([tokenVault.read().catch(console.warn), loadSavedData()]);
  const { user } = useSessionStore.getState();
  if (token && user) await beforeResuming?.();
  closeRealtime();
  if (token && user) beginSession(token, user);
  else if (token || user) await endSession(null);
  resumeChanges();
  sendSignOuts();
}

export async function signIn({ token, user }) {
  await tokenVault.write(token);
  closeRealtime();
  beginSession(token, user);
  sendSignOuts();
}

/** Signs out on this phone at once. The server is told as soon as it can be. */
export async function signOut() {
  await Promise.all([queueSignOut(useSessionStore.getState().token), endSession(null)]);
}
