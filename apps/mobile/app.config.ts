import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

const BRAND_COLOR = '#0A5AD4';
const DEFAULT_APP_ID = 'com.dryinglog.app';

const BLUETOOTH_REASON =
  'Drying Log uses Bluetooth to find, read and control your dehumidifiers and sensors.';
const CAMERA_REASON = 'Drying Log uses the camera to photograph a job and scan equipment labels.';
const LOCATION_REASON =
  'Drying Log uses your location to record where equipment was last seen and to put a job on the map.';
const PHOTOS_REASON =
  'Drying Log adds the photos that you choose to a job or as your company logo.';
/** Never shown. The App Store requires it because expo-location links Core Motion. */
const MOTION_REASON = 'Drying Log does not read your motion or fitness activity.';

/** Added by Expo's template or by a library, and unused. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

type Environment = Record<string, string | undefined>;

/** Expo sets NODE_ENV when it bundles for release, and EAS sets the profile before it compiles. */
function isReleaseBuild({ NODE_ENV, EAS_BUILD_PROFILE = 'development' }: Environment): boolean {
  return NODE_ENV === 'production' || EAS_BUILD_PROFILE !== 'development';
}

export function readServerUrl(environment: Environment): string | undefined {
  const serverUrl = environment.SERVER_URL?.trim().replace(/\/+$/, '') || undefined;
  const isHttpsUrl = serverUrl?.startsWith('https://') && URL.canParse(serverUrl);
  if (isReleaseBuild(environment) && !isHttpsUrl) {
    throw new Error(
      `A release build needs SERVER_URL to be the server's https:// address, received "${serverUrl ?? ''}". See docs/phone-build.md.`,
    );
  }
  return serverUrl;
}

/**
 * The ble-plx plugin declares the location permissions a second time, capped at Android 11. GPS
 * needs them on every version, so only expo-location's uncapped declarations stay.
 */
function removeCappedLocationPermissions(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    Reflect.deleteProperty(manifestConfig.modResults.manifest, 'uses-permission-sdk-23');
    return manifestConfig;
  });
}

function createPlugins(assetDirectory: string): ExpoConfig['plugins'] {
  return [
    'expo-router',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: `${assetDirectory}/splash-icon.png`, imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_COLOR }],
    [
      'react-native-ble-plx',
      { neverForLocation: true, bluetoothAlwaysPermission: BLUETOOTH_REASON },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_REASON,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: PHOTOS_REASON,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ];
}

/** `assetDirectory` is the path of apps/mobile/assets, relative to the project being built. */
export function createAppConfig({ assetDirectory }: { assetDirectory: string }): ExpoConfig {
  const appId = process.env.APP_ID || DEFAULT_APP_ID;

  return removeCappedLocationPermissions({
    name: 'Drying Log',
    slug: 'drying-log',
    scheme: 'dryinglog',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: appId,
      config: { usesNonExemptEncryption: false },
      // The config plugin of react-native-background-fetch sets nothing.
      infoPlist: {
        UIBackgroundModes: ['fetch'],
        BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
      },
    },
    android: {
      package: appId,
      // A restored backup would hold a stale sync queue and a token that cannot be decrypted.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: createPlugins(assetDirectory),
    extra: {
      serverUrl: readServerUrl(process.env),
      hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY),
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  });
}

export default function getAppConfig(): ExpoConfig {
  return createAppConfig({ assetDirectory: './assets' });
}
