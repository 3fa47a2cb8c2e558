const networkListeners = new Set();
const locationWatchers = new Set();

const readingAt = ({ lat, lng }) => ({ coords: { latitude: lat, longitude: lng }, timestamp: Date.now() });
const networkState = () => ({ isConnected: device.online, isInternetReachable: device.online });

/** The phone under the app. `location` is a point, "denied", or "hangs" for a fix that never comes. */
export const device = {
  reset() {
    Object.assign(device, { online: true, location: { lat: 19.0974, lng: 72.8745 }, keystore: new Map() });
    device.sendSMSAsync = jest.fn(async () => ({ result: 'unknown' }));
    device.openURL = jest.fn(async () => true);
  },

  /** Only what the phone reports. Stop the server too, for calls to fail. */
  setOnline(online) {
    device.online = online;
    for (const listener of networkListeners) listener(networkState());
  },

  moveTo(point) {
    device.location = point;
    for (const watcher of locationWatchers) watcher(readingAt(point));
  },
};

export const netInfo = {
  configure() {},
  refresh: async () => networkState(),
  addEventListener(listener) {
    networkListeners.add(listener);
    listener(networkState());
    return () => networkListeners.delete(listener);
  },
};

export const location = {
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: async () => ({ granted: device.location !== 'denied' }),
  async watchPositionAsync(_, watcher) {
    if (device.location === 'hangs') await new Promise(() => {});
    locationWatchers.add(watcher);
    watcher(readingAt(device.location));
    return { remove: () => locationWatchers.delete(watcher) };
  },
};

export const secureStore = {
  getItemAsync: async (key) => device.keystore.get(key) ?? null,
  setItemAsync: async (key, value) => void device.keystore.set(key, value),
  deleteItemAsync: async (key) => void device.keystore.delete(key),
};
