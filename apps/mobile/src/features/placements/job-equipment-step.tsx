import type { ReactElement } from 'react';
import type { Change } from '../../database/changes';
import { Button } from '../../ui/button';
import { Screen, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

export interface JobEquipmentStepProps {
  /** The ids that the job and its first chamber get when they are saved. */
  jobId: string;
  chamberId: string;
  category: number;
  isSaving: boolean;
  onBack: () => void;
  /** Saves the job and its chamber together with `equipmentChanges`. */
  onCreate: (equipmentChanges: Change[]) => void;
}

export function JobEquipmentStep({ isSaving, onBack, onCreate }: JobEquipmentStepProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="New job" onBack={onBack} />
      <ScreenFooter>
        <Button label="Create job" isBusy={isSaving} onPress={() => onCreate([])} />
      </ScreenFooter>
    </Screen>
  );
}
