/** A child process of `runSeeds`: runs the seeds in its arguments and sends back each result. */
import { runSimulation } from './simulation';
import { startSimulationServer } from './simulation-server';

async function runWorker(seeds: number[]): Promise<void> {
  const server = await startSimulationServer();
  try {
    for (const seed of seeds) process.send(await runSimulation(server, seed));
  } finally {
    await server.close();
    process.disconnect();
  }
}

void runWorker(process.argv.slice(2).map(Number));
