import type { EquipmentDays } from '@drying/domain/equipment-days';
import { formatShortDateTime } from '@drying/domain/formatting';
import type { JobRecords, Row as TableRow } from '@drying/protocol/tables';
import { router } from 'expo-router';
import Power from 'lucide-react-native/icons/power';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { describeUnitType, hasEquipmentControl, joinDetails } from '../inventory/describe-unit';
import { EQUIPMENT_TYPE_ICONS } from '../inventory/equipment-icons';
import {
  describeEffectiveRemoval,
  describeSensorTarget,
  findPlacedUnit,
  getPlacementName,
  getRoomName,
  isReportedOff,
  isUnassignedSensor,
} from './describe-placement';
import { formatBilledDays } from './placed-units';

interface PlacementRowProps {
  records: JobRecords;
  /** With `effective_removed_at` resolved. */
  placement: TableRow<'placements'>;
  equipmentDays: EquipmentDays;
}

function openPlacement({ job_id, id }: TableRow<'placements'>): void {
  router.push(`/jobs/${job_id}/placements/${id}`);
}

function BilledDays({ placement, equipmentDays }: PlacementRowProps): ReactElement | null {
  const days = formatBilledDays(equipmentDays, placement);
  return days === null ? null : <Text variant="captionStrong">{days}</Text>;
}

function OpenPlacementStatus(props: PlacementRowProps): ReactElement {
  const { records, placement } = props;
  if (isUnassignedSensor(records, placement)) return <Badge tone="warning" label="No point" />;
  if (isReportedOff(findPlacedUnit(records, placement), placement)) {
    return <Badge tone="danger" icon={Power} label="Off" />;
  }
  return <BilledDays {...props} />;
}

export function OpenPlacementRow(props: PlacementRowProps): ReactElement {
  const { records, placement } = props;
  const unit = findPlacedUnit(records, placement);
  const hasControl = unit !== undefined && hasEquipmentControl(unit);
  return (
    <Row style={{ gap: 0 }}>
      <Column isFlexible style={hasControl && { marginRight: -SPACING.sm }}>
        <ListRow
          icon={EQUIPMENT_TYPE_ICONS[placement.equipment_type]}
          title={getPlacementName(records, placement)}
          subtitle={joinDetails([
            describeUnitType(placement.equipment_type, placement),
            describeSensorTarget(records, placement) ?? getRoomName(records, placement),
          ])}
          trailing={<OpenPlacementStatus {...props} />}
          hasChevron={!hasControl}
          onPress={() => openPlacement(placement)}
        />
      </Column>
      {hasControl && (
        <IconButton
          icon={SlidersHorizontal}
          label={`Control ${unit.serial}`}
          onPress={() => router.push(`/equipment/${unit.id}/control`)}
        />
      )}
    </Row>
  );
}

export function EndedPlacementRow(props: PlacementRowProps): ReactElement {
  const { records, placement } = props;
  const { job } = records;
  const removalNote = describeEffectiveRemoval(job, placement);
  const pickupTime =
    placement.removed_at && formatShortDateTime(placement.removed_at, job.time_zone);
  return (
    <ListRow
      icon={EQUIPMENT_TYPE_ICONS[placement.equipment_type]}
      tone={removalNote === null ? 'neutral' : 'warning'}
      title={getPlacementName(records, placement)}
      subtitle={removalNote ?? `Picked up ${pickupTime}`}
      trailing={<BilledDays {...props} />}
      onPress={() => openPlacement(placement)}
    />
  );
}
