/** Vitest set-up for tests of phones against the real server. */
import type { SyncRequest } from '@drying/protocol/sync';
import { TABLE_NAMES } from '@drying/protocol/tables';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { joinCompany, registerCompany, type TestUser } from './api-client';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './test-phone';
import { startTestServer, type TestServer } from './test-server';

/** Starts one server for the test file, and closes each test's phones after it. */
export function setUpPhoneTests() {
  let server: TestServer;
  const phones: TestPhone[] = [];
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.close())));
  afterAll(() => server.close());

  /** A new phone, signed in as `user` and synced. */
  async function signInPhone(user: TestUser, options: Partial<TestPhoneOptions> = {}) {
    const phone = createTestPhone({ serverUrl: server.url, ...options });
    phones.push(phone);
    await phone.signIn(user.email, user.password);
    await phone.session.sync.syncOrThrow();
    return phone;
  }

  /** The phone of a new company's admin. */
  async function createAdminPhone(options: Partial<TestPhoneOptions> = {}) {
    const admin = await registerCompany(server);
    return { admin, phone: await signInPhone(admin, options) };
  }

  /** A new company, with a phone for its admin and one for a technician. */
  async function createTeam() {
    const admin = await registerCompany(server);
    const tech = await joinCompany(server, admin);
    return {
      admin,
      tech,
      adminPhone: await signInPhone(admin),
      techPhone: await signInPhone(tech),
    };
  }

  return { getServer: () => server, signInPhone, createAdminPhone, createTeam };
}

/** Syncs the phones in turn, and throws when a sync fails. */
export async function syncPhones(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) await phone.session.sync.syncOrThrow();
}

/** Returns the list that receives the body of each later `POST /sync` from `phone`. */
export function recordSyncRequests(phone: TestPhone): SyncRequest[] {
  const requests: SyncRequest[] = [];
  const sendRequest = phone.fetch;
  phone.fetch = (input, init) => {
    if (String(input).endsWith('/sync')) requests.push(JSON.parse(String(init?.body)));
    return sendRequest(input, init);
  };
  return requests;
}

/** Returns every row that is not deleted, by table, for comparing two phones. */
export async function dumpRows(phone: TestPhone): Promise<Record<string, unknown[]>> {
  const rows: Record<string, unknown[]> = {};
  for (const table of TABLE_NAMES) {
    rows[table] = await phone.database.findRows(table, 'true ORDER BY id');
  }
  return rows;
}
