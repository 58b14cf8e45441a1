/** Kills a process that does nothing but save visits, and inspects its SQLite file each time. */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { getDatabaseName } from '@drying/mobile/src/database/connection';
import BetterSqlite from 'better-sqlite3';
import { build } from 'esbuild';
import { createTemporaryDirectory } from '../../support/node-sqlite';
import { savePhoneJob } from '../../support/phone-changes';
import type { TestPhone } from '../../support/test-phone';
import { Random } from '../random';
import { READINGS_PER_VISIT } from './whole-visits';

const MAX_KILL_DELAY_MS = 30;

/** A bundle starts several times as fast as the TypeScript sources do. */
async function bundleSavingPhone(): Promise<string> {
  const outfile = path.join(createTemporaryDirectory(), 'saving-phone.cjs');
  await build({
    entryPoints: ['test/faults/processes/saving-phone.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
  return outfile;
}

/** Returns the ids of the visits that the process confirmed. */
async function runUntilKilled(
  script: string,
  settings: object,
  killDelayMs: number,
): Promise<string[]> {
  const child = spawn(process.execPath, [script, JSON.stringify(settings)], {
    env: { NODE_PATH: path.resolve('node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await Promise.race([once(child.stdout, 'data'), exit]);
  await delay(killDelayMs);
  child.kill('SIGKILL');
  assert.deepEqual(await exit, [null, 'SIGKILL']);
  return output.trim().split('\n');
}

/** Read-only, so that the next launch is the one that recovers the write-ahead log. */
function checkDatabaseFile(file: string, confirmedVisitIds: string[]): void {
  const database = new BetterSqlite(file, { readonly: true });
  const listValues = (sql: string) => database.prepare(sql).pluck().all();
  const visitIds = new Set(listValues('SELECT id FROM visits'));
  assert.deepEqual(listValues('PRAGMA quick_check'), ['ok']);
  assert.deepEqual(
    confirmedVisitIds.filter((id) => !visitIds.has(id)),
    [],
  );
  assert.deepEqual(
    listValues('SELECT count(*) FROM readings GROUP BY visit_id'),
    Array(visitIds.size).fill(READINGS_PER_VISIT),
  );
  assert.deepEqual(
    listValues(
      `SELECT count(*) FROM sync_queue WHERE table_name IN ('visits', 'readings') GROUP BY save_id`,
    ),
    Array(visitIds.size).fill(READINGS_PER_VISIT + 1),
  );
  database.close();
}

/** Returns the ids of all confirmed visits, with `phone` open again on the same storage. */
export async function killPhone(phone: TestPhone, killCount: number): Promise<string[]> {
  const { directory } = phone;
  const file = path.join(directory, getDatabaseName(phone.session.user.id));
  const credentials = await phone.services.secureStorage.getItem('session');
  const job = await savePhoneJob(phone);
  await phone.close();

  const script = await bundleSavingPhone();
  const random = new Random('kill-phone');
  const confirmedVisitIds: string[] = [];
  for (let index = 0; index < killCount; index += 1) {
    const killDelayMs = random.getInteger(0, MAX_KILL_DELAY_MS);
    confirmedVisitIds.push(
      ...(await runUntilKilled(script, { directory, credentials, job }, killDelayMs)),
    );
    checkDatabaseFile(file, confirmedVisitIds);
  }
  await phone.restart();
  return confirmedVisitIds;
}
