import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createGatewayJob } from '../../../test/support/large-job';
import { createReferenceJob, REFERENCE_JOB } from '../../../test/support/reference-job';
import { createAirReading, createJobRecords, createRow } from '../../../test/support/rows';
import { toCsv } from './csv';
import { createEquipmentDaysCsv, createReadingsCsv } from './csv-export';
import { buildDryingLog } from './drying-log';

function exportRows(createCsv, records) {
  const options = {
    now: '2026-10-09T20:00:00.000Z',
    audience: 'company',
    isFullyPulled: true,
  } as const;
  const csv = createCsv(buildDryingLog(records, options));
  return Papa.parse<Record<string, unknown>>(csv, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
}

describe('toCsv', () => {
  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '  =1', '=1\n+1'])(
    'keeps %j as text',
    (text) => {
      expect(toCsv([[text]])).toBe(`\uFEFF"'${text}"\r\n`);
    },
  );

  it('keeps a negative number a number', () => {
    expect(toCsv([[-4.5, null, 0]])).toBe('\uFEFF-4.5,,0\r\n');
  });

  it('quotes separators, quotes and line breaks', () => {
    expect(toCsv([['a,b', '12" wall', 'a\nb']])).toBe('\uFEFF"a,b","12"" wall","a\nb"\r\n');
  });
});

describe('createReadingsCsv', () => {
  const referenceRows = exportRows(createReadingsCsv, createReferenceJob());
  const formatLocalTime = (time: string) => time.slice(0, 16).replace('T', ' ');

  it("holds the reference job's air readings with their expected values", () => {
    const expectedRows = REFERENCE_JOB.visits.flatMap(({ visited_at, readings }) =>
      readings.map(({ chamber, serial, temp_f, rh, expected }) =>
        expect.objectContaining({
          Time: formatLocalTime(visited_at),
          Chamber: chamber,
          Unit: serial,
          'Temperature (°F)': temp_f,
          'RH (%)': rh,
          GPP: expected.gpp,
          'Dew point (°F)': expected.dew_point_f,
          'Grain depression': expected.grain_depression ?? null,
        }),
      ),
    );

    const airRows = referenceRows.filter((row) => row.Type === 'Air');
    expect(airRows).toEqual(expect.arrayContaining(expectedRows));
    expect(airRows).toHaveLength(28);
  });

  it("holds the reference job's moisture readings with their goals", () => {
    const { visits, moisture_points: points, dry_standards: standards } = REFERENCE_JOB;
    const expectedRows = visits.flatMap(({ visited_at, moisture_readings }) =>
      moisture_readings.map(({ point_number, value }) =>
        expect.objectContaining({
          Time: formatLocalTime(visited_at),
          'Point number': point_number,
          Moisture: value,
          'Dry goal': standards.find(
            ({ material }) => material === points[point_number - 1].material,
          ).dry_goal,
        }),
      ),
    );

    expect(referenceRows.filter((row) => row.Type === 'Moisture')).toEqual(
      expect.arrayContaining(expectedRows),
    );
  });

  it('gives a corrected reading one row, which names the original', () => {
    expect(referenceRows.filter((row) => row.Status === 'Corrected')).toMatchObject([
      {
        'Temperature (°F)': 78,
        Correction: 'Corrected from 87 °F by Dana Ortiz on Oct 6, 9:40 AM: Digits transposed.',
      },
    ]);
  });

  it('leaves the values of a voided reading empty', () => {
    const original = createAirReading();
    const voiding = createAirReading({ supersedes_id: original.id, voided: true });

    const rows = exportRows(createReadingsCsv, createJobRecords({ readings: [original, voiding] }));

    expect(rows).toMatchObject([{ Status: 'Voided', GPP: null, 'Temperature (°F)': null }]);
  });

  it('keeps a negative temperature a number', () => {
    const records = createJobRecords({ readings: [createAirReading({ temp_f: -12.5 })] });

    expect(exportRows(createReadingsCsv, records)[0]['Temperature (°F)']).toBe(-12.5);
  });

  it('holds every gateway reading', () => {
    const rows = exportRows(createReadingsCsv, createGatewayJob(300));

    expect(rows.filter((row) => row.Source === 'Gateway')).toHaveLength(300);
  });
});

describe('createEquipmentDaysCsv', () => {
  it.each(['periods_24h', 'periods_24h_rounded_up', 'calendar_days'] as const)(
    "holds the reference job's expected hours and days under %s",
    (rule) => {
      const records = createReferenceJob();
      records.job.billing_rule = rule;

      expect(exportRows(createEquipmentDaysCsv, records)).toMatchObject(
        REFERENCE_JOB.expected.equipment_days.map((unit) => ({
          Unit: unit.serial,
          Hours: unit.hours,
          'Billed days': unit[rule],
        })),
      );
    },
  );

  it('lists a sensor without billed days', () => {
    const placements = [createRow('placements', { equipment_type: 'tag_sensor' })];

    expect(exportRows(createEquipmentDaysCsv, createJobRecords({ placements }))).toMatchObject([
      { Item: 'Tag sensor', Hours: 96, 'Billed days': null },
    ]);
  });
});
