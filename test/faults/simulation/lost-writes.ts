/**
 * Every confirmed write must be on the server, superseded by a later edit or delete, or listed in
 * Sync issues. This decides it from the ledger and the server's rows alone.
 */
import type { TableName } from '@drying/protocol/tables';
import type { StoredRows, StoredValue } from '../stored-rows';
import { containsWrite, DELETION, type IssueOperation, type Write } from './save-ledger';

/** Deleting the row that one of these fields names also deletes the row that has the field. */
const OWNER_FIELDS: Partial<Record<TableName, string[]>> = {
  rooms: ['chamber_id'],
  moisture_points: ['chamber_id'],
  placements: ['chamber_id'],
  placement_edits: ['placement_id'],
  work_entries: ['visit_id'],
};

export class LostWriteFinder {
  constructor(
    private readonly writes: Write[],
    private readonly serverRows: StoredRows,
  ) {}

  listLostWrites(phoneName: string, issueOperations: IssueOperation[]): Write[] {
    return this.writes.filter(
      (write) =>
        write.phoneName === phoneName &&
        !write.isDiscarded &&
        !containsWrite(issueOperations, write) &&
        !this.isDeletedByUser(write.rowId) &&
        !this.isStoredOrSuperseded(write),
    );
  }

  private findServerRow(id: StoredValue) {
    const table = (Object.keys(this.serverRows) as TableName[]).find((name) =>
      this.serverRows[name].has(String(id)),
    );
    return table && { table, row: this.serverRows[table].get(String(id)) };
  }

  /** Every value that the row's `field` has had on a phone or has on the server. */
  private listValues(rowId: StoredValue, field: string): StoredValue[] {
    const writtenValues = this.writes
      .filter((write) => write.rowId === rowId && write.field === field)
      .map((write) => write.value);
    const storedValue = this.findServerRow(rowId)?.row[field] ?? null;
    return [...writtenValues, storedValue].filter((value) => value !== null);
  }

  /** True when the row is gone from the server because a user deleted it or its owner. */
  private isDeletedByUser(rowId: StoredValue): boolean {
    const stored = this.findServerRow(rowId);
    // Only a job's deletion removes rows without a tombstone. A row that the server raised or that
    // a move copied has no recorded job, so any deleted job can account for it.
    if (!stored) {
      const jobIds = this.listValues(rowId, 'job_id');
      const candidateIds = jobIds.length > 0 ? jobIds : [...this.serverRows.jobs.keys()];
      return candidateIds.some(
        (id) => this.serverRows.jobs.has(String(id)) && this.isDeletedByUser(id),
      );
    }
    if (stored.row.deleted_at === null) return false;
    if (this.writes.some((write) => write.rowId === rowId && write.field === DELETION)) return true;
    return (OWNER_FIELDS[stored.table] ?? []).some((field) =>
      this.listValues(rowId, field).some((ownerId) => this.isDeletedByUser(ownerId)),
    );
  }

  private isStoredOrSuperseded(write: Write): boolean {
    const { table, rowId, field } = write;
    const row = this.serverRows[table].get(rowId);
    if (!row || row.deleted_at !== null || field === DELETION) return false;
    // The server renumbers a point whose number another phone took.
    if (row[field] === write.value || field === 'point_number') return true;
    const isClearedReference =
      row[field] === null &&
      field.endsWith('_id') &&
      this.listValues(rowId, field).some((id) => this.isDeletedByUser(id));
    if (isClearedReference) return true;

    const storedWrites = this.writes.filter(
      (other) => other.rowId === rowId && other.field === field && other.value === row[field],
    );
    return storedWrites.some((other) => maySupersede(other, write, storedWrites.length === 1));
  }
}

/** `isUniqueValue`: no other write has `winner`'s value, so a phone that showed it had pulled it. */
function maySupersede(winner: Write, loser: Write, isUniqueValue: boolean): boolean {
  // Registering a known unit overwrites nothing.
  if (winner.table === 'equipment' && loser.isInsert) return true;
  if (winner.isResubmitted || loser.isResubmitted) return true;
  const isEarlier = winner.saveIndex < loser.saveIndex;
  if (isEarlier && winner.phoneName === loser.phoneName) return false;
  // A restore erases the time to which the server clamped an edit. The phone knows only when it
  // received the result, so a replay may take any time until then.
  const isTimeLost = winner.precedesRestore && !winner.isTimeCorrect;
  if (isTimeLost && winner.syncedSaveCount > loser.saveIndex) return true;
  if (isEarlier && isUniqueValue && loser.previousValue === winner.value) return false;
  // Of two edits that did not see each other, a wrong clock may make either the later one.
  return !isEarlier || !winner.isTimeCorrect || !loser.isTimeCorrect;
}
