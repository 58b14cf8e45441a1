/** Writes the readings of attributed samples. Each local day's attach to one remote visit. */
import { randomUUID } from 'node:crypto';
import { calculateDewPoint, calculateGpp } from '@drying/domain/psychrometrics';
import { getLocalDate, getLocalDay, type LocalDay } from '@drying/domain/time';
import { sql } from 'kysely';
import { matchIds } from '../../database/company-repository';
import type { CompanyTransaction, RowValues } from '../../database/company-transaction';
import type { SiteJob } from '../alerts/site-repository';
import type { AttributedSample } from './sample-attribution';

type RemoteDay = LocalDay & { jobId: string; visitId: string };

/** Zone conversions are slow, and nearly every post falls on the same day as the one before. */
const lastDaysByTimeZone = new Map<string, LocalDay>();

function isInDay(timestamp: string, { start, end }: LocalDay): boolean {
  return start <= timestamp && timestamp < end;
}

function getDayOf(timestamp: string, timeZone: string): LocalDay {
  const lastDay = lastDaysByTimeZone.get(timeZone);
  if (lastDay && isInDay(timestamp, lastDay)) return lastDay;
  const day = getLocalDay(getLocalDate(timestamp, timeZone), timeZone);
  lastDaysByTimeZone.set(timeZone, day);
  return day;
}

async function findOrCreateRemoteDay(
  transaction: CompanyTransaction,
  job: SiteJob,
  takenAt: string,
): Promise<RemoteDay> {
  const day = getDayOf(takenAt, job.time_zone);
  const latestVisit = job.latestRemoteVisit;
  if (latestVisit && isInDay(latestVisit.visited_at, day)) {
    return { ...day, jobId: job.id, visitId: latestVisit.id };
  }
  const [visit] = await transaction.findRows(
    'visits',
    sql`job_id = ${job.id} AND remote AND visited_at >= ${day.start} AND visited_at < ${day.end}`,
  );
  const visitId = visit?.id ?? randomUUID();
  if (!visit) {
    await transaction.insert('visits', [
      { id: visitId, job_id: job.id, visited_at: takenAt, remote: true },
    ]);
  }
  return { ...day, jobId: job.id, visitId };
}

export async function insertGatewayReadings(
  transaction: CompanyTransaction,
  attributedSamples: AttributedSample[],
): Promise<void> {
  const days: RemoteDay[] = [];
  const airReadings: RowValues<'readings'>[] = [];
  const moistureReadings: RowValues<'moisture_readings'>[] = [];

  for (const { sample, target } of attributedSamples) {
    const { reading_id: id, taken_at, serial } = sample;
    if (target === null || id === null) continue;
    const { job } = target.site;
    let day = days.findLast((known) => known.jobId === job.id && isInDay(taken_at, known));
    if (!day) {
      day = await findOrCreateRemoteDay(transaction, job, taken_at);
      days.push(day);
    }

    const common = {
      id,
      job_id: job.id,
      visit_id: day.visitId,
      source: 'gateway' as const,
      taken_at,
      meter: serial,
    };
    if (target.table === 'moisture_readings') {
      moistureReadings.push({ ...common, ...target.values });
    } else {
      const { temp_f, rh } = target.values;
      const derived = { gpp: calculateGpp(temp_f, rh), dew_point_f: calculateDewPoint(temp_f, rh) };
      airReadings.push({ ...common, ...target.values, ...derived });
    }
  }
  await transaction.insert('readings', airReadings);
  await transaction.insert('moisture_readings', moistureReadings);
}

/** Deletes the remote visits whose last reading this transaction tombstoned. */
export async function deleteEmptiedRemoteVisits(transaction: CompanyTransaction): Promise<void> {
  const changes = [
    ...transaction.getChanges('readings'),
    ...transaction.getChanges('moisture_readings'),
  ];
  const visitIds = new Set(
    changes.flatMap(({ current }) => (current.deleted_at === null ? [] : (current.visit_id ?? []))),
  );
  if (visitIds.size === 0) return;
  const isOfVisit = sql`r.company_id = visits.company_id AND r.job_id = visits.job_id
    AND r.visit_id = visits.id AND r.deleted_at IS NULL`;
  const visits = await transaction.findRows(
    'visits',
    sql`${matchIds('id', visitIds)} AND remote
      AND NOT EXISTS (SELECT FROM readings r WHERE ${isOfVisit})
      AND NOT EXISTS (SELECT FROM moisture_readings r WHERE ${isOfVisit})`,
  );
  await transaction.tombstone(
    'visits',
    visits.map(({ id }) => id),
  );
}
