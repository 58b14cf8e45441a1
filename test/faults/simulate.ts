/** `npm run faults:simulate -- [--first-seed 1] [--seed-count 1000] [--worker-count 2] [--trace]` */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runSeeds } from './simulation/run-seeds';
import type { SimulationResult } from './simulation/simulation';

const MAX_PRINTED_VIOLATION_COUNT = 5;
const PROGRESS_INTERVAL = 50;

const { values: options } = parseArgs({
  options: {
    'first-seed': { type: 'string', default: '1' },
    'seed-count': { type: 'string', default: '1000' },
    'worker-count': { type: 'string', default: '2' },
    trace: { type: 'boolean', default: false },
  },
});

function printResult({ seed, events, violations }: SimulationResult): void {
  if (options.trace) console.log(events.map((event) => `seed ${seed} ${event}`).join('\n'));
  for (const { kind, description } of violations.slice(0, MAX_PRINTED_VIOLATION_COUNT)) {
    console.log(`seed ${seed} ${kind}: ${description}`);
  }
  if (seed % PROGRESS_INTERVAL === 0) console.log(`reached seed ${seed}`);
}

function printEventCounts(results: SimulationResult[]): void {
  const counts = new Map<string, number>();
  for (const event of results.flatMap(({ events }) => events)) {
    const [, name] = event.split(' ');
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  for (const name of [...counts.keys()].sort()) console.log(`${name} ${counts.get(name)}`);
}

async function runSimulationCommand(): Promise<void> {
  const results = await runSeeds({
    rootDirectory: path.join(__dirname, '../..'),
    firstSeed: Number(options['first-seed']),
    seedCount: Number(options['seed-count']),
    workerCount: Number(options['worker-count']),
    onResult: printResult,
  });
  printEventCounts(results);
  const saveCount = results.reduce((sum, result) => sum + result.saveCount, 0);
  const failedCount = results.filter(({ violations }) => violations.length > 0).length;
  console.log(
    `${results.length} seeds, ${saveCount} saves, ${failedCount} failed seeds, ${Math.round(process.uptime())} s`,
  );
  if (failedCount > 0) process.exitCode = 1;
}

void runSimulationCommand();
