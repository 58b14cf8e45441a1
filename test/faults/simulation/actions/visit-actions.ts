/** What users record on a visit: readings, corrections, the work log, photos and signatures. */
import { deleteRow, insertRow, updateRow } from '@drying/mobile/src/database/changes';
import {
  createDraft,
  saveVisit,
} from '@drying/mobile/src/features/visit-entry/visit-entry-repository';
import { buildVisitSections, listRows } from '@drying/mobile/src/features/visit-entry/visit-form';
import { listVisitAreas } from '@drying/mobile/src/features/visits/visit-readings';
import {
  changeVisitTime,
  correctReading,
  deleteVisit,
} from '@drying/mobile/src/features/visits/visit-repository';
import {
  deleteWorkEntry,
  saveWorkEntry,
  updateVisitLog,
} from '@drying/mobile/src/features/work-log/work-log-repository';
import type { JobRecords } from '@drying/protocol/tables';
import { createItemAction, type Action, type ActionContext } from './action';

async function addVisit({ session, random, records }: ActionContext): Promise<void> {
  const draft = await createDraft(session);
  const rows = buildVisitSections(records, draft).flatMap(listRows);
  const createValueText = () => String(random.getInteger(100, 950) / 10);
  for (const row of rows.filter(() => random.getBoolean(30))) {
    draft.entries[row.key] = {
      texts: { temp_f: createValueText(), rh: createValueText(), value: createValueText() },
    };
  }
  await saveVisit(session, records.job.id, draft, rows);
}

function listReadingItems(records: JobRecords) {
  return records.visits
    .flatMap((visit) => listVisitAreas(records, visit))
    .flatMap((area) => area.items);
}

export const VISIT_ACTIONS: Record<string, Action> = {
  addVisit: { weight: 10, run: addVisit },
  correctReading: createItemAction(4, listReadingItems, (item, { session, random }) =>
    correctReading(session, item, {
      [item.kind === 'air' ? 'rh' : 'value']: random.getInteger(10, 95),
      correction_reason: random.createText(),
      voided: random.getBoolean(20),
    }),
  ),
  changeVisitTime: createItemAction(
    1,
    ({ visits }) => visits,
    ({ id }, { session }) => changeVisitTime(session, id, session.clock.getTimestamp()),
  ),
  editVisitNotes: createItemAction(
    3,
    ({ visits }) => visits,
    ({ id }, { session, random }) => updateVisitLog(session, id, { notes: random.createText() }),
  ),
  deleteVisit: createItemAction(
    2,
    ({ visits }) => visits,
    ({ id }, { session }) => deleteVisit(session, id),
  ),
  saveWorkEntry: createItemAction(
    3,
    ({ visits }) => visits,
    (visit, { session, random, records }) => {
      const entry = records.work_entries.find(({ visit_id }) => visit_id === visit.id);
      return saveWorkEntry(session, visit, entry ?? { action: 'extraction' }, {
        chamber_id: random.pickItem(records.chambers)?.id ?? null,
        note: random.createText(),
        isAsbestosChecked: false,
      });
    },
  ),
  deleteWorkEntry: createItemAction(
    1,
    ({ work_entries }) => work_entries,
    ({ id }, { session }) => deleteWorkEntry(session, id),
  ),
  addPhotoRow: {
    weight: 2,
    run: ({ session, random, records }) =>
      session.database.save([
        insertRow('photos', session.createId(), {
          job_id: records.job.id,
          room_id: random.pickItem(records.rooms)?.id ?? null,
          visit_id: random.pickItem(records.visits)?.id ?? null,
          taken_at: session.clock.getTimestamp(),
        }),
      ]),
  },
  editOrDeletePhotoRow: createItemAction(
    2,
    ({ photos }) => photos,
    ({ id }, { session, random }) =>
      session.database.save([
        random.getBoolean()
          ? updateRow('photos', id, { caption: random.createText() })
          : deleteRow('photos', id),
      ]),
  ),
  addSignature: {
    weight: 1,
    run: ({ session, random, records }) =>
      session.database.save([
        insertRow('signatures', session.createId(), {
          job_id: records.job.id,
          kind: 'authorization',
          wording: 'I authorize the work.',
          signer_name: random.createText(),
          signed_at: session.clock.getTimestamp(),
          path: 'M0 0L10 10Z',
        }),
      ]),
  },
};
