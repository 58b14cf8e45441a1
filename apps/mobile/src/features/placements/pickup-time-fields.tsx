import { formatCount, formatShortDateTime } from '@drying/domain/formatting';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { DateField } from '../../ui/date-field';
import { CheckRow, ListGroup } from '../../ui/list';
import { Section } from '../../ui/section';
import type { Pickup } from './use-pickup';

const PRESET_TIMES = [
  { type: 'suggested', title: 'Last seen on site' },
  { type: 'now', title: 'Now' },
] as const;

/** The choice of a pickup time. Each preset shows the equipment days that the job then has. */
export function PickupTimeFields({ pickup }: { pickup: Pickup }): ReactElement {
  const { time, setTime } = pickup;
  const timeZone = pickup.records.job.time_zone;
  return (
    <Section title="Pickup time">
      <ListGroup>
        {PRESET_TIMES.map(({ type, title }) => {
          const { equipmentDays, latestRemovedAt } = pickup.previewTime({ type });
          return (
            <CheckRow
              key={type}
              role="radio"
              title={title}
              subtitle={formatShortDateTime(latestRemovedAt, timeZone)}
              value={time.type === type}
              onChange={() => setTime({ type })}
              trailing={
                <Badge
                  tone={time.type === type ? 'primary' : 'neutral'}
                  label={`Job: ${formatCount(equipmentDays.totalDays, 'day')}`}
                />
              }
            />
          );
        })}
        <CheckRow
          role="radio"
          title="Another time"
          value={time.type === 'custom'}
          onChange={() => setTime({ type: 'custom', timestamp: pickup.latestRemovedAt })}
        />
      </ListGroup>
      {time.type === 'custom' && (
        <DateField
          label="Picked up"
          mode="datetime"
          timeZone={timeZone}
          value={time.timestamp}
          error={pickup.error ?? undefined}
          onChange={(timestamp) => setTime({ type: 'custom', timestamp })}
        />
      )}
    </Section>
  );
}
