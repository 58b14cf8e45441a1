import { formatShortDateTime } from '@drying/domain/formatting';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { ListRow } from '../../ui/list';
import { EQUIPMENT_TYPE_ICONS } from '../inventory/equipment-icons';
import { AvailabilityBadge } from '../inventory/unit-badges';
import type { UnitEntry } from './map-entries';

interface UnitEntryRowProps {
  entry: UnitEntry;
  /** The position as text, where no map shows it. */
  coordinates: string | null;
}

export function UnitEntryRow({ entry, coordinates }: UnitEntryRowProps): ReactElement {
  const timeZone = useServices().clock.getTimeZone();
  const { unit, job } = entry.item;
  const lines = [
    job?.name,
    coordinates,
    unit.last_seen && `Seen ${formatShortDateTime(unit.last_seen, timeZone)}`,
  ];
  return (
    <ListRow
      icon={EQUIPMENT_TYPE_ICONS[unit.type]}
      tone={entry.tone}
      title={unit.serial}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={<AvailabilityBadge item={entry.item} />}
      hasChevron={false}
      onPress={() => router.push(`/equipment/${unit.id}`)}
    />
  );
}
