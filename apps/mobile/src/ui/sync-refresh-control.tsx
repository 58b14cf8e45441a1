import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSession } from '../session/hooks';
import { useColors } from './theme';

/** Pull to refresh, which syncs. Android's scroll view passes its own content in as props. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const { sync } = useSession();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runSync(): Promise<void> {
    setIsRefreshing(true);
    await sync.syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={() => void runSync()}
      tintColor={colors.muted}
      colors={[colors.accent]}
    />
  );
}
