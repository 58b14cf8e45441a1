import type { Permission } from './permission';

export type NotificationData = Record<string, unknown>;

export interface LocalNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface Notifications {
  permission: Permission;
  /** Shows at once, also in the foreground. The system drops it without the permission. */
  show(notification: LocalNotification): Promise<void>;
  /**
   * Calls `listener` once for each tap, including the tap that launched the app before the
   * subscription. Returns the unsubscribe function.
   */
  onTap(listener: (data: NotificationData) => void): () => void;
}
