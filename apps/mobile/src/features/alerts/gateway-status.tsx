import { isGatewaySilent } from '@drying/domain/alerts/unit-conditions';
import type { Row } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { useSyncStatus } from '../../database/hooks/use-sync-status';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/theme';
import { formatRecentTime } from './alert-time';

type Gateway = Pick<Row<'equipment'>, 'last_seen' | 'gateway_token_issued_at'>;

export function describeLastReport(gateway: Gateway, timeZone: string, now: string): string {
  if (gateway.last_seen === null) return 'No report yet';
  return `Last report: ${formatRecentTime(gateway.last_seen, timeZone, now).replace('Just now', 'just now')}`;
}

function getGatewayStatus(
  gateway: Gateway,
  now: string,
  isPhoneOnline: boolean,
): { label: string; tone: Tone } {
  if (gateway.gateway_token_issued_at === null) return { label: 'Not set up', tone: 'warning' };
  // Without a connection, the phone cannot tell a silent gateway from its own stale data.
  if (!isPhoneOnline) return { label: 'Last known', tone: 'neutral' };
  if (gateway.last_seen === null) return { label: 'Waiting', tone: 'neutral' };
  return isGatewaySilent(gateway.last_seen, now)
    ? { label: 'Not reporting', tone: 'danger' }
    : { label: 'Live', tone: 'success' };
}

export function GatewayStatusBadge({
  gateway,
  now,
}: {
  gateway: Gateway;
  now: string;
}): ReactElement {
  return <Badge {...getGatewayStatus(gateway, now, useSyncStatus().isOnline)} />;
}
