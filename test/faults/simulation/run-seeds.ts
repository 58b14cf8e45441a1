import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { SimulationResult } from './simulation';

export interface SeedRun {
  /** The source tree whose code runs. */
  rootDirectory: string;
  firstSeed: number;
  seedCount: number;
  workerCount: number;
  onResult?(result: SimulationResult): void;
}

/** Spreads the seeds over processes, each with its own server and database. */
export async function runSeeds({
  rootDirectory,
  firstSeed,
  seedCount,
  workerCount,
  onResult,
}: SeedRun): Promise<SimulationResult[]> {
  const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);
  const results: SimulationResult[] = [];

  async function runWorker(workerIndex: number): Promise<void> {
    const worker = fork(
      path.join(rootDirectory, 'test/faults/simulation/seed-worker.ts'),
      seeds.filter((_, index) => index % workerCount === workerIndex).map(String),
      { cwd: rootDirectory, execArgv: ['--import', 'tsx'] },
    );
    worker.on('message', (result: SimulationResult) => {
      results.push(result);
      onResult?.(result);
    });
    const [exitCode] = await once(worker, 'exit');
    if (exitCode !== 0) throw new Error(`worker ${workerIndex} exited with code ${exitCode}`);
  }

  await Promise.all(
    Array.from({ length: Math.min(workerCount, seedCount) }, (_, index) => runWorker(index)),
  );
  return results;
}
