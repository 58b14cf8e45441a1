import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../api/error-message';
import { useSyncIssues } from '../../database/hooks/use-sync-status';
import { EmptyState, FailureState, LoadingState } from '../../ui/empty-state';
import { OfflineBadge } from '../../ui/offline-badge';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { SyncIssueCard } from './sync-issue-card';

function SyncIssueList(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const issues = useSyncIssues();
  if (issues.status === 'loading') return <LoadingState label="Loading sync issues…" />;
  if (issues.status === 'failed') {
    return (
      <FailureState
        title="Sync issues could not be loaded"
        message={getErrorMessage(issues.error)}
        onRetry={issues.retry}
      />
    );
  }
  if (issues.data.length === 0) {
    return (
      <EmptyState
        icon={CloudCheck}
        tone="success"
        title="No sync issues"
        message="If the server refuses a save, it waits here with its values until you decide."
      />
    );
  }
  return (
    <FlashList
      data={issues.data}
      keyExtractor={(issue) => issue.id}
      renderItem={({ item }) => <SyncIssueCard key={item.id} issue={item} />}
      ListHeaderComponent={
        <Text color="muted" style={{ paddingBottom: SPACING.md }}>
          The server refused these saves. Their values stay on this phone until you decide.
        </Text>
      }
      contentContainerStyle={{ ...LIST_CONTENT_STYLE, paddingBottom: bottom + SPACING.lg }}
    />
  );
}

export function SyncIssuesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Sync issues">
        <OfflineBadge />
      </ScreenHeader>
      <SyncIssueList />
    </Screen>
  );
}
