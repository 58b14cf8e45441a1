/** `npm run faults:processes -- [scenario…]`. Each scenario gets its own cluster and server. */
import { startDeployment, type Deployment } from './processes/deployment';
import { killPhone } from './processes/kill-phone';
import { killServerDuringEmail, killServerDuringSync } from './processes/kill-server';
import { restartPostgres } from './processes/restart-postgres';
import { restoreBackup } from './processes/restore-backup';
import { syncOverSlowLink } from './processes/slow-link';
import { checkWholeVisits } from './processes/whole-visits';

const PHONE_KILL_COUNT = 200;

async function killPhoneThenSync(deployment: Deployment): Promise<string> {
  const visitIds = await killPhone(await deployment.addPhone(), PHONE_KILL_COUNT);
  await deployment.checkConvergence();
  checkWholeVisits(await deployment.readServerRows(), visitIds);
  return `${PHONE_KILL_COUNT} kills, ${visitIds.length} confirmed visits whole`;
}

/** A scenario throws on a violation, and otherwise returns its figures. */
const SCENARIOS: Record<string, (deployment: Deployment) => Promise<string>> = {
  'kill-phone': killPhoneThenSync,
  'kill-server': killServerDuringSync,
  'kill-email': killServerDuringEmail,
  'restart-postgres': restartPostgres,
  'restore-backup': restoreBackup,
  'slow-link': syncOverSlowLink,
};

async function runScenarios(names: string[]): Promise<void> {
  for (const name of names) {
    if (!(name in SCENARIOS)) {
      throw new Error(
        `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`,
      );
    }
    const deployment = await startDeployment();
    try {
      console.log(`${name} passed: ${await SCENARIOS[name](deployment)}`);
    } catch (error) {
      console.error(`${name} failed:`, error);
      process.exitCode = 1;
    } finally {
      await deployment.close();
    }
  }
}

const requestedNames = process.argv.slice(2);
void runScenarios(requestedNames.length > 0 ? requestedNames : Object.keys(SCENARIOS));
