import { formatCount, formatShortDateTime } from '@drying/domain/formatting';
import { getOpenPlacements } from '@drying/domain/placements';
import { noteSchema } from '@drying/protocol/fields';
import type { JobRecords } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Truck from 'lucide-react-native/icons/truck';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FormTextField } from '../../ui/form-fields';
import { ListGroup, ListRow } from '../../ui/list';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';
import { AuditConfirmations } from '../audit/audit-confirmations';
import { AuditFindings } from '../audit/audit-findings';
import { useAudit } from '../audit/use-audit';
import { JobLoader } from '../jobs/job-loader';
import { usePickup } from '../placements/use-pickup';
import { closeJob } from './close-job-repository';
import { PickupSheet } from './pickup-sheet';

const TITLE = 'Close job';
const closeSchema = z.object({ close_note: noteSchema });

interface CloseJobFormProps {
  records: JobRecords;
  isFullyPulled: boolean;
}

function CloseJobForm({ records, isFullyPulled }: CloseJobFormProps): ReactElement {
  const { job } = records;
  const session = useSession();
  const { haptics } = useServices();
  const openPlacements = useMemo(() => getOpenPlacements(records), [records]);
  const pickup = usePickup(records, openPlacements);
  const audit = useAudit(records, pickup.records.placements);
  const [wasClosedOnEntry] = useState(job.completed_at !== null);
  const [isPickupSheetOpen, setIsPickupSheetOpen] = useState(false);
  const [isPickupConfirmed, setIsPickupConfirmed] = useState(false);
  const [isNoteVisible, setIsNoteVisible] = useState(job.close_note !== '');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(closeSchema),
    defaultValues: { close_note: job.close_note },
  });
  const leaveAfterSave = useUnsavedChangesGuard(formState.isDirty);
  const returnToJob = (): void => leaveAfterSave(() => router.dismissTo(`/jobs/${job.id}`));
  const close = useAction(async ({ close_note }: z.output<typeof closeSchema>) => {
    await closeJob(session, job, close_note, pickup.createChanges());
    haptics.playSuccess();
    showToast('success', 'Job closed');
    returnToJob();
  });

  const findings = audit.findings.filter(
    ({ type }) => !(isPickupConfirmed && type === 'open_placements'),
  );
  const units = formatCount(openPlacements.length, 'unit');
  const isPickupRowVisible = isPickupConfirmed && openPlacements.length > 0;
  const pickupSummary = [
    formatShortDateTime(pickup.latestRemovedAt, job.time_zone),
    formatCount(pickup.equipmentDays.totalDays, 'equipment day'),
  ].join(' · ');

  if (wasClosedOnEntry) {
    return (
      <Screen>
        <ScreenHeader title={TITLE} />
        <EmptyState
          icon={Archive}
          title="This job is already closed"
          message="Its log can still be checked and completed."
          action={{ label: 'Open the job', onPress: returnToJob }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScreenContent>
        <AuditFindings
          records={records}
          findings={findings}
          isFullyPulled={isFullyPulled}
          advice={
            findings.length > 0
              ? 'Fix them now, or close with a note.'
              : 'The log is ready to send.'
          }
          onSetPickup={openPlacements.length > 0 ? () => setIsPickupSheetOpen(true) : undefined}
        />
        {(isPickupRowVisible || !isNoteVisible) && (
          <ListGroup>
            {isPickupRowVisible && (
              <ListRow
                icon={Truck}
                title={`Pickup of ${units}`}
                subtitle={pickupSummary}
                onPress={() => setIsPickupSheetOpen(true)}
              />
            )}
            {!isNoteVisible && (
              <ListRow
                icon={NotebookPen}
                title="Add a closing note"
                titleColor="primary"
                hasChevron={false}
                onPress={() => setIsNoteVisible(true)}
              />
            )}
          </ListGroup>
        )}
        {isNoteVisible && (
          <FormTextField
            control={control}
            name="close_note"
            label="Closing note"
            hint="It prints on the first page of the report."
            autoFocus={job.close_note === ''}
            multiline
          />
        )}
        <AuditConfirmations confirmations={audit.confirmations} />
      </ScreenContent>
      <ScreenFooter>
        {!isPickupConfirmed && openPlacements.length > 0 && (
          <Text variant="caption" color="muted" align="center" maxScale={1.3}>
            {`Pickup ${pickupSummary}`}
          </Text>
        )}
        <Button label="Close job" isBusy={close.isRunning} onPress={handleSubmit(close.run)} />
      </ScreenFooter>
      {isPickupSheetOpen && (
        <PickupSheet
          title={`Pickup of ${units}`}
          pickup={pickup}
          onCancel={() => setIsPickupSheetOpen(false)}
          onConfirm={() => {
            setIsPickupConfirmed(true);
            setIsPickupSheetOpen(false);
          }}
        />
      )}
    </Screen>
  );
}

export function CloseJobScreen(): ReactElement {
  return (
    <JobLoader>
      {(records, isFullyPulled) => <CloseJobForm records={records} isFullyPulled={isFullyPulled} />}
    </JobLoader>
  );
}
