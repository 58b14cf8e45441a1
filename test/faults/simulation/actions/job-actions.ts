/** What users do to the company, jobs, chambers, rooms and points. */
import { closeJob } from '@drying/mobile/src/features/close-job/close-job-repository';
import {
  acknowledgeAlerts,
  saveAlertRules,
} from '@drying/mobile/src/features/alerts/alert-repository';
import {
  createChamber,
  deleteChamber,
  updateChamber,
} from '@drying/mobile/src/features/chambers/chamber-repository';
import {
  deleteDryStandard,
  saveDryStandard,
} from '@drying/mobile/src/features/dry-standards/dry-standard-repository';
import { createJob, deleteJob, updateJob } from '@drying/mobile/src/features/jobs/job-repository';
import {
  createPoint,
  deletePoint,
  removePoint,
  updatePoint,
} from '@drying/mobile/src/features/points/point-repository';
import {
  createRoom,
  deleteRoom,
  updateRoom,
} from '@drying/mobile/src/features/rooms/room-repository';
import { updateRow } from '@drying/mobile/src/database/changes';
import { createItemAction, type Action, type ActionContext } from './action';

const MS_PER_DAY = 86_400_000;

export async function addJob({ session, random }: Omit<ActionContext, 'records'>): Promise<void> {
  const getDate = (dayOffset: number) =>
    new Date(session.clock.now().getTime() + dayOffset * MS_PER_DAY).toISOString().slice(0, 10);
  const values = {
    name: random.createText(),
    address: random.createText(),
    loss_class: random.getInteger(1, 4),
    category: random.getInteger(1, 3),
    start_date: getDate(-1),
    target_date: getDate(random.getInteger(-1, 4)),
    time_zone: 'America/Chicago',
    billing_rule: session.company.billing_rule,
  };
  await createJob(
    session,
    { jobId: session.createId(), chamberId: session.createId() },
    values,
    [],
  );
}

/** Alert ids come from the server, so they must not decide the order. */
function sortAlerts({ alert_events }: ActionContext['records']) {
  const getKey = ({ created_at, type, title }) => `${created_at} ${type} ${title}`;
  return alert_events.toSorted((first, second) => getKey(first).localeCompare(getKey(second)));
}

export const JOB_ACTIONS: Record<string, Action> = {
  editCompany: {
    weight: 1,
    run: ({ session, random }) =>
      session.database.save([
        updateRow('companies', session.company.id, { phone: random.createText() }),
      ]),
  },
  editUser: {
    weight: 1,
    run: ({ session, random }) =>
      session.database.save([updateRow('users', session.user.id, { name: random.createText() })]),
  },
  addJob: { weight: 2, run: addJob },
  editJob: {
    weight: 8,
    run: ({ session, random, records }) =>
      updateJob(session, records.job.id, {
        [random.pickItem(['name', 'carrier'])]: random.createText(),
      }),
  },
  closeOrReopenJob: {
    weight: 4,
    run({ session, random, records: { job, placements } }) {
      if (job.completed_at !== null) return updateJob(session, job.id, { completed_at: null });
      const now = session.clock.getTimestamp();
      const pickups = placements
        .filter(({ removed_at, placed_at }) => removed_at === null && placed_at <= now)
        .map(({ id }) => updateRow('placements', id, { removed_at: now }));
      return closeJob(session, job, random.createText(), pickups);
    },
  },
  deleteJob: { weight: 3, run: ({ session, records }) => deleteJob(session, records.job.id) },
  addChamber: {
    weight: 5,
    run: ({ session, random, records }) =>
      createChamber(session, { job_id: records.job.id, name: random.createText() }),
  },
  editChamber: createItemAction(
    3,
    ({ chambers }) => chambers,
    ({ id }, { session, random }) => updateChamber(session, id, { notes: random.createText() }),
  ),
  deleteChamber: createItemAction(
    5,
    ({ chambers }) => chambers,
    ({ id }, { session }) => deleteChamber(session, id),
  ),
  addRoom: createItemAction(
    4,
    ({ chambers }) => chambers,
    ({ id, job_id }, { session, random }) =>
      createRoom(session, {
        job_id,
        chamber_id: id,
        name: random.createText(),
        length_ft: random.getInteger(10, 400) / 10,
        width_ft: 10,
        height_ft: 8,
      }),
  ),
  editRoom: createItemAction(
    2,
    ({ rooms }) => rooms,
    ({ id }, { session, random }) =>
      updateRoom(session, id, { name: random.createText(), width_ft: random.getInteger(1, 200) }),
  ),
  deleteRoom: createItemAction(
    2,
    ({ rooms }) => rooms,
    ({ id }, { session }) => deleteRoom(session, id),
  ),
  addPoint: createItemAction(
    5,
    ({ chambers }) => chambers,
    ({ id }, { session, random, records }) =>
      createPoint(session, records, id, {
        room_id:
          random.pickItem(records.rooms.filter((room) => room.chamber_id === id))?.id ?? null,
        label: random.createText(),
        material: random.pickItem(['Drywall', 'Subfloor']),
        moisture_scale: 'percent',
        dry_goal: null,
        standard_value: random.getBoolean() ? random.getInteger(5, 15) : null,
      }),
  ),
  editPoint: createItemAction(
    3,
    ({ moisture_points }) => moisture_points,
    (point, { session, random, records }) =>
      updatePoint(
        session,
        records,
        point,
        random.pickItem([
          { label: random.createText() },
          { moisture_scale: 'relative' },
          { room_id: random.pickItem(records.rooms)?.id ?? null },
        ]),
      ),
  ),
  tearOutPoint: createItemAction(
    1,
    ({ moisture_points }) => moisture_points,
    (point, { session, random }) =>
      removePoint(session, point, {
        removed_at: session.clock.getTimestamp(),
        removal_note: random.createText(),
        isAsbestosChecked: random.getBoolean(),
      }),
  ),
  deletePoint: createItemAction(
    2,
    ({ moisture_points }) => moisture_points,
    ({ id }, { session }) => deletePoint(session, id),
  ),
  setDryStandard: {
    weight: 2,
    run: ({ session, random, records }) =>
      saveDryStandard(session, records, {
        material: 'Drywall',
        moisture_scale: 'percent',
        value: random.getInteger(50, 150) / 10,
      }),
  },
  deleteDryStandard: createItemAction(
    1,
    ({ dry_standards }) => dry_standards,
    (standard, { session, records }) => deleteDryStandard(session, records, standard),
  ),
  setAlertRule: {
    weight: 3,
    run: ({ session, random, records }) =>
      saveAlertRules(session, records, [{ type: 'gpp', max: random.getInteger(400, 900) / 10 }]),
  },
  acknowledgeAlert: createItemAction(2, sortAlerts, ({ id }, { session }) =>
    acknowledgeAlerts(session, [{ alertIds: [id] }]),
  ),
};
