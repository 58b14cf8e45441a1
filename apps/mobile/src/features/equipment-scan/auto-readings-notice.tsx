import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import type { AutoState } from '../../bluetooth/auto-readings';
import { Notice } from '../../ui/notice';
import { LocationOffNotice } from '../equipment-contacts/location-off-notice';
import { useProblemGuidance } from '../equipment-contacts/use-problem-guidance';
import type { AutoReadings } from './use-auto-readings';

/** Says why a field has no automatic value. Returns null when it has one. */
export function describeAutoState(reading: AutoState<unknown> & { serial: string }): string | null {
  switch (reading.state) {
    case 'live':
      return null;
    case 'searching':
      return `Looking for ${reading.serial}…`;
    case 'out_of_range':
      return `${reading.serial} is out of range`;
    case 'no_value':
      return `${reading.serial} has no usable reading`;
  }
}

export function AutoReadingsNotice({ auto }: { auto: AutoReadings }): ReactElement | null {
  const guidance = useProblemGuidance();
  if (!auto.problem) return auto.isLocationDenied ? <LocationOffNotice /> : null;
  const { title, action } = guidance[auto.problem];
  return (
    <Notice
      tone="warning"
      icon={BluetoothOff}
      message={`${title}. Enter readings by hand.`}
      action={action}
    />
  );
}
