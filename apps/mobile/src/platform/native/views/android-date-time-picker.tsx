import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../views';
import { clampDate } from './clamp-date';

/** Resolves to null when the user dismisses the dialog. */
function openDialog(
  mode: 'date' | 'time',
  { value, timeZone, minimumDate, maximumDate }: DateTimePickerProps,
): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      // Opening fails when the activity is gone.
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so "datetime" asks for the date and then the time. */
async function pickDate(props: DateTimePickerProps): Promise<Date | null> {
  const date = await openDialog('date', props);
  if (date === null || props.mode === 'date') return date;
  const dateTime = await openDialog('time', { ...props, value: date });
  // The time dialog ignores the bounds.
  return dateTime && clampDate(dateTime, props);
}

export default function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const startPicking = useEffectEvent(() => pickDate(props));
  const finishPicking = useEffectEvent((date: Date | null) => {
    if (date === null) props.onCancel();
    else props.onConfirm(date);
  });

  useEffect(() => {
    let isMounted = true;
    void startPicking().then((date) => {
      if (isMounted) finishPicking(date);
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
