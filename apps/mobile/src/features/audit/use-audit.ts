import { auditJob } from '@drying/domain/audit/audit-job';
import type { Audit } from '@drying/domain/audit/audit-types';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { useMemo } from 'react';
import { usePendingRowIds, useSyncIssues } from '../../database/hooks/use-sync-status';
import { useTimestampGetter } from '../../session/use-timestamp-getter';

/** The job's audit, including what this phone has not uploaded. */
export function useAudit(records: JobRecords, placementsAtClose?: Row<'placements'>[]): Audit {
  const getTimestamp = useTimestampGetter();
  const hasPendingChanges = usePendingRowIds(records.job.id).size > 0;
  const syncIssues = useSyncIssues();
  const hasRejectedChanges =
    syncIssues.status === 'ready' && syncIssues.data.some(({ jobId }) => jobId === records.job.id);
  return useMemo(
    () =>
      auditJob(records, {
        now: getTimestamp(),
        placementsAtClose,
        hasPendingChanges,
        hasRejectedChanges,
      }),
    [records, getTimestamp, placementsAtClose, hasPendingChanges, hasRejectedChanges],
  );
}
