import { describe, expect, it } from 'vitest';
import { createReferenceJob, createReferenceJobAt } from '../../../../test/support/reference-job';
import {
  CHAMBER_ID,
  createAirReading,
  createJobRecords,
  createRow,
  createUnit,
  createUnitPlacement,
  MOISTURE_POINT_ID,
  START_TIME,
} from '../../../../test/support/rows';
import { addHours } from '../time';
import { auditJob } from './audit-job';

/** Hour 0 is Monday, 3:00 PM in the job's zone. */
const getTimeAtHour = (hours: number) => addHours(START_TIME, hours);
const NOW = getTimeAtHour(120);
const OTHER_CHAMBER_ID = '00000000-0000-4000-8000-000000000099';

/** A closed job with no finding: Monday to Wednesday, dry at Wednesday's visit. */
function createCleanJob() {
  const room = createRow('rooms', { wet_floor_ft2: 50 });
  const unit = createUnit({ capacity_ppd: 80 });
  const removed_at = getTimeAtHour(48);
  const dehumidifier = createUnitPlacement(unit, { removed_at });
  const visits = [0, 24, 48].map((hours) =>
    createRow('visits', { visited_at: getTimeAtHour(hours) }),
  );
  const signature = { wording: 'Text', signer_name: 'Pat', signed_at: NOW, path: 'M0 0L9 9Z' };
  return createJobRecords({
    job: createRow('jobs', { completed_at: NOW, loss_date: '2026-10-04' }),
    rooms: [room],
    equipment: [unit],
    placements: [dehumidifier, ...createAirMovers(2, { removed_at })],
    dry_standards: [createRow('dry_standards')],
    moisture_points: [createRow('moisture_points', { id: MOISTURE_POINT_ID, room_id: room.id })],
    visits,
    readings: visits.flatMap(({ id: visit_id }) => [
      createAirReading({ visit_id }),
      createAirReading({
        visit_id,
        point: 'outlet',
        placement_id: dehumidifier.id,
        temp_f: 100,
        rh: 15,
      }),
    ]),
    moisture_readings: [40, 22, 11].map((value, index) =>
      createRow('moisture_readings', { visit_id: visits[index].id, value }),
    ),
    photos: [createRow('photos', { room_id: room.id, taken_at: NOW, uploaded_at: NOW })],
    signatures: [
      createRow('signatures', { ...signature, kind: 'authorization' }),
      createRow('signatures', { ...signature, kind: 'completion' }),
    ],
  });
}

function createAirMovers(count: number, values) {
  return Array.from({ length: count }, () => createRow('placements', values));
}

function addExplanation(records, action, explained_date, values = {}) {
  const visit_id = records.visits.at(-1).id;
  records.work_entries.push(
    createRow('work_entries', { visit_id, action, explained_date, ...values }),
  );
}

function leaveOnSite(records) {
  records.job.completed_at = null;
  for (const placement of records.placements) placement.removed_at = null;
}

function listFindings(records, type, options = {}) {
  return auditJob(records, { now: NOW, ...options }).findings.filter(
    (finding) => finding.type === type,
  );
}

const listTitles = (...args: Parameters<typeof listFindings>) =>
  listFindings(...args).map(({ title }) => title);

describe('a complete log', () => {
  it('raises no finding', () => {
    expect(auditJob(createCleanJob(), { now: NOW }).findings).toEqual([]);
  });

  it("confirms the reference job's readings and equipment", () => {
    expect(auditJob(createReferenceJob(), { now: NOW }).confirmations).toEqual([
      { title: 'Every point dry or removed', detail: '12 dry, 2 removed' },
      { title: 'Readings on every billed day', detail: '4 days with air and moisture readings' },
      { title: 'Dry standard for each material', detail: '5 materials' },
      { title: 'Dehumidifiers shown working', detail: 'Lowest grain depression 12.0' },
      { title: 'No surplus equipment', detail: 'Checked per chamber, each day' },
      { title: 'No unexplained days after drying', detail: 'Main floor and Basement' },
      { title: 'Everything uploaded', detail: 'Nothing is waiting on this phone' },
    ]);
  });
});

