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
import { createAlertEmails } from './alert-email';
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
  const items = alerts.map((alert) => ({ alert, job: jobsById.get(alert.job_id ?? '') }));
  for (const content of createAlertEmails(items)) {
    for (const { email } of users)
      await enqueueEmail(transaction.database, { to: email, ...content });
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
  await transaction.update(
    'alert_events',
    evaluation.reopenedAlertIds.map((id) => ({ id, cleared_at: null })),
  );
  const alerts = await transaction.insert(
    'alert_events',
    evaluation.raisedAlerts.map((alert) => ({ id: randomUUID(), ...alert })),
  );
  await enqueueAlertEmails(transaction, alerts);
}
