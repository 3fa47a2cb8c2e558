import { configure } from '@testing-library/react-native';
import { device } from './device';

// Only the phone's own modules are stood in for. notifee is not: its native module is missing, as in Expo Go.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('./device').netInfo);
jest.mock('expo-location', () => require('./device').location);
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-sms', () => ({ sendSMSAsync: (...args) => require('./device').device.sendSMSAsync(...args) }));
jest.mock('expo-linking', () => ({
  openURL: (url) => require('./device').device.openURL(url),
  openSettings: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (array) => require('node:crypto').getRandomValues(array) }));
jest.mock('expo-constants', () => ({
  // With no server of the file's own, calls go to a port that nothing can listen on.
  expoConfig: { extra: { apiUrl: globalThis.backend?.server.url ?? 'http://127.0.0.1:0' } },
}));
jest.mock('react-native-maps', () => require('./nativeMap').maps);
jest.mock('@react-native-community/datetimepicker', () => require('./nativeViews').dateTimePicker);
jest.mock('expo-camera', () => require('./nativeViews').camera);

// The stack navigator and the phone field's country picker still use these.
const LIBRARY_NOISE = /^(InteractionManager|SafeAreaView) has been deprecated/;
const { warn } = console;
console.warn = (first, ...rest) => LIBRARY_NOISE.test(first) || warn(first, ...rest);

// A phone ends an app's timers with the app. Here the socket's and the caches' would hold Jest's worker open.
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => start(...args).unref();
}

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  device.reset();
  // Real sockets and timers update the app at times of their own, which no act() can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
