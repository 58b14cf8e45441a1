import { sql } from 'kysely';
import type { ServerContext } from '../context';

/** Well above the mailer's timeouts, so an email that is still locked has lost its process. */
const MAX_LOCK_SECONDS = 120;

/** Frees the emails that a killed server was sending. graphile-worker alone would wait 4 hours. */
export async function unlockAbandonedEmails({ database }: ServerContext): Promise<void> {
  await sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs
      WHERE task_identifier IN ('send_email', 'send_sign_in_code')
        AND locked_at < now() - make_interval(secs => ${MAX_LOCK_SECONDS})
    ))
  `.execute(database);
}
