/** Decides when photo files are uploaded, downloaded and deleted. */
import { isConnectionError } from '../../api/api-error';
import type { Services } from '../../platform/services';
import type { Session } from '../../session/session';
import { PhotoDownloader } from './photo-downloader';
import { deleteUnusedFiles } from './photo-repository';
import { UploadQueue } from './upload-queue';

/** The delays after the first failures in a row. */
const EARLY_RETRY_DELAYS_MS = [10_000, 60_000];
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface PhotoTransfers {
  uploads: UploadQueue;
  downloads: PhotoDownloader;
}

const transfersBySession = new WeakMap<Session, PhotoTransfers>();

/** The screens and background fetch share one queue, so no file is sent twice at once. */
export function getPhotoTransfers(session: Session, files: Services['files']): PhotoTransfers {
  const transfers = transfersBySession.get(session) ?? {
    uploads: new UploadQueue(session, files),
    downloads: new PhotoDownloader(session, files),
  };
  transfersBySession.set(session, transfers);
  return transfers;
}

/** Never rejects: what fails is repeated after the next sync. */
async function updateLocalFiles(session: Session, files: Services['files']): Promise<void> {
  await Promise.allSettled([
    deleteUnusedFiles(session, files),
    getPhotoTransfers(session, files).downloads.downloadThumbnails(null),
  ]);
}

/** One pass, for background fetch. Call it after a sync. Never rejects. */
export async function runPhotoTransfers(session: Session, files: Services['files']): Promise<void> {
  await getPhotoTransfers(session, files).uploads.run();
  await updateLocalFiles(session, files);
}

/** Transfers after each sync, and retries a failed upload with backoff. Returns its stop function. */
export function startPhotoTransfers(
  session: Session,
  { appState, files, network }: Pick<Services, 'appState' | 'files' | 'network'>,
): () => void {
  const { uploads } = getPhotoTransfers(session, files);
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const runUploads = (): void => void uploads.run();

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (uploads.getFailure() === null) {
      failureCount = 0;
      return;
    }
    retryTimer = setTimeout(runUploads, EARLY_RETRY_DELAYS_MS[failureCount] ?? MAX_RETRY_DELAY_MS);
    failureCount += 1;
  }

  function transferAfterSync(): void {
    const failure = uploads.getFailure();
    // A sync proves that the connection is back, but not that the server has space again.
    if (failure === null || isConnectionError(failure.error)) runUploads();
    void updateLocalFiles(session, files);
  }

  const removeListeners = [
    uploads.subscribe(scheduleRetry),
    session.sync.addSyncListener(transferAfterSync),
    appState.onResume(runUploads),
    network.onReconnect(runUploads),
  ];
  transferAfterSync();

  return () => {
    clearTimeout(retryTimer);
    for (const removeListener of removeListeners) removeListener();
    uploads.abort();
  };
}
