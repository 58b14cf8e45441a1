/** `npm run faults:fixture -- <version>` records what this release stores on a server and a phone. */
import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { getDatabaseName } from '@drying/mobile/src/database/connection';
import {
  createDraft,
  storeDraft,
} from '@drying/mobile/src/features/visit-entry/visit-entry-repository';
import BetterSqlite from 'better-sqlite3';
import { REFERENCE_EQUIPMENT, REFERENCE_JOB } from '../../../dev/demo/reference-job';
import { seedEquipment, seedJob } from '../../../dev/demo/seed';
import { registerCompany } from '../../support/api-client';
import { createChange, savePhoneJob } from '../../support/phone-changes';
import { createTestPhone, type TestPhone } from '../../support/test-phone';
import { startTestServer } from '../../support/test-server';
import * as contents from './fixture-contents';

/** Plain SQL that any client can run: no COPY, psql command or setting of one PostgreSQL version. */
async function dumpServer(databaseUrl: string): Promise<string> {
  const options = ['--no-owner', '--no-privileges', '--no-comments', '--rows-per-insert=1000'];
  const { stdout } = await promisify(execFile)('pg_dump', [...options, databaseUrl], {
    maxBuffer: Infinity,
  });
  const omittedLinePattern = /^(\\|--|SET \w+ = .*;$|$)/;
  const lines = stdout.split('\n').filter((line) => !omittedLinePattern.test(line));
  return ['SET check_function_bodies = false;', ...lines, ''].join('\n');
}

async function addUnsyncedWork(phone: TestPhone): Promise<void> {
  const { session } = phone;
  const job = await savePhoneJob(phone, { name: contents.OPEN_JOB_NAME });
  await session.sync.syncOrThrow();
  const visit = createChange('visits', job);
  await phone.save([
    visit,
    createChange('readings', { ...job, ...contents.QUEUED_READING, visit_id: visit.id }),
  ]);
  await storeDraft(session, job.job_id, {
    ...(await createDraft(session)),
    ...contents.DRAFT_VALUES,
  });
}

/** The copy is one file, with no write-ahead log beside it. */
function copyPhoneDatabase(phone: TestPhone, destination: string): void {
  const database = new BetterSqlite(
    path.join(phone.directory, getDatabaseName(phone.session.user.id)),
  );
  database.prepare('VACUUM INTO ?').run(destination);
  database.close();
}

async function createFixture(version: string | undefined): Promise<void> {
  if (!/^\d+\.\d+\.\d+$/.test(version))
    throw new Error(`version must be like 1.2.0, received ${version}`);
  const directory = path.join(__dirname, version);
  // Fails for an existing version, because a released fixture never changes.
  await mkdir(directory);

  const server = await startTestServer();
  server.clock.set(contents.FIXTURE_TIME);
  const phone = createTestPhone({ serverUrl: server.url, clock: server.clock });
  try {
    const admin = await registerCompany(server, {
      email: contents.FIXTURE_EMAIL,
      password: contents.FIXTURE_PASSWORD,
    });
    await seedEquipment(admin, REFERENCE_EQUIPMENT);
    const { id: jobId } = await seedJob(admin, REFERENCE_JOB);
    await phone.signIn(admin.email, admin.password);
    await phone.session.sync.pullJob(jobId);
    await addUnsyncedWork(phone);
    await server.stop();

    copyPhoneDatabase(phone, path.join(directory, contents.PHONE_DATABASE_NAME));
    await writeFile(
      path.join(directory, contents.SERVER_DUMP_NAME),
      await dumpServer(server.databaseUrl),
    );
  } finally {
    await phone.close();
    await server.close();
  }
}

void createFixture(process.argv[2]);
