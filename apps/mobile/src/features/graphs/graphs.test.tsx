import { fireEvent, screen } from '@testing-library/react-native';
import { getJobAsOf } from '../../../../../dev/demo/job-description';
import { REFERENCE_EQUIPMENT, REFERENCE_JOB } from '../../../../../dev/demo/reference-job';
import { seedEquipment, seedJob } from '../../../../../dev/demo/seed';
import { FAKE_VIEWS } from '../../../../../test/support/fake-views';
import { press } from '../../../../../test/support/interactions';
import { createCompany, createPhone } from '../../../../../test/support/render-app';
import NativeChart from '../../platform/native/views/chart';

const BEFORE_FIRST_VISIT = '2026-10-05T14:00:00-05:00';
const AFTER_FIRST_VISIT = '2026-10-05T16:00:00-05:00';
const AFTER_THIRD_VISIT = '2026-10-07T10:00:00-05:00';
const CHART_WIDTH = 320;

async function openGraphs(asOf = AFTER_THIRD_VISIT, views = FAKE_VIEWS) {
  const admin = await createCompany();
  await seedEquipment(admin, REFERENCE_EQUIPMENT);
  const job = await seedJob(admin, getJobAsOf(REFERENCE_JOB, asOf));
  await createPhone({ views }).launch({ user: admin, path: `/jobs/${job.id}?tab=graphs` });
}

/** Jest has no layout pass, and a chart is drawn once it has a width. */
async function layOutChart(label: RegExp) {
  const chart = await screen.findByLabelText(label);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  return chart;
}

function listChartedPointNumbers() {
  return screen
    .getAllByLabelText(/^Point \d+ chart/)
    .map((chart) => Number(/\d+/.exec(chart.props['aria-label'])[0]));
}

it('opens on the chamber that is still wet, with its GPP and its change', async () => {
  await openGraphs();

  expect(await screen.findByText('Basement, affected air')).toBeOnTheScreen();
  expect(screen.getByText('60.3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Down 25.1 since Mon')).toBeOnTheScreen();
});

it('draws the corrected temperature at the time of its visit', async () => {
  await openGraphs();

  await press('Temp');
  await layOutChart(/^Temp chart/);

  const affectedSeries = screen.getByTestId('chart').props.option.series.at(-1);
  expect(affectedSeries.data).toEqual([
    [Date.parse('2026-10-05T15:00:00-05:00'), 70],
    [Date.parse('2026-10-06T09:10:00-05:00'), 78],
    [Date.parse('2026-10-07T09:30:00-05:00'), 83],
  ]);
});

it('filters by chamber', async () => {
  await openGraphs();

  await press('Main floor');

  expect(screen.getByLabelText(/^GPP chart. Affected 91.2 to 48.1/)).toBeOnTheScreen();
  expect(listChartedPointNumbers()).toEqual([1, 2, 3, 4]);
});

it('shows the readings of the visit nearest to a tap', async () => {
  await openGraphs();
  const chart = await layOutChart(/^GPP chart/);

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: CHART_WIDTH / 2 } });

  expect(chart).toHaveTextContent('Oct 6, 9:10 AMAffected74.3Outlet50.9Unaffected51.7Outside52.6');
});

it('hides the readings when the touch becomes a scroll', async () => {
  await openGraphs();
  const chart = await layOutChart(/^GPP chart/);
  fireEvent(chart, 'responderMove', { nativeEvent: { locationX: CHART_WIDTH / 2 } });
  await screen.findByText('Oct 6, 9:10 AM');

  fireEvent(chart, 'responderTerminate');

  expect(screen.queryByText('Oct 6, 9:10 AM')).toBeNull();
});

it('charts the wet points first and the rest on request', async () => {
  await openGraphs();
  await screen.findByText('Moisture points');
  expect(listChartedPointNumbers()).toEqual([7, 11, 12, 13]);

  await press('Show more points (4 left)');

  expect(listChartedPointNumbers()).toEqual([7, 11, 12, 13, 10, 14, 8, 9]);
});

it('labels the dry date of each wet point as an estimate', async () => {
  await openGraphs();
  await screen.findByText('Moisture points');

  expect(screen.getAllByText(/^Estimated dry (Thu|today)$/)).toHaveLength(4);
});

it("draws a point's days and dry goal with the phone's chart view", async () => {
  await openGraphs(AFTER_THIRD_VISIT, { ...FAKE_VIEWS, Chart: NativeChart });

  const chart = await layOutChart(/^Point 11 chart/);

  const labels = chart.findAllByType('RNSVGTSpan').map(({ props }) => props.content);
  expect(labels).toEqual(expect.arrayContaining(['Mon', 'Thu', 'Dry goal 14']));
});

it('explains a graph of one reading', async () => {
  await openGraphs(AFTER_FIRST_VISIT);

  expect((await screen.findAllByText(/^One reading so far/))[0]).toBeOnTheScreen();
});

it('says how to get graphs before the first reading', async () => {
  await openGraphs(BEFORE_FIRST_VISIT);

  expect(await screen.findByText('No readings to graph')).toBeOnTheScreen();
});