describe('missing readings', () => {
  function createJobWithoutTuesdayAir() {
    const records = createCleanJob();
    records.readings = records.readings.filter(({ visit_id }) => visit_id !== records.visits[1].id);
    return records;
  }

  it('are raised for a billed day without air readings', () => {
    expect(listFindings(createJobWithoutTuesdayAir(), 'missing_readings')).toMatchObject([
      {
        title: 'Readings missing on 1 billed day',
        detail: 'Main floor · air · Tue',
        remedy: { action: 'missed_day', chamberId: CHAMBER_ID, date: '2026-10-06' },
      },
    ]);
  });

  it('are raised for a billed day whose moisture reading was voided', () => {
    const records = createCleanJob();
    const { id, visit_id } = records.moisture_readings[1];
    records.moisture_readings.push(
      createRow('moisture_readings', { visit_id, supersedes_id: id, voided: true }),
    );

    expect(listFindings(records, 'missing_readings')).toMatchObject([
      { detail: 'Main floor · moisture · Tue' },
    ]);
  });

  it('are not raised for moisture once every point is dry', () => {
    const records = createCleanJob();
    records.moisture_readings.pop();
    records.moisture_readings[1].value = 11;

    expect(listFindings(records, 'missing_readings')).toEqual([]);
  });

  it('are settled by a reason for that day', () => {
    const records = createJobWithoutTuesdayAir();
    addExplanation(records, 'missed_day', '2026-10-06');

    expect(listFindings(records, 'missing_readings')).toEqual([]);
  });

  it.each([
    ['day', '2026-10-05', {}],
    ['chamber', '2026-10-06', { chamber_id: OTHER_CHAMBER_ID }],
  ])('are not settled by a reason for another %s', (_, date, values) => {
    const records = createJobWithoutTuesdayAir();
    addExplanation(records, 'missed_day', date, values);

    expect(listFindings(records, 'missing_readings')).toHaveLength(1);
  });

  it('are not raised for today on an open job', () => {
    const records = createReferenceJobAt('2026-10-07T08:00:00-05:00');

    expect(listFindings(records, 'missing_readings', { now: getTimeAtHour(41) })).toEqual([]);
  });

  it.each([
    [41, 2],
    [19, 0],
  ])('at close, follow a pickup at hour %i with %i findings', (pickupHour, findingCount) => {
    const records = createReferenceJobAt('2026-10-07T08:00:00-05:00');
    const placementsAtClose = records.placements.map((placement) => ({
      ...placement,
      removed_at: getTimeAtHour(pickupHour),
    }));

    expect(
      listFindings(records, 'missing_readings', { now: getTimeAtHour(41), placementsAtClose }),
    ).toHaveLength(findingCount);
  });
});

describe('points that are not dry', () => {
  it('are raised above the goal', () => {
    const records = createCleanJob();
    records.moisture_readings[2].value = 14;

    expect(listFindings(records, 'points_not_dry')).toMatchObject([
      { detail: 'Main floor · point 1', remedy: { pointId: MOISTURE_POINT_ID } },
    ]);
  });

  it('are raised in class 4 after only one dry reading', () => {
    const records = createCleanJob();
    records.job.loss_class = 4;

    expect(listTitles(records, 'points_not_dry')).toEqual(['1 point not shown dry']);
  });

  it('are not raised once removed', () => {
    const records = createCleanJob();
    records.moisture_readings[2].value = 14;
    records.moisture_points[0].removed_at = getTimeAtHour(48);

    expect(listFindings(records, 'points_not_dry')).toEqual([]);
  });
});

describe('a chamber without points', () => {
  it('is raised when it has equipment', () => {
    const records = createJobRecords({ placements: createAirMovers(1, {}) });

    expect(listTitles(records, 'no_points')).toEqual(['No moisture points']);
  });

  it('is not raised when it is unused', () => {
    expect(listFindings(createJobRecords(), 'no_points')).toEqual([]);
  });
});

describe('a missing dry standard', () => {
  it('is raised even when the point has its own goal', () => {
    const records = createCleanJob();
    Object.assign(records.moisture_points[0], { material: 'Plywood', dry_goal: 15 });

    expect(listFindings(records, 'missing_dry_standard')).toMatchObject([{ detail: 'Plywood' }]);
  });

  it('is not raised for a removed material', () => {
    const records = createCleanJob();
    Object.assign(records.moisture_points[0], { material: 'Carpet pad', removed_at: START_TIME });

    expect(listFindings(records, 'missing_dry_standard')).toEqual([]);
  });
});

describe('porous material in category 3', () => {
  function createCategory3Job() {
    const records = createCleanJob();
    records.chambers[0].category = 3;
    return records;
  }

  it('is raised although it has dried', () => {
    expect(listFindings(createCategory3Job(), 'porous_material')).toMatchObject([
      { detail: 'Main floor · Drywall · point 1' },
    ]);
  });

  it('is not raised once removed', () => {
    const records = createCategory3Job();
    records.moisture_points[0].removed_at = START_TIME;

    expect(listFindings(records, 'porous_material')).toEqual([]);
  });

  it('is not raised when it was never wet', () => {
    const records = createCategory3Job();
    for (const reading of records.moisture_readings) reading.value = 10;

    expect(listFindings(records, 'porous_material')).toEqual([]);
  });
});

