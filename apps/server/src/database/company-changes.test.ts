import { TABLE_NAMES } from '@drying/protocol/tables';
import { beforeEach, describe, expect, it } from 'vitest';
import { getOutcomes, registerCompany, type TestUser } from '../../../../test/support/api-client';
import { createInsert, saveJob, saveRow } from '../../../../test/support/job-operations';
import { setDatabaseAvailability } from '../../../../test/support/test-database';
import { useTestServer } from '../../../../test/support/use-test-server';
import { waitUntil } from '../../../../test/support/wait-until';
import { enqueueEmail } from '../tasks/task-queue';
import type { CompanyChange } from './company-changes';
import { runCompanyTransaction } from './company-transaction';

const server = await useTestServer({ logLevel: 'silent' });
const otherInstance = await server.startInstance();
let admin: TestUser;
let changes: CompanyChange[];

/** What a PostgreSQL restart does to this database's connections. */
async function terminateConnections() {
  await setDatabaseAvailability(server.databaseUrl, false);
  await setDatabaseAvailability(server.databaseUrl, true);
}

const waitForChange = (tables: string[]) =>
  waitUntil(() => changes.find((change) => String(change.tables) === String(tables)));

beforeEach(async () => {
  admin = await registerCompany(server);
  changes = [];
  return otherInstance.context.companyChanges.subscribe(admin.company.id, (change) =>
    changes.push(change),
  );
});

it("notifies another instance of a company's commit, and not of other companies'", async () => {
  await saveRow(await registerCompany(server), 'equipment');

  await saveJob(admin);

  await waitForChange(['jobs', 'chambers']);
  expect(changes.map(({ tables }) => tables)).not.toContainEqual(['equipment']);
});

it('leaves no row, notification or email of a transaction that fails', async () => {
  const failure = runCompanyTransaction(server.context, admin.company.id, async (transaction) => {
    await transaction.update('companies', [{ id: admin.company.id, name: 'Renamed' }]);
    await enqueueEmail(transaction.database, {
      to: 'failed@example.com',
      subject: 'Failed',
      text: '',
    });
    throw new Error('failure under test');
  });
  await expect(failure).rejects.toThrow('failure under test');

  await saveJob(admin);
  await enqueueEmail(server.context.database, {
    to: 'later@example.com',
    subject: 'Later',
    text: '',
  });
  await waitForChange(['jobs', 'chambers']);
  await server.mailSink.waitForMessage(({ subject }) => subject === 'Later');
  expect((await admin.pull()).companies).toMatchObject([{ name: 'Acme Dry' }]);
  expect(changes.map(({ tables }) => tables)).not.toContainEqual(['companies']);
  expect(server.mailSink.messages).toHaveLength(1);
});

describe('after every database connection is terminated', () => {
  it('reports every table as changed, then later commits', async () => {
    await terminateConnections();

    await waitForChange(TABLE_NAMES);
    await saveJob(admin);

    expect(await waitForChange(['jobs', 'chambers'])).toMatchObject({
      companyId: admin.company.id,
    });
  });

  it('fails the open transaction and serves the next request', async () => {
    const interrupted = runCompanyTransaction(
      server.context,
      admin.company.id,
      async (transaction) => {
        await terminateConnections();
        await transaction.findRows('jobs');
      },
    );
    await expect(interrupted).rejects.toThrow();

    expect(getOutcomes(await admin.push(createInsert('jobs')))).toEqual(['applied']);
  });

  it('still sends queued email', async () => {
    await terminateConnections();

    await enqueueEmail(server.context.database, {
      to: 'crew@example.com',
      subject: 'Recovered',
      text: '',
    });

    expect(
      await server.mailSink.waitForMessage(({ subject }) => subject === 'Recovered'),
    ).toMatchObject({ to: ['crew@example.com'] });
  });
});
