import { BILLING_RULE_DESCRIPTIONS, type EquipmentDays } from '@drying/domain/equipment-days';
import { formatCount } from '@drying/domain/formatting';
import type { Row } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { joinDetails } from '../inventory/describe-unit';

interface EquipmentDaysSectionProps {
  job: Row<'jobs'>;
  equipmentDays: EquipmentDays;
}

/** The job's billable lines with their arithmetic. Renders nothing when there are none. */
export function EquipmentDaysSection({
  job,
  equipmentDays: { lines, totalDays },
}: EquipmentDaysSectionProps): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Section title="Equipment days on this job" note={BILLING_RULE_DESCRIPTIONS[job.billing_rule]}>
      <ListGroup>
        {lines.map(({ type, lineCode, description, sum, days }) => (
          <ListRow
            key={`${type} ${lineCode}`}
            title={description}
            subtitle={joinDetails([lineCode, sum])}
            trailing={<Text isTabular>{formatCount(days, 'day')}</Text>}
          />
        ))}
        <ListRow
          title="Total"
          trailing={<Text variant="heading">{formatCount(totalDays, 'day')}</Text>}
        />
      </ListGroup>
    </Section>
  );
}
