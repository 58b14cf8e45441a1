/** A test phone with a seeded user, a faulty network and a clock that can be wrong. */
import { ApiError } from '@drying/mobile/src/api/api-error';
import { SaveError } from '@drying/mobile/src/database/save-error';
import {
  discardSyncIssue,
  listSyncIssues,
  moveSyncIssue,
  retrySyncIssue,
} from '@drying/mobile/src/sync/sync-issues';
import { isDeepStrictEqual } from 'node:util';
import { TEST_PASSWORD } from '../../support/api-client';
import { createTestPhone, type TestPhone } from '../../support/test-phone';
import { Random } from '../random';
import { EQUIPMENT_ACTIONS } from './actions/equipment-actions';
import { addJob, JOB_ACTIONS } from './actions/job-actions';
import { VISIT_ACTIONS } from './actions/visit-actions';
import { FaultyNetwork } from './faulty-network';
import type { IssueOperation, SaveLedger } from './save-ledger';
import type { SimulationServer } from './simulation-server';

const ACTIONS = { ...JOB_ACTIONS, ...VISIT_ACTIONS, ...EQUIPMENT_ACTIONS };
const ACTION_WEIGHTS = Object.fromEntries(
  Object.entries(ACTIONS).map(([name, { weight }]) => [name, weight]),
);

/** What a user can run into. Any other code means that an action is wrong. */
const REFUSAL_CODES = [
  'forbidden',
  'has_readings',
  'has_visits',
  'scale_in_use',
  'invalid_value',
  'reference_not_found',
];

/** Never reached, so that the machine's speed cannot change a run. The network injects timeouts. */
const REQUEST_TIMEOUT_MS = 3_600_000;

export interface PhoneOptions {
  name: string;
  seed: number;
  server: SimulationServer;
  ledger: SaveLedger;
  recordEvent(name: string): void;
}

export class SimulatedPhone {
  readonly name: string;
  readonly device: TestPhone;
  readonly network: FaultyNetwork;
  /** The errors of failed syncs that no injected fault explains. */
  readonly unexpectedErrors: unknown[] = [];
  email = '';
  clockErrorMs = 0;
  isOnline = true;
  private readonly random: Random;
  private runningSync: Promise<void> | null = null;

  constructor(private readonly options: PhoneOptions) {
    const { name, seed, server, recordEvent } = options;
    this.name = name;
    this.random = new Random(`${seed}:${name}:user`);
    this.network = new FaultyNetwork(new Random(`${seed}:${name}:network`), recordEvent);
    this.device = createTestPhone({
      serverUrl: server.url,
      clock: { now: () => new Date(server.clock.nowMs + this.clockErrorMs) },
      fetch: this.network.fetch,
      requestTimeoutMs: REQUEST_TIMEOUT_MS,
    });
    const idRandom = new Random(`${seed}:${name}:ids`);
    this.device.services.createId = () => idRandom.createId();
  }

  get isSignedIn(): boolean {
    return this.device.auth.getState().status === 'signed_in';
  }

  get isSyncing(): boolean {
    return this.runningSync !== null;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.device.setOnline(isOnline);
  }

  /** The phone stays signed out when a network fault hits the request. */
  async signIn(): Promise<void> {
    this.network.onResponseDelayed = () => this.network.releaseResponse();
    try {
      await this.device.signIn(this.email, TEST_PASSWORD);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }

  /** Starts a sync or resumes the delayed one. Resolves when it ends or is delayed. */
  async advanceSync(): Promise<void> {
    const delay = new Promise<void>((resolve) => (this.network.onResponseDelayed = resolve));
    this.network.releaseResponse?.();
    this.runningSync ??= this.runSync();
    await Promise.race([this.runningSync, delay]);
  }

  async restart(): Promise<void> {
    await this.device.restart();
    await this.runningSync;
  }

  async performUserAction(): Promise<void> {
    const { random } = this;
    const { ledger, recordEvent } = this.options;
    const session = ledger.observeSession(this.name, this.device.session);
    const job = await this.pickJob();
    const actionName = job ? random.pickKey(ACTION_WEIGHTS) : 'addJob';
    recordEvent(`action:${actionName}`);
    if (!job) return addJob({ session, random });
    const records = await session.database.loadJobRecords(job.id);
    await this.allowRefusal(() => ACTIONS[actionName].run({ session, random, records }));
  }

  async listIssueOperations(): Promise<IssueOperation[]> {
    return (await listSyncIssues(this.device.database)).flatMap((issue) => issue.operations);
  }

  /** Retries, moves or discards one entry of Sync issues. */
  async handleIssue(): Promise<void> {
    const { session, database } = this.device;
    const { ledger, recordEvent } = this.options;
    const issue = this.random.pickItem(await listSyncIssues(database));
    if (!issue) return;
    const choice = this.random.pickKey({ retry: 1, move: 2, discard: 1 });
    const targetJob = await this.pickJob();
    const canMove =
      issue.canMove && targetJob?.completed_at === null && targetJob.id !== issue.jobId;
    if (choice === 'move' && !canMove) return;
    recordEvent(`issue:${choice}`);

    if (choice === 'discard') {
      await discardSyncIssue(session, issue.id);
      ledger.recordDiscard(this.name, issue.operations);
    } else if (choice === 'retry') {
      ledger.recordRetry(
        this.name,
        await this.listResolvedOperations(() => retrySyncIssue(session, issue.id)),
      );
    } else {
      const moveIssue = () =>
        this.allowRefusal(() => moveSyncIssue(session, issue.id, targetJob.id));
      ledger.recordMove(this.name, await this.listResolvedOperations(moveIssue), targetJob.id);
    }
  }

  /** Returns the operations that `resolveIssue` takes out of Sync issues. */
  private async listResolvedOperations(resolveIssue: () => Promise<void>) {
    const previousOperations = await this.listIssueOperations();
    await resolveIssue();
    const remainingOperations = await this.listIssueOperations();
    return previousOperations.filter(
      (operation) => !remainingOperations.some((other) => isDeepStrictEqual(other, operation)),
    );
  }

  /** Prefers the oldest job, so that the phones' edits often meet. */
  private async pickJob() {
    const jobs = await this.device.database.findRows('jobs', 'true ORDER BY created_at, id');
    return this.random.getBoolean() ? jobs[0] : this.random.pickItem(jobs);
  }

  /** A `SaveError` is shown in the form, so the app has confirmed nothing. */
  private async allowRefusal(save: () => Promise<unknown>): Promise<void> {
    try {
      await save();
    } catch (error) {
      if (!(error instanceof SaveError) || !REFUSAL_CODES.includes(error.code)) throw error;
      this.options.recordEvent(`refused:${error.code}`);
    }
  }

  private async runSync(): Promise<void> {
    try {
      await this.device.session.sync.syncOrThrow();
      this.options.ledger.recordSync(this.name);
    } catch (error) {
      if (!(error instanceof ApiError)) this.unexpectedErrors.push(error);
      if (error.code === 'unauthorized') this.options.recordEvent('session:expired');
    }
    // After a 401, the sign-out is queued behind this sync.
    await this.device.auth.load();
    this.runningSync = null;
  }
}
