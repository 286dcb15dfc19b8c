import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } from '../../scripts/expo-cli';

const LIBRARY_NAMES = Object.keys(
  JSON.parse(readFileSync(path.join(MOBILE_DIRECTORY, 'package.json'), 'utf8')).dependencies,
);

let projectDirectory;
let androidManifest;

function listPlistKeys(file) {
  const text = readFileSync(path.join(projectDirectory, 'ios/Doveva', file), 'utf8');
  return [...text.matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);
}

/** Returns the permissions that Gradle merges into the app from the library `name`. */
async function readLibraryPermissions(name) {
  const manifestFile = path.join(
    REPOSITORY_DIRECTORY,
    'node_modules',
    name,
    'android/src/main/AndroidManifest.xml',
  );
  if (!existsSync(manifestFile)) return [];
  const { manifest } = await XML.readXMLAsync({ path: manifestFile });
  return manifest['uses-permission'] ?? [];
}

beforeAll(async () => {
  // Prebuild edits the project, so it runs on a copy that still resolves the root's node_modules.
  mkdirSync(path.join(REPOSITORY_DIRECTORY, '.data'), { recursive: true });
  projectDirectory = mkdtempSync(path.join(REPOSITORY_DIRECTORY, '.data/prebuild-'));
  for (const name of [
    'app.config.ts',
    'app.json',
    'assets',
    'locales',
    'package.json',
    'plugins',
  ]) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await runExpo(projectDirectory, ['prebuild', '--no-install'], {
    API_URL: 'https://doveva.example',
    CI: '1',
  });
  const manifestFile = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  androidManifest = (await XML.readXMLAsync({ path: manifestFile })).manifest;
}, 600_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('Android asks only for the listed permissions', async () => {
  const libraryEntries = await Promise.all(LIBRARY_NAMES.map(readLibraryPermissions));
  const entries = [...androidManifest['uses-permission'], ...libraryEntries.flat()].map(
    ({ $ }) => $,
  );
  const names = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test("Android's backup is off", () => {
  expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks only for the location while in use', () => {
  const permissionKeys = listPlistKeys('Info.plist').filter((key) =>
    /UsageDescription$|^UIBackgroundModes$/.test(key),
  );
  expect(permissionKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
});

test('iOS has the entitlement for item links and none for push', () => {
  expect(listPlistKeys('Doveva.entitlements')).toEqual(['com.apple.developer.associated-domains']);
});

test.each(['it', 'en'])('the location permission has a text in "%s"', (language) => {
  const stringsFile = path.join(
    projectDirectory,
    `ios/Doveva/Supporting/${language}.lproj/InfoPlist.strings`,
  );
  expect(readFileSync(stringsFile, 'utf8')).toContain('NSLocationWhenInUseUsageDescription');
});
