import type { Position } from '@drying/mobile/src/platform/location';
import type {
  LocalNotification,
  NotificationData,
} from '@drying/mobile/src/platform/notifications';
import type { Services } from '@drying/mobile/src/platform/services';
import { createEmitter, type Emitter } from './emitter';
import { createFakePermission, type FakePermission } from './fake-permission';

/** The hardware and system state that the preview and the screen tests simulate alike. */
export interface FakeDevice {
  permissions: Record<'camera' | 'location' | 'notifications', FakePermission>;
  batteryPercent: number | null;
  position: Position | null;
  keepAwakeTags: Set<string>;
  /** The notification center, oldest first. */
  notifications: LocalNotification[];
  notificationShown: Emitter<LocalNotification>;
  tapNotification(notification: LocalNotification): void;
  setInForeground(isInForeground: boolean): void;
  /** Runs the task that the app registered, as the system does every 15 minutes. */
  runBackgroundFetch(): Promise<void>;
  services: Pick<
    Services,
    'appState' | 'backgroundFetch' | 'battery' | 'keepAwake' | 'location' | 'notifications'
  >;
}

/** The reference job's address. */
const DEFAULT_POSITION: Position = { lat: 41.2851, lng: -95.9346, accuracyM: 8 };

export function createFakeDevice(): FakeDevice {
  const permissions = {
    camera: createFakePermission(),
    location: createFakePermission(),
    notifications: createFakePermission(),
  };
  const resumed = createEmitter();
  const backgrounded = createEmitter();
  const tapped = createEmitter();
  const undeliveredTaps: NotificationData[] = [];
  let isInForeground = true;
  let backgroundTask: (() => Promise<void>) | null = null;

  const device: FakeDevice = {
    permissions,
    batteryPercent: 80,
    position: DEFAULT_POSITION,
    keepAwakeTags: new Set(),
    notifications: [],
    notificationShown: createEmitter(),
    tapNotification({ data }) {
      undeliveredTaps.push(data);
      tapped.emit();
    },
    setInForeground(value) {
      if (value === isInForeground) return;
      isInForeground = value;
      (value ? resumed : backgrounded).emit();
    },
    async runBackgroundFetch() {
      if (backgroundTask === null) throw new Error('backgroundFetch.configure was never called');
      await backgroundTask();
    },
    services: {
      appState: {
        isInForeground: () => isInForeground,
        onResume: resumed.subscribe,
        onBackground: backgrounded.subscribe,
      },
      backgroundFetch: {
        async configure(task) {
          backgroundTask = task;
        },
      },
      battery: { getLevelPercent: async () => device.batteryPercent },
      keepAwake: {
        activate: async (tag) => void device.keepAwakeTags.add(tag),
        deactivate: async (tag) => void device.keepAwakeTags.delete(tag),
      },
      location: {
        permission: permissions.location,
        getPosition: async () =>
          permissions.location.status === 'granted' ? device.position : null,
      },
      notifications: {
        permission: permissions.notifications,
        async show(notification) {
          if (permissions.notifications.status !== 'granted') return;
          const others = device.notifications.filter(({ id }) => id !== notification.id);
          device.notifications = [...others, notification];
          device.notificationShown.emit(notification);
        },
        onTap(listener) {
          const deliverTaps = (): void => undeliveredTaps.splice(0).forEach((tap) => listener(tap));
          deliverTaps();
          return tapped.subscribe(deliverTaps);
        },
      },
    },
  };
  return device;
}
