/** The dev panel's section for the simulated gateway, which runs in the dev server. */
import { ListGroup, ListRow, SwitchRow } from '@drying/mobile/src/ui/list';
import { Section } from '@drying/mobile/src/ui/section';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { GATEWAY_CONTROL_PATH, gatewayFaultsSchema, type GatewayFaults } from './gateway-faults';

const CONTROLS: { fault: keyof GatewayFaults; title: string; subtitle: string }[] = [
  { fault: 'isBreakerTripped', title: 'Breaker tripped', subtitle: 'DH-2218 reports off' },
  { fault: 'isHumid', title: 'Humidity raised', subtitle: 'RH and GPP leave their ranges' },
  { fault: 'isUnitMoved', title: 'Unit moved', subtitle: 'DH-2218 is 0.7 miles away' },
  { fault: 'isSilent', title: 'Gateway silent', subtitle: 'The alert follows after 30 minutes' },
];

export function GatewayControls({ serverUrl }: { serverUrl: string }): ReactElement {
  const [faults, setFaults] = useState<GatewayFaults | 'loading' | 'failed'>('loading');
  const requestFaults = useCallback(
    (init?: RequestInit) => {
      fetch(`${serverUrl}${GATEWAY_CONTROL_PATH}`, init)
        .then((response) => response.json())
        .then((body) => setFaults(gatewayFaultsSchema.parse(body)))
        .catch(() => setFaults('failed'));
    },
    [serverUrl],
  );
  useEffect(() => requestFaults(), [requestFaults]);

  function setFault(fault: keyof GatewayFaults, value: boolean): void {
    const headers = { 'content-type': 'application/json' };
    requestFaults({ method: 'PUT', headers, body: JSON.stringify({ [fault]: value }) });
  }

  return (
    <Section title="Gateway GW-10442 at Harbor Dental">
      <ListGroup>
        {faults === 'loading' && <ListRow title="Asking the dev server…" />}
        {faults === 'failed' && (
          <ListRow title="The simulator is not running" subtitle="Restart npm run dev" />
        )}
        {typeof faults === 'object' &&
          CONTROLS.map(({ fault, ...labels }) => (
            <SwitchRow
              key={fault}
              {...labels}
              value={faults[fault]}
              onChange={(value) => setFault(fault, value)}
            />
          ))}
      </ListGroup>
    </Section>
  );
}
