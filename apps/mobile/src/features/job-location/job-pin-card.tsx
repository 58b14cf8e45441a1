import type { Row } from '@drying/protocol/tables';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDatabaseQuery } from '../../database/hooks/use-database-query';
import { useServices } from '../../platform/services-context';
import { ListGroup, ListRow } from '../../ui/list';
import { formatCoordinates } from '../inventory/describe-unit';
import { isAddressUnknown } from './job-location-repository';
import { describeLocation } from './location-descriptions';

/** The pin on a map, or as coordinates on a phone without one, and how far it can be trusted. */
export function JobPinCard({ job }: { job: Row<'jobs'> }): ReactElement {
  const { Map: MapView } = useServices().views;
  const unknownQuery = useDatabaseQuery(
    ['local_values'],
    (database) => isAddressUnknown(database, job),
    [job.id, job.address],
  );
  const { title, message, tone } = describeLocation(
    job,
    unknownQuery.status === 'ready' && unknownQuery.data,
  );
  const position = job.lat === null || job.lng === null ? null : { lat: job.lat, lng: job.lng };

  return (
    <ListGroup>
      {position && MapView && (
        <MapView
          isInteractive={false}
          pins={[{ ...position, id: job.id, title: job.name, tone }]}
          style={styles.map}
        />
      )}
      <ListRow
        icon={position ? MapPin : MapPinOff}
        tone={tone}
        title={title}
        subtitle={position && !MapView ? `${formatCoordinates(position)}\n${message}` : message}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
