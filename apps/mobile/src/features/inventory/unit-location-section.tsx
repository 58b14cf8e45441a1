import { formatShortDateTime } from '@drying/domain/formatting';
import type { Row } from '@drying/protocol/tables';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { useAction } from '../../ui/use-action';
import { formatCoordinates, getLastPosition } from './describe-unit';
import { LocationPermissionNotice } from './location-permission-notice';

const MAP_HEIGHT = 168;

export function UnitLocationSection({ unit }: { unit: Row<'equipment'> }): ReactElement {
  const { views, linking, clock } = useServices();
  const position = getLastPosition(unit);
  const openDirections = useAction((coordinates: string) => linking.openDirections(coordinates));
  const lastContact =
    unit.last_seen && `Last contact ${formatShortDateTime(unit.last_seen, clock.getTimeZone())}`;

  return (
    <Section title="Last known location">
      <ListGroup>
        {position && views.Map && (
          <views.Map
            isInteractive={false}
            pins={[{ ...position, id: unit.id, title: unit.serial, tone: 'primary' }]}
            style={{ height: MAP_HEIGHT }}
          />
        )}
        {position ? (
          <ListRow
            icon={views.Map ? undefined : MapPin}
            title={formatCoordinates(position)}
            subtitle={lastContact ?? undefined}
            trailing={
              <Button
                variant="plain"
                label="Directions"
                onPress={() => openDirections.run(formatCoordinates(position))}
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
                : 'Only smart units report one. The job history shows where it was placed.'
            }
          />
        )}
      </ListGroup>
      {unit.smart && <LocationPermissionNotice />}
    </Section>
  );
}
