/** The checks after a run, once the faults have stopped. Each returns its violations as text. */
import { listDifferences, type StoredRow, type StoredRows } from '../stored-rows';
import { LostWriteFinder } from './lost-writes';
import type { SaveLedger } from './save-ledger';
import type { SimulatedPhone } from './simulated-phone';

export type ViolationKind = 'divergence' | 'lost_write' | 'rejected_after_applied' | 'error';

export interface Violation {
  kind: ViolationKind;
  description: string;
}

/** A save that is on the server must not also end in Sync issues, where a move would copy it. */
function listRejectionsAfterApplying({ network }: SimulatedPhone): string[] {
  const appliedIds = new Set<string>();
  const descriptions: string[] = [];
  for (const result of network.operationResults) {
    if (result.status === 'applied') appliedIds.add(result.id);
    else if (appliedIds.has(result.id))
      descriptions.push(`operation ${result.id}: ${result.error.code}`);
  }
  return descriptions;
}

/** Screens read open jobs and their open placements from memory, not from SQLite. */
function listMemoryDifferences({ device }: SimulatedPhone, serverRows: StoredRows): string[] {
  const isOpenJob = (job: StoredRow) => job.deleted_at === null && job.completed_at === null;
  const isOpenPlacement = ({ deleted_at, effective_removed_at, job_id }: StoredRow) =>
    deleted_at === null &&
    effective_removed_at === null &&
    isOpenJob(serverRows.jobs.get(String(job_id)));
  const listVersions = (rows) =>
    rows
      .map(({ id, updated_at }) => `${id} ${updated_at}`)
      .sort()
      .join();

  return Object.entries({ jobs: isOpenJob, placements: isOpenPlacement }).flatMap(
    ([table, isOpen]) => {
      const actual = listVersions(device.database.store.getRows(table));
      const expected = listVersions([...serverRows[table].values()].filter(isOpen));
      return actual === expected
        ? []
        : `has ${table} [${actual}] in memory, expected [${expected}]`;
    },
  );
}

function listErrors({ network, unexpectedErrors, device }: SimulatedPhone): string[] {
  const { pendingCount } = device.database.store.getSyncStatus();
  return [
    ...network.serverErrorStatuses.map((status) => `the server answered ${status}`),
    ...unexpectedErrors.map((error) => `sync threw ${error.stack}`),
    ...(pendingCount > 0 ? [`${pendingCount} saves are still pending`] : []),
  ];
}

export async function listViolations(
  phone: SimulatedPhone,
  ledger: SaveLedger,
  serverRows: StoredRows,
): Promise<Violation[]> {
  const lostWrites = new LostWriteFinder(ledger.writes, serverRows).listLostWrites(
    phone.name,
    await phone.listIssueOperations(),
  );
  const descriptionsByKind: Record<ViolationKind, string[]> = {
    divergence: [
      ...(await listDifferences(phone.device, serverRows)),
      ...listMemoryDifferences(phone, serverRows),
    ],
    lost_write: lostWrites.map(
      ({ saveIndex, table, rowId, field, value }) =>
        `save ${saveIndex} set ${table} ${rowId} ${field} = ${value}, and the server has ${serverRows[table].get(rowId)?.[field]}`,
    ),
    rejected_after_applied: listRejectionsAfterApplying(phone),
    error: listErrors(phone),
  };
  return Object.entries(descriptionsByKind).flatMap(([kind, descriptions]) =>
    descriptions.map((text) => ({
      kind: kind as ViolationKind,
      description: `${phone.name}: ${text}`,
    })),
  );
}
