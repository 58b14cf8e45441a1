import type { ServerContext } from '../context';
import { sendSignInCode } from '../modules/accounts/password-reset-service';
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
};

/** Each run of a schedule happens on one instance. `match` is a crontab pattern in UTC. */
export const TASK_SCHEDULES: { task: keyof TaskPayloads; match: string }[] = [];
