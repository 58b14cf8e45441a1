import { randomUUID } from 'node:crypto';
import { addHours } from '@drying/domain/time';
import { describe, expect, it } from 'vitest';
import { createGatewayJob } from '../../../test/support/large-job';
import { createReferenceJob, createReferenceJobAt } from '../../../test/support/reference-job';
import { renderHtml, renderText, REPORT_OPTIONS } from '../../../test/support/report-text';
import {
  createAirReading,
  createJobRecords,
  createRow,
  createUnit,
  createUnitPlacement,
  MOISTURE_POINT_ID,
  START_TIME,
} from '../../../test/support/rows';

const addHoursToStart = (hours: number) => addHours(START_TIME, hours);

describe('the summary', () => {
  const later = { now: '2026-10-20T15:00:00.000Z' };

  it("ends a closed job's period with its last work", () => {
    expect(renderText(createReferenceJob(), later)).toContain(
      'Oct 5 to Oct 8, 2026 · Central Daylight Time',
    );
  });

  it('totals points, days on site and equipment days', () => {
    expect(renderText(createReferenceJob(), later)).toContain(
      'Points at dry goal 12 of 12, 2 removed Days on site 4 of 4 Dehumidifier days 5 Air mover days 24',
    );
  });

  it('counts remote days apart from days on site', () => {
    expect(renderText(createGatewayJob(30), later)).toContain('Days on site 4 of 5, 1 remote');
  });

  it('names both zones when the clocks changed during the job', () => {
    expect(renderText(createJobRecords(), { now: '2026-11-02T15:00:00.000Z' })).toContain(
      'Central Daylight Time, then Central Standard Time',
    );
  });

  it('says when the job is not fully pulled', () => {
    expect(renderText(createJobRecords(), { isFullyPulled: false })).toContain(
      'This report may be incomplete.',
    );
  });

  it('says what an empty job lacks', () => {
    expect(renderText(createJobRecords())).toMatch(
      /No drying equipment has been placed.*No readings have been taken.*No visits have been recorded/,
    );
  });

  it('holds no dry-date estimate and no claim of certification', () => {
    expect(renderText(createReferenceJobAt(REPORT_OPTIONS.now))).not.toMatch(
      /estimated|certif|complian/i,
    );
  });

  it('has no image without a logo', () => {
    expect(renderHtml(createJobRecords())).not.toContain('<img');
  });
});

describe('contact details', () => {
  const CONTACTS = [
    'Pat Lee',
    '402-555-0142',
    'Kim Rao',
    '402-555-0100',
    'office@example.com',
    '9400 J Street',
  ];
  const [customer_name, customer_phone, adjuster_name, phone, email, address] = CONTACTS;
  const records = createJobRecords({
    company: createRow('companies', { phone, email, address }),
    job: createRow('jobs', { customer_name, customer_phone, adjuster_name }),
  });

  it("are in the company's report", () => {
    const html = renderHtml(records);

    expect(CONTACTS.filter((text) => !html.includes(text))).toEqual([]);
  });

  it('are absent from the public page', () => {
    const html = renderHtml(records, { audience: 'public' });

    expect(CONTACTS.filter((text) => html.includes(text))).toEqual([]);
  });
});

describe("users' text", () => {
  it('stays text in every field', () => {
    const markup = '"><script>';
    const records = createReferenceJob();
    const fields = [
      'name',
      'notes',
      'label',
      'material',
      'serial',
      'meter',
      'location',
      'address',
      'line_code',
      'claim_number',
      'correction_reason',
      'removal_note',
      'close_note',
    ];
    for (const row of Object.values(records).flat()) {
      for (const field of fields) if (field in row) row[field] = markup;
    }

    expect(renderHtml(records)).not.toContain('<script');
  });
});

