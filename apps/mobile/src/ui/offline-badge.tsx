import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useSyncStatus } from '../database/hooks/use-sync-status';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

/** Renders nothing while the server is reachable. */
export function OfflineBadge(): ReactElement | null {
  if (useSyncStatus().isOnline) return null;
  return (
    <Row gap="xs">
      <Icon source={CloudOff} color="muted" size={14} />
      <Text variant="note" color="muted" maxScale={1}>
        Offline
      </Text>
    </Row>
  );
}
