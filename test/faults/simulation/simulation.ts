/** One seeded run: three phones of a new company act and sync under faults, then settle. */
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { TEST_PASSWORD } from '../../support/api-client';
import { Random } from '../random';
import { readServerRows } from '../stored-rows';
import { listViolations, type Violation } from './check-invariants';
import { backUpCompany } from './company-backup';
import { overlapSyncs } from './overlap-syncs';
import { SaveLedger } from './save-ledger';
import { SimulatedPhone } from './simulated-phone';
import type { SimulationServer } from './simulation-server';

const STEP_COUNT = 80;
const START_TIME_MS = Date.parse('2026-10-05T14:00:00Z');
const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const TOKEN_EXPIRY_MS = 91 * MS_PER_DAY;

const STEP_WEIGHTS = {
  userAction: 1100,
  sync: 420,
  overlappingSyncs: 60,
  handleIssue: 240,
  lateRequest: 60,
  toggleConnection: 80,
  changeClockError: 60,
  restartPhone: 30,
  expireTokens: 5,
  restartServer: 1,
  backUpServer: 10,
  restoreServer: 14,
};

export interface SimulationResult {
  seed: number;
  saveCount: number;
  /** Every step, action and request in order, such as `tech request:lost_response`. */
  events: string[];
  violations: Violation[];
}

class Simulation {
  private readonly events: string[] = [];
  private readonly random: Random;
  private readonly ledger: SaveLedger;
  private readonly phones: SimulatedPhone[];
  private companyId: string;
  private restoreBackup: () => Promise<void>;

  constructor(
    private readonly server: SimulationServer,
    private readonly seed: number,
  ) {
    this.random = new Random(`${seed}:steps`);
    this.ledger = new SaveLedger(server.clock);
    this.phones = ['admin', 'admin_tablet', 'tech'].map((name) => {
      const recordEvent = (event: string) => this.events.push(`${name} ${event}`);
      return new SimulatedPhone({ name, seed, server, ledger: this.ledger, recordEvent });
    });
  }

  async run(): Promise<SimulationResult> {
    const { server, seed, ledger, events, phones } = this;
    await this.createCompany();
    await this.backUpServer();
    for (const phone of phones) phone.network.isFaulty = true;
    for (let index = 0; index < STEP_COUNT; index += 1) await this.runStep();
    await this.settle();

    const serverRows = await readServerRows(server.client, this.companyId);
    const violations: Violation[] = [];
    for (const phone of phones)
      violations.push(...(await listViolations(phone, ledger, serverRows)));
    return { seed, saveCount: ledger.saveCount, events, violations };
  }

  async close(): Promise<void> {
    for (const { device } of this.phones) {
      await device.close();
      await rm(device.directory, { recursive: true });
    }
  }

  private async createCompany(): Promise<void> {
    const [admin, adminTablet, tech] = this.phones;
    this.server.clock.nowMs = START_TIME_MS;
    // Every seed registers from one address, and the limit counts real minutes.
    await this.server.client.query('DELETE FROM rate_limits');
    admin.email = adminTablet.email = `${randomUUID()}@example.com`;
    tech.email = `${randomUUID()}@example.com`;
    const password = TEST_PASSWORD;
    await admin.device.register({
      name: 'Dana',
      email: admin.email,
      password,
      company_name: 'Acme Dry',
    });
    const { id, invite_code } = admin.device.session.company;
    await tech.device.register({ name: 'Luis', email: tech.email, password, invite_code });
    await adminTablet.signIn();
    await admin.performUserAction();
    for (const phone of this.phones) await phone.advanceSync();
    this.companyId = id;
  }

  private async backUpServer(): Promise<void> {
    this.restoreBackup = await backUpCompany(this.server.client, this.companyId);
  }

  private async runStep(): Promise<void> {
    const { server, random } = this;
    server.clock.nowMs += random.getInteger(2, 40) * MS_PER_MINUTE;
    const phone = random.pickItem(this.phones);
    const step = random.pickKey(STEP_WEIGHTS);
    if (!phone.isSignedIn) {
      phone.setOnline(true);
      return phone.signIn();
    }
    this.events.push(`${phone.name} step:${step}`);
    switch (step) {
      case 'userAction':
        return phone.performUserAction();
      case 'sync':
        return phone.advanceSync();
      case 'overlappingSyncs':
        return this.overlapTwoSyncs();
      case 'handleIssue':
        return phone.handleIssue();
      case 'lateRequest':
        return phone.network.deliverLateRequest();
      case 'toggleConnection':
        return phone.setOnline(!phone.isOnline);
      case 'changeClockError':
        phone.clockErrorMs = random.pickItem([-MS_PER_DAY, 0, MS_PER_DAY]);
        return;
      case 'restartPhone':
        return phone.restart();
      case 'expireTokens':
        server.clock.nowMs += TOKEN_EXPIRY_MS;
        // Phones retain their operations for 30 days, so an older backup would lose data by design.
        return this.backUpServer();
      case 'backUpServer':
        return this.backUpServer();
      case 'restoreServer':
        // What the server has lost is no longer applied.
        for (const { network } of this.phones) network.operationResults.length = 0;
        this.ledger.recordRestore();
        return this.restoreBackup();
      case 'restartServer':
        return server.restart();
    }
  }

  private async overlapTwoSyncs(): Promise<void> {
    const idlePhones = this.phones.filter(
      (phone) => phone.isSignedIn && phone.isOnline && !phone.isSyncing,
    );
    const first = this.random.pickItem(idlePhones);
    const second = this.random.pickItem(idlePhones.filter((phone) => phone !== first));
    if (!second) return;
    await first.performUserAction();
    await second.performUserAction();
    await overlapSyncs(this.server, first, second);
  }

  /** Ends the faults. Every phone uploads, then pulls, as it would with each job on screen. */
  private async settle(): Promise<void> {
    this.server.clock.nowMs += 2 * MS_PER_MINUTE;
    for (const phone of this.phones) {
      phone.network.isFaulty = false;
      phone.setOnline(true);
      if (phone.isSyncing) await phone.advanceSync();
      if (phone.isSignedIn) await phone.advanceSync();
      if (phone.isSignedIn) continue;
      await phone.signIn();
      await phone.advanceSync();
    }
    // After a restore, one phone's upload can unblock another's.
    let resultCount: number;
    do {
      resultCount = this.countOperationResults();
      await this.pullEveryJob();
    } while (resultCount < this.countOperationResults());
  }

  private countOperationResults(): number {
    return this.phones.reduce((sum, { network }) => sum + network.operationResults.length, 0);
  }

  private async pullEveryJob(): Promise<void> {
    for (const { device } of this.phones) {
      await device.session.sync.syncOrThrow();
      for (const job of await device.database.findRows('jobs', 'completed_at IS NOT NULL')) {
        await device.session.sync.pullJob(job.id);
      }
    }
  }
}

export async function runSimulation(
  server: SimulationServer,
  seed: number,
): Promise<SimulationResult> {
  const simulation = new Simulation(server, seed);
  try {
    return await simulation.run();
  } catch (error) {
    return {
      seed,
      saveCount: 0,
      events: [],
      violations: [{ kind: 'error', description: error.stack }],
    };
  } finally {
    await simulation.close();
  }
}
