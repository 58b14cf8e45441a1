import type { JobRecords } from '@drying/protocol/tables';
import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/error-message';
import { useJobRecords } from '../../database/hooks/use-job-records';
import type { JobRecordsState } from '../../database/job-records-cache';
import { EmptyState, FailureState, LoadingState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

/** The screen for a row that was deleted while, or before, its screen was open. */
export function MissingScreen({ noun }: { noun: string }): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState
        icon={FileX}
        title={`This ${noun} is not here`}
        message="It was deleted, or it has not reached this phone yet."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}

interface UnloadedJobScreenProps {
  state: Exclude<JobRecordsState, { status: 'ready' }>;
}

export function UnloadedJobScreen({ state }: UnloadedJobScreenProps): ReactElement {
  if (state.status === 'missing') return <MissingScreen noun="job" />;
  return (
    <Screen>
      <ScreenHeader />
      {state.status === 'loading' ? (
        <LoadingState label="Opening job…" />
      ) : (
        <FailureState
          title="This job could not be opened"
          message={getErrorMessage(state.error)}
          onRetry={state.retry}
        />
      )}
    </Screen>
  );
}

interface JobLoaderProps {
  children: (records: JobRecords, isFullyPulled: boolean) => ReactElement;
}

/** Loads the job that the route's `jobId` names, and renders every state but the loaded one. */
export function JobLoader({ children }: JobLoaderProps): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const state = useJobRecords(jobId);

  if (state.status !== 'ready') return <UnloadedJobScreen state={state} />;
  return children(state.records, state.isFullyPulled);
}
