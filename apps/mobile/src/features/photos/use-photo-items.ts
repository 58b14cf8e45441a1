import { describePhotoSubject } from '@drying/domain/photos';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { useEffect, useMemo } from 'react';
import { useDatabaseQuery } from '../../database/hooks/use-database-query';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { loadFileRecords, type PhotoFileRecord } from './photo-file-records';
import { getPhotoPath } from './photo-paths';
import { getPhotoStatus, type PhotoStatus } from './photo-status';
import { listTargetPhotos, type PhotoTarget } from './photo-target';
import { getPhotoTransfers } from './photo-transfers';

export interface PhotoItem {
  photo: Row<'photos'>;
  /** The room and the point that it shows. */
  subject: string | null;
  /** Null until the phone's file records have loaded. */
  status: PhotoStatus | null;
  fileRecord: PhotoFileRecord | undefined;
  thumbnailUri: string | null;
}

/** Open jobs download ahead of need. This adds a closed job while it is on screen. */
function useThumbnailDownloads(jobId: string): void {
  const session = useSession();
  const { files } = useServices();
  useEffect(() => {
    const { downloads } = getPhotoTransfers(session, files);
    // A failed download is repeated after the next sync.
    const startThumbnailDownloads = (): void =>
      void downloads.downloadThumbnails(jobId).catch(() => undefined);
    startThumbnailDownloads();
    return session.sync.addSyncListener(startThumbnailDownloads);
  }, [session, files, jobId]);
}

/** Returns the target's photos, newest first. */
export function usePhotoItems(records: JobRecords, target: PhotoTarget): PhotoItem[] {
  const { files } = useServices();
  const userId = useSession().user.id;
  const jobId = records.job.id;
  const { room_id, moisture_point_id, visit_id } = target;
  useThumbnailDownloads(jobId);
  const query = useDatabaseQuery(
    ['photo_files', 'sync_scopes'],
    (database) => loadFileRecords(database, jobId),
    [jobId],
  );
  const fileRecords = query.status === 'ready' ? query.data : null;

  return useMemo(
    () =>
      listTargetPhotos(records, { room_id, moisture_point_id, visit_id }).map((photo) => {
        const fileRecord = fileRecords?.get(photo.id);
        const thumbnailPath = getPhotoPath(userId, photo.id, 'thumbnail');
        return {
          photo,
          subject: describePhotoSubject(records, photo),
          status: fileRecords && getPhotoStatus(photo, fileRecord),
          fileRecord,
          thumbnailUri: fileRecord ? files.getUri(thumbnailPath) : null,
        };
      }),
    [records, room_id, moisture_point_id, visit_id, fileRecords, files, userId],
  );
}
