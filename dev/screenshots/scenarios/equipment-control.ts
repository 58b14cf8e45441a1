import type { SimulatedDehumidifier } from '../../equipment/simulated-dehumidifier';
import type { RadioSettings } from '../../equipment/simulated-unit';
import type { Scenario, ScenarioContext } from '../scenario';

const SERIAL = 'DH-2231';

function openControl({ open, demo }: ScenarioContext): Promise<void> {
  return open(`/equipment/${demo.jobs.maple.getEquipmentId(SERIAL)}/control`);
}

function changeUnit(
  { page }: ScenarioContext,
  changes: { radio?: Partial<RadioSettings>; state?: Partial<SimulatedDehumidifier['state']> },
): Promise<void> {
  return page.evaluate(
    ({ serial, radio, state }) => {
      const { bluetooth } = window.preview;
      const unit = bluetooth.units.find((candidate) => candidate.serial === serial);
      if (!unit || !('state' in unit)) throw new Error(`${serial} is not a simulated dehumidifier`);
      Object.assign(unit.state as object, state);
      Object.assign(unit.radio, radio);
      bluetooth.setInRange(unit, unit.radio.isInRange);
    },
    { serial: SERIAL, ...changes },
  );
}

async function captureFirmware(
  context: ScenarioContext,
  text: RegExp,
  name: string,
): Promise<void> {
  await context.page.getByText(text).scrollIntoViewIfNeeded();
  await context.page.mouse.wheel(0, 2_000);
  await context.capture(name);
}

export const scenarios: Scenario[] = [
  {
    name: 'connected',
    account: 'technician',
    async run(context) {
      const { open, page, press, waitForText, capture } = context;
      await open('/');
      await changeUnit(context, { state: { humidistat: true, setpoint: 30, rh: 36 } });
      await openControl(context);
      await waitForText('Firmware 2.4.0 is available');
      await capture('connected');

      await changeUnit(context, { state: { alerts: ['Pump hose blocked'] } });
      await press('Diagnostics');
      await waitForText('Condensate pump');
      await capture('diagnostics');
      await press('Close');

      await changeUnit(context, { radio: { writeFault: 'write_error' } });
      await page.getByLabel('Quiet mode').click();
      await waitForText('Could not change quiet mode');
      await capture('failed-write');

      await changeUnit(context, { radio: { isInRange: false } });
      await waitForText('Connection lost');
      await capture('reconnecting');
      await page.getByText(`${SERIAL} is out of range`).waitFor({ timeout: 20_000 });
      await capture('lost');
    },
  },
  {
    name: 'firmware',
    account: 'technician',
    async run(context) {
      const { open, page, press } = context;
      await open('/');
      await page.evaluate(() => {
        window.preview.device.batteryPercent = 15;
        window.preview.device.permissions.location.status = 'denied';
      });
      await openControl(context);
      await press('Install');
      await captureFirmware(context, /^Charge your phone/, 'firmware-battery');

      await page.evaluate(() => (window.preview.device.batteryPercent = 80));
      await changeUnit(context, { radio: { disconnectAtChunkIndex: 5 } });
      await press('Install');
      await captureFirmware(context, /^The connection was lost/, 'firmware-failed');

      await press('Install');
      await captureFirmware(context, /^[4-9]\d%$/, 'firmware-progress');
      await captureFirmware(context, /installed$/, 'firmware-installed');
    },
  },
  {
    name: 'not-connected',
    account: 'technician',
    async run(context) {
      const { open, page, waitForText, capture } = context;
      await open('/');
      await changeUnit(context, { radio: { isInRange: false } });
      await page.evaluate(() => (window.preview.bluetooth.isPermissionGranted = false));
      await openControl(context);
      await waitForText('Bluetooth not allowed');
      await capture('denied');

      await page.evaluate(() => {
        const { bluetooth, device } = window.preview;
        bluetooth.isPermissionGranted = true;
        bluetooth.setAdapterState('PoweredOff');
        device.setInForeground(false);
        device.setInForeground(true);
      });
      await waitForText('Bluetooth off');
      await capture('off');

      await page.evaluate(() => window.preview.bluetooth.setAdapterState('Unsupported'));
      await waitForText('Bluetooth not available');
      await capture('unsupported');

      await page.evaluate(() => window.preview.bluetooth.setAdapterState('PoweredOn'));
      await waitForText(`Connecting to ${SERIAL}`);
      await capture('connecting');
      await page.getByText(`${SERIAL} is out of range`).waitFor({ timeout: 20_000 });
      await capture('out-of-range');
    },
  },
];
