import { afterAll, expect, it } from 'vitest';
import { runSimulation } from './simulation';
import { startSimulationServer } from './simulation-server';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

const server = await startSimulationServer();

afterAll(() => server.close());

it.each(SEEDS)('converges and loses no confirmed save with seed %i', async (seed) => {
  const { violations, saveCount } = await runSimulation(server, seed);

  expect(violations).toEqual([]);
  expect(saveCount).toBeGreaterThan(10);
});

it('repeats the same steps, actions and faults for the same seed', async () => {
  const firstRun = await runSimulation(server, 9);

  const secondRun = await runSimulation(server, 9);

  expect(secondRun.events).toEqual(firstRun.events);
});
