/** The database's tables as Kysely sees them. */
import type { FirmwareRelease } from '@drying/protocol/firmware';
import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import { TABLE_NAMES, type Row, type TableName } from '@drying/protocol/tables';
import type { Generated, Kysely } from 'kysely';

/** Maps a client-written field to the version of its last write. See `field-versions.ts`. */
export type FieldVersions = Record<string, string>;

export type StoredRow<Name extends TableName> = Row<Name> & { field_versions: FieldVersions };

type SyncedTables = {
  [Name in TableName]: StoredRow<Name> & { company_id: string; change_number: number };
};

export interface DatabaseSchema extends SyncedTables {
  sync_epoch: { epoch: string };
  company_counters: { company_id: string; last_change_number: Generated<number> };
  applied_operations: { company_id: string; id: string };
  firmware_releases: FirmwareRelease & { image: Buffer };
  credentials: {
    company_id: string;
    user_id: string;
    password_hash: string;
    /** Every token carries it, so replacing it revokes the user's tokens. */
    token_version: string;
    sign_in_code_hash: string | null;
    sign_in_code_expires_at: string | null;
  };
}

/** The pool, or one open transaction. */
export type Database = Kysely<DatabaseSchema>;

/** The declared fields of each synced table. No other column reaches a client. */
export const ROW_COLUMNS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, Object.keys(ROW_SCHEMAS[table].row.shape)]),
) as Record<TableName, string[]>;
