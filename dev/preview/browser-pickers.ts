import type { Documents } from '@drying/mobile/src/platform/documents';
import type { FilePath, Files } from '@drying/mobile/src/platform/files';
import type { Images, PickedImage } from '@drying/mobile/src/platform/images';
import type { Permission } from '@drying/mobile/src/platform/permission';
import { createElement } from './system-ui';

const DEFAULT_JPEG_QUALITY = 0.8;

function pickFiles(accept: string, selectionLimit: number): Promise<File[]> {
  const input = createElement('input', { type: 'file', accept, multiple: selectionLimit > 1 });
  return new Promise((resolve) => {
    input.addEventListener('change', () => {
      resolve(Array.from(input.files ?? []).slice(0, selectionLimit));
    });
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function pickImages(selectionLimit: number): Promise<PickedImage[]> {
  const images = await pickFiles('image/*', selectionLimit);
  return images.map((image) => ({ uri: URL.createObjectURL(image) }));
}

async function writeToCache(files: Files, blob: Blob, extension: string): Promise<FilePath> {
  const path: FilePath = `cache/${crypto.randomUUID()}.${extension}`;
  await files.write(path, new Uint8Array(await blob.arrayBuffer()));
  return path;
}

export function createBrowserDocuments(files: Files): Documents {
  return {
    async pickCsv() {
      const [file] = await pickFiles('.csv,.tsv,.txt', 1);
      if (!file) return null;
      return {
        name: file.name,
        path: await writeToCache(files, file, 'csv'),
        byteCount: file.size,
      };
    },
  };
}

/** The file picker stands in for the camera. */
export function createBrowserImages(files: Files, cameraPermission: Permission): Images {
  return {
    cameraPermission,
    async takePhoto() {
      if ((await cameraPermission.get()) !== 'granted') {
        throw new Error('takePhoto requires the camera permission');
      }
      return (await pickImages(1))[0] ?? null;
    },
    pickFromLibrary: ({ selectionLimit }) => pickImages(selectionLimit),
    getPendingImages: async () => [],
    async downscale(image, { maxSizePx, format, quality = DEFAULT_JPEG_QUALITY }) {
      const bitmap = await createImageBitmap(await (await fetch(image.uri)).blob());
      const scale = Math.min(1, maxSizePx / Math.max(bitmap.width, bitmap.height));
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      return { path: await writeToCache(files, blob, format), width, height, byteCount: blob.size };
    },
  };
}
