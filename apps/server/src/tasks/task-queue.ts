/** Queues background tasks. Queued inside a transaction, a task exists only if it commits. */
import { sql } from 'kysely';
import type { Email } from '../adapters/mailer';
import type { Database } from '../database/schema';

/** Maps each task's name to its payload. `task-list.ts` has the handlers. */
export interface TaskPayloads {
  send_email: Email;
  send_sign_in_code: { email: string };
  delete_media: { prefix: string };
  check_overdue_jobs: object;
  check_silent_units: object;
  delete_expired_samples: object;
  unlock_abandoned_emails: object;
}

export interface TaskOptions {
  /** A waiting task with the same key is replaced. */
  key?: string;
  /** The delay before retry n is e^n seconds, 6 hours at most. Defaults to 25, about 4 days. */
  maxAttemptCount?: number;
}

export async function enqueueTask<Name extends keyof TaskPayloads>(
  database: Database,
  name: Name,
  payload: TaskPayloads[Name],
  { key, maxAttemptCount }: TaskOptions = {},
): Promise<void> {
  await sql`
    SELECT id FROM graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json,
      job_key => ${key ?? null}, max_attempts => ${maxAttemptCount ?? null}
    )
  `.execute(database);
}

/** The email outbox. Delivery is retried until the mail server accepts the message. */
export async function enqueueEmail(database: Database, email: Email): Promise<void> {
  await enqueueTask(database, 'send_email', email);
}
