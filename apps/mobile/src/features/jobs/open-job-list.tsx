import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Droplets from 'lucide-react-native/icons/droplets';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useClosedJobs } from '../../database/hooks/use-jobs';
import { useSyncStatus } from '../../database/hooks/use-sync-status';
import { useSession } from '../../session/hooks';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { LIST_CONTENT_STYLE } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { SyncRefreshControl } from '../../ui/sync-refresh-control';
import { SPACING } from '../../ui/theme';
import { OpenJobCard } from './job-card';
import { buildJobListItems, type PlannedJob } from './job-list-items';

export function NoMatchingJobs({ search }: { search: string }): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title={`No jobs match “${search.trim()}”`}
      message="Search by job name, address, customer or claim number."
    />
  );
}

function NoOpenJobs(): ReactElement {
  const { sync } = useSession();
  const { isFirstPullComplete, isOnline } = useSyncStatus();
  const hasClosedJobs = useClosedJobs('').totalCount > 0;

  if (!isFirstPullComplete && isOnline) return <LoadingState label="Getting your jobs…" />;
  if (!isFirstPullComplete) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Your jobs arrive with a connection"
        message="You can already create a job here. It uploads when you have signal."
        action={{ label: 'Try again', onPress: () => sync.requestSync() }}
      />
    );
  }
  return (
    <EmptyState
      icon={Droplets}
      title={hasClosedJobs ? 'No open jobs' : 'No jobs yet — create your first job.'}
      message="Set up a loss, take readings without signal, and send the adjuster a link."
      action={{ label: 'Create a job', onPress: () => router.push('/jobs/new') }}
    />
  );
}

interface OpenJobListProps {
  plannedJobs: readonly PlannedJob[];
  search: string;
  now: string;
}

export function OpenJobList({ plannedJobs, search, now }: OpenJobListProps): ReactElement {
  const items = useMemo(() => buildJobListItems(plannedJobs, search), [plannedJobs, search]);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <View style={{ paddingBottom: SPACING.sm }}>
            <SectionHeader title={item.title} />
          </View>
        ) : (
          <OpenJobCard plannedJob={item.plannedJob} now={now} />
        )
      }
      ListEmptyComponent={search.trim() ? <NoMatchingJobs search={search} /> : <NoOpenJobs />}
      refreshControl={<SyncRefreshControl />}
      // A job that moves to the top must appear, not push the scroll position down.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
