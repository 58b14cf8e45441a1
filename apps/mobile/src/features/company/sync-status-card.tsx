import { formatWeekdayTime } from '@drying/domain/formatting';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useSyncStatus } from '../../database/hooks/use-sync-status';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { describeWork } from '../account/use-unsynced-work';
import { useWaitingPhotoCount } from '../photos/use-waiting-photos';

export function SyncStatusCard(): ReactElement {
  const { sync } = useSession();
  const timeZone = useServices().clock.getTimeZone();
  const { isOnline, pendingCount, issueCount, lastSyncedAt } = useSyncStatus();
  const photoCount = useWaitingPhotoCount();
  const syncNow = useAction(async () => {
    if (await sync.syncNow()) showToast('success', 'Synced');
    else showToast('primary', 'No connection to the server', 'Your work is safe on this phone.');
  });
  const idleStatus = isOnline
    ? ({ icon: CloudCheck, tone: 'success', title: 'Up to date' } as const)
    : ({ icon: CloudOff, tone: 'neutral', title: 'Offline' } as const);
  const waitingWork = describeWork(pendingCount, photoCount);
  const status = waitingWork
    ? { icon: CloudUpload, title: `${waitingWork} to upload` }
    : idleStatus;

  return (
    <ListGroup>
      <ListRow
        {...status}
        subtitle={
          lastSyncedAt ? `Synced ${formatWeekdayTime(lastSyncedAt, timeZone)}` : 'Not synced yet'
        }
        trailing={
          <Button
            variant="plain"
            label="Sync now"
            isBusy={syncNow.isRunning}
            onPress={syncNow.run}
          />
        }
      />
      <ListRow
        icon={CloudAlert}
        tone={issueCount > 0 ? 'warning' : 'neutral'}
        title="Sync issues"
        subtitle={issueCount > 0 ? 'Saves that the server refused' : 'None'}
        trailing={issueCount > 0 && <Badge tone="warning" label={String(issueCount)} />}
        onPress={() => router.push('/company/sync-issues')}
      />
    </ListGroup>
  );
}
