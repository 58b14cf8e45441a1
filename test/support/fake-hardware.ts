/** Everything of a test phone that outlives the app's process. */
import { createHash, randomUUID } from 'node:crypto';
import type { ConfirmOptions } from '@drying/mobile/src/platform/dialogs';
import { DiskFullError, type FilePath } from '@drying/mobile/src/platform/files';
import type { PdfOptions } from '@drying/mobile/src/platform/printing';
import type { Services } from '@drying/mobile/src/platform/services';
import type { Sharing } from '@drying/mobile/src/platform/sharing';
import { DEMO_TIME_ZONE } from '../../dev/demo/demo-time';
import { LOW_LATENCY_OPTIONS, SimulatedBluetooth } from '../../dev/equipment/simulated-bluetooth';
import { createConnectionSwitch } from '../../dev/fakes/connection-switch';
import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createFakeFiles, type FileBytes } from '../../dev/fakes/fake-files';
import { FAKE_VIEWS } from './fake-views';
import { createNodeSqlite } from './node-sqlite';
import { server } from './server-process';

/** A valid PNG of 1 × 1 pixels. */
export const SAMPLE_IMAGE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export function createFakeHardware(directory: string, serviceOverrides: Partial<Services>) {
  const { fetch, WebSocket } = globalThis.nodeNetwork;
  const device = createFakeDevice();
  const connection = createConnectionSwitch();
  const bluetooth = new SimulatedBluetooth([], LOW_LATENCY_OPTIONS);
  const secureItems = new Map<string, string>();
  const fileContents = new Map<FilePath, FileBytes>();

  const settings = { timeZone: DEMO_TIME_ZONE, clockErrorMs: 0, isDiskFull: false };
  /** What the user picks next. An empty queue means that the user cancels. */
  const pickerQueues = {
    images: [] as Uint8Array[],
    csvFiles: [] as { name: string; content: string | Uint8Array }[],
  };
  /** What the app handed to the system, oldest first. */
  const calls = {
    sharedTexts: [] as Parameters<Sharing['shareText']>[0][],
    sharedFiles: [] as Parameters<Sharing['shareFile']>[0][],
    printedPdfs: [] as PdfOptions[],
    directions: [] as string[],
    phoneCalls: [] as string[],
    haptics: [] as ('selection' | 'success' | 'error')[],
    settingsOpenCount: 0,
  };
  const openDialogs: (ConfirmOptions & { resolve(isConfirmed: boolean): void })[] = [];

  const files = createFakeFiles(
    {
      get: (path) => fileContents.get(path),
      getUri: (path) => `file:///${path}`,
      listPaths: () => [...fileContents.keys()],
      delete: async (path) => void fileContents.delete(path),
      async set(path, bytes) {
        if (settings.isDiskFull) throw new DiskFullError(path);
        fileContents.set(path, bytes);
      },
    },
    fetch,
  );

  async function writeToCache(fileName: string, content: string | Uint8Array) {
    const path: FilePath = `cache/${fileName}`;
    await files.write(path, content);
    return { path, byteCount: fileContents.get(path).length };
  }

  const dequeueImages = (count: number) =>
    pickerQueues.images
      .splice(0, count)
      .map((bytes) => ({ uri: `data:;base64,${Buffer.from(bytes).toString('base64')}` }));

  const services: Services = {
    ...device.services,
    serverUrl: server.url,
    fetch,
    // `ws` throws for an error event that has no listener; a phone's WebSocket does not.
    createWebSocket: (url, protocols) => new WebSocket(url, protocols).on('error', () => {}),
    createId: randomUUID,
    bluetooth,
    clock: {
      now: () => new Date(server.now().getTime() + settings.clockErrorMs),
      getTimeZone: () => settings.timeZone,
    },
    dialogs: {
      confirm: (options) => new Promise((resolve) => openDialogs.push({ ...options, resolve })),
    },
    digest: { calculateSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex') },
    documents: {
      async pickCsv() {
        const file = pickerQueues.csvFiles.shift();
        return file ? { name: file.name, ...(await writeToCache(file.name, file.content)) } : null;
      },
    },
    files,
    haptics: {
      playSelection: () => calls.haptics.push('selection'),
      playSuccess: () => calls.haptics.push('success'),
      playError: () => calls.haptics.push('error'),
    },
    images: {
      cameraPermission: device.permissions.camera,
      async takePhoto() {
        if (device.permissions.camera.status !== 'granted') {
          throw new Error('takePhoto requires the camera permission');
        }
        return dequeueImages(1)[0] ?? null;
      },
      pickFromLibrary: async ({ selectionLimit }) => dequeueImages(selectionLimit),
      getPendingImages: async () => [],
      // The bytes pass through unchanged.
      async downscale({ uri }, { format, maxSizePx }) {
        const bytes = uri.startsWith('file:///')
          ? await files.readBytes(uri.replace('file:///', '') as FilePath)
          : Buffer.from(uri.split(',')[1], 'base64');
        const file = await writeToCache(`${randomUUID()}.${format}`, bytes);
        return { ...file, width: maxSizePx, height: maxSizePx };
      },
    },
    linking: {
      openDirections: async (address) => void calls.directions.push(address),
      openPhoneCall: async (phoneNumber) => void calls.phoneCalls.push(phoneNumber),
      openSettings: async () => void (calls.settingsOpenCount += 1),
    },
    network: { onReconnect: () => () => {} },
    printing: {
      async printToPdf(options) {
        calls.printedPdfs.push(options);
        return (await writeToCache(options.fileName, options.html)).path;
      },
    },
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    sharing: {
      shareText: async (options) => void calls.sharedTexts.push(options),
      shareFile: async (options) => void calls.sharedFiles.push(options),
    },
    splashScreen: { hide() {} },
    sqlite: createNodeSqlite(directory),
    views: FAKE_VIEWS,
    ...serviceOverrides,
  };

  return {
    services: connection.wrapServices(services),
    device,
    connection,
    bluetooth,
    settings,
    pickerQueues,
    calls,
    openDialogs,
  };
}
