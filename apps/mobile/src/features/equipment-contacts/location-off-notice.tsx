import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/notice';
import { useOpenSettings } from './use-open-settings';

export function LocationOffNotice(): ReactElement {
  const openSettings = useOpenSettings();
  return (
    <Notice
      tone="warning"
      icon={MapPinOff}
      title="Location off"
      message="Units keep their last known location."
      action={{ label: 'Settings', onPress: openSettings }}
    />
  );
}
