import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { APP_DIRECTORY, runExpo } from './run-expo';

/** Gradle adds those of the libraries' own manifests, such as POST_NOTIFICATIONS. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  // expo-image-picker needs it to take a photo on Android 9 and older.
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** expo-dev-client adds it, along with a build phase that removes it from release builds. */
const DEVELOPMENT_ONLY_USAGE_KEY = 'NSLocalNetworkUsageDescription';

/** `expo prebuild` rewrites package.json, so it runs on a copy. */
function generateNativeProjects(projectDirectory: string): void {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(APP_DIRECTORY, '../../node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(projectDirectory, ['prebuild', '--no-install']);
}

async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const attributesByPermission = new Map<string, Record<string, string | undefined>>(
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $]),
  );

  assert.deepEqual([...attributesByPermission.keys()].sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(
    attributesByPermission.get('BLUETOOTH_SCAN')?.['android:usesPermissionFlags'],
    'neverForLocation',
  );
  assert.ok(
    !attributesByPermission.get('ACCESS_FINE_LOCATION')?.['android:maxSdkVersion'] &&
      !('uses-permission-sdk-23' in manifest),
    'ACCESS_FINE_LOCATION must be declared once, without maxSdkVersion',
  );
  assert.ok(
    manifest.application?.[0]?.['meta-data']?.some(
      ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
    ),
    'GOOGLE_MAPS_API_KEY must reach the manifest',
  );
  console.log(`android permissions: ${EXPECTED_ANDROID_PERMISSIONS.join(', ')}`);
}

function checkInfoPlist(projectDirectory: string): void {
  const infoPlist = plist.parse(
    readFileSync(path.join(projectDirectory, 'ios/DryingLog/Info.plist'), 'utf8'),
  );
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_ONLY_USAGE_KEY,
  );

  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.match(infoPlist[key], /^Drying Log /, `${key} must not be a library's default text`);
  }
  assert.deepEqual(infoPlist.UIBackgroundModes, ['fetch']);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, ['com.transistorsoft.fetch']);
  console.log(`ios permissions: ${usageKeys.join(', ')}`);
}

export async function checkPermissions(projectDirectory: string): Promise<void> {
  generateNativeProjects(projectDirectory);
  await checkAndroidManifest(projectDirectory);
  checkInfoPlist(projectDirectory);
}
