/* global __dirname */
const { mkdir, copyFile } = require('node:fs/promises');
const path = require('node:path');
const { withAndroidManifest, withDangerousMod, withInfoPlist } = require('expo/config-plugins');

const BLUE = '#2F70C7';
const APP_ID = 'com.citycab.rider';

const apiUrl = process.env.API_URL || undefined;
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const allowsPlainHttp = apiUrl !== undefined && new URL(apiUrl).protocol === 'http:';

// notifee ships its Android core as a Maven folder, which Gradle looks for from android/app.
const NOTIFEE_MAVEN = path.relative(
  path.join(__dirname, 'android/app'),
  path.join(require.resolve('@notifee/react-native/package.json'), '../android/libs'),
);

function demandSettings(config) {
  const missing = ['API_URL', 'GOOGLE_MAPS_API_KEY'].filter((name) => !process.env[name]);
  if (missing.length > 0) throw new Error(`Set ${missing.join(' and ')} to build the app. See docs/phones.md.`);
  return config;
}

// Built without these, the app would crash as it opens. Only `expo prebuild` runs this: Expo Go has its own Maps key.
const withRequiredSettings = (config) => withInfoPlist(withAndroidManifest(config, demandSettings), demandSettings);

// Android draws a notification's icon in one colour, which would leave a blank shape of the launcher's.
const withNotificationIcon = (config) =>
  withDangerousMod(config, [
    'android',
    async (modded) => {
      const drawables = path.join(modded.modRequest.platformProjectRoot, 'app/src/main/res/drawable');
      await mkdir(drawables, { recursive: true });
      await copyFile(
        path.join(__dirname, 'assets/notification_icon.xml'),
        path.join(drawables, 'notification_icon.xml'),
      );
      return modded;
    },
  ]);

module.exports = {
  name: 'City Cab',
  slug: 'city-cab',
  scheme: 'citycab',
  version: require('./package.json').version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BLUE,
  icon: './assets/icon.png',
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
    // The phone's cache holds the rider's trips and emergency contacts.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsPlainHttp } },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BLUE },
  plugins: [
    withRequiredSettings,
    withNotificationIcon,
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: BLUE }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'City Cab uses your location to set your pickup, and to tell your emergency contacts where you are when you send an alert.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. The App Store wants it because expo-location links Core Motion.
        motionUsagePermission:
          'City Cab does not read your motion activity. Its location library is able to, and so must give this notice.',
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'City Cab uses the camera to scan the QR codes in a cab, to tag your ride or pay for it.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: allowsPlainHttp, extraMavenRepos: [NOTIFEE_MAVEN] },
        // Without the scene lifecycle, an app built with the iOS 27 SDK stops at launch.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
  extra: { apiUrl },
};
