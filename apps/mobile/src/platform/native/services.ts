import { randomUUID } from 'expo-crypto';
import type { Services } from '../services';
import { createNativeAppState } from './app-state';
import { createNativeBackgroundFetch } from './background-fetch';
import { createNativeBattery } from './battery';
import { createNativeBluetooth } from './bluetooth';
import { getBuildSettings } from './build-settings';
import { createNativeClock } from './clock';
import { createNativeDialogs } from './dialogs';
import { createNativeDigest } from './digest';
import { createNativeDocuments } from './documents';
import { createNativeFiles } from './files';
import { createNativeHaptics } from './haptics';
import { createNativeImages } from './images';
import { createNativeKeepAwake } from './keep-awake';
import { createNativeLinking } from './linking';
import { createNativeLocation } from './location';
import { createNativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { createNativePrinting } from './printing';
import { createNativeSecureStorage } from './secure-storage';
import { createNativeSharing } from './sharing';
import { createNativeSplashScreen } from './splash-screen';
import { createNativeSqlite } from './sqlite';
import { createNativeViews } from './views';

/** `serverUrl` defaults to the SERVER_URL build setting. */
export function createNativeServices({
  serverUrl = getBuildSettings().serverUrl,
}: { serverUrl?: string } = {}): Services {
  if (serverUrl === undefined) {
    throw new Error('SERVER_URL was not set when the app was built. See docs/phone-build.md.');
  }

  return {
    serverUrl,
    fetch: (input, init) => fetch(input, init),
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    createId: randomUUID,
    appState: createNativeAppState(),
    backgroundFetch: createNativeBackgroundFetch(),
    battery: createNativeBattery(),
    bluetooth: createNativeBluetooth(),
    clock: createNativeClock(),
    dialogs: createNativeDialogs(),
    digest: createNativeDigest(),
    documents: createNativeDocuments(),
    files: createNativeFiles(),
    haptics: createNativeHaptics(),
    images: createNativeImages(),
    keepAwake: createNativeKeepAwake(),
    linking: createNativeLinking(),
    location: createNativeLocation(),
    network: createNativeNetwork(),
    notifications: createNativeNotifications(),
    printing: createNativePrinting(),
    secureStorage: createNativeSecureStorage(),
    sharing: createNativeSharing(),
    splashScreen: createNativeSplashScreen(),
    sqlite: createNativeSqlite(),
    views: createNativeViews({ hasGoogleMapsKey: getBuildSettings().hasGoogleMapsKey === true }),
  };
}
