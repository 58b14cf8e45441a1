import { expect, it, vi } from 'vitest';
import { setDatabaseAvailability } from '../../../../test/support/test-database';
import { useTestServer } from '../../../../test/support/use-test-server';
import { waitUntil } from '../../../../test/support/wait-until';
import { enqueueEmail } from './task-queue';

const logLines: string[] = [];
const send = vi.fn();
const server = await useTestServer({
  mailer: { send },
  logStream: { write: (line) => logLines.push(line) },
});

it('retries emails whose failures could not be recorded during a database outage', async () => {
  const getRecordingFailureCount = () =>
    logLines.filter((line) => line.includes('Failed to fail jobs')).length;
  const rejectors: ((error: Error) => void)[] = [];
  send.mockImplementation(() => new Promise((_resolve, reject) => rejectors.push(reject)));
  for (const subject of ['First', 'Second']) {
    await enqueueEmail(server.context.database, { to: 'crew@example.com', subject, text: '' });
  }
  await waitUntil(() => rejectors.length === 2);
  await setDatabaseAvailability(server.databaseUrl, false);
  for (const [index, reject] of rejectors.entries()) {
    reject(new Error('failure under test'));
    await waitUntil(() => getRecordingFailureCount() > index);
  }
  send.mockReset();

  await setDatabaseAvailability(server.databaseUrl, true);

  await waitUntil(() => send.mock.calls.length === 2);
  expect(send.mock.calls.map(([email]) => email.subject).sort()).toEqual(['First', 'Second']);
});
