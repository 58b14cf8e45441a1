/**
 * Uploads this phone's photo files one at a time, apart from sync. The queue itself is the
 * `photo_files` table, so it survives a kill, and repeating an interrupted PUT is harmless.
 */
import { ApiError, isRefusal } from '../../api/api-error';
import { addListener } from '../../database/collections';
import { loadSyncState } from '../../database/sync-state';
import type { Files } from '../../platform/files';
import type { Session } from '../../session/session';
import { hasServerFile, uploadPhotoFile } from './photo-api';
import { listWaitingPhotos, updateFileRecord, type WaitingPhoto } from './photo-file-records';
import { getPhotoPath } from './photo-paths';

const MISSING_FILE_REASON = 'The photo’s file is no longer on this phone.';
const REFUSAL_REASONS: Record<number, string> = {
  400: 'The photo’s file is incomplete or damaged.',
  413: 'The photo is larger than the server accepts.',
  415: 'The file is not a JPEG or PNG photo.',
};

export interface UploadFailure {
  error: unknown;
}

/** Returns undefined for an error that a later attempt may not meet. */
function getRefusalReason(error: unknown): string | undefined {
  return isRefusal(error) ? REFUSAL_REASONS[error.status ?? 0] : undefined;
}

export class UploadQueue {
  private failure: UploadFailure | null = null;
  private abortController = new AbortController();
  private lastRun: Promise<void> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly session: Session,
    private readonly files: Files,
  ) {}

  /** The failure that ended the last run. Null after a run without one. */
  getFailure(): UploadFailure | null {
    return this.failure;
  }

  /** `listener` runs after each run. */
  subscribe(listener: () => void): () => void {
    return addListener(this.listeners, listener);
  }

  /** Resolves once a run that started after this call has ended. Never rejects. */
  run(): Promise<void> {
    if (this.queuedRun === null) {
      const { signal } = this.abortController;
      this.queuedRun = this.lastRun = this.lastRun.then(async () => {
        this.queuedRun = null;
        this.failure = await this.uploadWaitingPhotos(signal).then(
          () => null,
          (error: unknown) => ({ error }),
        );
        for (const listener of this.listeners) listener();
      });
    }
    return this.queuedRun;
  }

  /** Ends the runs requested so far. Their photos keep waiting. */
  abort(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.queuedRun = null;
  }

  async retryRefusedPhoto(photoId: string): Promise<void> {
    await updateFileRecord(this.session.database, photoId, { refusal_reason: null });
    await this.run();
  }

  private async uploadWaitingPhotos(signal: AbortSignal): Promise<void> {
    const { database, sync } = this.session;
    const photos = (await listWaitingPhotos(database)).filter(
      (photo) => photo.is_row_synced && photo.refusal_reason === null,
    );
    for (const photo of photos) {
      // Readings get the connection first. The sync that uploads them starts the next run.
      if (signal.aborted || database.store.getSyncStatus().pendingCount > 0) return;
      await this.uploadPhoto(photo, signal);
    }
    // Pulls the new `uploaded_at` values.
    if (photos.length > 0) sync.requestSync();
  }

  private async uploadPhoto(photo: WaitingPhoto, signal: AbortSignal): Promise<void> {
    const { api, clock, database, sync, user } = this.session;
    const { photo_id: photoId } = photo;
    const path = getPhotoPath(user.id, photoId, 'original');
    // Read first: after a restore during the upload, the photo must still count as waiting.
    const { epoch } = await database.read(loadSyncState);
    try {
      const isStored = photo.confirmed_epoch !== null && (await hasServerFile(api, photoId));
      if (!isStored && !(await this.files.exists(path))) {
        return await updateFileRecord(database, photoId, { refusal_reason: MISSING_FILE_REASON });
      }
      if (!isStored) await uploadPhotoFile(api, this.files, { photoId, path, signal });
      await updateFileRecord(database, photoId, { confirmed_epoch: epoch });
    } catch (error) {
      const reason = getRefusalReason(error);
      if (reason) return updateFileRecord(database, photoId, { refusal_reason: reason });
      await updateFileRecord(database, photoId, { failed_at: clock.getTimestamp() });
      // Sync finds out about a deleted photo or job, a restored server and a refused token.
      if (error instanceof ApiError && (error.status === 404 || error.status === 401)) {
        void sync.pullJob(photo.job_id);
      }
      throw error;
    }
  }
}
