import type { Coordinates } from '@drying/domain/distance';
import { formatShortDateTime } from '@drying/domain/formatting';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { useAction } from '../../ui/use-action';
import { formatCoordinates, getLastPosition } from './describe-unit';
import type { InventoryItem } from './inventory-items';
import { LocationPermissionNotice } from './location-permission-notice';

const MAP_HEIGHT = 168;

interface KnownLocation {
  position: Coordinates;
  source: string | undefined;
}

/** The unit's own last position, else the pin of the job that it is on. */
function findLocation({ unit, job }: InventoryItem, timeZone: string): KnownLocation | null {
  const position = getLastPosition(unit);
  if (position) {
    const lastSeen = unit.last_seen && formatShortDateTime(unit.last_seen, timeZone);
    return { position, source: lastSeen ? `Last contact ${lastSeen}` : undefined };
  }
  if (job === null || job.lat === null || job.lng === null) return null;
  return { position: { lat: job.lat, lng: job.lng }, source: 'The pin of its job' };
}

export function UnitLocationSection({ item }: { item: InventoryItem }): ReactElement {
  const { views, linking, clock } = useServices();
  const { unit, job } = item;
  const location = findLocation(item, clock.getTimeZone());
  const openDirections = useAction((position: Coordinates) => {
    const isAtJobPin = job !== null && job.address !== '' && getLastPosition(unit) === null;
    return linking.openDirections(isAtJobPin ? job.address : formatCoordinates(position));
  });

  return (
    <Section title="Last known location">
      <ListGroup>
        {location && views.Map && (
          <views.Map
            isInteractive={false}
            pins={[{ ...location.position, id: unit.id, title: unit.serial, tone: 'primary' }]}
            style={{ height: MAP_HEIGHT }}
          />
        )}
        {location ? (
          <ListRow
            icon={views.Map ? undefined : MapPin}
            title={formatCoordinates(location.position)}
            subtitle={location.source}
            trailing={
              <Button
                variant="plain"
                label="Directions"
                onPress={() => openDirections.run(location.position)}
              />
            }
          />
        ) : (
          <ListRow
            icon={MapPinOff}
            tone="neutral"
            title="No location yet"
            subtitle={
              unit.smart
                ? 'It is saved each time a phone or a gateway reaches the unit.'
                : 'Only smart units report one. On a job, it takes the job’s pin.'
            }
          />
        )}
      </ListGroup>
      {unit.smart && <LocationPermissionNotice />}
    </Section>
  );
}
