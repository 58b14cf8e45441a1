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

  function startRunner(): Promise<Runner> {
    return run({
      pgPool: pool,
      taskList: createTaskList(context),
      parsedCronItems: parseCronItems(TASK_SCHEDULES),
      concurrency: CONCURRENCY,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      // The metadata argument holds task payloads, so only the message is logged.
      logger: new Logger(() => (level, message) => logger[LOG_METHODS[level]](message)),
    });
  }

  /** A runner exits when it cannot record a task's result, as during a PostgreSQL restart. */
  async function superviseRunner(firstRunner: Runner): Promise<void> {
    let runner: Runner | undefined = firstRunner;
    while (runner || !stopSignal.aborted) {
      try {
        runner ??= await startRunner();
        await Promise.race([runner.promise, stopRequested]);
        if (stopSignal.aborted) await runner.stop();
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
