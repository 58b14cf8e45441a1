import { formatCount } from '@drying/domain/formatting';
import { getChamberSeverity } from '@drying/domain/job-status';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { JobLoader } from '../jobs/job-loader';
import { findPlacedUnit, getPlacementName } from './describe-placement';
import { DestinationFields } from './destination-fields';
import { PlacementAdvice } from './placement-advice';
import { PlacementChecklistSection } from './placement-checklist-section';
import { moveUnits } from './placement-repository';
import { UnavailableScreen } from './unavailable-screen';
import { useDestination, type ArrivingUnit } from './use-destination';
import { useFrozenRecords, type FrozenRecords } from './use-frozen-records';
import { usePlacementChecklist, type PlacementChecklist } from './use-placement-checklist';

function toArrivingUnit(records: JobRecords, placement: Row<'placements'>): ArrivingUnit {
  return {
    placementId: placement.id,
    name: getPlacementName(records, placement),
    type: placement.equipment_type,
    isSmart: findPlacedUnit(records, placement)?.smart ?? false,
    origin: placement,
  };
}

interface MoveFormProps extends FrozenRecords {
  checklist: PlacementChecklist;
  /** The chamber that the units are in. */
  chamber: Row<'chambers'>;
}

function MoveForm({ records, freezeAndSave, checklist, chamber }: MoveFormProps): ReactElement {
  const session = useSession();
  const { selectedPlacements } = checklist;
  const units = selectedPlacements.map((placement) => toArrivingUnit(records, placement));
  const destination = useDestination(records, units, chamber, selectedPlacements[0]?.room_id);
  const isChamberChanged = destination.chamber.id !== chamber.id;
  const { category } = getChamberSeverity(records.job, destination.chamber);
  const unitCount = formatCount(units.length, 'unit');
  const saveLabel = isChamberChanged ? `Move ${unitCount}` : 'Save';
  const save = useAction(async () => {
    await freezeAndSave(() => moveUnits(session, selectedPlacements, destination.getDestination()));
    const message = `${unitCount} moved to ${destination.chamber.name}`;
    showToast('success', isChamberChanged ? message : 'Saved');
    router.dismissTo(`/jobs/${records.job.id}?tab=equipment`);
  });

  return (
    <Screen>
      <ScreenHeader title="Move equipment" />
      <ScreenContent>
        <DestinationFields records={records} form={destination} timeLabel="Moved" />
        {isChamberChanged && <PlacementAdvice category={category} units={units} />}
        <PlacementChecklistSection records={records} checklist={checklist} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={units.length === 0 ? 'Select the units to move' : saveLabel}
          isBusy={save.isRunning}
          isDisabled={units.length === 0 || destination.timeError !== null}
          onPress={save.run}
        />
      </ScreenFooter>
    </Screen>
  );
}

function MoveEquipment(props: { records: JobRecords }): ReactElement {
  const frozenRecords = useFrozenRecords(props.records);
  const { records } = frozenRecords;
  const checklist = usePlacementChecklist(records, 'none');
  const chamber = records.chambers.find(({ id }) => id === checklist.placements[0]?.chamber_id);
  if (chamber) return <MoveForm {...frozenRecords} checklist={checklist} chamber={chamber} />;
  const message = 'These units have been moved or picked up.';
  return <UnavailableScreen icon={ArrowRightLeft} title="Nothing to move" message={message} />;
}

export function MoveEquipmentScreen(): ReactElement {
  return <JobLoader>{(records) => <MoveEquipment records={records} />}</JobLoader>;
}
