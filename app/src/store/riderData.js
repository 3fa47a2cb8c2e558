import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keepQueriesOnPhone, queryClient } from '../lib/queryClient';

const RIDER_PREFIX = 'rider.';

const signOutSteps = [];
const savedStores = [];

export const onSignOut = (step) => signOutSteps.push(step);

function createSavedStore(initializer, options) {
  const storage = createJSONStorage(() => AsyncStorage);
  // A state of another version is kept as it is, unless the store has a `migrate` of its own.
  const store = create(persist(initializer, { storage, skipHydration: true, migrate: (saved) => saved, ...options }));
  savedStores.push(store);
  return store;
}

/** A saved store that belongs to the phone, and survives sign-out. */
export const createDeviceStore = (initializer, saving) =>
  createSavedStore(initializer, { ...saving, name: `device.${saving.name}` });

/** A store that is emptied at sign-out. Given `saving`, `{name, version}`, it is also kept on the phone. */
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

export async function wipeRiderData() {
  for (const step of signOutSteps) step();
  queryClient.clear();
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(RIDER_PREFIX)).map((key) => AsyncStorage.removeItem(key)));
}
