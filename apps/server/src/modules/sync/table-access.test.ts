/** Who may read and write each synced table. A table without a row here fails the first test. */
import { randomUUID } from 'node:crypto';
import { createAlertRuleId } from '@drying/domain/identifiers';
import type { SyncOperation } from '@drying/protocol/sync';
import { TABLE_NAMES, TABLES, type TableName } from '@drying/protocol/tables';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createDelete,
  createUpsert,
  getFailure,
  getOutcomes,
  joinCompany,
  registerCompany,
  sendRequest,
  type TestUser,
} from '../../../../../test/support/api-client';
import {
  createInsert,
  createJobInserts,
  createUnitInsert,
} from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';
import { runCompanyTransaction } from '../../database/company-transaction';

const server = await useTestServer();
const admin = await registerCompany(server);
const otherCompanyAdmin = await registerCompany(server);
const technician = await joinCompany(server, admin);
const removedMember = await joinCompany(server, admin);
await admin.request('DELETE', `/team/members/${removedMember.user.id}`);

interface TableAccess {
  edit: Record<string, unknown>;
  /** The outcomes of an insert, an update and a delete. */
  admin: string[];
  technician: string[];
}

const EDITABLE = ['applied', 'applied', 'applied'];
const APPEND_ONLY = ['applied', 'append_only', 'append_only'];
const UNDELETABLE = ['applied', 'applied', 'forbidden'];
const UPDATE_ONLY = ['not_found', 'applied', 'forbidden'];
const READ_ONLY = ['not_found', 'forbidden', 'forbidden'];

const allowMembers = (outcomes: string[], edit: TableAccess['edit']): TableAccess => ({
  edit,
  admin: outcomes,
  technician: outcomes,
});

const TABLE_ACCESS: Record<TableName, TableAccess> = {
  companies: { edit: { name: 'Edited' }, admin: UPDATE_ONLY, technician: READ_ONLY },
  // The edited row is the admin's.
  users: { edit: { name: 'Edited' }, admin: UPDATE_ONLY, technician: READ_ONLY },
  equipment: {
    edit: { model: 'Edited' },
    admin: UNDELETABLE,
    technician: ['applied', 'forbidden', 'forbidden'],
  },
  jobs: allowMembers(EDITABLE, { name: 'Edited' }),
  chambers: allowMembers(EDITABLE, { name: 'Edited' }),
  rooms: allowMembers(EDITABLE, { name: 'Edited' }),
  dry_standards: allowMembers(EDITABLE, { value: 11 }),
  moisture_points: allowMembers(EDITABLE, { label: 'Edited' }),
  placements: allowMembers(EDITABLE, { point: 'hvac' }),
  placement_edits: allowMembers(APPEND_ONLY, { reason: 'Edited' }),
  power_events: allowMembers(APPEND_ONLY, { power: false }),
  visits: allowMembers(EDITABLE, { notes: 'Edited' }),
  readings: allowMembers(APPEND_ONLY, { rh: 1 }),
  moisture_readings: allowMembers(APPEND_ONLY, { value: 1 }),
  work_entries: allowMembers(EDITABLE, { note: 'Edited' }),
  photos: allowMembers(EDITABLE, { caption: 'Edited' }),
  signatures: allowMembers(APPEND_ONLY, { signer_name: 'Edited' }),
  alert_rules: {
    edit: { max: 60 },
    admin: UNDELETABLE,
    technician: ['forbidden', 'forbidden', 'forbidden'],
  },
  alert_events: allowMembers(UPDATE_ONLY, { acknowledged: true }),
};

