import { formatShortDate } from '@drying/domain/formatting';
import { getLocalDate } from '@drying/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { useIsLargeText } from '../../ui/text-scale';
import { describeUnit, formatCoordinates, getLastPosition, joinDetails } from './describe-unit';
import { EQUIPMENT_TYPE_ICONS } from './equipment-icons';
import type { InventoryItem } from './inventory-items';
import { AvailabilityBadge, ServiceBadge } from './unit-badges';

/** The unit's job, else its last known location. */
function describeLocation({ unit, job }: InventoryItem, timeZone: string): string {
  if (job) return job.name;
  const position = getLastPosition(unit);
  return joinDetails([
    unit.last_seen && `Seen ${formatShortDate(getLocalDate(unit.last_seen, timeZone))}`,
    position && formatCoordinates(position),
  ]);
}

interface InventoryRowProps {
  item: InventoryItem;
  timeZone: string;
}

export function InventoryRow({ item, timeZone }: InventoryRowProps): ReactElement {
  const { unit } = item;
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      icon={isLargeText ? undefined : EQUIPMENT_TYPE_ICONS[unit.type]}
      tone={unit.retired_at === null ? 'primary' : 'neutral'}
      title={unit.serial}
      subtitle={`${describeUnit(unit)}\n${describeLocation(item, timeZone)}`.trim()}
      trailing={
        <Column gap="xs" align={isLargeText ? 'flex-start' : 'flex-end'}>
          <AvailabilityBadge item={item} />
          <ServiceBadge unit={unit} />
        </Column>
      }
      hasChevron={false}
      onPress={() => router.push(`/equipment/${unit.id}`)}
    />
  );
}
