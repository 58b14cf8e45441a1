import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { Screen, ScreenContent } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { JobLoader } from '../jobs/job-loader';
import { AuditConfirmations } from './audit-confirmations';
import { AuditFindings } from './audit-findings';
import { useAudit } from './use-audit';

interface JobAuditProps {
  records: JobRecords;
  isFullyPulled: boolean;
}

function JobAudit({ records, isFullyPulled }: JobAuditProps): ReactElement {
  const { findings, confirmations } = useAudit(records);
  const fixAdvice =
    records.job.completed_at === null
      ? 'As the log stands today. Today’s readings are not due yet.'
      : 'The job is closed, and its log can still be completed.';
  return (
    <Screen>
      <ScreenHeader title="Check the log" />
      <ScreenContent>
        <AuditFindings
          records={records}
          findings={findings}
          isFullyPulled={isFullyPulled}
          advice={findings.length > 0 ? fixAdvice : 'The log is ready to send.'}
        />
        <AuditConfirmations confirmations={confirmations} />
      </ScreenContent>
    </Screen>
  );
}

export function AuditScreen(): ReactElement {
  return (
    <JobLoader>
      {(records, isFullyPulled) => <JobAudit records={records} isFullyPulled={isFullyPulled} />}
    </JobLoader>
  );
}
