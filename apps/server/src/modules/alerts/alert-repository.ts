import { RANGE_REPEAT_HOURS, type PastAlert } from '@drying/domain/alerts/alert-evaluation';
import { addHours } from '@drying/domain/time';
import {
  LATEST_ALERT_CURSOR,
  MAX_ALERT_PAGE_SIZE,
  type AlertCursor,
  type AlertPage,
  type DeliveredAlert,
} from '@drying/protocol/alerts';
import { sql } from 'kysely';
import { listColumns, type CompanyRepository } from '../../database/company-repository';
import type { CompanyTransaction } from '../../database/company-transaction';
import { ROW_COLUMNS } from '../../database/schema';

/** The history that `evaluateAlertRules` needs for `keys`. */
export async function findPastAlerts(
  { database, companyId, now }: CompanyTransaction,
  keys: string[],
): Promise<PastAlert[]> {
  const { rows } = await sql<PastAlert>`
    SELECT id, occurrence_key, created_at, acknowledged_at, cleared_at FROM alert_events
    WHERE company_id = ${companyId} AND occurrence_key = ANY(${keys}) AND deleted_at IS NULL
      AND (cleared_at IS NULL OR cleared_at > ${addHours(now, -RANGE_REPEAT_HOURS)})
  `.execute(database);
  return rows;
}

async function getLatestAlertNumber({ database, companyId }: CompanyRepository): Promise<number> {
  const { rows } = await sql<{ alert_number: number | null }>`
    SELECT max(alert_number) AS alert_number FROM alert_events WHERE company_id = ${companyId}
  `.execute(database);
  return rows[0]?.alert_number ?? 0;
}

export async function getAlertPage(
  repository: CompanyRepository,
  since: AlertCursor,
): Promise<AlertPage> {
  // Read first, so that an alert committed between the two queries is in the next page.
  const latestNumber = await getLatestAlertNumber(repository);
  if (since === LATEST_ALERT_CURSOR || since >= latestNumber) {
    return { alerts: [], cursor: latestNumber, has_more: false };
  }
  const { rows: alerts } = await sql<DeliveredAlert>`
    SELECT ${listColumns(ROW_COLUMNS.alert_events)}, alert_number,
      (SELECT j.name FROM jobs j WHERE j.company_id = a.company_id AND j.id = a.job_id) AS job_name
    FROM alert_events a
    WHERE company_id = ${repository.companyId} AND alert_number > ${since} AND deleted_at IS NULL
    ORDER BY alert_number LIMIT ${MAX_ALERT_PAGE_SIZE}
  `.execute(repository.database);
  const cursor = alerts.at(-1)?.alert_number ?? latestNumber;
  return { alerts, cursor, has_more: cursor < latestNumber };
}
