import { formatCount } from '@drying/domain/formatting';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { isConnectionError } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-message';
import { useSyncStatus } from '../../database/hooks/use-sync-status';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Notice } from '../../ui/notice';
import type { PhotoTarget } from './photo-target';
import { openPhoto } from './photo-tile';
import { getPhotoTransfers } from './photo-transfers';
import type { PhotoItem } from './use-photo-items';

function WaitingNotice({ photoCount }: { photoCount: number }): ReactElement {
  const { uploads } = getPhotoTransfers(useSession(), useServices().files);
  const { isOnline } = useSyncStatus();
  const subscribe = useCallback((listener: () => void) => uploads.subscribe(listener), [uploads]);
  const failure = useSyncExternalStore(subscribe, () => uploads.getFailure());
  const photos = formatCount(photoCount, 'photo');

  if (failure && !isConnectionError(failure.error)) {
    return (
      <Notice
        tone="warning"
        title={`${photos} to upload, safe on this phone`}
        message={getErrorMessage(failure.error)}
        action={{ label: 'Retry', onPress: () => void uploads.run() }}
      />
    );
  }
  return (
    <Notice
      icon={CloudUpload}
      message={
        isOnline && !failure
          ? `Uploading ${photos}…`
          : `${photos} will upload when there is a connection.`
      }
    />
  );
}

interface UploadNoticesProps {
  items: PhotoItem[];
  target: PhotoTarget;
}

export function UploadNotices({ items, target }: UploadNoticesProps): ReactElement {
  const waitingCount = items.filter(({ status }) => status === 'waiting').length;
  const refusedItems = items.filter(({ status }) => status === 'refused');
  const [refusedItem] = refusedItems;
  return (
    <>
      {refusedItem && (
        <Notice
          tone="danger"
          title={`${formatCount(refusedItems.length, 'photo')} could not be uploaded`}
          message={refusedItem.fileRecord?.refusal_reason ?? ''}
          action={{ label: 'View', onPress: () => openPhoto(refusedItem, target) }}
        />
      )}
      {waitingCount > 0 && <WaitingNotice photoCount={waitingCount} />}
    </>
  );
}
