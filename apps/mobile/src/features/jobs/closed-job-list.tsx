import { FlashList } from '@shopify/flash-list';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useClosedJobs } from '../../database/hooks/use-jobs';
import { EmptyState, FailureState, LoadingState } from '../../ui/empty-state';
import { LIST_CONTENT_STYLE } from '../../ui/screen';
import { SyncRefreshControl } from '../../ui/sync-refresh-control';
import { ClosedJobCard } from './job-card';
import { NoMatchingJobs } from './open-job-list';

export function ClosedJobList({ search }: { search: string }): ReactElement {
  const { status, jobs, loadMore, retry } = useClosedJobs(search);

  function renderEmptyState(): ReactElement {
    if (status === 'loading') return <LoadingState label="Loading closed jobs…" />;
    if (status === 'failed') {
      return (
        <FailureState
          title="Closed jobs could not be loaded"
          message="Nothing was lost. Try again in a moment."
          onRetry={retry}
        />
      );
    }
    if (search.trim()) return <NoMatchingJobs search={search} />;
    return (
      <EmptyState
        icon={Archive}
        title="No closed jobs"
        message="When a job is dry, close it. Its log and report stay here."
      />
    );
  }

  return (
    <FlashList
      data={jobs}
      keyExtractor={(job) => job.id}
      renderItem={({ item }) => <ClosedJobCard job={item} />}
      onEndReached={loadMore}
      ListEmptyComponent={renderEmptyState()}
      refreshControl={<SyncRefreshControl />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
