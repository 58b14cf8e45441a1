import { formatCount } from '@drying/domain/formatting';
import { getOpenPlacements } from '@drying/domain/placements';
import {
  comparePlacements,
  getRecommendation,
  type Recommendation,
} from '@drying/domain/recommendations';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Box from 'lucide-react-native/icons/box';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../session/hooks';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';
import { JobLoader } from '../jobs/job-loader';
import { ChooseUnitsStep } from './choose-units-step';
import { ConfirmPlacementStep } from './confirm-placement-step';
import { planUnits, type PlannedUnit } from './placement-changes';
import { placeUnits } from './placement-repository';
import { UnavailableScreen } from './unavailable-screen';
import { toRatedPlacement } from './unit-selection';
import { useDestination } from './use-destination';
import { useSuggestedSelection } from './use-suggested-selection';

type RouteParameters = { chamberId?: string; pintsPerDay?: string; airMoverCount?: string };

/** The counts that the user accepted on the sizing screen, which passes them in the route. */
function getAcceptedRecommendation(
  records: JobRecords,
  chamberId: string,
  parameters: RouteParameters,
): Recommendation | null {
  const recommendation = getRecommendation(records, chamberId);
  const pintsPerDay = Number(parameters.pintsPerDay);
  const min = Number(parameters.airMoverCount);
  if (recommendation === null || !(pintsPerDay > 0 && min >= 0)) return null;
  const airMovers = { min, max: Math.max(min, recommendation.airMovers.max) };
  return { ...recommendation, pintsPerDay, airMovers };
}

interface PlaceEquipmentProps {
  records: JobRecords;
  chamber: Row<'chambers'>;
  recommendation: Recommendation | null;
}

function PlaceEquipment({ records, chamber, recommendation }: PlaceEquipmentProps): ReactElement {
  const session = useSession();
  const placements = getOpenPlacements(records).filter((unit) => unit.chamber_id === chamber.id);
  const selection = useSuggestedSelection(recommendation, placements);
  // Fixed on leaving step 1, so that a scan that still runs adds nothing unseen.
  const [plannedUnits, setPlannedUnits] = useState<PlannedUnit[] | null>(null);
  const destination = useDestination(records, plannedUnits ?? [], chamber);
  const showUnits = (): void => setPlannedUnits(null);
  const leaveAfterSave = useUnsavedChangesGuard(
    selection.pickedItems.length > 0 || selection.untrackedGroups.length > 0,
    plannedUnits ? showUnits : undefined,
  );
  const save = useAction(async (units: PlannedUnit[]) => {
    await placeUnits(session, units, destination.getDestination());
    const unitCount = formatCount(units.length, 'unit');
    showToast('success', `${unitCount} placed in ${destination.chamber.name}`);
    leaveAfterSave();
  });

  if (plannedUnits) {
    return (
      <ConfirmPlacementStep
        records={records}
        units={plannedUnits}
        destination={destination}
        isSaving={save.isRunning}
        onBack={showUnits}
        onSave={() => save.run(plannedUnits)}
      />
    );
  }
  const unitsInChamber = [...placements, ...selection.units.map(toRatedPlacement)];
  return (
    <ChooseUnitsStep
      jobId={records.job.id}
      selection={selection}
      comparison={recommendation && comparePlacements(recommendation, unitsInChamber)}
      onNext={() => setPlannedUnits(planUnits(selection.units, session.createId))}
    />
  );
}

export function PlaceEquipmentScreen(): ReactElement {
  const parameters = useLocalSearchParams<RouteParameters>();

  function renderForm(records: JobRecords): ReactElement {
    const chamber =
      records.chambers.find(({ id }) => id === parameters.chamberId) ?? records.chambers[0];
    if (records.job.completed_at !== null) {
      const message = 'Reopen it to place equipment.';
      return <UnavailableScreen icon={Archive} title="This job is closed" message={message} />;
    }
    if (!chamber) {
      const message = 'Every unit goes into a chamber. Add one on the Chambers tab.';
      return <UnavailableScreen icon={Box} title="Add a chamber first" message={message} />;
    }
    const recommendation = getAcceptedRecommendation(records, chamber.id, parameters);
    return <PlaceEquipment records={records} chamber={chamber} recommendation={recommendation} />;
  }

  return <JobLoader>{renderForm}</JobLoader>;
}
