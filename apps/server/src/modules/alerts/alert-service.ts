/** Raises and clears alerts in the caller's transaction, whose lock makes each decision unique. */
import { randomUUID } from 'node:crypto';
import type { AlertCondition } from '@drying/domain/alerts/alert-conditions';
import { evaluateAlertRules } from '@drying/domain/alerts/alert-evaluation';
import { indexById } from '@drying/domain/collections';
import type { Row } from '@drying/protocol/tables';
import { sql } from 'kysely';
import { matchIds } from '../../database/company-repository';
import type { CompanyTransaction } from '../../database/company-transaction';
import { enqueueEmail } from '../../tasks/task-queue';
import { createAlertEmail } from './alert-email';
import { findPastAlerts } from './alert-repository';

async function enqueueAlertEmails(
  transaction: CompanyTransaction,
  alerts: Row<'alert_events'>[],
): Promise<void> {
  if (alerts.length === 0) return;
  const users = await transaction.findRows(
    'users',
    sql`removed_at IS NULL AND email_alerts_enabled`,
  );
  const jobIds = alerts.flatMap((alert) => alert.job_id ?? []);
  const jobsById = indexById(await transaction.findRows('jobs', matchIds('id', jobIds)));
  for (const alert of alerts) {
    const job = alert.job_id === null ? undefined : jobsById.get(alert.job_id);
    for (const { email } of users) {
      await enqueueEmail(transaction.database, createAlertEmail(email, alert, job));
    }
  }
}

export async function clearAlerts(transaction: CompanyTransaction, ids: string[]): Promise<void> {
  await transaction.update(
    'alert_events',
    ids.map((id) => ({ id, cleared_at: transaction.now })),
  );
}

export async function applyAlertConditions(
  transaction: CompanyTransaction,
  conditions: AlertCondition[],
): Promise<void> {
  if (conditions.length === 0) return;
  const pastAlerts = await findPastAlerts(
    transaction,
    conditions.map(({ key }) => key),
  );
  const evaluation = evaluateAlertRules(conditions, pastAlerts, transaction.now);
  await clearAlerts(transaction, evaluation.clearedAlertIds);
  const alerts = await transaction.insert(
    'alert_events',
    evaluation.raisedAlerts.map((alert) => ({ id: randomUUID(), ...alert })),
  );
  await enqueueAlertEmails(transaction, alerts);
}
