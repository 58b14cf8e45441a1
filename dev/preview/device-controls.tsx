import { ListGroup, SwitchRow } from '@drying/mobile/src/ui/list';
import { Section } from '@drying/mobile/src/ui/section';
import { useReducer, type ReactElement } from 'react';
import type { FakeDevice } from '../fakes/fake-device';

const LOW_BATTERY_PERCENT = 15;
const CHARGED_BATTERY_PERCENT = 80;

/** The phone settings that a browser lacks. */
export function DeviceControls({ device }: { device: FakeDevice }): ReactElement {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  return (
    <Section title="Phone">
      <ListGroup>
        {Object.entries(device.permissions).map(([name, permission]) => (
          <SwitchRow
            key={name}
            title={`Allow ${name}`}
            value={permission.status !== 'denied'}
            onChange={(isAllowed) => {
              permission.status = isAllowed ? 'granted' : 'denied';
              rerender();
            }}
          />
        ))}
        <SwitchRow
          title="Low battery"
          value={device.batteryPercent === LOW_BATTERY_PERCENT}
          onChange={(isLow) => {
            device.batteryPercent = isLow ? LOW_BATTERY_PERCENT : CHARGED_BATTERY_PERCENT;
            rerender();
          }}
        />
      </ListGroup>
    </Section>
  );
}
