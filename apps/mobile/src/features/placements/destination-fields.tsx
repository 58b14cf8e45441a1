import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { useNow } from '../../session/use-now';
import { ChipGroup } from '../../ui/chips';
import { DateField } from '../../ui/date-field';
import { Field } from '../../ui/field';
import { SensorTargetSection } from './sensor-target-section';
import type { DestinationForm } from './use-destination';

const NO_ROOM_VALUE = 'none';

interface DestinationFieldsProps {
  records: JobRecords;
  form: DestinationForm;
  timeLabel: string;
}

export function DestinationFields({
  records,
  form,
  timeLabel,
}: DestinationFieldsProps): ReactElement {
  const now = useNow();
  return (
    <>
      <Field label="Chamber">
        <ChipGroup
          label="Chamber"
          options={records.chambers.map(({ id, name }) => ({ value: id, label: name }))}
          value={form.chamber.id}
          onChange={form.setChamberId}
        />
      </Field>
      {form.rooms.length > 0 && (
        <Field label="Room">
          <ChipGroup
            label="Room"
            options={[
              { value: NO_ROOM_VALUE, label: 'Whole chamber' },
              ...form.rooms.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={form.roomId ?? NO_ROOM_VALUE}
            onChange={(value) => form.setRoomId(value === NO_ROOM_VALUE ? null : value)}
          />
        </Field>
      )}
      <DateField
        label={timeLabel}
        mode="datetime"
        timeZone={records.job.time_zone}
        value={form.placedAt ?? now}
        error={form.timeError ?? undefined}
        onChange={form.setPlacedAt}
      />
      <SensorTargetSection form={form} />
    </>
  );
}
