import {
  nativeDocumentPicker,
  nativeImageManipulator,
  nativeImagePicker,
  nativePrint,
  nativeSharing,
} from '../../../../../test/support/mock-native-modules';
import { File, Paths } from 'expo-file-system';
import { DiskFullError, TransferTimeoutError } from '../files';
import { createNativeDocuments } from './documents';
import { createNativeFiles } from './files';
import { createNativeImages } from './images';
import { createNativePrinting } from './printing';
import { createNativeSharing } from './sharing';

// expo-file-system ships an in-memory native module, which jest-expo installs.
const nativeFileSystem = jest.requireActual(
  '../../../../../node_modules/expo-file-system/mocks/FileSystem',
);
const files = createNativeFiles();
const TRANSFER = {
  url: 'https://dry.example/photos/1/file',
  path: 'durable/photos/1.jpeg',
  token: 'secret',
  inactivityTimeoutMs: 10_000,
} as const;

function createCacheFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

function failWrites(availableByteCount: number) {
  jest.spyOn(nativeFileSystem.FileSystemFile.prototype, 'write').mockImplementation(() => {
    throw new Error('Write failed');
  });
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableByteCount);
}

beforeEach(() => {
  nativeFileSystem.__resetMockFileSystem();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('files', () => {
  it('writes into a directory that does not exist yet', async () => {
    await files.write('durable/photos/1.txt', 'wet');

    expect(await files.readText('durable/photos/1.txt')).toBe('wet');
  });

  it('resolves a durable path inside the document directory', () => {
    expect(files.getUri('durable/a b.png')).toBe('file:///mock/document/a%20b.png');
  });

  it('refuses a path that leaves its directory', async () => {
    await expect(files.readText('cache/../document/user.db')).rejects.toThrow('".." segment');
  });

  it('replaces the destination of a move', async () => {
    await files.write('cache/new', 'new');
    await files.write('durable/logo', 'old');

    await files.move('cache/new', 'durable/logo');

    expect(await files.readText('durable/logo')).toBe('new');
  });

  it('deletes a directory with the files under it', async () => {
    await files.write('durable/users/1/photos/a.jpeg', 'wet');

    await files.deleteDirectory('durable/users/1');

    expect(await files.exists('durable/users/1/photos/a.jpeg')).toBe(false);
  });

  it('ignores the deletion of an absent file', async () => {
    await expect(files.delete('durable/absent')).resolves.toBeUndefined();
  });

  it('reports a full disk and keeps the previous content', async () => {
    await files.write('durable/logo', 'old');
    failWrites(0);

    await expect(files.write('durable/logo', 'new')).rejects.toBeInstanceOf(DiskFullError);
    expect(await files.readText('durable/logo')).toBe('old');
  });

  it('passes on a write failure while the disk has space', async () => {
    failWrites(1_000_000_000);

    await expect(files.write('durable/logo', 'new')).rejects.toThrow('Write failed');
  });
});

describe('upload', () => {
  const uploadTaskPrototype = nativeFileSystem.FileSystemUploadTask.prototype;

  /** Starts an upload whose native task ends only when it is cancelled. */
  function startEndlessUpload() {
    const start = jest.spyOn(uploadTaskPrototype, 'start').mockImplementation(
      () =>
        new Promise((_resolve, reject) => {
          jest.spyOn(uploadTaskPrototype, 'cancel').mockImplementation(reject);
        }),
    );
    const onRejection = jest.fn();
    files.upload({ ...TRANSFER, contentType: 'image/jpeg' }).catch(onRejection);
    return { nativeTask: start.mock.contexts[0], onRejection };
  }

  it('sends a PUT with the bearer token', async () => {
    const start = jest.spyOn(uploadTaskPrototype, 'start');

    await files.upload({ ...TRANSFER, contentType: 'image/jpeg' });

    expect(start.mock.calls[0][2]).toMatchObject({
      httpMethod: 'PUT',
      headers: { Authorization: 'Bearer secret', 'Content-Type': 'image/jpeg' },
    });
  });

  it('times out without progress', async () => {
    const { onRejection } = startEndlessUpload();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(onRejection).toHaveBeenCalledWith(expect.any(TransferTimeoutError));
  });

  it('outlasts the timeout while it makes progress', async () => {
    const { nativeTask, onRejection } = startEndlessUpload();

    await jest.advanceTimersByTimeAsync(9_000);
    nativeTask.emit('progress', { bytesSent: 1, totalBytes: 2 });
    await jest.advanceTimersByTimeAsync(9_000);

    expect(onRejection).not.toHaveBeenCalled();
  });
});

describe('download', () => {
  function respondWithChunks(...chunks: (number[] | Error)[]) {
    async function read() {
      const chunk = chunks.shift();
      if (chunk instanceof Error) throw chunk;
      return { done: chunk === undefined, value: chunk && new Uint8Array(chunk) };
    }
    jest.spyOn(globalThis, 'fetch').mockResolvedValue({
      ok: true,
      status: 200,
      headers: new Map(),
      body: { getReader: () => ({ read }) },
    });
  }

  it('stores every chunk in order', async () => {
    respondWithChunks([1, 2], [3]);

    await files.download(TRANSFER);

    expect([...(await files.readBytes(TRANSFER.path))]).toEqual([1, 2, 3]);
  });

  it('leaves no file when the connection drops', async () => {
    respondWithChunks([1, 2], new Error('Connection lost'));

    await expect(files.download(TRANSFER)).rejects.toThrow('Connection lost');
    expect([Paths.document.list(), Paths.cache.list()]).toEqual([[], []]);
  });

  it('returns a refusal without storing it', async () => {
    jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue({ ok: false, status: 404, text: async () => 'Not found' });

    expect(await files.download(TRANSFER)).toEqual({ status: 404, body: 'Not found' });
    expect(await files.exists(TRANSFER.path)).toBe(false);
  });
});

describe('printing and sharing', () => {
  function printReport() {
    nativePrint.printToFileAsync.mockResolvedValue({ uri: createCacheFile('3F2A.pdf', '%PDF') });
    return createNativePrinting().printToPdf({ html: '<p>', fileName: 'Maple.pdf', marginPt: 36 });
  }

  it('prints US Letter with the given margin', async () => {
    await printReport();

    expect(nativePrint.printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        width: 612,
        height: 792,
        margins: { top: 36, right: 36, bottom: 36, left: 36 },
      }),
    );
  });

  it('shares the PDF under the given name', async () => {
    const path = await printReport();

    await createNativeSharing().shareFile({ path, mimeType: 'application/pdf', title: 'Report' });

    expect(nativeSharing.shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/pdf/Maple.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: 'Report',
    });
  });
});

