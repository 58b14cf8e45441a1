/** The gateway on the demo company's Harbor Dental job. It posts to /ingest as a real one does. */
import { createEquipmentId } from '@drying/domain/identifiers';
import { roundTo } from '@drying/domain/numbers';
import { addHours, MS_PER_HOUR } from '@drying/domain/time';
import type { GatewayTokenResponse } from '@drying/protocol/ingest';
import { sendRequest, type TestUser } from '../../test/support/api-client';
import type { GatewayFaults } from './gateway-faults';

const GATEWAY_SERIAL = 'GW-10442';
const UNIT_SERIAL = 'DH-2218';
const SITE_POSITION = { lat: 41.2587, lng: -95.9242 };
/** About 0.7 miles. */
const MOVE_DEGREES = 0.01;
const BACKLOG_INTERVAL_HOURS = 0.5;

const RUNNING_AIR = { temp_f: 85, rh: 36 };
const STAGNANT_AIR = { temp_f: 77, rh: 56.5 };
const HUMID_RH_INCREASE = 28;

export class GatewaySimulator {
  /** The demo job starts with its dehumidifier off. */
  faults: GatewayFaults = {
    isBreakerTripped: true,
    isHumid: false,
    isUnitMoved: false,
    isSilent: false,
  };
  private connection: { url: string; token: string } | null = null;

  constructor(private readonly getNow: () => Date) {}

  /** Replaces the gateway's token with one of the simulator's own. */
  async connect(server: { url: string }, admin: TestUser): Promise<void> {
    const gatewayId = createEquipmentId(admin.company.id, GATEWAY_SERIAL);
    const { status, body } = await admin.request<GatewayTokenResponse>(
      'POST',
      `/equipment/${gatewayId}/gateway-token`,
    );
    if (status !== 200)
      throw new Error(`Creating a token for ${GATEWAY_SERIAL} answered ${status}`);
    this.connection = { url: server.url, token: body.token };
  }

  /** Reports the change at once. */
  async setFaults(changes: Partial<GatewayFaults>): Promise<void> {
    this.faults = { ...this.faults, ...changes };
    await this.post();
  }

  /** Uploads the last `hourCount` hours, as a gateway does after an outage. */
  async postBacklog(hourCount: number): Promise<void> {
    const now = this.getNow().toISOString();
    for (let hoursAgo = hourCount; hoursAgo > 0; hoursAgo -= BACKLOG_INTERVAL_HOURS) {
      await this.post(addHours(now, -hoursAgo));
    }
  }

  async post(takenAt = this.getNow().toISOString()): Promise<void> {
    if (this.connection === null || this.faults.isSilent) return;
    const body = this.createBody(takenAt);
    const { status } = await sendRequest(this.connection, 'POST', '/ingest', {
      token: this.connection.token,
      body,
    });
    if (status !== 200) throw new Error(`POST /ingest for ${GATEWAY_SERIAL} answered ${status}`);
  }

  private createBody(takenAt: string): object {
    const { isBreakerTripped, isHumid, isUnitMoved } = this.faults;
    const air = isBreakerTripped ? STAGNANT_AIR : RUNNING_AIR;
    const drift = 0.4 * Math.sin(Date.parse(takenAt) / MS_PER_HOUR);
    const rh = air.rh + (isHumid ? HUMID_RH_INCREASE : 0);
    return {
      serial: GATEWAY_SERIAL,
      taken_at: takenAt,
      ...SITE_POSITION,
      points: [
        { point: 'affected', temp_f: roundTo(air.temp_f + drift, 1), rh: roundTo(rh - drift, 1) },
      ],
      unit: {
        serial: UNIT_SERIAL,
        power: !isBreakerTripped,
        lat: SITE_POSITION.lat + (isUnitMoved ? MOVE_DEGREES : 0),
        lng: SITE_POSITION.lng,
      },
    };
  }
}
