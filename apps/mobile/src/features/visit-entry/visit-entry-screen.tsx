import type { JobRecords } from '@drying/protocol/tables';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/error-message';
import { useDatabaseQuery } from '../../database/hooks/use-database-query';
import { useJobRecords } from '../../database/hooks/use-job-records';
import { useSession } from '../../session/hooks';
import type { Session } from '../../session/session';
import { FailureState, LoadingState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { UnloadedJobScreen } from '../jobs/job-loader';
import { hasText } from './visit-draft';
import { VisitEntry } from './visit-entry';
import { createDraft, loadStoredDraft } from './visit-entry-repository';
import { VisitEntryStore } from './visit-entry-store';
import { findSectionStart } from './visit-fields';
import { buildVisitSections, listRows } from './visit-form';

/** Opens at `chamberId` if given, else where a stored draft left off, else at Outside. */
async function openVisitEntry(
  session: Session,
  records: JobRecords,
  chamberId: string | undefined,
): Promise<VisitEntryStore> {
  const draft = (await loadStoredDraft(session, records.job.id)) ?? (await createDraft(session));
  const sections = buildVisitSections(records, draft);
  const section =
    sections.find(({ id }) => id === chamberId) ??
    sections.findLast((candidate) =>
      listRows(candidate).some(({ key }) => hasText(draft.entries[key])),
    ) ??
    sections[0];
  return new VisitEntryStore(draft, findSectionStart(section, draft.entries));
}

interface VisitEntryLoaderProps {
  records: JobRecords;
  isJobDeleted: boolean;
}

function VisitEntryLoader({ records, isJobDeleted }: VisitEntryLoaderProps): ReactElement {
  const session = useSession();
  const { chamberId } = useLocalSearchParams<{ chamberId?: string }>();
  const query = useDatabaseQuery([], () => openVisitEntry(session, records, chamberId), [
    records.job.id,
  ]);

  if (query.status === 'ready') {
    return <VisitEntry records={records} store={query.data} isJobDeleted={isJobDeleted} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Visit" />
      {query.status === 'loading' ? (
        <LoadingState label="Opening visit…" />
      ) : (
        <FailureState
          title="The visit could not be opened"
          message={getErrorMessage(query.error)}
          onRetry={query.retry}
        />
      )}
    </Screen>
  );
}

/** Keeps the last records of a job that is deleted mid-visit, so that its readings can be saved. */
export function VisitEntryScreen(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const state = useJobRecords(jobId);
  const [lastRecords, setLastRecords] = useState<JobRecords | null>(null);

  if (state.status === 'ready') {
    if (state.records !== lastRecords) setLastRecords(state.records);
    return <VisitEntryLoader records={state.records} isJobDeleted={false} />;
  }
  if (state.status === 'missing' && lastRecords?.job.id === jobId) {
    return <VisitEntryLoader records={lastRecords} isJobDeleted />;
  }
  return <UnloadedJobScreen state={state} />;
}
