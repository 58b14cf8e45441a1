/** Runs the queued and scheduled tasks with graphile-worker. */
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context';
import { createPool } from '../database/connection';
import { TASK_HANDLERS, TASK_SCHEDULES } from './task-list';

const CONCURRENCY = 3;
const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 1000;

const LOG_METHODS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

export interface Worker {
  /** Waits for the running tasks. */
  stop(): Promise<void>;
}

function createTaskList(context: ServerContext): TaskList {
  return Object.fromEntries(
    Object.entries(TASK_HANDLERS).map(([name, handleTask]) => [
      name,
      (payload: unknown) => handleTask(context, payload as never),
    ]),
  );
}

export async function startWorker(context: ServerContext): Promise<Worker> {
  const { databaseUrl, logger } = context;
  // A pool of its own, because graphile-worker expects pg's default type parsers.
  const pool = createPool({ connectionString: databaseUrl, max: CONCURRENCY + 1 }, (error) =>
    logger.warn({ err: error }, 'Worker database connection failed'),
  );
  const stopController = new AbortController();
  const { signal: stopSignal } = stopController;
  const stopRequested = once(stopSignal, 'abort');

  /** The id of the last worker pool that could not record a task's result. */
  let failedPoolId: string | undefined;

  async function startRunner(): Promise<Runner> {
    // A task whose result was not recorded would otherwise stay locked for 4 hours.
    if (failedPoolId !== undefined) {
      await pool.query('SELECT graphile_worker.force_unlock_workers($1)', [[failedPoolId]]);
    }
    return run({
      pgPool: pool,
      taskList: createTaskList(context),
      parsedCronItems: parseCronItems(TASK_SCHEDULES),
      concurrency: CONCURRENCY,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      // Without batching, a failure to record a result is an unhandled rejection (version 0.17).
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      // The metadata argument holds task payloads, so only the message is logged.
      logger: new Logger(() => (level, message) => logger[LOG_METHODS[level]](message)),
    });
  }

  async function waitForRunnerExit(runner: Runner): Promise<void> {
    // After this event, version 0.17 may never finish stopping, so the exit is not awaited.
    const failure = new Promise<void>((resolve) => {
      runner.events.once('pool:fatalError', ({ workerPool }) => {
        failedPoolId = workerPool.id;
        runner.stop().catch((error) => logger.warn({ err: error }, 'Task runner failed to stop'));
        resolve();
      });
    });
    await Promise.race([runner.promise, failure, stopRequested]);
    if (stopSignal.aborted) await Promise.race([runner.stop(), failure]);
  }

  /** Replaces a runner that exits or fails, as one does during a PostgreSQL restart. */
  async function superviseRunner(firstRunner: Runner): Promise<void> {
    let runner: Runner | undefined = firstRunner;
    while (runner || !stopSignal.aborted) {
      try {
        await waitForRunnerExit(runner ?? (await startRunner()));
      } catch (error) {
        logger.warn({ err: error }, 'Task runner failed');
      }
      runner = undefined;
      if (!stopSignal.aborted) await delay(RESTART_DELAY_MS);
    }
  }

  const supervision = superviseRunner(await startRunner());
  return {
    async stop() {
      stopController.abort();
      await supervision;
      await pool.end();
    },
  };
}
