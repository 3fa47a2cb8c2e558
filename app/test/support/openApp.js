import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { tokenVault } from '../../src/lib/tokenVault';
import { setApiSession } from '../../src/services/api';
import { closeRealtime } from '../../src/services/realtime';
import { setSocketConnected } from '../../src/store/connectionStore';
import { setLanguage } from '../../src/store/preferencesStore';
import { wipeRiderData } from '../../src/store/riderData';
import { useSosOutbox } from '../../src/store/sosOutbox';

let app = null;

/** Forgets all that the running app holds, without telling the server. */
async function killApp() {
  app?.unmount();
  app = null;
  setApiSession(null);
  closeRealtime();
  setSocketConnected(false);
  useSosOutbox.setState({ waiting: [] });
  await wipeRiderData();
}

afterEach(async () => {
  await killApp();
  setLanguage('en');
  await AsyncStorage.clear();
});

/** Renders the whole app: signed in as `rider`, `{token, user}`, or else as a fresh install. */
export async function openApp({ rider } = {}) {
  if (rider) {
    await tokenVault.write(rider.token);
    await AsyncStorage.setItem('rider.session', JSON.stringify({ state: { user: rider.user }, version: 1 }));
  }
  app = render(<App />);
}

/** Everything in the phone's storage, as one text. */
export const savedOnPhone = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Kills the app and opens it again, with only what it had saved on the phone. */
export async function restartApp() {
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await killApp();
  await AsyncStorage.multiSet(saved);
  await openApp();
}

/** Waits for an enabled control, and presses it. */
export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
