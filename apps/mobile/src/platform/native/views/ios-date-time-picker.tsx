import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { useColors } from '../../../ui/theme';
import type { DateTimePickerProps } from '../../views';
import { clampDate } from './clamp-date';

export default function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, timeZone, minimumDate, maximumDate, title, onConfirm, onCancel } = props;
  const colors = useColors();
  const [pickedDate, setPickedDate] = useState(value);
  // The picker displays an out-of-range value as the nearest bound, without reporting a change.
  const selectedDate = clampDate(pickedDate, props);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        timeZoneName={timeZone}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setPickedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
