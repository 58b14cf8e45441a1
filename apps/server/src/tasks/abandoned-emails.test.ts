import { expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/use-test-server';
import { unlockAbandonedEmails } from './abandoned-emails';
import { enqueueEmail } from './task-queue';

const server = await useTestServer();

/** Leaves the task as a worker does that is killed `lockSeconds` after it took the task. */
function enqueueLockedEmail(subject: string, lockSeconds: number) {
  return server.context.database.transaction().execute(async (transaction) => {
    await enqueueEmail(transaction, { to: 'crew@example.com', subject, text: '' });
    await transaction
      .updateTable('graphile_worker._private_jobs')
      .set({ locked_by: subject, locked_at: new Date(Date.now() - lockSeconds * 1000) })
      .where('locked_by', 'is', null)
      .execute();
  });
}

it('sends an email that has been locked for over 2 minutes', async () => {
  await enqueueLockedEmail('Abandoned', 130);

  await unlockAbandonedEmails(server.context);

  const message = await server.mailSink.waitForMessage(({ subject }) => subject === 'Abandoned');
  expect(message.to).toEqual(['crew@example.com']);
});

it('keeps the lock of an email that may still be in transit', async () => {
  await enqueueLockedEmail('In transit', 30);

  await unlockAbandonedEmails(server.context);

  const { rowCount } = await server.context.pool.query(
    "SELECT FROM graphile_worker.jobs WHERE locked_by = 'In transit' AND task_identifier = 'send_email'",
  );
  expect(rowCount).toBe(1);
});