/** Saves a row of every table, and returns each as an upsert that holds its values. */
async function saveEveryTable(owner: TestUser): Promise<Record<TableName, SyncOperation>> {
  const inserts = createJobInserts(owner.company.id);
  await owner.save(...Object.values(inserts));
  const alert = {
    id: randomUUID(),
    job_id: inserts.jobs.payload.id,
    type: 'gpp',
    title: 'GPP',
    message: 'High',
    occurrence_key: randomUUID(),
  };
  await runCompanyTransaction(server.context, owner.company.id, (transaction) =>
    transaction.insert('alert_events', [alert]),
  );
  return {
    ...inserts,
    companies: createUpsert('companies', { id: owner.company.id, name: 'Copied' }),
    users: createUpsert('users', { id: owner.user.id, name: 'Copied' }),
    alert_events: createUpsert('alert_events', alert),
  };
}

/** An insert of a new row with the same values. */
function copyRow({ table, payload }: SyncOperation, companyId: string, values = {}): SyncOperation {
  if (table === 'equipment') return createUnitInsert(companyId);
  const identity =
    table === 'alert_rules'
      ? { id: createAlertRuleId(payload.job_id, 'rh'), type: 'rh' }
      : { id: randomUUID() };
  return createUpsert(table, { ...payload, ...identity, ...values });
}

it('has a row for every synced table', () => {
  expect(Object.keys(TABLE_ACCESS)).toEqual(TABLE_NAMES);
});

describe.each(TABLE_NAMES)('%s', (table) => {
  let rows: Record<TableName, SyncOperation>;
  let jobId: string;
  let rowId: string;

  const createEdit = () => createUpsert(table, { id: rowId, ...TABLE_ACCESS[table].edit });

  beforeAll(async () => {
    rows = await saveEveryTable(admin);
    jobId = rows.jobs.payload.id;
    rowId = rows[table].payload.id;
  });

  it('is pulled by a technician', async () => {
    expect(await technician.pullRow(table, rowId, jobId)).toBeDefined();
  });

  it('is not pulled by another company', async () => {
    expect(await otherCompanyAdmin.pullRow(table, rowId, jobId)).toBeUndefined();
  });

  it('is not changed by another company', async () => {
    const rowBefore = await admin.pullRow(table, rowId, jobId);
    // This company's own copy of a job would outlive the test, so each table gets a new company.
    const otherAdmin = await registerCompany(server);

    const results = await otherAdmin.push(
      createEdit(),
      createDelete(table, rowId),
      createUpsert(table, rows[table].payload),
    );

    expect(getOutcomes(results).slice(0, 2)).not.toContain('applied');
    expect(await admin.pullRow(table, rowId, jobId)).toEqual(rowBefore);
  });

  it.each(Object.entries(TABLES[table].references))(
    "cannot set %s to another company's row",
    async (field, parentTable) => {
      const ownRows = await saveEveryTable(otherCompanyAdmin);

      const results = await otherCompanyAdmin.push(
        copyRow(ownRows[table], otherCompanyAdmin.company.id, {
          [field]: rows[parentTable].payload.id,
        }),
      );

      expect(getOutcomes(results)).toEqual(['reference_not_found']);
    },
  );

  it.each([
    ['a removed member', removedMember.token],
    ['no token', undefined],
  ])('answers 401 to %s', async (_caller, token) => {
    const body = { operations: [createEdit()], cursors: { company: 0, [jobId]: 0 } };

    expect(getFailure(await sendRequest(server, 'POST', '/sync', { token, body }))).toBe(
      '401 unauthorized',
    );
  });

  it.each([
    ['technician', technician],
    ['admin', admin],
  ] as const)('takes the writes that the role of %s allows', async (role, user) => {
    const insert = copyRow(rows[table], admin.company.id);

    const results = await user.push(insert, createEdit(), createDelete(table, insert.payload.id));

    expect(getOutcomes(results)).toEqual(TABLE_ACCESS[table][role]);
  });
});

it('keeps operation ids apart between companies', async () => {
  const operation = createInsert('jobs');
  await otherCompanyAdmin.save({ ...createInsert('jobs'), id: operation.id });

  await admin.save(operation);

  expect(await admin.pullRow('jobs', operation.payload.id)).toBeDefined();
});
