import { useEffect, useState } from 'react';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { getPhotoPath } from './photo-paths';
import { getPhotoTransfers } from './photo-transfers';
import type { PhotoItem } from './use-photo-items';

/** Returns null until the full-size file is on the phone. A failed download repeats after a sync. */
export function useFullSizeUri({ photo, fileRecord }: PhotoItem): string | null {
  const session = useSession();
  const { files } = useServices();
  const [downloadedPhotoId, setDownloadedPhotoId] = useState<string | null>(null);
  const photoId = photo.id;
  const needsDownload = fileRecord?.is_original === 0;

  useEffect(() => {
    if (!needsDownload) return undefined;
    const { downloads } = getPhotoTransfers(session, files);
    function downloadFullSize(): void {
      downloads.download(photoId, 'full').then(
        () => setDownloadedPhotoId(photoId),
        () => undefined,
      );
    }
    downloadFullSize();
    return session.sync.addSyncListener(downloadFullSize);
  }, [session, files, photoId, needsDownload]);

  const kind = fileRecord?.is_original ? 'original' : 'download';
  const isStored = kind === 'original' || downloadedPhotoId === photoId;
  return isStored ? files.getUri(getPhotoPath(session.user.id, photoId, kind)) : null;
}
