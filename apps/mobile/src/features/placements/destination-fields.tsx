import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { useNow } from '../../session/use-now';
import { Chip, ChipGroup } from '../../ui/chips';
import { DateField } from '../../ui/date-field';
import { Field } from '../../ui/field';
import { Row } from '../../ui/layout';
import type { SensorTarget } from './sensor-targets';
import type { DestinationForm, TargetChoice } from './use-destination';

const NO_ROOM_VALUE = 'none';

interface TargetFieldProps extends TargetChoice {
  onChange: (target: SensorTarget) => void;
}

function TargetField({ unit, options, selectedOption, onChange }: TargetFieldProps): ReactElement {
  const label = `${unit.name} reads`;
  const hint =
    options.length === 1 ? 'Add a moisture point to this chamber, then choose it here.' : undefined;
  return (
    <Field label={label} hint={hint}>
      <Row wraps role="radiogroup" aria-label={label}>
        {options.map((option, index) => (
          <Chip
            key={index}
            label={option.label}
            isSelected={option === selectedOption}
            onPress={() => onChange(option.target)}
          />
        ))}
      </Row>
    </Field>
  );
}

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
      {form.targetChoices.map((choice) => (
        <TargetField
          key={choice.unit.placementId}
          {...choice}
          onChange={(target) => form.setTarget(choice.unit.placementId, target)}
        />
      ))}
      <DateField
        label={timeLabel}
        mode="datetime"
        timeZone={records.job.time_zone}
        value={form.placedAt ?? now}
        error={form.timeError ?? undefined}
        onChange={form.setPlacedAt}
      />
    </>
  );
}
