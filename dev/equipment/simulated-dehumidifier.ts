import {
  STATUS_INTERVAL_MS,
  type DiagnosticResult,
  type FirmwareChunk,
  type UnitCommand,
  type UnitReply,
} from '@drying/protocol/unit-profile';
import { FirmwareReceiver } from './simulated-firmware';
import { approachValue, SimulatedUnit } from './simulated-unit';

export const SIMULATED_DEHUMIDIFIER_MODEL = 'LGR 80';

const DRY_AIR = { temp_f: 85, rh: 27 };
const DAMP_AIR = { temp_f: 72, rh: 68 };
const HOURS_PER_INTERVAL = STATUS_INTERVAL_MS / 3_600_000;

const INITIAL_STATE = {
  ...DRY_AIR,
  power: true,
  quiet: false,
  humidistat: false,
  setpoint: 40,
  filter_hours: 120,
  battery_pct: null as number | null,
  fw: '2.3.1',
  alerts: [] as string[],
};

export type DehumidifierState = typeof INITIAL_STATE;

/** Dries its air while it runs. The air turns damp again while it is off or idle. */
export class SimulatedDehumidifier extends SimulatedUnit {
  readonly state: DehumidifierState;
  purgeCount = 0;
  locateCount = 0;
  private readonly firmwareReceiver = new FirmwareReceiver();

  constructor(serial: string, state: Partial<DehumidifierState> = {}) {
    super(serial, 'dehumidifier', { model: SIMULATED_DEHUMIDIFIER_MODEL, capacity_ppd: 80 });
    this.state = { ...INITIAL_STATE, ...state };
  }

  /** A powered unit is idle while its humidistat is satisfied. */
  isRunning(): boolean {
    const { power, humidistat, rh, setpoint } = this.state;
    return power && !(humidistat && rh <= setpoint);
  }

  getStatus(): object {
    const filterHours = Math.round(this.state.filter_hours * 10) / 10;
    return { ...this.state, running: this.isRunning(), filter_hours: filterHours };
  }

  advanceState(): void {
    const isRunning = this.isRunning();
    const targetAir = isRunning ? DRY_AIR : DAMP_AIR;
    const step = isRunning && this.state.quiet ? 0.1 : 0.2;
    this.state.temp_f = approachValue(this.state.temp_f, targetAir.temp_f, step);
    this.state.rh = approachValue(this.state.rh, targetAir.rh, step);
    if (isRunning) this.state.filter_hours += HOURS_PER_INTERVAL;
  }

  override executeCommand(command: UnitCommand): UnitReply {
    switch (command.cmd) {
      case 'power':
      case 'quiet':
        this.state[command.cmd] = command.value;
        return { ok: true };
      case 'humidistat':
        this.state.humidistat = command.value.enabled;
        this.state.setpoint = command.value.setpoint;
        return { ok: true };
      case 'purge':
        this.purgeCount += 1;
        return { ok: true };
      case 'locate':
        this.locateCount += 1;
        return { ok: true };
      case 'diagnostics':
        return { ok: true, results: this.runDiagnostics() };
      case 'fw_chunk':
        return this.receiveFirmwareChunk(command.value);
    }
  }

  override handleDisconnection(): void {
    this.firmwareReceiver.discardImage();
  }

  private runDiagnostics(): DiagnosticResult[] {
    const pumpAlert = this.state.alerts.find((alert) => /pump/i.test(alert));
    return [
      { name: 'Compressor', passed: true, detail: this.isRunning() ? 'Drawing 6.8 A' : 'At rest' },
      { name: 'Fan', passed: true, detail: this.state.quiet ? 'Low speed' : 'Full speed' },
      { name: 'Condensate pump', passed: pumpAlert === undefined, detail: pumpAlert },
      { name: 'Coil sensor', passed: true },
      { name: 'Humidity sensor', passed: true },
    ];
  }

  private receiveFirmwareChunk(chunk: FirmwareChunk): UnitReply {
    const result = this.firmwareReceiver.receiveChunk(chunk);
    if (result.status === 'refused') return { ok: false, error: result.error };
    if (result.status === 'complete') this.state.fw = result.version;
    return { ok: true };
  }
}
