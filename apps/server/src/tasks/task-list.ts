import type { ServerContext } from '../context';
import { sendSignInCode } from '../modules/accounts/password-reset-service';
import { checkOverdueJobs } from '../modules/alerts/overdue-check';
import { deleteExpiredSamples } from '../modules/gateways/sample-repository';
import { checkSilentUnits } from '../modules/gateways/silence-check';
import { unlockAbandonedEmails } from './abandoned-emails';
import type { TaskPayloads } from './task-queue';

type TaskHandlers = {
  [Name in keyof TaskPayloads]: (
    context: ServerContext,
    payload: TaskPayloads[Name],
  ) => Promise<void>;
};

/** A handler that rejects is retried, so each must be safe to run twice. */
export const TASK_HANDLERS: TaskHandlers = {
  send_email: ({ mailer }, email) => mailer.send(email),
  send_sign_in_code: (context, { email }) => sendSignInCode(context, email),
  delete_media: ({ mediaStorage }, { prefix }) => mediaStorage.delete(prefix),
  check_overdue_jobs: checkOverdueJobs,
  check_silent_units: checkSilentUnits,
  delete_expired_samples: deleteExpiredSamples,
  unlock_abandoned_emails: unlockAbandonedEmails,
};

/** Each run of a schedule happens on one instance. `match` is a crontab pattern in UTC. */
export const TASK_SCHEDULES: { task: keyof TaskPayloads; match: string }[] = [
  { task: 'check_overdue_jobs', match: '1 * * * *' },
  { task: 'check_silent_units', match: '* * * * *' },
  { task: 'delete_expired_samples', match: '30 * * * *' },
  { task: 'unlock_abandoned_emails', match: '* * * * *' },
];
