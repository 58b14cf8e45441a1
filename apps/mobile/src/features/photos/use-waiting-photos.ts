import { groupBy } from '@drying/domain/collections';
import { useMemo } from 'react';
import { useDatabaseQuery } from '../../database/hooks/use-database-query';
import type { OpenJob } from '../../database/memory-store';
import { listWaitingPhotos, type WaitingPhoto } from './photo-file-records';

const NO_PHOTOS: WaitingPhoto[] = [];

/** The photos whose file is only on this phone, refused ones included. Empty while loading. */
function useWaitingPhotos(): WaitingPhoto[] {
  const query = useDatabaseQuery(
    ['photo_files', 'photos', 'jobs', 'sync_scopes'],
    listWaitingPhotos,
    [],
  );
  return query.status === 'ready' && query.data.length > 0 ? query.data : NO_PHOTOS;
}

/** Without `jobId`, counts the photos of every job. */
export function useWaitingPhotoCount(jobId?: string): number {
  return useWaitingPhotos().filter((photo) => jobId === undefined || photo.job_id === jobId).length;
}

/** Adds each job's waiting photos to its `pendingCount`. A photo's pending save counts already. */
export function useJobsWithWaitingPhotos(openJobs: OpenJob[]): OpenJob[] {
  const waitingPhotos = useWaitingPhotos();
  return useMemo(() => {
    const syncedPhotos = waitingPhotos.filter((photo) => photo.is_row_synced);
    const photosByJobId = groupBy(syncedPhotos, (photo) => photo.job_id);
    return openJobs.map((openJob) => {
      const photos = photosByJobId.get(openJob.job.id);
      return photos ? { ...openJob, pendingCount: openJob.pendingCount + photos.length } : openJob;
    });
  }, [openJobs, waitingPhotos]);
}
