import { URGENT_ALERT_TYPES } from '@drying/domain/alerts/alert-rules';
import type { DeliveredAlert } from '@drying/protocol/alerts';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { runBackgroundSync } from '../../background/run-background-sync';
import type { NotificationData } from '../../platform/notifications';
import type { Services } from '../../platform/services';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import type { Session } from '../../session/session';
import { createAlertNotification, getAlertFeed, startLiveUpdates } from './alert-feed';

const PERMISSION_OFFERED_KEY = 'notification_permission_offered';

function openNotificationTarget({ job_id: jobId }: NotificationData): void {
  router.navigate(typeof jobId === 'string' ? `/jobs/${jobId}?tab=alerts` : '/alerts');
}

/** The first urgent alert shows what notifications are for, so that is when the app asks, once. */
async function offerNotifications(
  { database }: Session,
  { notifications, dialogs }: Services,
  alert: DeliveredAlert,
): Promise<void> {
  if ((await notifications.permission.get()) !== 'undetermined') return;
  if (await database.getLocalValue<boolean>(PERMISSION_OFFERED_KEY)) return;
  await database.setLocalValue(PERMISSION_OFFERED_KEY, true);
  const notification = createAlertNotification(alert);
  const isAccepted = await dialogs.confirm({
    title: notification.title,
    message: `${notification.body}\n\nTurn on notifications to hear about alerts like this one when they happen.`,
    confirmLabel: 'Turn on',
    cancelLabel: 'Not now',
  });
  if (isAccepted && (await notifications.permission.request()) === 'granted') {
    await notifications.show(notification);
  }
}

/** Connects the signed-in app to live alerts, notification taps and background fetch. */
export function AlertDelivery(): null {
  const services = useServices();
  const session = useSession();

  useEffect(() => startLiveUpdates(session, services), [session, services]);

  useEffect(() => services.notifications.onTap(openNotificationTarget), [services]);

  useEffect(() => {
    const removeListener = getAlertFeed(session, services).addListener((alert) => {
      if (!URGENT_ALERT_TYPES.includes(alert.type) || !services.appState.isInForeground()) return;
      removeListener();
      offerNotifications(session, services, alert).catch((error: unknown) =>
        console.warn('The notification permission could not be requested', error),
      );
    });
    return removeListener;
  }, [session, services]);

  useEffect(() => {
    // It rejects when the user has turned background refresh off. Alerts then come by email.
    services.backgroundFetch
      .configure(() => runBackgroundSync(services))
      .catch((error: unknown) => console.warn('Background fetch is not available', error));
  }, [services]);

  return null;
}
