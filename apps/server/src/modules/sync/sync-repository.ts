/** Sync's own bookkeeping: applied operation ids, the company counter and the epoch. */
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { matchIds, type CompanyRepository } from '../../database/company-repository';
import type { CompanyTransaction } from '../../database/company-transaction';
import type { Database } from '../../database/schema';
import { HttpError } from '../../http/http-error';

export interface SyncState {
  /** Every row with a change number up to this one is committed. */
  lastChangeNumber: number;
  epoch: string;
}

export async function getSyncState({ database, companyId }: CompanyRepository): Promise<SyncState> {
  return database
    .selectFrom(['company_counters', 'sync_epoch'])
    .select(['last_change_number as lastChangeNumber', 'epoch'])
    .where('company_id', '=', companyId)
    .executeTakeFirstOrThrow(
      () => new HttpError('unauthorized', `company ${companyId} is deleted`),
    );
}

export async function replaceSyncEpoch(database: Database): Promise<string> {
  const epoch = randomUUID();
  await database.updateTable('sync_epoch').set({ epoch }).execute();
  return epoch;
}

export async function findAppliedOperationIds(
  { database, companyId }: CompanyRepository,
  operationIds: string[],
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM applied_operations
    WHERE company_id = ${companyId} AND ${matchIds('id', operationIds)}
  `.execute(database);
  return new Set(rows.map(({ id }) => id));
}

export async function recordAppliedOperationIds(
  { database, companyId }: CompanyTransaction,
  operationIds: string[],
): Promise<void> {
  await sql`
    INSERT INTO applied_operations (company_id, id)
    SELECT ${companyId}, unnest(${operationIds}::uuid[])
  `.execute(database);
}
