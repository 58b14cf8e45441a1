/** Returns one page of the rows that changed after a phone's cursors. It takes no lock. */
import { groupBy } from '@drying/domain/collections';
import { COMPANY_SCOPE, type SyncChanges, type SyncResponse } from '@drying/protocol/sync';
import type { Row, TableName } from '@drying/protocol/tables';
import { CompanyRepository } from '../../database/company-repository';
import type { ChangeRange } from '../../database/company-transaction';
import type { Database } from '../../database/schema';
import { redactCompany, type Member } from '../accounts/authentication';
import { listChanges, loadChangedRows, type Change, type ScopeRange } from './change-repository';
import { getSyncState } from './sync-repository';

type Cursors = Record<string, number>;
type Page = Pick<SyncResponse, 'changes' | 'cursors' | 'has_more' | 'sync_epoch'>;

interface PageRequest {
  cursors: Cursors;
  pageSize: number;
  omittedReadings: ChangeRange | null;
}

/** The company scope comes first, so that a first sign-in can list its jobs early. */
function listRanges(cursors: Cursors, lastChangeNumber: number): ScopeRange[] {
  return Object.entries(cursors)
    .filter(([, cursor]) => cursor !== lastChangeNumber)
    .sort(([first], [second]) => Number(second === COMPANY_SCOPE) - Number(first === COMPANY_SCOPE))
    .map(([scope, cursor]) => ({
      scope,
      // A cursor past the counter dates from before a restore, so its scope starts again.
      after: cursor > lastChangeNumber ? 0 : cursor,
      through: lastChangeNumber,
    }));
}

/** Ends the ranges just before `nextChange`, the first change that the page has no room for. */
function truncateRanges(ranges: ScopeRange[], nextChange: Change | undefined): ScopeRange[] {
  if (!nextChange) return ranges;
  const splitIndex = ranges.indexOf(nextChange.range);
  return ranges.map((range, index) => {
    if (index < splitIndex) return range;
    return { ...range, through: index === splitIndex ? nextChange.changeNumber - 1 : range.after };
  });
}

async function readPage(
  repository: CompanyRepository,
  member: Member,
  { cursors, pageSize, omittedReadings }: PageRequest,
): Promise<Page> {
  const { lastChangeNumber, epoch } = await getSyncState(repository);
  const ranges = listRanges(cursors, lastChangeNumber);
  const changes = await listChanges(repository, ranges, pageSize + 1, omittedReadings);
  const nextChange = changes[pageSize];
  const pageRanges = truncateRanges(ranges, nextChange);

  const rowsByTable: Partial<Record<TableName, Row<TableName>[]>> = {};
  for (const [source, sourceChanges] of groupBy(
    changes.slice(0, pageSize),
    ({ source }) => source,
  )) {
    const scopes = new Set(sourceChanges.map(({ range }) => range.scope));
    const rows = await loadChangedRows(
      repository,
      source,
      pageRanges.filter(({ scope }) => scopes.has(scope)),
      omittedReadings,
    );
    rowsByTable[source.table] = [...(rowsByTable[source.table] ?? []), ...rows];
  }
  const pageChanges = rowsByTable as SyncChanges;
  if (pageChanges.companies) {
    // The role comes from the same snapshot, so a promotion and its `invite_code` arrive together.
    const { role } = await repository.requireRow('users', member.userId);
    pageChanges.companies = pageChanges.companies.map((company) => redactCompany(company, role));
  }

  return {
    changes: pageChanges,
    cursors: {
      ...cursors,
      ...Object.fromEntries(pageRanges.map(({ scope, through }) => [scope, through])),
    },
    has_more: nextChange !== undefined,
    sync_epoch: epoch,
  };
}

export async function pullChanges(
  database: Database,
  member: Member,
  request: PageRequest,
): Promise<Page> {
  const { cursors } = request;
  // A caught-up cursor equals the counter, so a sync with nothing to do ends after this one query.
  const { lastChangeNumber, epoch } = await getSyncState(
    new CompanyRepository(database, member.companyId),
  );
  if (Object.values(cursors).every((cursor) => cursor === lastChangeNumber)) {
    return { changes: {}, cursors, has_more: false, sync_epoch: epoch };
  }
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) =>
      readPage(new CompanyRepository(snapshot, member.companyId), member, request),
    );
}
