/**
 * Makes two pushes overlap in PostgreSQL in a reproducible order: the second starts while the
 * first is about to commit, and commits only after the first has pulled.
 */
import { setTimeout as delay } from 'node:timers/promises';
import type { SimulatedPhone } from './simulated-phone';
import type { SimulationServer } from './simulation-server';

/** Starts the phone's sync. Its first response is withheld until `finishSync` is called. */
function startRequest(phone: SimulatedPhone) {
  let releaseResponse: () => void;
  const release = new Promise<void>((resolve) => (releaseResponse = resolve));
  const request = {
    isAnswered: false,
    async finishSync() {
      releaseResponse();
      await sync;
    },
  };
  phone.network.interceptRequest = async (send) => {
    const response = await send().finally(() => (request.isAnswered = true));
    await release;
    return response;
  };
  const sync = phone.advanceSync();
  return request;
}

async function pollUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await isDone())) await delay(1);
}

export async function overlapSyncs(
  server: SimulationServer,
  firstPhone: SimulatedPhone,
  secondPhone: SimulatedPhone,
): Promise<void> {
  const { commitGate } = server;
  const { heldCommits } = commitGate;
  commitGate.isClosed = true;
  const first = startRequest(firstPhone);
  await pollUntil(() => first.isAnswered || heldCommits.length === 1);
  const releaseFirstCommit = heldCommits.shift();

  const second = startRequest(secondPhone);
  await pollUntil(() => second.isAnswered || heldCommits.length === 1 || server.isWaitingForLock());
  releaseFirstCommit?.();
  await pollUntil(() => second.isAnswered || heldCommits.length === 1);
  // The first request takes the lock again when a job has become overdue.
  await pollUntil(() => first.isAnswered || server.isWaitingForLock());
  commitGate.open();
  await pollUntil(() => first.isAnswered && second.isAnswered);

  await first.finishSync();
  await second.finishSync();
}
