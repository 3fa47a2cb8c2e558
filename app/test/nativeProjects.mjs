// Checks what `expo prebuild` writes. It runs in Node, not in Jest: `node app/test/nativeProjects.mjs`.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { basename, join } from 'node:path';
import { after, before, test } from 'node:test';
import { expo } from '../../scripts/steps/expo.js';
import { ROOT, succeeds } from '../../scripts/steps/runStep.js';
import { scratchFolder } from '../../test-support/scratchFolder.js';

const SETTINGS = { API_URL: 'https://cabs.example.com', GOOGLE_MAPS_API_KEY: 'not-a-key' };
const NOT_SOURCE = ['android', 'ios', 'node_modules', '.expo'];

const folder = await scratchFolder();
const app = join(folder.path, 'app');
const written = (file) => readFileSync(join(app, file), 'utf8');

before(async () => {
  // In a copy, because prebuild rewrites package.json.
  cpSync(join(ROOT, 'app'), app, { recursive: true, filter: (path) => !NOT_SOURCE.includes(basename(path)) });
  symlinkSync(join(ROOT, 'node_modules'), join(folder.path, 'node_modules'));
  const [command, options] = expo(['prebuild', '--no-install'], SETTINGS);
  assert.ok(await succeeds(command, { ...options, cwd: app }));
});
after(folder.remove);

test('iOS starts through a scene, as the iOS 27 SDK demands', () => {
  assert.match(written('ios/CityCab/Info.plist'), /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
  const delegate = written('ios/CityCab/AppDelegate.swift');
  assert.match(delegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /UIWindow\(frame/);
});

test('iOS explains the camera, the location and the linked Core Motion in the app’s own words, and nothing else', () => {
  const reasons = [
    ...written('ios/CityCab/Info.plist').matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g),
  ];
  assert.deepEqual(reasons.map(([, name]) => name).sort(), ['Camera', 'LocationWhenInUse', 'Motion']);
  for (const [, , reason] of reasons) assert.match(reason, /^City Cab /);
});

test('both platforms get the Maps key, and refuse plain http', () => {
  assert.match(written('ios/CityCab/AppDelegate.swift'), /provideAPIKey\("not-a-key"\)/);
  assert.match(written('ios/Podfile'), /react-native-maps\/Google/);
  assert.match(written('ios/CityCab/Info.plist'), /NSAllowsArbitraryLoads<\/key>\s*<false/);
  const manifest = written('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /geo.API_KEY" android:value="not-a-key"/);
  assert.match(manifest, /usesCleartextTraffic="false"/);
  assert.match(manifest, /allowBackup="false"/);
});

test('Android has the one-colour icon that notifications name, and notifee’s Maven folder', () => {
  const [, icon] = /smallIcon: '(\w+)'/.exec(written('src/services/notifier/systemTray.js'));
  const colours = written(`android/app/src/main/res/drawable/${icon}.xml`).match(/#\w+/g);
  assert.deepEqual(new Set(colours), new Set(['#FFFFFFFF']));
  assert.match(written('android/gradle.properties'), /extraMavenRepos=.*@notifee\/react-native\/android\/libs/);
});
