import { calculateFloorArea, calculateVolume } from '@drying/domain/dimensions';
import { formatArea, formatDimensions, formatVolume } from '@drying/domain/formatting';
import type { JobRecords, Row as TableRow } from '@drying/protocol/tables';
import { router } from 'expo-router';
import Grid from 'lucide-react-native/icons/grid-2x2';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { PhotoStrip } from '../photos/photo-strip';

export function RoomHeader({ room }: { room: TableRow<'rooms'> }): ReactElement {
  const size = [
    formatDimensions(room),
    formatArea(calculateFloorArea(room)),
    formatVolume(calculateVolume(room)),
  ];
  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <Text role="heading" variant="heading">
          {room.name}
        </Text>
        <Text variant="caption" color="muted">
          {size.join(' · ')}
        </Text>
      </Column>
      <IconButton
        icon={Pencil}
        label={`Edit ${room.name}`}
        onPress={() => router.push(`/jobs/${room.job_id}/rooms/${room.id}/edit`)}
      />
    </Row>
  );
}

interface RoomFooterProps {
  records: JobRecords;
  room: TableRow<'rooms'>;
}

export function RoomFooter({ records, room }: RoomFooterProps): ReactElement {
  return (
    <Column gap="md" style={styles.footer}>
      <Button
        variant="tinted"
        icon={Grid}
        label="Moisture map"
        accessibilityLabel={`Moisture map of ${room.name}`}
        onPress={() => router.push(`/jobs/${room.job_id}/rooms/${room.id}/map`)}
      />
      <PhotoStrip key={room.id} records={records} target={{ room_id: room.id }} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
