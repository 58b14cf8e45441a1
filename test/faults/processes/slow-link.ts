import assert from 'node:assert/strict';
import { ApiError } from '@drying/mobile/src/api/api-error';
import { savePhoneJob } from '../../support/phone-changes';
import { waitUntil } from '../../support/wait-until';
import type { Deployment } from './deployment';
import { startThrottlingProxy } from './throttling-proxy';
import { checkWholeVisits, READINGS_PER_VISIT, saveWholeVisit } from './whole-visits';

const BITS_PER_SECOND = 100_000;
const OFFLINE_MS = 30 * 86_400_000;
const OPERATION_COUNT = 5000;
const VISIT_COUNT = OPERATION_COUNT / (READINGS_PER_VISIT + 1);
const TIMEOUT_MS = 900_000;

/** The phone's own triggers and 10 s timeout drive the sync. A teammate saved as much meanwhile. */
export async function syncOverSlowLink(deployment: Deployment): Promise<string> {
  const proxy = await startThrottlingProxy(deployment.port, BITS_PER_SECOND);
  let ageMs = 0;
  const clock = { now: () => new Date(Date.now() - ageMs) };
  const teammate = await deployment.addPhone();
  const job = await savePhoneJob(teammate);
  await teammate.session.sync.syncOrThrow();
  const phone = await deployment.addPhone({ serverUrl: proxy.url, clock, autoSync: true });

  phone.setOnline(false);
  const visitIds: string[] = [];
  for (let index = 0; index < VISIT_COUNT; index += 1) {
    ageMs = Math.round(OFFLINE_MS * (1 - index / VISIT_COUNT));
    visitIds.push(await saveWholeVisit(phone, job), await saveWholeVisit(teammate, job));
  }
  ageMs = 0;
  await teammate.session.sync.syncOrThrow();
  assert.equal(await phone.sync(), false);

  const failures: unknown[] = [];
  let isFinished = false;
  phone.session.sync.addFailureListener(({ error }) => failures.push(error));
  phone.session.sync.addSyncListener(() => (isFinished = true));
  const startMs = performance.now();
  phone.setOnline(true);
  await waitUntil(() => isFinished, TIMEOUT_MS);
  const seconds = Math.round((performance.now() - startMs) / 1000);

  checkWholeVisits(await deployment.readServerRows(), visitIds);
  await deployment.checkConvergence();
  proxy.close();
  const timeoutCount = failures.filter(
    (error) => error instanceof ApiError && error.kind === 'timeout',
  ).length;
  const [uploadedKb, downloadedKb] = [proxy.uplink, proxy.downlink].map(({ byteCount }) =>
    Math.round(byteCount / 1000),
  );
  return `${OPERATION_COUNT} operations in ${seconds} s, ${failures.length} failed requests (${timeoutCount} timeouts), ${uploadedKb} kB up, ${downloadedKb} kB down`;
}
