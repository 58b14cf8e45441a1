import { getBluetoothClient } from '../../bluetooth/bluetooth-client';
import type { BluetoothProblem } from '../../bluetooth/scanner';
import { useServices } from '../../platform/services-context';
import type { LabelledAction } from '../../ui/section';
import { useOpenSettings } from './use-open-settings';

export interface Guidance {
  title: string;
  message: string;
  action?: LabelledAction;
}

/** The words and the remedy for each reason why Bluetooth cannot be used. */
export function useProblemGuidance(): Record<BluetoothProblem, Guidance> {
  const { scanner } = getBluetoothClient(useServices().bluetooth);
  const openSettings = useOpenSettings();
  const retryAction = { label: 'Try again', onPress: () => scanner.retryScan() };
  return {
    denied: {
      title: 'Bluetooth not allowed',
      message: 'Allow this app to use Bluetooth in Settings to reach smart equipment.',
      action: { label: 'Open Settings', onPress: openSettings },
    },
    off: {
      title: 'Bluetooth off',
      message: 'Switch Bluetooth on and the app looks for equipment by itself.',
    },
    unsupported: {
      title: 'Bluetooth not available',
      message: 'This device has no Bluetooth Low Energy, which smart equipment needs.',
    },
    location_off: {
      title: 'Location off',
      message: 'This phone finds Bluetooth equipment only while Location is switched on.',
      action: retryAction,
    },
    scan_failed: {
      title: 'The search stopped',
      message: 'If it happens again, switch Bluetooth off and on.',
      action: retryAction,
    },
  };
}
