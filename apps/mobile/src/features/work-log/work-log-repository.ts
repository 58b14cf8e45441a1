import { compareStrings } from '@drying/domain/collections';
import { getLocalDay } from '@drying/domain/time';
import type { JobRecords, Row, UpdateValues } from '@drying/protocol/tables';
import { deleteRow, insertRow, updateRow, type Change } from '../../database/changes';
import type { Session } from '../../session/session';
import { getChangedValues } from '../../ui/get-changed-values';
import type { WorkEntryDraft, WorkEntryOutput } from './work-entry-form';

/** The first on-site visit on or after `date`, else the last one before it. */
export function findVisitForExplanation(
  { job, visits }: JobRecords,
  date: string,
): Row<'visits'> | undefined {
  const { start } = getLocalDay(date, job.time_zone);
  const onSiteVisits = visits
    .filter(({ remote }) => !remote)
    .sort((left, right) => compareStrings(left.visited_at, right.visited_at));
  return onSiteVisits.find(({ visited_at }) => visited_at >= start) ?? onSiteVisits.at(-1);
}

/** Inserts an entry or, when `draft` is a stored one, updates the fields that differ from it. */
export async function saveWorkEntry(
  { database, clock, createId }: Session,
  visit: Row<'visits'>,
  draft: WorkEntryDraft,
  { isAsbestosChecked, ...values }: WorkEntryOutput,
): Promise<void> {
  const { job_id } = visit;
  const changes: Change[] = [
    draft.id === undefined
      ? insertRow('work_entries', createId(), {
          ...values,
          action: draft.action,
          job_id,
          visit_id: visit.id,
        })
      : updateRow('work_entries', draft.id, getChangedValues(values, draft)),
  ];
  if (isAsbestosChecked) {
    changes.push(updateRow('jobs', job_id, { asbestos_checked_at: clock.getTimestamp() }));
  }
  await database.save(changes);
}

export async function deleteWorkEntry({ database }: Session, entryId: string): Promise<void> {
  await database.save([deleteRow('work_entries', entryId)]);
}

export async function updateVisitLog(
  { database }: Session,
  visitId: string,
  values: Pick<UpdateValues<'visits'>, 'notes' | 'minutes_on_site'>,
): Promise<void> {
  await database.save([updateRow('visits', visitId, values)]);
}
