import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { FilePath } from '../files';
import type { DownscaleOptions, Images, PickedImage } from '../images';
import { createExpoPermission } from './permission';
import { detectDiskFull, getFile, moveToPath } from './storage';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** The manipulator applies the EXIF orientation on loading, and saves no metadata. */
async function saveDownscaledCopy(
  uri: string,
  { maxSizePx, format, quality = 0.8 }: DownscaleOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    // A decoded photo takes about 50 MB of native memory, which must not wait for the collector.
    original.release();

    if (Math.max(width, height) > maxSizePx) {
      context.resize(width >= height ? { width: maxSizePx } : { height: maxSizePx });
    }
    const image = await context.renderAsync();
    try {
      return await image.saveAsync({ format: SAVE_FORMATS[format], compress: quality });
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}

function toPickedImages(assets: ImagePicker.ImagePickerAsset[] | null): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exifTime: exif?.DateTimeOriginal }));
}

export function createNativeImages(): Images {
  return {
    cameraPermission: createExpoPermission({
      get: ImagePicker.getCameraPermissionsAsync,
      request: ImagePicker.requestCameraPermissionsAsync,
    }),

    async takePhoto() {
      const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
      return assets?.[0] ? { uri: assets[0].uri } : null;
    },

    async pickFromLibrary({ selectionLimit }) {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
        orderedSelection: true,
        exif: true,
      });
      return toPickedImages(assets);
    },

    async getPendingImages() {
      const result = await ImagePicker.getPendingResultAsync();
      return result !== null && 'assets' in result ? toPickedImages(result.assets) : [];
    },

    async downscale(image, options) {
      const path: FilePath = `cache/images/${randomUUID()}.${options.format}`;
      const { uri, width, height } = await detectDiskFull(path, () =>
        saveDownscaledCopy(image.uri, options),
      );
      await moveToPath(new File(uri), path);
      return { path, width, height, byteCount: getFile(path).size };
    },
  };
}
