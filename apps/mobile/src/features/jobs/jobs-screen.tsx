import { formatCount } from '@drying/domain/formatting';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { useOpenJobs } from '../../database/hooks/use-jobs';
import { useSyncStatus } from '../../database/hooks/use-sync-status';
import { useNow } from '../../session/use-now';
import { IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { OfflineBadge } from '../../ui/offline-badge';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { SearchField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { useActiveAlerts, useGppRangeLookup } from '../alerts/hooks';
import { useJobsWithWaitingPhotos } from '../photos/use-waiting-photos';
import { ClosedJobList } from './closed-job-list';
import { describeVisitsDue, planJobs } from './job-list-items';
import { OpenJobList } from './open-job-list';

function SyncIssuesNotice(): ReactElement | null {
  const { issueCount } = useSyncStatus();
  if (issueCount === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`${formatCount(issueCount, 'save')} could not be uploaded.`}
      action={{ label: 'Review', onPress: () => router.push('/company/sync-issues') }}
    />
  );
}

export function JobsScreen(): ReactElement {
  const openJobs = useJobsWithWaitingPhotos(useOpenJobs());
  const alerts = useActiveAlerts();
  const getGppRange = useGppRangeLookup();
  const now = useNow();
  const [filter, setFilter] = useState<'open' | 'closed'>('open');
  // Null while the search field is hidden.
  const [search, setSearch] = useState<string | null>(null);
  const plannedJobs = useMemo(
    () => planJobs(openJobs, alerts, getGppRange, now),
    [openJobs, alerts, getGppRange, now],
  );

  return (
    <Screen>
      <TabHeader title="Jobs" subtitle={describeVisitsDue(plannedJobs)} status={<OfflineBadge />}>
        <IconButton
          variant="outlined"
          icon={search === null ? Search : X}
          label={search === null ? 'Search' : 'Stop searching'}
          onPress={() => setSearch(search === null ? '' : null)}
        />
        <IconButton
          variant="primary"
          icon={Plus}
          label="New job"
          onPress={() => router.push('/jobs/new')}
        />
      </TabHeader>
      <Column gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
        {search !== null && (
          <SearchField autoFocus label="Search jobs" value={search} onChange={setSearch} />
        )}
        <SegmentedControl
          label="Job status"
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'open', label: openJobs.length > 0 ? `Open ${openJobs.length}` : 'Open' },
            { value: 'closed', label: 'Closed' },
          ]}
        />
        <SyncIssuesNotice />
      </Column>
      {filter === 'open' ? (
        <OpenJobList plannedJobs={plannedJobs} search={search ?? ''} now={now} />
      ) : (
        <ClosedJobList search={search ?? ''} />
      )}
    </Screen>
  );
}
