import { auditJob } from '@drying/domain/audit/audit-job';
import type { Audit } from '@drying/domain/audit/audit-types';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { usePendingRowIds, useSyncIssues } from '../../database/hooks/use-sync-status';
import { useSession } from '../../session/hooks';
import { useNow } from '../../session/use-now';

/** The job's audit, including what this phone has not uploaded. */
export function useAudit(records: JobRecords, placementsAtClose?: Row<'placements'>[]): Audit {
  const { clock } = useSession();
  // Renders each minute. The clock is read directly because that value can precede a placement.
  useNow();
  const pendingRowIds = usePendingRowIds(records.job.id);
  const syncIssues = useSyncIssues();
  return auditJob(records, {
    now: clock.getTimestamp(),
    placementsAtClose,
    hasPendingChanges: pendingRowIds.size > 0,
    hasRejectedChanges:
      syncIssues.status === 'ready' &&
      syncIssues.data.some(({ jobId }) => jobId === records.job.id),
  });
}