describe('billed time that a unit was off', () => {
  function createJobWithPowerEvents(...events: [hours: number, power: boolean][]) {
    const records = createCleanJob();
    const equipment_id = records.equipment[0].id;
    records.power_events = events.map(([hours, power]) =>
      createRow('power_events', {
        equipment_id,
        power,
        source: 'ble',
        occurred_at: getTimeAtHour(hours),
      }),
    );
    return records;
  }

  it('runs from the first report of off to the next of on', () => {
    const records = createJobWithPowerEvents([10, false], [12, false], [24, true]);

    expect(listTitles(records, 'equipment_off')).toEqual(['DH-2231 was off for 14 h']);
  });

  it('ends at the pickup', () => {
    const records = createJobWithPowerEvents([40, false]);

    expect(listTitles(records, 'equipment_off')).toEqual(['DH-2231 was off for 8 h']);
  });

  it('is not raised under an hour', () => {
    const records = createJobWithPowerEvents([10, false], [10.9, true]);

    expect(listFindings(records, 'equipment_off')).toEqual([]);
  });

  it('is settled by a reason for any of its days', () => {
    const records = createJobWithPowerEvents([5, false], [24, true]);
    addExplanation(records, 'equipment_off', '2026-10-06');

    expect(listFindings(records, 'equipment_off')).toEqual([]);
  });
});

describe('equipment in a dry chamber', () => {
  it('is raised after 24 hours', () => {
    const records = createCleanJob();
    leaveOnSite(records);

    expect(listFindings(records, 'running_after_dry', { now: getTimeAtHour(72) })).toMatchObject([
      { title: '3 units ran on in a dry chamber', remedy: { type: 'pick_up' } },
    ]);
  });

  it('is not raised within 24 hours', () => {
    const records = createCleanJob();
    leaveOnSite(records);

    expect(listFindings(records, 'running_after_dry', { now: getTimeAtHour(71) })).toEqual([]);
  });

  it('counts from the confirming reading in class 4', () => {
    const records = createCleanJob();
    records.job.loss_class = 4;
    records.moisture_readings[1].value = 11;

    expect(listFindings(records, 'running_after_dry')).toEqual([]);
  });

  it('is settled by a reason for extra equipment', () => {
    const records = createCleanJob();
    leaveOnSite(records);
    addExplanation(records, 'extra_equipment', '2026-10-07');

    expect(listFindings(records, 'running_after_dry')).toEqual([]);
  });
});

describe("a dehumidifier's outlet", () => {
  function createJobWithTuesdayAir(affectedGpp: number, outletGpp: number) {
    const records = createCleanJob();
    records.readings[2].gpp = affectedGpp;
    records.readings[3].gpp = outletGpp;
    return records;
  }

  function createJobWithoutOutletReadings() {
    const records = createCleanJob();
    records.readings = records.readings.filter(({ point }) => point !== 'outlet');
    return records;
  }

  it('is raised without any reading', () => {
    expect(listTitles(createJobWithoutOutletReadings(), 'missing_outlet_reading')).toEqual([
      'DH-2231 has no outlet reading',
    ]);
  });

  it('asks for a reading while the unit is on site', () => {
    const records = createJobWithoutOutletReadings();
    records.job.completed_at = null;
    for (const placement of records.placements) placement.removed_at = null;

    expect(listFindings(records, 'missing_outlet_reading')).toMatchObject([
      { remedy: { type: 'take_readings' } },
    ]);
  });

  it('asks for a reason after pickup', () => {
    expect(listFindings(createJobWithoutOutletReadings(), 'missing_outlet_reading')).toMatchObject([
      { remedy: { type: 'explain', action: 'missing_outlet_reading', date: '2026-10-05' } },
    ]);
  });

  it('is not raised for a missing reading with a reason', () => {
    const records = createJobWithoutOutletReadings();
    addExplanation(records, 'missing_outlet_reading', '2026-10-05');

    expect(listFindings(records, 'missing_outlet_reading')).toEqual([]);
  });

  it("is raised despite a reason from before the unit's placement", () => {
    const records = createJobWithoutOutletReadings();
    addExplanation(records, 'missing_outlet_reading', '2026-10-04');

    expect(listFindings(records, 'missing_outlet_reading')).toHaveLength(1);
  });

  it('is not raised with one reading', () => {
    const records = createCleanJob();
    records.readings = records.readings.slice(0, 2);

    expect(listFindings(records, 'missing_outlet_reading')).toEqual([]);
  });

  it('is raised for a depression under 5', () => {
    expect(listFindings(createJobWithTuesdayAir(60, 55.1), 'low_depression')).toMatchObject([
      { detail: 'Main floor · 4.9 Tue', remedy: { date: '2026-10-06' } },
    ]);
  });

  it('is not raised for a low depression in dry air', () => {
    expect(listFindings(createJobWithTuesdayAir(44.9, 43), 'low_depression')).toEqual([]);
  });

  it('is not raised for a low depression with a reason', () => {
    const records = createJobWithTuesdayAir(60, 58);
    addExplanation(records, 'low_depression', '2026-10-06');

    expect(listFindings(records, 'low_depression')).toEqual([]);
  });
});

