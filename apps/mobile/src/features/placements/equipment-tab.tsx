import { compareStrings, groupBy } from '@drying/domain/collections';
import { calculateEquipmentDays, type EquipmentDays } from '@drying/domain/equipment-days';
import { getJobProgress } from '@drying/domain/moisture-progress';
import { getUnitKey, resolvePlacements } from '@drying/domain/placements';
import type { JobRecords, Row as TableRow } from '@drying/protocol/tables';
import { router } from 'expo-router';
import Fan from 'lucide-react-native/icons/fan';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { FieldRow } from '../../ui/field-row';
import { ListGroup } from '../../ui/list';
import { Section } from '../../ui/section';
import { ChamberEquipment } from './chamber-equipment';
import { EquipmentDaysSection } from './equipment-days-section';
import { sortPlacements } from './placed-units';
import { EndedPlacementRow } from './placement-row';
import { useCappedList } from './use-capped-list';
import { useCurrentTimestamp } from './use-current-timestamp';

const VISIBLE_ENDED_COUNT = 10;

type Placement = TableRow<'placements'>;

/** The last placement of each unit that has left the job. */
function listFinalPlacements(placements: readonly Placement[]): Placement[] {
  return [...groupBy(placements, getUnitKey).values()]
    .filter((group) => group.every(({ effective_removed_at }) => effective_removed_at !== null))
    .flatMap((group) =>
      group.sort((left, right) => compareStrings(left.placed_at, right.placed_at)).slice(-1),
    );
}

interface EndedSectionProps {
  records: JobRecords;
  placements: Placement[];
  equipmentDays: EquipmentDays;
}

function EndedSection({ placements, ...rowProps }: EndedSectionProps): ReactElement | null {
  const { visibleItems, showAllButton } = useCappedList(placements, VISIBLE_ENDED_COUNT);
  if (placements.length === 0) return null;
  return (
    <Section title={`Left the job · ${placements.length}`}>
      <ListGroup>
        {visibleItems.map((placement) => (
          <EndedPlacementRow key={placement.id} placement={placement} {...rowProps} />
        ))}
        {showAllButton}
      </ListGroup>
    </Section>
  );
}

export function EquipmentTab({ records }: { records: JobRecords }): ReactElement {
  const { job } = records;
  const equipmentDays = calculateEquipmentDays(records, useCurrentTimestamp());
  const progress = useMemo(() => getJobProgress(records), [records]);
  const placements = sortPlacements(records, resolvePlacements(records));
  const openPlacements = placements.filter((placement) => placement.effective_removed_at === null);
  const isOpen = job.completed_at === null;
  const placeEquipment = (): void => router.push(`/jobs/${job.id}/place-equipment`);

  if (placements.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={Fan}
          title={isOpen ? 'No equipment yet' : 'No equipment was placed'}
          message={
            isOpen
              ? 'Running smart units are found for you. Scan or pick the rest.'
              : 'Reopen the job to add the units that were used.'
          }
          action={isOpen ? { label: 'Place equipment', onPress: placeEquipment } : undefined}
        />
      </Card>
    );
  }
  return (
    <>
      {isOpen && (
        <FieldRow>
          <Button variant="tinted" icon={Plus} label="Place units" onPress={placeEquipment} />
          {openPlacements.length > 0 && (
            <Button
              variant="tinted"
              icon={Truck}
              label="Pick up"
              onPress={() => router.push(`/jobs/${job.id}/pick-up`)}
            />
          )}
        </FieldRow>
      )}
      {isOpen &&
        records.chambers.map((chamber) => (
          <ChamberEquipment
            key={chamber.id}
            records={records}
            chamber={chamber}
            placements={openPlacements.filter(({ chamber_id }) => chamber_id === chamber.id)}
            equipmentDays={equipmentDays}
            isDry={progress.chambers.some(
              ({ chamberId, isReadyForPickup }) => chamberId === chamber.id && isReadyForPickup,
            )}
          />
        ))}
      <EquipmentDaysSection job={job} equipmentDays={equipmentDays} />
      <EndedSection
        records={records}
        placements={listFinalPlacements(placements)}
        equipmentDays={equipmentDays}
      />
    </>
  );
}
