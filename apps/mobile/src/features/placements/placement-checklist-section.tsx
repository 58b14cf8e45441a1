import type { EquipmentDays } from '@drying/domain/equipment-days';
import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { CheckRow, ListGroup } from '../../ui/list';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { describeUnitType, joinDetails } from '../inventory/describe-unit';
import { getChamberName, getPlacementName, getRoomName } from './describe-placement';
import { formatBilledDays } from './placed-units';
import type { PlacementChecklist } from './use-placement-checklist';

interface PlacementChecklistSectionProps {
  records: JobRecords;
  checklist: PlacementChecklist;
  /** Shows each unit's days beside it. */
  equipmentDays?: EquipmentDays;
}

export function PlacementChecklistSection({
  records,
  checklist: { placements, selectedPlacements, setSelected },
  equipmentDays,
}: PlacementChecklistSectionProps): ReactElement {
  const isEverySelected = selectedPlacements.length === placements.length;
  const selectAll = {
    label: isEverySelected ? 'Select none' : 'Select all',
    onPress: () =>
      setSelected(
        placements.map(({ id }) => id),
        !isEverySelected,
      ),
  };
  return (
    <Section
      title={`Units · ${selectedPlacements.length} of ${placements.length}`}
      action={placements.length > 1 ? selectAll : undefined}
    >
      <ListGroup>
        {placements.map((placement) => {
          const days = equipmentDays && formatBilledDays(equipmentDays, placement);
          return (
            <CheckRow
              key={placement.id}
              title={getPlacementName(records, placement)}
              subtitle={joinDetails([
                describeUnitType(placement.equipment_type, placement),
                getRoomName(records, placement) ?? getChamberName(records, placement),
              ])}
              value={selectedPlacements.includes(placement)}
              onChange={(isSelected) => setSelected([placement.id], isSelected)}
              trailing={days && <Text variant="captionStrong">{days}</Text>}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
