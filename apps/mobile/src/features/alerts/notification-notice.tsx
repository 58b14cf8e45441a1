import { useFocusEffect } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useCallback, useState, type ReactElement } from 'react';
import type { PermissionStatus } from '../../platform/permission';
import { useServices } from '../../platform/services-context';
import { Notice } from '../../ui/notice';
import { useAction } from '../../ui/use-action';

/** Offers notifications with the reason, or Settings after a denial. Renders nothing once granted. */
export function NotificationNotice(): ReactElement | null {
  const { notifications, appState, linking } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const requestPermission = useAction(async () =>
    setStatus(await notifications.permission.request()),
  );
  const openSettings = useAction(() => linking.openSettings());

  useFocusEffect(
    useCallback(() => {
      const refreshPermission = (): void =>
        void notifications.permission.get().then(setStatus, () => setStatus(null));
      refreshPermission();
      return appState.onResume(refreshPermission);
    }, [notifications, appState]),
  );

  if (status === 'undetermined') {
    return (
      <Notice
        icon={BellRing}
        message="Get a notification when a unit turns off or the air goes out of range."
        action={{ label: 'Turn on', onPress: requestPermission.run }}
      />
    );
  }
  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        message="Notifications are off, so this phone stays quiet when an alert comes in."
        action={{ label: 'Settings', onPress: openSettings.run }}
      />
    );
  }
  return null;
}
