import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../platform/services-context';
import { IconButton } from './button';
import { Field, useFieldBoxStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const MODES = {
  date: {
    icon: Calendar,
    displayFormat: 'ccc, LLL d, yyyy',
    serialize: (time: DateTime): string => time.toFormat('yyyy-MM-dd'),
  },
  datetime: {
    icon: Clock,
    displayFormat: 'ccc, LLL d, h:mm a',
    serialize: (time: DateTime): string => time.startOf('minute').toJSDate().toISOString(),
  },
};

export interface DateFieldProps extends FieldProps {
  /** `date` holds YYYY-MM-DD; `datetime` holds a UTC timestamp. */
  mode: keyof typeof MODES;
  value: string | null;
  onChange: (value: string) => void;
  /** The IANA zone in which the value is shown and picked. */
  timeZone: string;
  /** Offers a button that empties the field. */
  onClear?: () => void;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** A field that opens the platform's date picker. */
export function DateField({
  mode,
  value,
  onChange,
  timeZone,
  onClear,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { clock, views } = useServices();
  const boxStyles = useFieldBoxStyles();
  const [isPicking, setIsPicking] = useState(false);
  const { icon, displayFormat, serialize } = MODES[mode];
  const time = value ? DateTime.fromISO(value, { zone: timeZone, locale: 'en-US' }) : null;
  const displayText = time?.toFormat(displayFormat) ?? 'Not set';

  return (
    <Field {...fieldProps}>
      <Row gap="xs">
        <Touchable
          aria-label={`${fieldProps.label}: ${displayText}`}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
          style={[boxStyles.box, { flex: 1 }, fieldProps.error ? boxStyles.invalid : null]}
        >
          <Icon source={icon} color="muted" size={18} />
          <Text variant="input" color={time ? 'text' : 'muted'}>
            {displayText}
          </Text>
        </Touchable>
        {onClear && time && (
          <IconButton
            icon={X}
            color="muted"
            label={`Clear ${fieldProps.label}`}
            onPress={onClear}
          />
        )}
      </Row>
      {isPicking && (
        <views.DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={time?.toJSDate() ?? clock.now()}
          timeZone={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsPicking(false)}
          onConfirm={(date) => {
            setIsPicking(false);
            onChange(serialize(DateTime.fromJSDate(date, { zone: timeZone }).setLocale('en-US')));
          }}
        />
      )}
    </Field>
  );
}
