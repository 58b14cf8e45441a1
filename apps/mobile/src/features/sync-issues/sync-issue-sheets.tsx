import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { useDatabaseQuery } from '../../database/hooks/use-database-query';
import { useRows } from '../../database/hooks/use-rows';
import { useServices } from '../../platform/services-context';
import type { SyncIssue } from '../../sync/sync-issues';
import { EmptyState } from '../../ui/empty-state';
import { ListGroup, ListRow } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { describeOperation } from './describe-sync-issue';
import { loadReferencedNames } from './sync-issue-repository';

interface IssueSheetProps {
  issue: SyncIssue;
  onClose: () => void;
}

export function IssueValuesSheet({ issue, onClose }: IssueSheetProps): ReactElement {
  const timeZone = useServices().clock.getTimeZone();
  const names = useDatabaseQuery([], (database) => loadReferencedNames(database, issue), [
    issue.id,
  ]);
  const namesById = names.status === 'ready' ? names.data : new Map<string, string>();
  return (
    <Sheet title="What you saved" onClose={onClose}>
      <ListGroup>
        {issue.operations.map((operation, index) => (
          <ListRow key={index} {...describeOperation(operation, namesById, timeZone)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

export function MoveIssueSheet({
  issue,
  onClose,
  onMove,
}: IssueSheetProps & { onMove: (jobId: string) => void }): ReactElement {
  const jobs = useRows('jobs').filter(({ id }) => id !== issue.jobId);
  return (
    <Sheet title="Move to which job?" onClose={onClose}>
      {jobs.length === 0 && (
        <EmptyState
          icon={Droplets}
          title="No other open job"
          message="Create a job first, then move this save to it. It stays here until then."
        />
      )}
      <ListGroup>
        {jobs.map((job) => (
          <ListRow
            key={job.id}
            title={job.name}
            subtitle={job.address}
            onPress={() => {
              onClose();
              onMove(job.id);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
