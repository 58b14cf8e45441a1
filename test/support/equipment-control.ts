import { createEquipmentId } from '@drying/domain/identifiers';
import { screen } from '@testing-library/react-native';
import {
  SimulatedDehumidifier,
  type DehumidifierState,
} from '../../dev/equipment/simulated-dehumidifier';
import { navigate } from './interactions';
import { saveJob, saveRow } from './job-operations';
import { createCompany, launchApp, type Phone } from './render-app';
import { trackTimers } from './track-timers';

const SERIAL = 'DH-2231';
const BLUETOOTH_FILES = /src\/bluetooth\/|features\/equipment-|dev\/equipment\//;

export const NO_ACTIVITY = {
  isScanning: false,
  connectionCount: 0,
  listenerCount: 0,
  timerCount: 0,
};

/** Launches a phone beside one running dehumidifier that is placed on a job. */
export async function launchBesideDehumidifier(state: Partial<DehumidifierState> = {}) {
  const admin = await createCompany();
  const equipmentId = createEquipmentId(admin.company.id, SERIAL);
  await saveRow(admin, 'equipment', { serial: SERIAL, power: true });
  const job = await saveJob(admin);
  await saveRow(admin, 'placements', { ...job, equipment_id: equipmentId });
  const phone = await launchApp(admin);
  const unit = new SimulatedDehumidifier(SERIAL, state);
  phone.bluetooth.units.push(unit);

  const openControl = () => navigate(`/equipment/${equipmentId}/control`);
  async function connectUnit() {
    await openControl();
    await screen.findByText('Connected');
  }
  return { admin, phone, unit, jobId: job.job_id, openControl, connectUnit };
}

/** The native switch takes its state as `value` on iOS and as `on` on Android. */
export function getSwitchValue(label: string): boolean {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

/** Registers Jest hooks. The returned function reports what Bluetooth code still has running. */
export function trackBluetoothActivity() {
  let timers: ReturnType<typeof trackTimers>;
  beforeEach(() => {
    timers = trackTimers(BLUETOOTH_FILES);
  });
  afterEach(() => {
    timers.stopTracking();
  });
  return (phone: Phone) => ({
    ...phone.bluetooth.getActivity(),
    timerCount: timers.getPendingCount(),
  });
}