describe('surplus equipment', () => {
  function createJobWithExtraAirMovers(placedHour: number) {
    const records = createCleanJob();
    records.placements.push(
      ...createAirMovers(2, {
        placed_at: getTimeAtHour(placedHour),
        removed_at: getTimeAtHour(50),
      }),
    );
    return records;
  }

  it('is raised for air movers above the recommendation', () => {
    expect(listFindings(createJobWithExtraAirMovers(24), 'surplus_equipment')).toMatchObject([
      { title: '2 extra air movers', detail: 'Main floor needs 2 air movers · from Tue' },
    ]);
  });

  it('is raised for a dehumidifier that the recommendation does not need', () => {
    const records = createCleanJob();
    records.placements.push(
      createUnitPlacement(createUnit({ serial: 'DH-2', capacity_ppd: 80 }), {
        removed_at: getTimeAtHour(48),
      }),
    );

    expect(listTitles(records, 'surplus_equipment')).toEqual(['1 extra dehumidifier']);
  });

  it('is not raised for an overlap under an hour', () => {
    expect(listFindings(createJobWithExtraAirMovers(47.5), 'surplus_equipment')).toEqual([]);
  });

  it('is settled by a reason', () => {
    const records = createJobWithExtraAirMovers(24);
    addExplanation(records, 'extra_equipment', '2026-10-06');

    expect(listFindings(records, 'surplus_equipment')).toEqual([]);
  });
});

describe('claim details', () => {
  it.each([
    ['missing_loss_date', { loss_date: null }, 1],
    ['missing_loss_date', { loss_date: '2026-10-04' }, 0],
    ['missing_claim_number', { carrier: 'Prairie Mutual' }, 1],
    ['missing_claim_number', { carrier: 'Prairie Mutual', claim_number: 'PM-1' }, 0],
    ['missing_claim_number', { carrier: '' }, 0],
  ])('give %s for %o %i times', (type, values, findingCount) => {
    const records = createJobRecords({ job: createRow('jobs', values) });

    expect(listFindings(records, type)).toHaveLength(findingCount);
  });
});

describe('open placements', () => {
  it('are raised with the time of the last visit', () => {
    const records = createCleanJob();
    leaveOnSite(records);

    expect(listFindings(records, 'open_placements')).toMatchObject([
      { title: '3 units still on site', detail: 'Last visit was Wed 3:00 PM' },
    ]);
  });

  it('are not raised after pickup', () => {
    const records = createCleanJob();
    records.job.completed_at = null;

    expect(listFindings(records, 'open_placements')).toEqual([]);
  });
});

describe('a room without photos', () => {
  it('is raised when the photo belongs only to the job', () => {
    const records = createCleanJob();
    records.photos[0].room_id = null;

    expect(listFindings(records, 'missing_photos')).toMatchObject([{ detail: 'Den' }]);
  });

  it('is not raised when one of its points has a photo', () => {
    const records = createCleanJob();
    Object.assign(records.photos[0], { room_id: null, moisture_point_id: MOISTURE_POINT_ID });

    expect(listFindings(records, 'missing_photos')).toEqual([]);
  });
});

describe('a missing signature', () => {
  it('is raised for each kind', () => {
    expect(listTitles(createJobRecords(), 'missing_signature')).toEqual([
      'No work authorization',
      'No completion signature',
    ]);
  });

  it('is not raised for a kind that is signed', () => {
    const records = createCleanJob();
    records.signatures.pop();

    expect(listTitles(records, 'missing_signature')).toEqual(['No completion signature']);
  });
});

describe('unsynced work', () => {
  it.each([
    [{ hasPendingChanges: true }, ['Work not uploaded yet']],
    [{ hasRejectedChanges: true }, ['Changes the server refused']],
    [{}, []],
  ])('with %o gives %o', (options, titles) => {
    expect(listTitles(createCleanJob(), 'unsynced_work', options)).toEqual(titles);
  });

  it('is raised for a photo whose file the server lacks', () => {
    const records = createCleanJob();
    records.photos[0].uploaded_at = null;

    expect(listTitles(records, 'unsynced_work')).toEqual(['1 photo not uploaded yet']);
  });
});
