import { formatCount } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { navigateBack } from '../../ui/navigate-back';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { JobLoader } from '../jobs/job-loader';
import { EquipmentDaysSection } from './equipment-days-section';
import { PickupTimeFields } from './pickup-time-fields';
import { PlacementChecklistSection } from './placement-checklist-section';
import { pickUpUnits } from './placement-repository';
import { UnavailableScreen } from './unavailable-screen';
import { useFrozenRecords } from './use-frozen-records';
import { usePickup } from './use-pickup';
import { usePlacementChecklist } from './use-placement-checklist';

function PickupForm(props: { records: JobRecords }): ReactElement {
  const { records, freezeAndSave } = useFrozenRecords(props.records);
  const session = useSession();
  const checklist = usePlacementChecklist(records, 'all');
  const pickup = usePickup(records, checklist.selectedPlacements);
  const unitCount = checklist.selectedPlacements.length;
  const save = useAction(async () => {
    await freezeAndSave(() => pickUpUnits(session, pickup));
    showToast('success', `${formatCount(unitCount, 'unit')} picked up`);
    navigateBack();
  });

  if (checklist.placements.length === 0) {
    const message = 'These units have already left the job.';
    return <UnavailableScreen icon={Truck} title="Nothing to pick up" message={message} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Pick up equipment" />
      <ScreenContent>
        <PickupTimeFields pickup={pickup} />
        <PlacementChecklistSection
          records={records}
          checklist={checklist}
          equipmentDays={pickup.equipmentDays}
        />
        <EquipmentDaysSection job={records.job} equipmentDays={pickup.equipmentDays} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={unitCount === 0 ? 'Pick up' : `Pick up ${formatCount(unitCount, 'unit')}`}
          isBusy={save.isRunning}
          isDisabled={unitCount === 0 || pickup.error !== null}
          onPress={save.run}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function PickupScreen(): ReactElement {
  return <JobLoader>{(records) => <PickupForm records={records} />}</JobLoader>;
}
