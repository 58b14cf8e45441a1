import { calculateEquipmentDays } from '@drying/domain/equipment-days';
import { formatNumber, formatShortDateTime } from '@drying/domain/formatting';
import { getUnitKey, resolvePlacements } from '@drying/domain/placements';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Clock from 'lucide-react-native/icons/clock';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Package from 'lucide-react-native/icons/package';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Stat, StatRow } from '../../ui/stat';
import { describeUnitType, hasEquipmentControl, joinDetails } from '../inventory/describe-unit';
import { UnitHeading } from '../inventory/unit-heading';
import { JobLoader, MissingScreen } from '../jobs/job-loader';
import {
  describeEffectiveRemoval,
  describeSensorTarget,
  findPlacedUnit,
  getChamberName,
  getPlacementName,
  getRoomName,
  isUnassignedSensor,
} from './describe-placement';
import { EditTimesSheet } from './edit-times-sheet';
import { findUnitDays } from './placed-units';
import { OtherPlacementsSection, TimeEditsSection } from './placement-history';
import { UndoPlacementButton } from './undo-placement-button';
import { useCurrentTimestamp } from './use-current-timestamp';
import { useFrozenRecords } from './use-frozen-records';

interface PlacementProps {
  records: JobRecords;
  /** With `effective_removed_at` resolved. */
  placement: Row<'placements'>;
}

function openPlacementForm(name: string, { job_id, id }: Row<'placements'>): void {
  router.push(`/jobs/${job_id}/${name}?placementId=${id}`);
}

function PlacementSummary({ records, placement }: PlacementProps): ReactElement {
  const equipmentDays = calculateEquipmentDays(records, useCurrentTimestamp());
  const unitDays = findUnitDays(equipmentDays, placement);
  const isOpen = placement.effective_removed_at === null;
  return (
    <Card>
      <UnitHeading
        type={placement.equipment_type}
        title={getPlacementName(records, placement)}
        subtitle={describeUnitType(placement.equipment_type, placement)}
      >
        <Badge tone={isOpen ? 'primary' : 'neutral'} label={isOpen ? 'On site' : 'Ended'} />
        <Badge
          label={joinDetails([getChamberName(records, placement), getRoomName(records, placement)])}
        />
      </UnitHeading>
      {unitDays?.isBillable && (
        <StatRow>
          <Stat label="Days billed" value={formatNumber(unitDays.days)} />
          <Stat label="Hours" value={formatNumber(unitDays.hours, 1)} />
          {unitDays.lineCode && <Stat label="Line code" value={unitDays.lineCode} />}
        </StatRow>
      )}
    </Card>
  );
}

function PlacementRows({ records, placement }: PlacementProps): ReactElement {
  const [isEditingTimes, setIsEditingTimes] = useState(false);
  const timeZone = records.job.time_zone;
  const { placed_at, removed_at } = placement;
  const unit = findPlacedUnit(records, placement);
  const isOpen = placement.effective_removed_at === null;
  const sensorTarget = describeSensorTarget(records, placement);
  const isUnassigned = isUnassignedSensor(records, placement);
  const openMoveForm = (): void => openPlacementForm('move-equipment', placement);
  const times = [
    `Placed ${formatShortDateTime(placed_at, timeZone)}`,
    ...(removed_at ? [`Picked up ${formatShortDateTime(removed_at, timeZone)}`] : []),
  ];
  return (
    <>
      <ListGroup>
        {isOpen && unit && hasEquipmentControl(unit) && (
          <ListRow
            icon={SlidersHorizontal}
            title="Equipment Control"
            subtitle="Live readings, power and purge"
            onPress={() => router.push(`/equipment/${unit.id}/control`)}
          />
        )}
        {isOpen && (sensorTarget !== null || isUnassigned) && (
          <ListRow
            icon={Crosshair}
            tone={isUnassigned ? 'warning' : 'primary'}
            title={isUnassigned ? 'Choose a point' : 'Change point'}
            subtitle={sensorTarget ?? 'Its readings are not used until it has one'}
            onPress={openMoveForm}
          />
        )}
        {isOpen && (
          <ListRow
            icon={ArrowRightLeft}
            title="Move"
            subtitle="To another chamber or room"
            onPress={openMoveForm}
          />
        )}
        <ListRow
          icon={Clock}
          title="Edit times"
          subtitle={times.join('\n')}
          onPress={() => setIsEditingTimes(true)}
        />
        {unit && (
          <ListRow
            icon={Package}
            title="Unit details"
            subtitle="Location and job history"
            onPress={() => router.push(`/equipment/${unit.id}`)}
          />
        )}
      </ListGroup>
      {isEditingTimes && (
        <EditTimesSheet
          records={records}
          placement={placement}
          onClose={() => setIsEditingTimes(false)}
        />
      )}
    </>
  );
}

function PlacementDetail(props: { records: JobRecords }): ReactElement {
  const frozenRecords = useFrozenRecords(props.records);
  const { records } = frozenRecords;
  const { placementId } = useLocalSearchParams<{ placementId: string }>();
  const placements = resolvePlacements(records);
  const placement = placements.find(({ id }) => id === placementId);
  if (!placement) return <MissingScreen noun="placement" />;

  const removalNote = describeEffectiveRemoval(records.job, placement);
  const otherPlacements = placements.filter(
    (other) => other !== placement && getUnitKey(other) === getUnitKey(placement),
  );
  return (
    <Screen>
      <ScreenHeader title={records.job.name} />
      <ScreenContent>
        <PlacementSummary records={records} placement={placement} />
        {removalNote && <Notice tone="warning" message={removalNote} />}
        <PlacementRows records={records} placement={placement} />
        <OtherPlacementsSection records={records} placements={otherPlacements} />
        <TimeEditsSection records={records} placementId={placement.id} />
        {records.job.completed_at === null && (
          <UndoPlacementButton {...frozenRecords} placement={placement} />
        )}
      </ScreenContent>
      {placement.effective_removed_at === null && (
        <ScreenFooter>
          <Button
            icon={Truck}
            label="Pick up"
            onPress={() => openPlacementForm('pick-up', placement)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function PlacementScreen(): ReactElement {
  return <JobLoader>{(records) => <PlacementDetail records={records} />}</JobLoader>;
}
