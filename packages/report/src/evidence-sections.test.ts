import { describe, expect, it } from 'vitest';
import { createReferenceJob, findRow } from '../../../test/support/reference-job';
import { renderHtml, renderText } from '../../../test/support/report-text';
import { createJobRecords, createRow, START_TIME } from '../../../test/support/rows';

describe('moisture maps', () => {
  function createMappedJob() {
    const records = createReferenceJob();
    Object.assign(findRow(records.moisture_points, 'point_number', 8), { x_ft: 0, y_ft: 10 });
    return records;
  }

  it("give each point's state on the room's first and last day", () => {
    expect(renderText(createMappedJob())).toMatch(
      /Rec room · Mon, Oct 5 .* Drying 7, 8, 9, 10, 11, 12, 13, 14 .* Rec room · Thu, Oct 8 .* Dry 7, 10, 11, 12, 13, 14 Removed 8, 9/,
    );
  });

  it('draw a point at its position', () => {
    expect(renderHtml(createMappedJob())).toContain('<circle cx="82.4" cy="120"');
  });

  it('are left out when nothing was drawn', () => {
    expect(renderText(createReferenceJob())).not.toContain('Moisture maps');
  });
});

describe('the work log', () => {
  function createLoggedJob(...entries) {
    const visit = createRow('visits', { minutes_on_site: 90, notes: 'Hose came off.' });
    const work_entries = entries.map((entry) =>
      createRow('work_entries', { ...entry, visit_id: visit.id }),
    );
    return createJobRecords({ visits: [visit], work_entries });
  }

  it("prints a visit's time on site, reasons and notes", () => {
    const reason = { action: 'missed_day', explained_date: '2026-10-04', note: 'No access' };

    expect(renderText(createLoggedJob(reason))).toContain(
      'Oct 5, 3:00 PM · Dana Ortiz Time on site 1 h 30 min Missed day Sun, Oct 4 · No access Notes Hose came off.',
    );
  });

  it('totals each task by unit', () => {
    const records = createLoggedJob(
      { action: 'tear_out', quantity: 100, unit: 'ft2' },
      { action: 'tear_out', quantity: 18, unit: 'linear_ft' },
      { action: 'tear_out', quantity: 20.5, unit: 'ft2' },
    );

    expect(renderText(records)).toContain('Totals: Tear-out 120.5 ft² · Tear-out 18 linear ft.');
  });

  it('keeps a note as text', () => {
    expect(renderHtml(createLoggedJob({ action: 'other', note: '<script>' }))).not.toContain(
      '<script',
    );
  });
});

describe('signatures', () => {
  const records = createJobRecords({
    company: createRow('companies', { authorization_wording: 'Later wording.' }),
    signatures: [
      createRow('signatures', {
        kind: 'authorization',
        wording: 'Signed wording.',
        signer_name: 'Pat Miller',
        signed_at: START_TIME,
        path: 'M1,2 30,40Z',
      }),
    ],
  });

  it('print the wording as it was signed', () => {
    expect(renderText(records)).toContain(
      'Work authorization Signed wording. Pat Miller Oct 5, 2026, 3:00 PM',
    );
  });

  it('are not on the public page', () => {
    expect(renderHtml(records, { audience: 'public' })).not.toMatch(/Pat Miller|M1,2 30,40Z/);
  });
});
