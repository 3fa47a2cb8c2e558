import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keepQueriesOnPhone, queryClient } from '../lib/queryClient';

const RIDER_PREFIX = 'rider.';

const signOutSteps = [];
const savedStores = [];

export const onSignOut = (step) => signOutSteps.push(step);

/** `upgrades[n](state)` turns what version n saved into today's. Any other version is refused: the store starts afresh. */
function createSavedStore(initializer, { upgrades = {}, ...options }) {
  function migrate(saved, version) {
    if (upgrades[version]) return upgrades[version](saved);
    console.warn(`Version ${version} of ${options.name} is not known to this app, and was not loaded.`);
    return {};
  }
  const storage = createJSONStorage(() => AsyncStorage);
  const store = create(persist(initializer, { storage, skipHydration: true, migrate, ...options }));
  savedStores.push(store);
  return store;
}

/** A saved store that belongs to the phone, and survives sign-out. */
export const createDeviceStore = (initializer, saving) =>
  createSavedStore(initializer, { ...saving, name: `device.${saving.name}` });

/** A store that is emptied at sign-out. Given `saving`, `{name, version, upgrades?}`, it is also kept on the phone. */
export function createRiderStore(initializer, saving) {
  const store = saving
    ? createSavedStore(initializer, { ...saving, name: RIDER_PREFIX + saving.name })
    : create(initializer);
  onSignOut(() => store.setState(store.getInitialState(), true));
  return store;
}

export async function loadSavedData() {
  await Promise.all([
    // The persister discards a cache that it cannot read, and the server fills it again.
    keepQueriesOnPhone(`${RIDER_PREFIX}queries`).catch(console.warn),
    ...savedStores.map((store) => store.persist.rehydrate()),
  ]);
}

/** For stores whose code arrived after the start. */
export const loadLateStores = () =>
  Promise.all(savedStores.filter(({ persist }) => !persist.hasHydrated()).map(({ persist }) => persist.rehydrate()));

export async function wipeRiderData() {
  for (const step of signOutSteps) step();
  queryClient.clear();
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(RIDER_PREFIX)).map((key) => AsyncStorage.removeItem(key)));
}
