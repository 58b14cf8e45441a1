import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { savePhoneJob } from '../../support/phone-changes';
import { waitUntil } from '../../support/wait-until';
import { Random } from '../random';
import type { Deployment } from './deployment';
import { checkWholeVisits, saveWholeVisit } from './whole-visits';

const KILL_COUNT = 50;
const MAX_KILL_DELAY_MS = 80;
const EMAIL_TIMEOUT_MS = 240_000;

/** Three phones save and sync without pause. Each kill follows a sync that succeeded. */
export async function killServerDuringSync(deployment: Deployment): Promise<string> {
  const phones = [
    await deployment.addPhone(),
    await deployment.addPhone(),
    await deployment.addPhone(),
  ];
  const jobs = await Promise.all(phones.map((phone) => savePhoneJob(phone)));
  const random = new Random('kill-server');
  const savedVisitIds: string[] = [];
  const uploadedVisitIds: string[] = [];
  let interruptedCount = 0;

  async function syncUntilFailure(phoneIndex: number): Promise<void> {
    for (;;) {
      const visitId = await saveWholeVisit(phones[phoneIndex], jobs[phoneIndex]);
      savedVisitIds.push(visitId);
      if (!(await phones[phoneIndex].sync())) return;
      uploadedVisitIds.push(visitId);
    }
  }

  for (let index = 0; index < KILL_COUNT; index += 1) {
    const previousCount = uploadedVisitIds.length;
    const load = Promise.all(phones.map((_, phoneIndex) => syncUntilFailure(phoneIndex)));
    await waitUntil(() => uploadedVisitIds.length > previousCount);
    await delay(random.getInteger(0, MAX_KILL_DELAY_MS));
    interruptedCount += phones.filter(
      (phone) => phone.database.store.getSyncStatus().isSyncing,
    ).length;
    await deployment.stopServer('SIGKILL');
    await load;
    checkWholeVisits(await deployment.readServerRows(), uploadedVisitIds);
    await deployment.startServer();
  }

  await deployment.checkConvergence();
  checkWholeVisits(await deployment.readServerRows(), savedVisitIds);
  return `${KILL_COUNT} kills, ${interruptedCount} interrupted syncs, ${savedVisitIds.length} visits whole`;
}

/** Kills the server while its alert email waits for a mail server that never greets. */
export async function killServerDuringEmail(deployment: Deployment): Promise<string> {
  const { mailSink } = deployment;
  const phone = await deployment.addPhone();
  await mailSink.stop();
  const silentServer = createServer((socket) => socket.on('error', () => {}));
  const connection = once(silentServer.listen(mailSink.port, '127.0.0.1'), 'connection');
  await saveWholeVisit(phone, await savePhoneJob(phone));
  await phone.session.sync.syncOrThrow();
  await connection;

  await deployment.stopServer('SIGKILL');
  const killTimeMs = performance.now();
  await once(silentServer.close(), 'close');
  await mailSink.start();
  await deployment.startServer();

  const message = await waitUntil(() => mailSink.messages[0], EMAIL_TIMEOUT_MS);
  assert.match(message.subject, /started/i);
  return `the email arrived ${Math.round((performance.now() - killTimeMs) / 1000)} s after the kill`;
}
