import type { Services } from '@drying/mobile/src/platform/services';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { v4 as createRandomUuid } from 'uuid';
import type { FakeDevice } from '../fakes/fake-device';
import { createFakeFiles } from '../fakes/fake-files';
import { webCryptoDigest } from '../fakes/web-crypto-digest';
import { openBrowserFileStore } from './browser-file-store';
import { createBrowserDocuments, createBrowserImages } from './browser-pickers';
import { browserLinking, createBrowserPrinting, createBrowserSharing } from './browser-sharing';
import { settings } from './settings';
import { showAlert, showNotificationBanner } from './system-ui';
import { BarcodeScanner } from './views/barcode-scanner';
import { Chart } from './views/chart';
import { DateTimePicker } from './views/date-time-picker';
import { HtmlView } from './views/html-view';
import { DrawnMap } from './views/map';

function doNothing(): void {}

export async function createBrowserServices(
  device: FakeDevice,
  bluetooth: Services['bluetooth'],
): Promise<Services> {
  const sendRequest = fetch.bind(window);
  const files = createFakeFiles(await openBrowserFileStore(), sendRequest);

  document.addEventListener('visibilitychange', () => device.setInForeground(!document.hidden));
  device.notificationShown.subscribe((notification) => {
    const text = `${notification.title}\n${notification.body}`;
    showNotificationBanner(text, () => device.tapNotification(notification));
  });

  return {
    ...device.services,
    serverUrl: settings.serverUrl,
    fetch: sendRequest,
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    createId: () => createRandomUuid(),
    bluetooth,
    clock: {
      now: () => new Date(Date.now() + settings.clockOffsetMs),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    dialogs: {
      confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
        showAlert({ title, message, cancelLabel, action: { label: confirmLabel, isDestructive } }),
    },
    digest: webCryptoDigest,
    documents: createBrowserDocuments(files),
    files,
    haptics: { playSelection: doNothing, playSuccess: doNothing, playError: doNothing },
    images: createBrowserImages(files, device.permissions.camera),
    linking: browserLinking,
    network: {
      onReconnect(listener) {
        window.addEventListener('online', listener);
        return () => window.removeEventListener('online', listener);
      },
    },
    printing: createBrowserPrinting(files),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    sharing: createBrowserSharing(files),
    splashScreen: { hide: doNothing },
    sqlite: { openDatabaseAsync, deleteDatabaseAsync },
    views: { Map: DrawnMap, Chart, HtmlView, DateTimePicker, BarcodeScanner },
  };
}
