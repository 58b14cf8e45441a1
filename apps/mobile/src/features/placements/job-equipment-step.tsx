import { formatCount } from '@drying/domain/formatting';
import type { ReactElement } from 'react';
import type { Change } from '../../database/changes';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { StepHeader } from '../../ui/step-header';
import { EquipmentScanView } from '../equipment-scan/equipment-scan-view';
import { PlacementAdvice } from './placement-advice';
import { createPlacementChanges, planUnits } from './placement-changes';
import { UnitSources } from './unit-sources';
import { useUnitSelection } from './use-unit-selection';

export interface JobEquipmentStepProps {
  /** The ids that the job and its first chamber get when they are saved. */
  jobId: string;
  chamberId: string;
  category: number;
  /** False while step 1 shows. The step stays mounted then, so that it keeps its selection. */
  isVisible: boolean;
  isSaving: boolean;
  onBack: () => void;
  /** Saves the job and its chamber together with `equipmentChanges`. */
  onCreate: (equipmentChanges: Change[]) => void;
}

/** Job Setup's second step. It places the units that are selected when the user saves. */
export function JobEquipmentStep({
  jobId,
  chamberId,
  category,
  isVisible,
  isSaving,
  onBack,
  onCreate,
}: JobEquipmentStepProps): ReactElement | null {
  const { clock, createId } = useSession();
  const selection = useUnitSelection();
  const { units } = selection;

  function createJob(): void {
    const placedAt = clock.getTimestamp();
    const destination = { jobId, chamberId, roomId: null, placedAt, targets: {} };
    onCreate(createPlacementChanges(planUnits(units, createId), destination));
  }

  if (!isVisible) return null;
  return (
    <Screen>
      <StepHeader title="New job" onBack={onBack} stepNumber={2} />
      <ScreenContent>
        <EquipmentScanView scan={selection.scan} />
        <PlacementAdvice category={category} units={units} />
        <UnitSources jobId={jobId} selection={selection} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={
            units.length === 0
              ? 'Create job'
              : `Create job with ${formatCount(units.length, 'unit')}`
          }
          isBusy={isSaving}
          onPress={createJob}
        />
      </ScreenFooter>
    </Screen>
  );
}
