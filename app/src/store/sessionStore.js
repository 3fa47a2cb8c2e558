import { tokenVault } from '../lib/tokenVault';
import { api, setApiSession } from '../services/api';
import { closeRealtime, openRealtime } from '../services/realtime';
import { resumeChanges } from './changes';
import { setSocketConnected } from './connectionStore';
import { endOffer, rememberOffer } from './offersStore';
import { rememberPing } from './pingStore';
import { hearBooking, refreshBooking, refreshBookingLists } from './resources/bookings';
import { createRiderStore, loadSavedData, wipeRiderData } from './riderData';

export const useSessionStore = createRiderStore(() => ({ token: null, user: null }), {
  name: 'session',
  version: 1,
  partialize: ({ user }) => ({ user }),
});

export const setUser = (user) => useSessionStore.setState({ user });

function beginSession(token, user) {
  setApiSession({ token, onRejected: endSession });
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
      if (connected) refreshBookingLists();
    },
    onRejected: endSession,
  });
  useSessionStore.setState({ token, user });
}

async function endSession() {
  setApiSession(null);
  closeRealtime();
  setSocketConnected(false);
  await Promise.all([tokenVault.erase(), wipeRiderData()]);
}

/** Loads everything kept on the phone, and takes up the saved session if there is one. */
export async function restoreSession() {
  // A keystore restored from another phone cannot be read; the rider then signs in again.
  const [token] = await Promise.all([tokenVault.read().catch(console.warn), loadSavedData()]);
  const { user } = useSessionStore.getState();
  closeRealtime();
  if (token && user) beginSession(token, user);
  else if (token || user) await endSession();
  resumeChanges();
}

export async function signIn({ token, user }) {
  await tokenVault.write(token);
  closeRealtime();
  beginSession(token, user);
}

/** Signs out on this phone at once, whether or not the server can be told. */
export async function signOut() {
  api.post('/auth/sign-out').catch((refusal) => {
    if (refusal.status !== 401) console.warn('The server was not told of the sign-out.', refusal);
  });
  await endSession();
}
