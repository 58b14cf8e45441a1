import type { AlertCursor, AlertPage } from '@drying/protocol/alerts';
import type { GatewayTokenResponse } from '@drying/protocol/ingest';
import type { Session } from '../session/session';
import type { ApiClient } from './api-client';
import { requestThenSync } from './request-then-sync';

export function getAlertPage(api: ApiClient, since: AlertCursor): Promise<AlertPage> {
  return api.requestJson({ method: 'GET', path: `/alerts?since=${since}` });
}

/** Replaces the gateway's previous token. */
export async function createGatewayToken(
  session: Session,
  gatewayId: string,
): Promise<GatewayTokenResponse> {
  // The gateway may have been added to the inventory a moment ago.
  await session.sync.syncOrThrow();
  return requestThenSync(session, {
    method: 'POST',
    path: `/equipment/${gatewayId}/gateway-token`,
  });
}
