import { getLineCode } from '@drying/domain/equipment';
import { formatNumber } from '@drying/domain/formatting';
import { DEHUMIDIFIER_TECHNOLOGY_LABELS } from '@drying/domain/labels';
import type { Row } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function UnitDetailsSection({ unit }: { unit: Row<'equipment'> }): ReactElement | null {
  const details = Object.entries({
    Technology:
      unit.type === 'dehumidifier' && DEHUMIDIFIER_TECHNOLOGY_LABELS[unit.technology ?? 'lgr'],
    'Rated current': unit.rated_amps !== null && `${formatNumber(unit.rated_amps)} A`,
    'Line code': getLineCode(unit.type, unit),
    Firmware: unit.firmware,
  }).filter(([, value]) => value);

  if (details.length === 0) return null;
  return (
    <Section title="Details">
      <ListGroup>
        {details.map(([label, value]) => (
          <ListRow key={label} title={label} trailing={<Text color="muted">{value}</Text>} />
        ))}
      </ListGroup>
    </Section>
  );
}
