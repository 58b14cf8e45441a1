import {
  formatDewPoint,
  formatGpp,
  formatNumber,
  formatPercent,
  formatTemperature,
} from '@drying/domain/formatting';
import { isDryValue } from '@drying/domain/point-state';
import type { Row as TableRow } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { Badge, NumberBadge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import type { AirItem, MoistureItem, ReadingItem } from './visit-readings';

function formatValues(reading: TableRow<'readings'> | TableRow<'moisture_readings'>): string {
  return 'value' in reading
    ? formatNumber(reading.value)
    : `${formatTemperature(reading.temp_f)} · ${formatPercent(reading.rh)}`;
}

function listAirDetails({ reading, grainDepression }: AirItem): (string | false)[] {
  return [
    formatValues(reading),
    `dew\u00a0${formatDewPoint(reading.dew_point_f)}°`,
    grainDepression !== null && `depression\u00a0${formatGpp(grainDepression)}`,
    reading.surface_temp_f !== null && `surface\u00a0${formatNumber(reading.surface_temp_f)}°`,
  ];
}

function listMoistureDetails({ point, goal, reading }: MoistureItem): (string | false)[] {
  return [
    point.material,
    goal !== null && `goal\u00a0${formatNumber(goal)}`,
    isDryValue(reading.value, goal) && 'Dry',
  ];
}

/** The values on the first line, then the unit that measured and the correction, if any. */
function describeReading(item: ReadingItem): string {
  const { reading } = item;
  const [original] = reading.history;
  const details = item.kind === 'air' ? listAirDetails(item) : listMoistureDetails(item);
  const lines = [
    !reading.voided && details.filter(Boolean).join(' · '),
    reading.source !== 'manual' && `Auto, from ${reading.meter || 'the gateway'}`,
    original &&
      `${reading.voided ? 'Was' : 'Corrected from'} ${formatValues(original)}: ${reading.correction_reason}`,
  ];
  return lines.filter(Boolean).join('\n');
}

function ReadingValue({ item }: { item: ReadingItem }): ReactElement {
  if (item.reading.voided) return <Badge label="Voided" />;
  if (item.kind === 'moisture') {
    return (
      <Text variant="title" color={isDryValue(item.reading.value, item.goal) ? 'success' : 'text'}>
        {formatNumber(item.reading.value)}
      </Text>
    );
  }
  return (
    <Row align="baseline" gap="xs">
      <Text variant="title">{formatGpp(item.reading.gpp)}</Text>
      <Text variant="caption" color="muted">
        GPP
      </Text>
    </Row>
  );
}

interface ReadingRowProps {
  item: ReadingItem;
  onPress?: () => void;
}

export function ReadingRow({ item, onPress }: ReadingRowProps): ReactElement {
  const isDry =
    item.kind === 'moisture' && !item.reading.voided && isDryValue(item.reading.value, item.goal);
  return (
    <ListRow
      title={item.title}
      subtitle={describeReading(item)}
      leading={
        item.kind === 'moisture' && (
          <NumberBadge value={item.point.point_number} tone={isDry ? 'success' : 'primary'} />
        )
      }
      trailing={<ReadingValue item={item} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
