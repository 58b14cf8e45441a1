/** One phone's WebSocket: new alerts, a signal to sync, and a heartbeat. */
import {
  HEARTBEAT_INTERVAL_MS,
  UNAUTHORIZED_CLOSE_CODE,
  type AlertCursor,
  type LiveEvent,
} from '@drying/protocol/alerts';
import type { TableName } from '@drying/protocol/tables';
import type { WebSocket } from '@fastify/websocket';
import type { ServerContext } from '../../context';
import { CompanyRepository } from '../../database/company-repository';
import { HttpError } from '../../http/http-error';
import { authenticateToken } from '../accounts/authentication';
import { getAlertPage } from './alert-repository';

const INTERNAL_ERROR_CLOSE_CODE = 1011;

/** Gateways change these tables all day, and every signal costs the phone a request. */
const TELEMETRY_TABLES: TableName[] = ['equipment', 'readings', 'moisture_readings'];
const TELEMETRY_SIGNAL_INTERVAL_MS = 5000;
const SIGNAL_INTERVAL_MS = 100;

/** The returned function calls `callback` at once, or when `intervalMs` has passed since the last call. */
function throttleCallback(callback: () => void, intervalMs: number): () => void {
  let isWaiting = false;
  let isRequested = false;
  return function requestCall() {
    isRequested = isWaiting;
    if (isWaiting) return;
    isWaiting = true;
    callback();
    setTimeout(() => {
      isWaiting = false;
      if (isRequested) requestCall();
    }, intervalMs).unref();
  };
}

export function serveLiveConnection(
  context: ServerContext,
  socket: WebSocket,
  { companyId, token, since }: { companyId: string; token: string | undefined; since: AlertCursor },
): void {
  const repository = new CompanyRepository(context.database, companyId);
  let cursor = since;
  let isAlive = true;
  let queue = Promise.resolve();
  const waitingSteps = new Set<() => Promise<unknown>>();

  const isOpen = (): boolean => socket.readyState === socket.OPEN;

  function sendEvent(event: LiveEvent): void {
    if (isOpen()) socket.send(JSON.stringify(event));
  }

  /** The phone reconnects and resumes from its own cursor, so closing loses nothing. */
  function closeOnError(error: unknown): void {
    if (error instanceof HttpError) return socket.close(UNAUTHORIZED_CLOSE_CODE, error.code);
    context.logger.warn({ err: error }, 'Live connection failed');
    socket.close(INTERNAL_ERROR_CLOSE_CODE);
  }

  /** Steps run in order, so nothing passes a pending token check. A waiting step is not repeated. */
  function enqueueStep(step: () => Promise<unknown>): void {
    if (waitingSteps.has(step)) return;
    waitingSteps.add(step);
    queue = queue
      .then(async () => {
        waitingSteps.delete(step);
        if (isOpen()) await step();
      })
      .catch(closeOnError);
  }

  const checkToken = (): Promise<unknown> => authenticateToken(context, token);

  async function sendNewAlerts(): Promise<void> {
    const page = await getAlertPage(repository, cursor);
    cursor = page.cursor;
    if (page.alerts.length > 0) sendEvent({ type: 'alerts', ...page });
    if (page.has_more) enqueueStep(sendNewAlerts);
  }

  const sendSignal = async (): Promise<void> => sendEvent({ type: 'sync' });
  const signalEdit = throttleCallback(() => enqueueStep(sendSignal), SIGNAL_INTERVAL_MS);
  const signalTelemetry = throttleCallback(
    () => enqueueStep(sendSignal),
    TELEMETRY_SIGNAL_INTERVAL_MS,
  );

  const unsubscribe = context.companyChanges.subscribe(companyId, ({ tables }) => {
    if (tables.includes('users')) enqueueStep(checkToken);
    if (tables.includes('alert_events')) enqueueStep(sendNewAlerts);
    if (tables.every((table) => TELEMETRY_TABLES.includes(table))) signalTelemetry();
    else signalEdit();
  });

  // A ping detects a half-open socket. The WebSocket API exposes no pings, so a message follows.
  const heartbeatTimer = setInterval(() => {
    if (!isAlive) return socket.terminate();
    isAlive = false;
    socket.ping();
    sendEvent({ type: 'heartbeat' });
    enqueueStep(checkToken);
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    isAlive = true;
  });
  socket.on('close', () => {
    unsubscribe();
    clearInterval(heartbeatTimer);
  });

  // Covers what committed between the handshake and the subscription. The first signal also tells
  // the phone that the connection is ready, and makes it pull what it missed while away.
  enqueueStep(checkToken);
  enqueueStep(sendNewAlerts);
  enqueueStep(sendSignal);
}
