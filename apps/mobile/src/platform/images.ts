import type { FilePath } from './files';
import type { Permission } from './permission';

/** A temporary original. Pass it to `downscale` to get a file of the app's own. */
export interface PickedImage {
  uri: string;
  /** A library photo's EXIF DateTimeOriginal, such as "2026:10:05 14:03:11", if it has one. */
  exifTime?: string;
}

export interface DownscaleOptions {
  /** The longer side of the result. A smaller image keeps its size. */
  maxSizePx: number;
  format: 'jpeg' | 'png';
  /** JPEG quality from 0 to 1. Defaults to 0.8. */
  quality?: number;
}

export interface DownscaledImage {
  /** In the cache: move it under "durable/" to keep it. */
  path: FilePath;
  width: number;
  height: number;
  byteCount: number;
}

export interface Images {
  /** Covers `takePhoto` and the `BarcodeScanner` view. The library needs no permission. */
  cameraPermission: Permission;
  /** Resolves to null when the user cancels. Rejects without the camera permission. */
  takePhoto(): Promise<PickedImage | null>;
  /** Resolves to an empty array when the user cancels. */
  pickFromLibrary(options: { selectionLimit: number }): Promise<PickedImage[]>;
  /**
   * Android may end the app while the camera or the library is open. After the relaunch, the first
   * call resolves to the images that the user chose. Otherwise it resolves to an empty array.
   */
  getPendingImages(): Promise<PickedImage[]>;
  /** The result is upright and has no EXIF data. Rejects with `DiskFullError` when out of space. */
  downscale(image: PickedImage, options: DownscaleOptions): Promise<DownscaledImage>;
}