describe('documents', () => {
  it('returns a cached copy of the picked file', async () => {
    const assets = [{ name: 'units.csv', uri: createCacheFile('9C1.csv', 'serial') }];
    nativeDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });

    expect(await createNativeDocuments().pickCsv()).toEqual({
      name: 'units.csv',
      path: 'cache/documents/9C1.csv',
      byteCount: 6,
    });
  });

  it('returns null when the user cancels', async () => {
    nativeDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createNativeDocuments().pickCsv()).toBeNull();
  });
});

describe('images', () => {
  const images = createNativeImages();

  function mockImageOfSize(size: { width: number; height: number }) {
    const saveAsync = async () => ({ ...size, uri: createCacheFile('saved.jpg', 'JFIF') });
    const context = {
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    };
    nativeImageManipulator.manipulate.mockReturnValue(context);
    return context;
  }

  it('limits the height of a portrait photo', async () => {
    const context = mockImageOfSize({ width: 3024, height: 4032 });

    await images.downscale({ uri: 'file:///photo.heic' }, { maxSizePx: 1600, format: 'jpeg' });

    expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  });

  it('does not enlarge a small image', async () => {
    const context = mockImageOfSize({ width: 200, height: 100 });

    await images.downscale({ uri: 'file:///logo.png' }, { maxSizePx: 1600, format: 'png' });

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('returns null when the user cancels the camera', async () => {
    nativeImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await images.takePhoto()).toBeNull();
  });

  it('returns the photo that Android kept while it ended the app', async () => {
    const assets = [{ uri: 'file:///1.jpg' }];
    nativeImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets });

    expect(await images.getPendingImages()).toEqual(assets);
  });

  it("returns a library photo's EXIF time", async () => {
    const assets = [{ uri: 'file:///1.jpg', exif: { DateTimeOriginal: '2026:10:05 14:03:11' } }];
    nativeImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    expect(await images.pickFromLibrary({ selectionLimit: 1 })).toEqual([
      { uri: 'file:///1.jpg', exifTime: '2026:10:05 14:03:11' },
    ]);
  });

  it('returns every image picked from the library', async () => {
    const assets = [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }];
    nativeImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    expect(await images.pickFromLibrary({ selectionLimit: 20 })).toEqual(assets);
  });
});
