/** A job with a gateway and a smart dehumidifier, set up through the API. */
import { createAlertRuleId, createEquipmentId } from '@drying/domain/identifiers';
import type { AlertType } from '@drying/domain/vocabulary';
import type { AlertPage } from '@drying/protocol/alerts';
import type { GatewayTokenResponse, IngestResponse } from '@drying/protocol/ingest';
import type { JobTableName, Row, TableName } from '@drying/protocol/tables';
import { createUpsert, registerCompany, sendRequest } from './api-client';
import { createInsert, createUnitInsert, saveJob, saveRow } from './job-operations';

export const GATEWAY_SERIAL = 'GW-10442';
export const UNIT_SERIAL = 'DH-2231';

/** 54.4 GPP: inside every default range. */
export const NORMAL_POINT = { point: 'affected', temp_f: 70, rh: 50 };
/** 84.1 GPP: above the default GPP range and inside the others. */
export const HUMID_POINT = { point: 'affected', temp_f: 80, rh: 55 };

/** Both units were placed 48 hours ago, so the default ranges apply. */
export async function createGatewaySite(
  server: { url: string },
  getNow: () => Date,
  gatewaySerial = GATEWAY_SERIAL,
) {
  const admin = await registerCompany(server);
  const job = await saveJob(admin);
  const getUnitId = (serial: string) => createEquipmentId(admin.company.id, serial);
  const getTime = (minutesAgo = 0) =>
    new Date(getNow().getTime() - minutesAgo * 60_000).toISOString();

  /** Adds the unit to the inventory if it is new. Returns the placement's id. */
  async function place(serial: string, type: string, values: Record<string, unknown> = {}) {
    const placement = createInsert('placements', {
      ...job,
      equipment_id: getUnitId(serial),
      placed_at: getTime(48 * 60),
      ...values,
    });
    await admin.save(createUnitInsert(admin.company.id, { serial, type }), placement);
    return placement.payload.id;
  }

  async function issueToken() {
    const path = `/equipment/${getUnitId(gatewaySerial)}/gateway-token`;
    return (await admin.request<GatewayTokenResponse>('POST', path)).body.token;
  }

  const gatewayPlacementId = await place(gatewaySerial, 'gateway');
  const unitPlacementId = await place(UNIT_SERIAL, 'dehumidifier');
  const token = await issueToken();

  return {
    admin,
    job,
    token,
    gatewayPlacementId,
    unitPlacementId,
    getUnitId,
    getTime,
    place,
    issueToken,

    post: (values: Record<string, unknown> = {}, instance = server) =>
      sendRequest<IngestResponse>(instance, 'POST', '/ingest', {
        token,
        body: { serial: gatewaySerial, taken_at: getTime(), ...values },
      }),

    /** An edit at the server's present time. */
    update: (table: TableName, id: string, values: Record<string, unknown>) =>
      admin.save(createUpsert(table, { id, updated_at: getTime(), ...values })),

    saveRule: (type: AlertType, values: Record<string, unknown>) =>
      saveRow(admin, 'alert_rules', {
        id: createAlertRuleId(job.job_id, type),
        job_id: job.job_id,
        type,
        ...values,
      }),

    /** The job's rows that are not deleted. */
    async listRows<Name extends JobTableName>(
      table: Name,
      jobId = job.job_id,
    ): Promise<Row<Name>[]> {
      const rows: Row<Name>[] = (await admin.pull(jobId))[table] ?? [];
      return rows.filter((row) => row.deleted_at === null);
    },

    /** The company's alerts of one type, oldest first. */
    async listAlerts(type: string) {
      const { body } = await admin.request<AlertPage>('GET', '/alerts?since=0');
      return body.alerts.filter((alert) => alert.type === type);
    },
  };
}
