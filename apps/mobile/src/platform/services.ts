import type { AppState } from './app-state';
import type { BackgroundFetch } from './background-fetch';
import type { Battery } from './battery';
import type { Bluetooth } from './bluetooth';
import type { Clock } from './clock';
import type { Dialogs } from './dialogs';
import type { Digest } from './digest';
import type { Documents } from './documents';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Images } from './images';
import type { KeepAwake } from './keep-awake';
import type { Linking } from './linking';
import type { Location } from './location';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Printing } from './printing';
import type { SecureStorage } from './secure-storage';
import type { Sharing } from './sharing';
import type { SplashScreen } from './splash-screen';
import type { Sqlite } from './sqlite';
import type { Views } from './views';

/**
 * Everything that the app needs from the device. An entry point builds it and passes it to Root.
 * Only the adapters in `native/` import native libraries.
 */
export interface Services {
  /** Without a trailing slash. */
  serverUrl: string;
  fetch: typeof fetch;
  createWebSocket(url: string, protocols: string[]): WebSocket;
  /** Returns a random UUID. */
  createId(): string;
  appState: AppState;
  backgroundFetch: BackgroundFetch;
  battery: Battery;
  bluetooth: Bluetooth;
  clock: Clock;
  dialogs: Dialogs;
  digest: Digest;
  documents: Documents;
  files: Files;
  haptics: Haptics;
  images: Images;
  keepAwake: KeepAwake;
  linking: Linking;
  location: Location;
  network: Network;
  notifications: Notifications;
  printing: Printing;
  secureStorage: SecureStorage;
  sharing: Sharing;
  splashScreen: SplashScreen;
  sqlite: Sqlite;
  views: Views;
}
