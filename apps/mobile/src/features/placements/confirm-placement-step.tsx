import { groupBy } from '@drying/domain/collections';
import { formatCount, formatList } from '@drying/domain/formatting';
import { getChamberSeverity } from '@drying/domain/job-status';
import { EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { Section } from '../../ui/section';
import { StepHeader } from '../../ui/step-header';
import { EQUIPMENT_TYPE_ICONS } from '../inventory/equipment-icons';
import { DestinationFields } from './destination-fields';
import { PlacementAdvice } from './placement-advice';
import type { PlannedUnit } from './placement-changes';
import type { DestinationForm } from './use-destination';

function listUnitNames(units: readonly PlannedUnit[]): string {
  const serials = units.filter(({ equipmentId }) => equipmentId !== null).map(({ name }) => name);
  const untrackedCount = units.length - serials.length;
  return formatList([...serials, ...(untrackedCount > 0 ? [`${untrackedCount} untracked`] : [])]);
}

interface ConfirmPlacementStepProps {
  records: JobRecords;
  units: PlannedUnit[];
  destination: DestinationForm;
  isSaving: boolean;
  onBack: () => void;
  onSave: () => void;
}

export function ConfirmPlacementStep({
  records,
  units,
  destination,
  isSaving,
  onBack,
  onSave,
}: ConfirmPlacementStepProps): ReactElement {
  const { category } = getChamberSeverity(records.job, destination.chamber);
  return (
    <Screen>
      <StepHeader title="Place equipment" onBack={onBack} stepNumber={2} />
      <ScreenContent>
        <PlacementAdvice category={category} units={units} />
        <DestinationFields records={records} form={destination} timeLabel="Placed" />
        <Section title="Units">
          <ListGroup>
            {[...groupBy(units, ({ type }) => type)].map(([type, unitsOfType]) => (
              <ListRow
                key={type}
                icon={EQUIPMENT_TYPE_ICONS[type]}
                title={`${EQUIPMENT_TYPE_LABELS[type]} × ${unitsOfType.length}`}
                subtitle={listUnitNames(unitsOfType)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={`Place ${formatCount(units.length, 'unit')}`}
          isBusy={isSaving}
          isDisabled={destination.timeError !== null}
          onPress={onSave}
        />
      </ScreenFooter>
    </Screen>
  );
}
