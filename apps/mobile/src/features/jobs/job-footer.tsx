import type { JobProgress } from '@drying/domain/moisture-progress';
import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ScreenFooter } from '../../ui/screen';
import { useHasVisitDraft } from '../visit-entry/use-visit-draft';
import { useJobActions } from './use-job-actions';

interface JobFooterProps {
  records: JobRecords;
  progress: JobProgress;
}

function JobPrimaryAction({ records, progress }: JobFooterProps): ReactElement {
  const { job } = records;
  const { reopen } = useJobActions(records);
  const hasDraft = useHasVisitDraft(job.id);
  // Unlike `push`, a second tap opens no second screen with its own copy of the draft.
  const openVisit = (): void => router.navigate(`/jobs/${job.id}/visit`);

  // A draft stays reachable even when a teammate has closed the job meanwhile.
  if (hasDraft) return <Button icon={ClipboardPen} label="Continue visit" onPress={openVisit} />;
  if (job.completed_at !== null) {
    return <Button variant="tinted" icon={ArchiveRestore} label="Reopen job" onPress={reopen} />;
  }
  if (!progress.isReadyForPickup) {
    return <Button icon={ClipboardPen} label="Start visit" onPress={openVisit} />;
  }
  return (
    <Row align="stretch">
      <Button variant="tinted" label="Start visit" onPress={openVisit} style={{ flex: 2 }} />
      <Button
        icon={CircleCheck}
        label="Close job"
        onPress={() => router.push(`/jobs/${job.id}/close`)}
        style={{ flex: 3 }}
      />
    </Row>
  );
}

export function JobFooter(props: JobFooterProps): ReactElement {
  return (
    <ScreenFooter>
      <JobPrimaryAction {...props} />
    </ScreenFooter>
  );
}
