/** The reference job on the public page and in the PDF, both rendered by Chromium. */
import { buildDryingLog } from '@drying/report/drying-log';
import { renderReport } from '@drying/report/render-report';
import axe from 'axe-core';
import { afterAll, describe, expect, it } from 'vitest';
import { uploadDemoLogo } from '../../dev/demo/demo-logo';
import { REFERENCE_EQUIPMENT, REFERENCE_JOB as DESCRIPTION } from '../../dev/demo/reference-job';
import { seedEquipment, seedJob } from '../../dev/demo/seed';
import { launchChromium } from '../../dev/screenshots/chromium';
import { registerCompany } from '../support/api-client';
import { saveJob } from '../support/job-operations';
import { createLargeJob } from '../support/large-job';
import { readPdfPages } from '../support/pdf-text';
import { createReferenceJob, REFERENCE_JOB } from '../support/reference-job';
import { startTestServer } from '../support/test-server';

const NOW = '2026-10-27T15:00:00.000Z';
const VISIT_TIMES = ['Oct 5, 3:00 PM', 'Oct 6, 9:10 AM', 'Oct 7, 9:30 AM', 'Oct 8, 10:00 AM'];
const POINT_TITLES = {
  affected: 'affected air',
  unaffected: 'unaffected air',
  hvac: 'HVAC air',
  outside: 'outside air',
  outlet: 'outlet of',
};
const MARKUP = '</style></title><script>document.title="run"</script><img src=x> & "more"';

const server = await startTestServer();
const browser = await launchChromium();
afterAll(() => Promise.all([browser.close(), server.close()]));

server.clock.set(NOW);
const admin = await registerCompany(server);
await uploadDemoLogo(server.url, admin.token);
await seedEquipment(admin, REFERENCE_EQUIPMENT);
const referenceUrl = await shareJob((await seedJob(admin, DESCRIPTION)).id);

async function shareJob(jobId: string) {
  const { body } = await admin.request<{ url: string }>('POST', `/jobs/${jobId}/share`);
  return server.url + new URL(body.url).pathname;
}

async function openPage(url: string, options = {}) {
  const page = await browser.newPage({ timezoneId: 'Asia/Tokyo', ...options });
  await page.goto(url);
  return page;
}

async function openDocument(records) {
  const log = buildDryingLog(records, { now: NOW, audience: 'company', isFullyPulled: true });
  const page = await browser.newPage();
  await page.setContent(renderReport(log, { logo: null, photos: new Map() }));
  return page;
}

async function printPages(page) {
  return readPdfPages(await page.pdf({ preferCSSPageSize: true }));
}

/** Each row that the reference job's `expected` values call for, with the title that it is under. */
function listExpectedRows() {
  const { visits, expected, moisture_points: points, dry_standards: standards } = REFERENCE_JOB;
  const airRows = visits.flatMap(({ readings }, index) =>
    readings.map(({ chamber, point, serial, temp_f, rh, expected: values }) => ({
      title: `${chamber ?? 'Basement'}, ${POINT_TITLES[point]} ${serial ?? ''}`.trim(),
      cells: [
        VISIT_TIMES[index],
        temp_f,
        rh,
        ...Object.values(values).map((value) => value.toFixed(1)),
      ],
    })),
  );
  const visitRows = visits.map(({ expected: values }, index) => ({
    title: 'On-site visits',
    cells: [
      VISIT_TIMES[index],
      values.day_number,
      `${values.dry_point_count} of ${values.point_count}`,
      values.stalled_point_numbers.join(', ') || 'None',
    ],
  }));
  const moistureRows = points.map(({ point_number, room, label, material }) => {
    const standard = standards.find((candidate) => candidate.material === material);
    const scale = standard.moisture_scale === 'relative' ? ' (relative)' : '';
    const values = visits
      .flatMap((visit) => visit.moisture_readings)
      .filter((reading) => reading.point_number === point_number)
      .map((reading) => reading.value);
    return {
      title: `${room === 'Rec room' ? 'Basement' : 'Main floor'}, moisture points`,
      cells: [
        `${point_number} · ${label}, ${material}${scale}`,
        standard.value,
        standard.dry_goal,
        ...values,
      ],
    };
  });
  const unitRows = expected.equipment_days.map(({ serial, hours, periods_24h }) => {
    const { chamber, removed_at } = REFERENCE_JOB.placements.find((row) => row.serial === serial);
    const pickup = removed_at.startsWith('2026-10-07') ? 'Oct 7, 9:45 AM' : VISIT_TIMES[3];
    return {
      title: 'Equipment by unit',
      cells: [serial, chamber, VISIT_TIMES[0], pickup, hours.toFixed(2), periods_24h],
    };
  });
  const sizingRows = expected.recommendations.flatMap((values) => [
    {
      title: 'Recommended and placed equipment',
      cells: [
        values.chamber,
        'Recommended (S500 worksheet)',
        `${values.pints_per_day} pints/day`,
        [...new Set(values.worksheet_air_mover_range)].join(' to '),
      ],
    },
    { title: 'Chambers and rooms', cells: [`${values.volume_ft3.toLocaleString('en-US')} ft³`] },
  ]);
  const billingRows = [
    ['Dehumidifier, 70 to 109 pints', 'DHM>', 1, '42.75', 2],
    ['Dehumidifier, 110 to 159 pints', 'DHM>>', 1, '67.00', 3],
    ['Air mover, 6 × 3 days + 3 × 2 days', 'DRY', 9, '530.25', 24],
  ].map((cells) => ({ title: 'Equipment', cells }));

  return [
    ...airRows,
    ...visitRows,
    ...moistureRows,
    ...unitRows,
    ...sizingRows,
    ...billingRows,
  ].map(({ title, cells }) => ({ title, text: cells.join(' ') }));
}

