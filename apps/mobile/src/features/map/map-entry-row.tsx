import { formatCount, formatShortDateTime } from '@drying/domain/formatting';
import { VISIT_GROUP_LABELS } from '@drying/domain/visit-planning';
import type { LocationPrecision } from '@drying/domain/vocabulary';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { formatCoordinates, joinDetails } from '../inventory/describe-unit';
import { EQUIPMENT_TYPE_ICONS } from '../inventory/equipment-icons';
import { AvailabilityBadge } from '../inventory/unit-badges';
import type { MapEntry } from './map-entries';

const APPROXIMATION_NOTES: Partial<Record<LocationPrecision, string>> = {
  postal_code: 'Approximate pin: center of the ZIP code',
  city: 'Approximate pin: center of the city',
};

interface EntryRowProps<Type extends MapEntry['type']> {
  entry: Extract<MapEntry, { type: Type }>;
  /** The position as text, where no map shows it. */
  coordinates: string | null;
}

function JobEntryRow({ entry, coordinates }: EntryRowProps<'job'>): ReactElement {
  const { linking } = useServices();
  const { job, plan } = entry.plannedJob;
  const openDirections = useAction(() => linking.openDirections(job.address));
  const lines = [
    joinDetails([
      VISIT_GROUP_LABELS[plan.group],
      entry.unitCount > 0 && formatCount(entry.unitCount, 'unit'),
    ]),
    job.address,
    coordinates,
    entry.position === null
      ? 'No pin yet'
      : job.location_precision && APPROXIMATION_NOTES[job.location_precision],
  ];
  return (
    <Row style={{ gap: 0, paddingRight: SPACING.md }}>
      <Column isFlexible>
        <ListRow
          icon={entry.position ? MapPin : MapPinOff}
          tone={entry.tone}
          title={job.name}
          subtitle={lines.filter(Boolean).join('\n')}
          hasChevron={false}
          onPress={() => router.push(`/jobs/${job.id}`)}
        />
      </Column>
      {job.address !== '' && (
        <IconButton
          variant="tinted"
          icon={Navigation}
          label={`Directions to ${job.name}`}
          onPress={openDirections.run}
        />
      )}
    </Row>
  );
}

function UnitEntryRow({ entry, coordinates }: EntryRowProps<'unit'>): ReactElement {
  const timeZone = useServices().clock.getTimeZone();
  const { unit, job } = entry.item;
  const lines = [
    job?.name,
    coordinates,
    unit.last_seen && `Last contact ${formatShortDateTime(unit.last_seen, timeZone)}`,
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

export function MapEntryRow({ entry }: { entry: MapEntry }): ReactElement {
  const { views } = useServices();
  const coordinates =
    views.Map === null && entry.position ? formatCoordinates(entry.position) : null;
  return entry.type === 'job' ? (
    <JobEntryRow entry={entry} coordinates={coordinates} />
  ) : (
    <UnitEntryRow entry={entry} coordinates={coordinates} />
  );
}
