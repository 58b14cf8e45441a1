import type { PhotoVariant } from '@drying/protocol/photos';
import { ApiError } from '../../api/api-error';
import type { FilePath, Files } from '../../platform/files';
import type { Session } from '../../session/session';
import { downloadPhotoFile } from './photo-api';
import { insertFileRecord, listDownloadablePhotoIds } from './photo-file-records';
import { getPhotoPath } from './photo-paths';

const CONCURRENT_THUMBNAIL_COUNT = 4;

/** Fetches the files of teammates' photos, and of photos whose local files have expired. */
export class PhotoDownloader {
  private readonly runningDownloads = new Map<FilePath, Promise<void>>();

  constructor(
    private readonly session: Session,
    private readonly files: Files,
  ) {}

  /** `jobId` null means every open job. Rejects at the first failure other than a missing file. */
  async downloadThumbnails(jobId: string | null): Promise<void> {
    const photoIds = await listDownloadablePhotoIds(this.session.database, jobId);
    for (let start = 0; start < photoIds.length; start += CONCURRENT_THUMBNAIL_COUNT) {
      const batch = photoIds.slice(start, start + CONCURRENT_THUMBNAIL_COUNT);
      await Promise.all(batch.map((photoId) => this.downloadThumbnail(photoId)));
    }
  }

  /** Returns the path of the file, and downloads it unless the phone has it. */
  async download(photoId: string, variant: PhotoVariant): Promise<FilePath> {
    const kind = variant === 'full' ? 'download' : 'thumbnail';
    const path = getPhotoPath(this.session.user.id, photoId, kind);
    const download =
      this.runningDownloads.get(path) ??
      this.downloadIfAbsent(photoId, variant, path).finally(() =>
        this.runningDownloads.delete(path),
      );
    this.runningDownloads.set(path, download);
    await download;
    return path;
  }

  private async downloadThumbnail(photoId: string): Promise<void> {
    const { clock, database } = this.session;
    try {
      await this.download(photoId, 'thumbnail');
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) return;
      throw error;
    }
    const record = { photoId, isOriginal: false, storedAt: clock.getTimestamp() };
    await database.write((transaction) => insertFileRecord(transaction, record));
  }

  private async downloadIfAbsent(
    photoId: string,
    variant: PhotoVariant,
    path: FilePath,
  ): Promise<void> {
    if (await this.files.exists(path)) return;
    await downloadPhotoFile(this.session.api, this.files, { photoId, variant, path });
  }
}