/** Maps each table's title, or its section's, to its cells' text without footnote markers. */
function readTables(page): Promise<Record<string, string>> {
  return page.evaluate(() => {
    const entries = [...document.querySelectorAll('table')].map((table) => {
      const heading = table.querySelector('h3') ?? table.closest('section').querySelector('h2');
      const body = table.tBodies[0].cloneNode(true) as HTMLElement;
      body.querySelectorAll('sup').forEach((marker) => marker.remove());
      const cells = [...body.querySelectorAll('th, td')].map((cell) => cell.textContent);
      return [heading.textContent, ` ${cells.join(' ')} `];
    });
    return Object.fromEntries(entries);
  });
}

async function listViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

describe('the public page', () => {
  it('shows every expected value of the reference job to a viewer in another time zone', async () => {
    const tables = await readTables(await openPage(referenceUrl));

    const missingRows = listExpectedRows().filter(
      ({ title, text }) => !tables[title]?.includes(` ${text} `),
    );
    expect(missingRows).toEqual([]);
  });

  it('shows its charts and logo without JavaScript', async () => {
    const page = await openPage(referenceUrl, { javaScriptEnabled: false });

    expect(await page.getByRole('img', { name: /^Line chart/ }).count()).toBe(8);
    expect((await page.locator('.company img').boundingBox()).width).toBeGreaterThan(40);
  });

  it('loads nothing that its content security policy refuses', async () => {
    const page = await browser.newPage();
    const errors = [];
    page.on('console', (message) => errors.push(message.text()));

    await page.goto(referenceUrl);
    await page.evaluate('document.fonts.ready');

    expect(errors.filter((text) => text.includes('Content Security Policy'))).toEqual([]);
  });

  it.each([360, 1280])('passes axe at %i px', async (width) => {
    const page = await openPage(referenceUrl, { viewport: { width, height: 800 } });

    expect(await listViolations(page)).toEqual([]);
  });

  it('fits the reference job across 360 px without scrolling sideways', async () => {
    const page = await openPage(referenceUrl, { viewport: { width: 360, height: 640 } });

    const overflowingElements = await page
      .locator('html, .scroller')
      .evaluateAll((elements) =>
        elements
          .filter((element) => element.scrollWidth > element.clientWidth)
          .map((element) => element.textContent.slice(0, 40)),
      );
    expect(overflowingElements).toEqual([]);
  });

  it('keeps markup in a job name as text', async () => {
    const { job_id } = await saveJob(admin, { name: MARKUP });

    const page = await openPage(await shareJob(job_id));

    expect(await page.title()).toBe(`Drying report: ${MARKUP}`);
    expect(await page.locator('dd').first().innerText()).toBe(MARKUP);
    expect(await page.locator('script, img[src=x]').count()).toBe(0);
  });

  it('passes axe for an unknown link', async () => {
    const page = await openPage(`${server.url}/drying-logs/0123abcd`);

    expect(await page.getByRole('heading').innerText()).toBe('Link not found');
    expect(await listViolations(page)).toEqual([]);
  });
});

describe('the PDF', () => {
  it('holds every expected value of the reference job', async () => {
    const pages = await printPages(await openDocument(createReferenceJob()));

    const text = ` ${pages.flat().join(' ')} `;
    expect(listExpectedRows().filter((row) => !text.includes(` ${row.text} `))).toEqual([]);
  });

  it('footnotes the corrected reading with its original, author and time', async () => {
    const pages = await printPages(await openDocument(createReferenceJob()));

    expect(pages.flat().join(' ')).toContain(
      'Corrected from 87 °F by Dana Ortiz on Oct 6, 9:40 AM:',
    );
  });

  it('prints markup in a claim number as text in the page footer', async () => {
    const records = createReferenceJob();
    records.job.claim_number = '"}</style>\\26';

    const [firstPage] = await printPages(await openDocument(records));

    expect(firstPage.join(' ')).toContain('Acme Dry · Claim "}</style>\\26');
  });
});

describe('the PDF of a 21-day job with 120 points', async () => {
  const page = await openDocument(createLargeJob());
  const headings = new Set(await page.locator('h2, h3, .group').allTextContents());
  const pages = (await printPages(page)).map((lines) =>
    lines.filter((line) => !/Acme Dry · |Page \d+ of/.test(line)),
  );

  it('starts every page with a heading or a repeated header', () => {
    const firstLines = pages.slice(1).map((lines) => lines[0]);

    const isHeader = (line) =>
      /^(Unit|Room|Chamber) /.test(line) ||
      [...headings].some((heading) => line.startsWith(heading) || heading.startsWith(line));
    expect(firstLines.filter((line) => !isHeader(line))).toEqual([]);
  });

  it('ends no page with a heading', () => {
    expect(pages.map((lines) => lines.at(-1)).filter((line) => headings.has(line))).toEqual([]);
  });

  it('fits every table across the page', async () => {
    const printableWidthPx = Math.floor(((612 - 2 * 40) * 96) / 72);
    await page.setViewportSize({ width: printableWidthPx, height: 900 });
    await page.emulateMedia({ media: 'print' });

    const clippedTables = await page
      .locator('table')
      .evaluateAll((tables) =>
        tables
          .filter((table) => table.offsetWidth > table.parentElement.offsetWidth)
          .map((table) => table.textContent.slice(0, 40)),
      );
    expect(clippedTables).toEqual([]);
  });
});