describe('readings', () => {
  it('say that GPP assumes sea-level pressure', () => {
    expect(renderText(createJobRecords({ readings: [createAirReading()] }))).toContain(
      'at standard sea-level pressure',
    );
  });

  it('state their source, meter and author', () => {
    const readings = [createAirReading({ meter: 'Hygrometer 2' })];

    expect(renderText(createJobRecords({ readings }))).toContain(
      'Source: Manual, Hygrometer 2, by Dana Ortiz.',
    );
  });

  it('are marked when their source differs from the rest of the table', () => {
    const readings = [
      createAirReading(),
      createAirReading({ taken_at: addHoursToStart(1) }),
      createAirReading({ taken_at: addHoursToStart(2), source: 'ble', meter: 'TG-5520' }),
    ];

    expect(renderText(createJobRecords({ readings }))).toMatch(
      /Oct 5, 5:00 PM\[a\] .* Source unless marked: Manual, by Dana Ortiz. \[a\] Bluetooth, TG-5520, by Dana Ortiz./,
    );
  });

  it("print a point's last gateway reading of each local day", () => {
    const readings = [0, 8, 10, 11].map((hours) =>
      createAirReading({ source: 'gateway', taken_at: addHoursToStart(hours), temp_f: 70 + hours }),
    );

    const text = renderText(createJobRecords({ readings }));

    expect(text.match(/Oct \d, [\d:]+ .M \d+/g)).toEqual([
      'Oct 5, 11:00 PM 78',
      'Oct 6, 2:00 AM 81',
    ]);
  });

  it('footnote each of several corrections in order', () => {
    const original = createAirReading({ temp_f: 87 });
    const first = createAirReading({
      temp_f: 78,
      supersedes_id: original.id,
      correction_reason: 'Typo',
    });
    const second = createAirReading({
      temp_f: 78,
      rh: 44,
      supersedes_id: first.id,
      created_at: addHoursToStart(1),
    });

    expect(renderText(createJobRecords({ readings: [original, first, second] }))).toContain(
      'Corrected from 87 °F by Dana Ortiz on Oct 5, 3:00 PM: Typo. Corrected from 40 % RH by Dana Ortiz on Oct 5, 4:00 PM.',
    );
  });

  it('show a voided air reading only in its footnote', () => {
    const original = createAirReading();
    const voiding = createAirReading({
      supersedes_id: original.id,
      voided: true,
      correction_reason: 'Wrong room',
    });

    expect(renderText(createJobRecords({ readings: [original, voiding] }))).toMatch(
      /Oct 5, 3:00 PM\[a\] Voided Source.*\[a\] Reading of 80 °F, 40 % RH voided by Dana Ortiz on Oct 5, 3:00 PM: Wrong room./,
    );
  });

  it('show a voided moisture reading only in its footnote', () => {
    const original = createRow('moisture_readings');
    const records = createJobRecords({
      moisture_points: [createRow('moisture_points', { id: MOISTURE_POINT_ID })],
      moisture_readings: [
        original,
        createRow('moisture_readings', { supersedes_id: original.id, voided: true }),
      ],
    });

    expect(renderText(records)).toMatch(/Drywall – – Voided \[a\].*\[a\] Reading of 40 voided/);
  });

  it("give a moisture sensor's gateway readings one column per day", () => {
    const records = createJobRecords({
      moisture_points: [createRow('moisture_points', { id: MOISTURE_POINT_ID })],
      moisture_readings: [0, 1, 24].map((hours) =>
        createRow('moisture_readings', {
          source: 'gateway',
          taken_at: addHoursToStart(hours),
          value: 40 - hours,
        }),
      ),
    });

    expect(renderText(records)).toContain(
      'Oct 5 Remote Oct 6 Remote 1 · North wall, Drywall – – 39 16 ',
    );
  });

  it('chart the point that was furthest from its goal before the last visit', () => {
    expect(renderText(createReferenceJob())).toContain('Moisture at point 7 · North wall');
  });

  it('print outside air on a job without chambers', () => {
    const readings = [createAirReading({ point: 'outside', chamber_id: null })];

    expect(renderText(createJobRecords({ chambers: [], readings }))).toContain(
      'Property, outside air',
    );
  });

  it('keep a removed point, with the time of its removal', () => {
    expect(renderText(createReferenceJob())).toMatch(
      /8 · West wall, Drywall\[a\] 9 13 88 86 Removed .*\[a\] Material removed on Oct 7, 9:00 AM./,
    );
  });
});

describe('equipment', () => {
  const unit = createUnit({ capacity_ppd: 80 });

  it('footnotes an edit of the times with its author and reason', () => {
    const placement = createUnitPlacement(unit, { removed_at: addHoursToStart(20) });
    const edit = createRow('placement_edits', {
      placement_id: placement.id,
      previous_placed_at: START_TIME,
      placed_at: START_TIME,
      previous_removed_at: addHoursToStart(30),
      removed_at: placement.removed_at,
      created_at: addHoursToStart(31),
      reason: 'Entered late',
    });

    expect(
      renderText(
        createJobRecords({ equipment: [unit], placements: [placement], placement_edits: [edit] }),
      ),
    ).toContain(
      'Changed pickup from Oct 6, 9:00 PM to Oct 6, 11:00 AM by Dana Ortiz on Oct 6, 10:00 PM: Entered late.',
    );
  });

  it('says when a placement ended because the unit went elsewhere', () => {
    const placements = [createUnitPlacement(unit, { effective_removed_at: addHoursToStart(20) })];

    expect(renderText(createJobRecords({ equipment: [unit], placements }))).toContain(
      'No pickup was entered. Counted until the unit was placed elsewhere.',
    );
  });

  it('says until when units on site are counted', () => {
    expect(renderText(createReferenceJobAt(REPORT_OPTIONS.now))).toContain(
      'Units still on site are counted until Oct 7, 10:20 AM.',
    );
  });

  it('numbers untracked units', () => {
    const placements = [1, 2].map(() =>
      createRow('placements', { untracked_unit_id: randomUUID() }),
    );

    expect(renderText(createJobRecords({ placements })).match(/Untracked air mover \d/g)).toEqual([
      'Untracked air mover 1',
      'Untracked air mover 2',
    ]);
  });

  it('lists each period of placed equipment under the recommendation', () => {
    expect(renderText(createReferenceJob(), { now: '2026-10-20T15:00:00.000Z' })).toContain(
      'Basement Recommended (S500 worksheet) 76.8 pints/day 5 to 6 ' +
        'Placed Oct 5, 3:00 PM to Oct 7, 9:45 AM 130 pints/day, 1 unit 4 ' +
        'Placed Oct 7, 9:45 AM to Oct 8, 10:00 AM 130 pints/day, 1 unit 6',
    );
  });

  it('leaves out the steps of setting up units one after another', () => {
    const placements = [0, 0.1, 0.2].map((hours) =>
      createRow('placements', { placed_at: addHoursToStart(hours) }),
    );

    expect(renderText(createJobRecords({ rooms: [createRow('rooms')], placements }))).toContain(
      '19.2 pints/day 3 Placed since Oct 5, 3:12 PM None 3 Recommendations',
    );
  });

  it("prints both methods' figures in class 4", () => {
    const records = createJobRecords({
      job: createRow('jobs', { loss_class: 4 }),
      rooms: [createRow('rooms')],
    });

    expect(renderText(records)).toContain(
      'Specialty drying required Recommended (Quick estimate) 19.2 pints/day 3 S500 worksheet 24 pints/day',
    );
  });
});
