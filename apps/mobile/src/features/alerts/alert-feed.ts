/**
 * Shows one local notification per alert. Polling and the WebSocket both continue from the stored
 * cursor, so an alert at or below it has been handled, whichever of them brought it.
 */
import { MOMENTARY_ALERT_TYPES } from '@drying/domain/alerts/alert-evaluation';
import { getHoursBetween } from '@drying/domain/time';
import { LATEST_ALERT_CURSOR, type AlertPage, type DeliveredAlert } from '@drying/protocol/alerts';
import pLimit from 'p-limit';
import { startLiveSocket, type LiveSocketServices } from '../../api/live-socket';
import { getAlertPage } from '../../api/monitoring-api';
import { addListener } from '../../database/collections';
import type { LocalNotification, Notifications } from '../../platform/notifications';
import type { Session } from '../../session/session';
import { isAlertActive } from './alert-lists';

const CURSOR_KEY = 'alert_cursor';

/** An older `started` or `completed` alert is only listed. */
const MAX_MOMENTARY_AGE_HOURS = 24;

type FeedServices = { notifications: Pick<Notifications, 'show'> };

export function createAlertNotification(alert: DeliveredAlert): LocalNotification {
  return {
    id: alert.id,
    title: alert.title,
    body: alert.job_name === null ? alert.message : `${alert.job_name}: ${alert.message}`,
    data: { job_id: alert.job_id, alert_id: alert.id },
  };
}

/** A phone that was asleep also receives alerts that have ended, and a range alert's repeats. */
function selectAlertsToNotify(alerts: DeliveredAlert[], now: string): DeliveredAlert[] {
  const latestAlertsByKey = new Map(alerts.map((alert) => [alert.occurrence_key, alert]));
  return [...latestAlertsByKey.values()].filter((alert) =>
    MOMENTARY_ALERT_TYPES.includes(alert.type)
      ? !alert.acknowledged && getHoursBetween(alert.created_at, now) <= MAX_MOMENTARY_AGE_HOURS
      : isAlertActive(alert),
  );
}

export class AlertFeed {
  private readonly listeners = new Set<(alert: DeliveredAlert) => void>();
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly session: Session,
    private readonly services: FeedServices,
  ) {}

  /** `listener` receives each alert that was notified. Returns the unsubscribe function. */
  addListener(listener: (alert: DeliveredAlert) => void): () => void {
    return addListener(this.listeners, listener);
  }

  /** Resolves to the new cursor. A phone's first poll skips every existing alert. */
  poll(): Promise<number> {
    return this.runExclusively(async () => {
      let page: AlertPage;
      do {
        page = await getAlertPage(
          this.session.api,
          (await this.getCursor()) ?? LATEST_ALERT_CURSOR,
        );
        await this.notify(page.alerts);
        // After a restore from a backup, the server's cursor is the lower one and the right one.
        await this.setCursor(page.cursor);
      } while (page.has_more);
      return page.cursor;
    });
  }

  /** For a page from the WebSocket, which a poll may have overtaken. */
  receive(page: AlertPage): Promise<void> {
    return this.runExclusively(async () => {
      const cursor = (await this.getCursor()) ?? 0;
      await this.notify(page.alerts.filter((alert) => alert.alert_number > cursor));
      await this.setCursor(Math.max(cursor, page.cursor));
    });
  }

  private async notify(alerts: DeliveredAlert[]): Promise<void> {
    for (const alert of selectAlertsToNotify(alerts, this.session.clock.getTimestamp())) {
      // A notification that the system refuses must not hold up the ones after it.
      await this.services.notifications
        .show(createAlertNotification(alert))
        .catch((error: unknown) => console.warn(`Notification of alert ${alert.id} failed`, error));
      for (const listener of this.listeners) listener(alert);
    }
  }

  private getCursor(): Promise<number | null> {
    return this.session.database.getLocalValue<number>(CURSOR_KEY);
  }

  private async setCursor(cursor: number): Promise<void> {
    if (cursor !== (await this.getCursor()))
      await this.session.database.setLocalValue(CURSOR_KEY, cursor);
  }
}

const feedsBySession = new WeakMap<Session, AlertFeed>();

/** The screens and background fetch share one feed. */
export function getAlertFeed(session: Session, services: FeedServices): AlertFeed {
  const feed = feedsBySession.get(session) ?? new AlertFeed(session, services);
  feedsBySession.set(session, feed);
  return feed;
}

/** Polls on launch, resume and reconnect, and listens in between. Returns the function that stops it. */
export function startLiveUpdates(
  session: Session,
  services: LiveSocketServices & FeedServices,
): () => void {
  const feed = getAlertFeed(session, services);
  return startLiveSocket(services, {
    api: session.api,
    prepare: () => feed.poll(),
    onEvent(event) {
      if (event.type === 'sync') session.sync.requestSync();
      // It fails only when the cursor cannot be stored. The alerts still arrive by sync.
      if (event.type === 'alerts') feed.receive(event).catch(() => undefined);
    },
  });
}
