import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createReferenceJobAt } from '../../../test/support/reference-job';
import { createAirReading, createJobRecords, createRow } from '../../../test/support/rows';
import { summarizeJob } from './job-summary';
import { addHours } from './time';
import { getGppIndicator, planVisit } from './visit-planning';

const MONDAY_EVENING = '2026-10-06T03:00:00.000Z';
const TUESDAY_MORNING = '2026-10-06T12:00:00.000Z';
const TUESDAY_NOON = '2026-10-06T17:00:00.000Z';
const WEDNESDAY_NOON = '2026-10-07T17:00:00.000Z';
const THURSDAY_MORNING = '2026-10-08T12:00:00.000Z';
const THURSDAY_NOON = '2026-10-08T17:00:00.000Z';
const FRIDAY_NOON = '2026-10-09T17:00:00.000Z';

function getPlan(now, { records = createReferenceJobAt(now), alertTypes = [] } = {}) {
  const { group, reason, needsVisit } = planVisit({
    job: records.job,
    summary: summarizeJob(records),
    unacknowledgedAlerts: alertTypes.map((type) => ({ type })),
    gppRange: { min: null, max: 75 },
    now,
  });
  return [group, reason.label, needsVisit];
}

/** Adds a visit with one affected-air reading in the chamber at `chamberIndex`. */
function addVisit(records, visited_at, chamberIndex, remote) {
  const visit = createRow('visits', { visited_at, remote });
  const chamber_id = records.chambers[chamberIndex].id;
  const source = remote ? 'gateway' : 'manual';
  records.visits.push(visit);
  records.readings.push(
    createAirReading({ visit_id: visit.id, chamber_id, source, taken_at: visited_at }),
  );
}

describe('summarizeJob', () => {
  it('summarizes each chamber', () => {
    const measuredAt = '2026-10-07T14:30:00.000Z';

    expect(summarizeJob(createReferenceJobAt(WEDNESDAY_NOON)).chambers).toMatchObject([
      {
        affectedAir: { tempF: 85, rh: 27, gpp: 48.1, measuredAt },
        lastOnSiteReadingAt: measuredAt,
        isWet: false,
      },
      {
        affectedAir: { tempF: 83, rh: 36, gpp: 60.3, measuredAt },
        lastOnSiteReadingAt: measuredAt,
        isWet: true,
      },
    ]);
  });

  it('survives a JSON round trip', () => {
    const summary = summarizeJob(createJobRecords());

    expect(JSON.parse(JSON.stringify(summary))).toStrictEqual(summary);
  });

  it('is unchanged when gateway readings are thinned to the latest per chamber and point', () => {
    const records = createReferenceJobAt(WEDNESDAY_NOON);
    const visit = createRow('visits', { remote: true });
    const sample = fc.record({
      hours: fc.nat(60),
      rh: fc.nat(100),
      point: fc.constantFrom('affected', 'unaffected'),
      chamber_id: fc.constantFrom(...records.chambers.map(({ id }) => id)),
    });
    const summarizeWith = (rows) =>
      summarizeJob({
        ...records,
        visits: [...records.visits, visit],
        readings: [...records.readings, ...rows],
      });

    fc.assert(
      fc.property(fc.uniqueArray(sample, { selector: ({ hours }) => hours }), (samples) => {
        const rows = samples
          .sort((left, right) => left.hours - right.hours)
          .map(({ hours, ...values }) =>
            createAirReading({
              ...values,
              source: 'gateway',
              visit_id: visit.id,
              taken_at: addHours(MONDAY_EVENING, hours),
            }),
          );
        const latestRows = new Map(rows.map((row) => [`${row.chamber_id} ${row.point}`, row]));

        expect(summarizeWith([...latestRows.values()])).toEqual(summarizeWith(rows));
      }),
      { seed: 1 },
    );
  });
});

describe('planVisit', () => {
  it.each([
    ['before the start date', '2026-10-04T17:00:00.000Z', ['upcoming', 'Not started', false]],
    ['before the first visit', '2026-10-05T13:00:00.000Z', ['visit_today', 'First visit', true]],
    ["until midnight in the job's zone", MONDAY_EVENING, ['visited_today', 'Visited today', false]],
    ['with high GPP and no visit yet', TUESDAY_MORNING, ['needs_attention', 'GPP high', true]],
    ['with stalled points', TUESDAY_NOON, ['visited_today', '2 stalled', false]],
    ['on a routine morning', THURSDAY_MORNING, ['visit_today', 'Readings due', true]],
    ['once dry', THURSDAY_NOON, ['visited_today', 'Ready for pickup', false]],
    ['after the target date', FRIDAY_NOON, ['needs_attention', 'Overdue', true]],
  ])('plans the reference job %s', (_title, now, expected) => {
    expect(getPlan(now)).toEqual(expected);
  });

  it('reports the most urgent unacknowledged alert, even after the visit', () => {
    expect(getPlan(WEDNESDAY_NOON, { alertTypes: ['filter', 'off'] })).toEqual([
      'needs_attention',
      'Unit off',
      false,
    ]);
  });

  it('ignores the alert that a job has started', () => {
    expect(getPlan(WEDNESDAY_NOON, { alertTypes: ['started'] })[0]).toBe('visited_today');
  });

  it.each([
    ['an on-site visit to the wet chamber', 1, false, 'visited_today'],
    ['an on-site visit to only the dry chamber', 0, false, 'visit_today'],
    ['a remote visit', 1, true, 'visit_today'],
  ])('groups a job after %s', (_title, chamberIndex, remote, expected) => {
    const records = createReferenceJobAt(THURSDAY_MORNING);
    addVisit(records, THURSDAY_MORNING, chamberIndex, remote);

    expect(getPlan(THURSDAY_MORNING, { records })[0]).toBe(expected);
  });
});

describe('getGppIndicator', () => {
  it.each([
    [
      { min: 48.1, max: 60.3 },
      { status: 'in_range', gpp: 60.3 },
    ],
    [
      { min: null, max: 60 },
      { status: 'high', gpp: 60.3 },
    ],
    [
      { min: 50, max: null },
      { status: 'low', gpp: 48.1 },
    ],
  ])('compares every chamber with %o', (range, expected) => {
    expect(getGppIndicator(summarizeJob(createReferenceJobAt(WEDNESDAY_NOON)), range)).toEqual(
      expected,
    );
  });

  it('has no status without a reading', () => {
    expect(getGppIndicator(summarizeJob(createJobRecords()), { min: null, max: 75 }).status).toBe(
      'no_reading',
    );
  });
});
