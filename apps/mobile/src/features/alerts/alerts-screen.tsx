import { indexById } from '@drying/domain/collections';
import { formatCount } from '@drying/domain/formatting';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/error-message';
import { useDatabaseQuery } from '../../database/hooks/use-database-query';
import { useRows } from '../../database/hooks/use-rows';
import { useCurrentUser } from '../../session/hooks';
import { useNow } from '../../session/use-now';
import { IconButton } from '../../ui/button';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { ListCell } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { OfflineBadge } from '../../ui/offline-badge';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { SectionHeader } from '../../ui/section';
import { SyncRefreshControl } from '../../ui/sync-refresh-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { ActiveAlertsHeader } from './active-alerts-header';
import { ActiveAlertCard, EarlierAlertRow } from './alert-card';
import type { AlertEntry } from './alert-lists';
import { loadEarlierAlerts } from './alert-repository';
import { useActiveAlerts } from './hooks';
import { NotificationNotice } from './notification-notice';

type ListItem = { key: string } & (
  | { type: 'active_heading' }
  | { type: 'earlier_heading' }
  | { type: 'active'; entry: AlertEntry }
  | { type: 'earlier'; entry: AlertEntry; isFirst: boolean; isLast: boolean }
);

function buildListItems(active: readonly AlertEntry[], earlier: readonly AlertEntry[]): ListItem[] {
  const items: ListItem[] = [];
  if (active.length > 0) items.push({ type: 'active_heading', key: 'active_heading' });
  for (const entry of active) items.push({ type: 'active', key: entry.key, entry });
  if (earlier.length > 0) items.push({ type: 'earlier_heading', key: 'earlier_heading' });
  earlier.forEach((entry, index) => {
    const position = { isFirst: index === 0, isLast: index === earlier.length - 1 };
    items.push({ type: 'earlier', key: `earlier ${entry.key}`, entry, ...position });
  });
  return items;
}

function openAlert({ job_id, equipment_id }: AlertEntry): void {
  router.push(job_id === null ? `/equipment/${equipment_id}` : `/jobs/${job_id}?tab=alerts`);
}

export function AlertsScreen(): ReactElement {
  const isAdmin = useCurrentUser().role === 'admin';
  const now = useNow();
  const openJobs = useRows('jobs');
  const active = useActiveAlerts();
  const earlierQuery = useDatabaseQuery(['alert_events', 'jobs'], loadEarlierAlerts, []);
  const earlier = earlierQuery.status === 'ready' ? earlierQuery.data : null;
  const items = useMemo(() => buildListItems(active, earlier?.entries ?? []), [active, earlier]);
  const jobsById = useMemo(
    () => indexById([...(earlier?.jobs ?? []), ...openJobs]),
    [earlier, openJobs],
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'active_heading' || item.type === 'earlier_heading') {
      return (
        <View style={styles.heading}>
          {item.type === 'active_heading' ? (
            <ActiveAlertsHeader entries={active} />
          ) : (
            <SectionHeader title="Earlier" />
          )}
        </View>
      );
    }
    const { entry } = item;
    const props = {
      entry,
      now,
      job: jobsById.get(entry.job_id ?? ''),
      showsJobName: true,
      onOpen: () => openAlert(entry),
    };
    return item.type === 'active' ? (
      <View style={styles.card}>
        <ActiveAlertCard {...props} />
      </View>
    ) : (
      <ListCell isFirst={item.isFirst} isLast={item.isLast}>
        <EarlierAlertRow {...props} />
      </ListCell>
    );
  }

  return (
    <Screen>
      <TabHeader
        title="Alerts"
        subtitle={
          active.length > 0
            ? `${formatCount(active.length, 'alert')} to review`
            : 'Nothing to review'
        }
        status={<OfflineBadge />}
      >
        {isAdmin && (
          <IconButton
            variant="outlined"
            icon={SlidersHorizontal}
            label="Alert Settings"
            onPress={() => router.push('/company/alert-settings')}
          />
        )}
      </TabHeader>
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.notices}>
            <NotificationNotice />
            {earlierQuery.status === 'failed' && (
              <Notice
                tone="danger"
                message={getErrorMessage(earlierQuery.error)}
                action={{ label: 'Try again', onPress: earlierQuery.retry }}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          earlierQuery.status === 'loading' ? (
            <LoadingState label="Getting alerts…" />
          ) : (
            <EmptyState
              icon={Bell}
              title="No alerts"
              message="When a unit turns off, a filter is due or a job runs late, it shows up here."
            />
          )
        }
        ListFooterComponent={
          earlier?.isTruncated ? (
            <Text variant="caption" color="muted" align="center" style={styles.footnote}>
              Older alerts are on each job’s Alerts tab.
            </Text>
          ) : null
        }
        refreshControl={<SyncRefreshControl />}
        // A new alert must appear at the top, not push the scroll position down.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  card: { paddingBottom: SPACING.md },
  footnote: { padding: SPACING.lg },
});
