import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';
import { startLiveUpdates } from '@drying/mobile/src/features/alerts/alert-feed';
import { WebSocket } from 'ws';
import { savePhoneJob } from '../../support/phone-changes';
import { waitUntil } from '../../support/wait-until';
import type { Deployment } from './deployment';
import { checkWholeVisits, saveWholeVisit } from './whole-visits';

const STOP_MODES = ['fast', 'immediate', 'fast', 'immediate', 'fast', 'immediate'] as const;
const OUTAGE_MS = 2000;
const SAVE_INTERVAL_MS = 100;

/**
 * Two phones save throughout. A third has no sync trigger but its WebSocket, so whatever reaches it
 * shows that live updates have recovered.
 */
export async function restartPostgres(deployment: Deployment): Promise<string> {
  const { cluster, mailSink } = deployment;
  const writers = [
    await deployment.addPhone({ autoSync: true }),
    await deployment.addPhone({ autoSync: true }),
  ];
  const observer = await deployment.addPhone();
  const notifiedJobIds = new Set<string>();
  const stopLiveUpdates = startLiveUpdates(observer.session, {
    ...observer.services,
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    notifications: { show: async ({ data }) => void notifiedJobIds.add(data.job_id) },
  });

  const visitIds: string[] = [];
  let isUnderLoad = true;
  const load = writers.map(async (phone) => {
    const job = await savePhoneJob(phone);
    while (isUnderLoad) {
      visitIds.push(await saveWholeVisit(phone, job));
      await delay(SAVE_INTERVAL_MS);
    }
  });

  /** A job's first visit raises "Job started", which is delivered by WebSocket and by email. */
  async function checkDelivery(jobName: string): Promise<void> {
    const job = await savePhoneJob(writers[0], { name: jobName });
    const visitId = await saveWholeVisit(writers[0], job);
    visitIds.push(visitId);
    await waitUntil(() => observer.database.getRow('visits', visitId));
    await waitUntil(() => notifiedJobIds.has(job.job_id));
    await mailSink.waitForMessage(({ text }) => text.includes(jobName));
  }

  let maxRecoveryMs = 0;
  try {
    await waitUntil(() =>
      observer.database.getLocalValue('alert_cursor').then((cursor) => cursor !== null),
    );
    await checkDelivery('Before any restart');
    for (const [index, mode] of STOP_MODES.entries()) {
      await cluster.stop(mode);
      await delay(OUTAGE_MS);
      await cluster.start();
      const startMs = performance.now();
      await checkDelivery(`After restart ${index + 1}`);
      maxRecoveryMs = Math.max(maxRecoveryMs, performance.now() - startMs);
    }
  } finally {
    isUnderLoad = false;
    await Promise.all(load);
    stopLiveUpdates();
  }

  assert.ok(deployment.isServerRunning());
  await deployment.checkConvergence();
  checkWholeVisits(await deployment.readServerRows(), visitIds);
  return `${STOP_MODES.length} restarts, ${visitIds.length} visits whole, live update, alert and email within ${(maxRecoveryMs / 1000).toFixed(1)} s`;
}
