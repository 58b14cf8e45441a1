import { act, fireEvent, screen } from '@testing-library/react-native';
import { getJobAsOf } from '../../../../../dev/demo/job-description';
import { REFERENCE_EQUIPMENT, REFERENCE_JOB } from '../../../../../dev/demo/reference-job';
import { seedEquipment, seedJob } from '../../../../../dev/demo/seed';
import { SimulatedTagSensor } from '../../../../../dev/equipment/simulated-sensors';
import { createDelete, createUpsert, TEST_PASSWORD } from '../../../../../test/support/api-client';
import { fill, goBack, navigate, pickDate, press } from '../../../../../test/support/interactions';
import { saveRow } from '../../../../../test/support/job-operations';
import { pressKey, typeDigits, typeValues } from '../../../../../test/support/keypad';
import { createCompany, createPhone, launchApp } from '../../../../../test/support/render-app';
import { server } from '../../../../../test/support/server-process';
import * as rowStatus from './row-status';

const DAY_2_VISIT = REFERENCE_JOB.visits[1];
const TAG = { serial: 'TG-1', type: 'tag_sensor', smart: true } as const;
const TAG_PLACEMENT = {
  serial: 'TG-1',
  chamber: 'Basement',
  point: 'affected',
  placed_at: '2026-10-05T20:00:00Z',
} as const;

/** The reference job on the morning of day 2, with no smart dehumidifier. */
async function seedDay2(extraPlacements = []) {
  const admin = await createCompany();
  await server.setTime(DAY_2_VISIT.visited_at);
  await seedEquipment(admin, [
    ...REFERENCE_EQUIPMENT.map((unit) => ({ ...unit, smart: false })),
    TAG,
  ]);
  const description = getJobAsOf(REFERENCE_JOB, '2026-10-06T12:00:00Z');
  const placements = [...description.placements, ...extraPlacements];
  const job = await seedJob(admin, { ...description, placements, corrections: [] });
  return { admin, job };
}

async function startVisit() {
  const { admin, job } = await seedDay2();
  const phone = await launchApp(admin, `/jobs/${job.id}`);
  await press('Start visit');
  await screen.findByText('Outside air');
  return { admin, job, phone };
}

async function startVisitBesideTag(
  units = [new SimulatedTagSensor('TG-1', { temp_f: 78, rh: 52 })],
) {
  const { admin, job } = await seedDay2([TAG_PLACEMENT]);
  const phone = createPhone();
  phone.bluetooth.units.push(...units);
  await phone.launch({ user: admin, path: `/jobs/${job.id}/visit` });
  await press('Basement');
  return { admin, job, phone };
}

async function saveAndPull({ admin, job, phone }) {
  await press('Save');
  await screen.findByText('Tap any reading to correct it.');
  await phone.sync();
  const { visits, readings, moisture_readings } = await admin.pull(job.id);
  const visit = visits.at(-1);
  const isInVisit = ({ visit_id }) => visit_id === visit.id;
  return {
    visit,
    readings: readings.filter(isInVisit),
    moistureReadings: moisture_readings.filter(isInVisit),
  };
}

describe('entering a visit', () => {
  it('takes the day-2 visit in digits, one Next per value and three other taps', async () => {
    const { admin, job } = await seedDay2();
    const phone = await launchApp(admin);
    const air = DAY_2_VISIT.readings.map(({ temp_f, rh }) => [temp_f, rh]);
    const moisture = DAY_2_VISIT.moisture_readings.map(({ value }) => value);

    await press('Maple Street washer overflow');
    await press('Start visit');
    await typeValues(...air.slice(0, 5).flat(), ...moisture.slice(0, 6), ...air.slice(5, 7).flat());
    await pressKey('Skip');
    await typeValues(...air[7], ...moisture.slice(6, -1));
    await typeDigits(moisture.at(-1));
    await pressKey('Save visit');

    await screen.findByText('Tap any reading to correct it.');
    await phone.sync();
    const { readings, moisture_readings } = await admin.pull(job.id);
    expect(readings.slice(-8).map(({ temp_f, rh }) => [temp_f, rh])).toEqual(air);
    expect(moisture_readings.slice(-14).map(({ value }) => value)).toEqual(moisture);
  });

  it('shows GPP and dew point while typing', async () => {
    await startVisit();

    await typeValues(59);
    await typeDigits(71);

    expect(screen.getByText(/^52\.6 GPP · dew\s49\.6°$/)).toBeOnTheScreen();
  });

  it('renders only the focused row for a key press', async () => {
    await startVisit();
    await press('Basement');
    await typeDigits(7);
    const getRowStatus = jest.spyOn(rowStatus, 'getRowStatus');

    await typeDigits(8);

    expect(getRowStatus.mock.calls.map(([row]) => row.title)).toEqual(['Affected air']);
    getRowStatus.mockRestore();
  });

  it('stays on a humidity above 100 and says the range', async () => {
    await startVisit();

    await typeValues(59, 171);

    expect(screen.getByText('Enter a humidity from 0 to 100')).toBeOnTheScreen();
  });

  it('returns to a half-entered row on Save', async () => {
    await startVisit();
    await typeValues(59);
    await press('Basement');

    await press('Save');

    expect(await screen.findByLabelText('Outside air humidity')).toBeSelected();
  });

  it('hints at an implausible jump without stopping', async () => {
    await startVisit();
    await press('Basement');

    await typeValues(97);

    expect(screen.getByText('Last was 70 °F. Check this value.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Affected air humidity')).toBeSelected();
  });

  it('saves a temperature below zero with its decimal', async () => {
    const context = await startVisit();

    await typeValues('-4.5', 80);

    expect((await saveAndPull(context)).readings).toMatchObject([
      { point: 'outside', temp_f: -4.5 },
    ]);
  });

  it('saves a surface temperature with the affected air', async () => {
    const context = await startVisit();
    await press('Basement');
    await typeValues(78, 52);

    await press('Coldest surface temperature');
    await typeDigits(62);

    expect((await saveAndPull(context)).readings).toMatchObject([
      { point: 'affected', surface_temp_f: 62 },
    ]);
  });

  it('saves the edited time and the meter', async () => {
    const context = await startVisit();
    await typeValues(59, 71);

    await press(/^Visit · /);
    await press(/^Visit time/);
    await pickDate('2026-10-06T13:00:00Z');
    await fill('Meter', 'Hygro 2');
    await press('Done');

    expect(await saveAndPull(context)).toMatchObject({
      visit: { visited_at: '2026-10-06T13:00:00.000Z' },
      readings: [{ meter: 'Hygro 2' }],
    });
  });

  it('lists a second visit on the same day', async () => {
    const { job } = await startVisit();
    for (const isLast of [false, true]) {
      await typeValues(59, 71);
      await press('Save');
      await screen.findByText('Tap any reading to correct it.');
      await press('Done');
      if (!isLast) await press('Start visit');
    }

    await navigate(`/jobs/${job.id}?tab=visits`);

    expect(await screen.findAllByText(/ · 1 reading$/)).toHaveLength(2);
  });
});

describe('the draft', () => {
  it('survives a kill', async () => {
    const { job, phone } = await startVisit();
    await press('Basement');
    await typeValues(78, 52);

    await phone.launch({ path: `/jobs/${job.id}` });
    await press('Continue visit');

    expect(await screen.findByText(/^74\.3 GPP/)).toBeOnTheScreen();
  });

  it('is not kept when nothing was typed', async () => {
    const { job, phone } = await startVisit();
    await goBack();

    await phone.launch({ path: `/jobs/${job.id}/visit` });
    await goBack();
    await navigate(`/jobs/${job.id}`);

    expect(await screen.findByText('Start visit')).toBeOnTheScreen();
  });

  it('is discarded after a confirmation', async () => {
    const { phone } = await startVisit();
    await typeValues(59, 71);

    await press(/^Visit · /);
    await press('Discard this visit');
    await phone.answerDialog('Discard');

    expect(await screen.findByText('Start visit')).toBeOnTheScreen();
  });
});

describe('an interrupted visit', () => {
  it('asks before dating readings by a draft of the day before', async () => {
    const { job, phone } = await startVisit();
    await typeValues(59, 71);
    await server.advanceTime({ days: 1 });
    await phone.launch({ path: `/jobs/${job.id}/visit` });

    await press('Save');

    expect((await phone.answerDialog('Not yet')).title).toMatch(/^Date this visit Oct 6, /);
  });

  it('opens one screen for a double tap on Continue visit', async () => {
    await startVisit();
    await typeValues(59, 71);
    await goBack();
    const button = await screen.findByText('Continue visit');

    await act(async () => fireEvent.press(button));
    await act(async () => fireEvent.press(button));
    await screen.findByText('Outside air');
    await goBack();

    expect(await screen.findByText('Continue visit')).toBeOnTheScreen();
  });

  it('keeps its readings in Sync issues when an admin deletes the job', async () => {
    const { admin, job, phone } = await startVisit();
    await typeValues(59, 71);
    await admin.save(createDelete('jobs', job.id));
    await phone.sync();
    await screen.findByText(/^This job was deleted/);

    await press('Save');
    await press('Review');
    await press('See values');

    expect(await screen.findByText('59 °F · 71 %')).toBeOnTheScreen();
  });

  it('is saved to a job that a teammate closes meanwhile', async () => {
    const context = await startVisit();
    await typeValues(59, 71);
    const completed_at = DAY_2_VISIT.visited_at;
    await context.admin.save(createUpsert('jobs', { id: context.job.id, completed_at }));
    await context.phone.sync();

    expect((await saveAndPull(context)).readings).toMatchObject([{ temp_f: 59, rh: 71 }]);
  });

  it('continues after a 401 and a new sign-in', async () => {
    const { admin, job, phone } = await startVisit();
    await typeValues(59, 71);
    await server.advanceTime({ days: 91 });
    await phone.sync().catch(() => undefined);

    await fill('Email', admin.user.email);
    await fill('Password', TEST_PASSWORD);
    await press('Sign in');
    await screen.findByText('Maple Street washer overflow');
    await navigate(`/jobs/${job.id}/visit`);

    expect(await screen.findByText(/^52\.6 GPP/)).toBeOnTheScreen();
  });
});

describe('findings after a visit', () => {
  async function saveColdBasementBeforeVisitOf(chamberName) {
    const context = await startVisit();
    const { admin, job } = context;
    await press('Basement');
    await typeValues(61, 52);
    await server.advanceTime({ minutes: 10 });
    const visited_at = new Date(await server.now()).toISOString();
    const visit_id = await saveRow(admin, 'visits', { job_id: job.id, visited_at });
    const chamber_id = job.getChamberId(chamberName);
    await saveRow(admin, 'readings', { job_id: job.id, visit_id, chamber_id, point: 'hvac' });
    await context.phone.sync();
    await saveAndPull(context);
  }

  it("are shown although a teammate's visit of another chamber started later", async () => {
    await saveColdBasementBeforeVisitOf('Main floor');

    expect(screen.getByText(/^Affected air is 61 °F/)).toBeOnTheScreen();
  });

  it('are left out once the chamber was measured again', async () => {
    await saveColdBasementBeforeVisitOf('Basement');

    expect(screen.queryByText(/^Affected air is 61 °F/)).toBeNull();
  });
});

describe('auto readings', () => {
  it('saves the values of a placed tag as read by Bluetooth', async () => {
    const context = await startVisitBesideTag();

    await screen.findByText('auto');

    expect((await saveAndPull(context)).readings).toMatchObject([
      { point: 'affected', temp_f: 78, rh: 52, source: 'ble', meter: 'TG-1' },
    ]);
  });

  it('saves an edited auto value as manual', async () => {
    const context = await startVisitBesideTag();
    await screen.findByText('auto');

    await press('Affected air humidity');
    await typeDigits(55);

    expect((await saveAndPull(context)).readings).toMatchObject([
      { temp_f: 78, rh: 55, source: 'manual', meter: '' },
    ]);
  });
});

describe('a saved visit', () => {
  async function openDay1Visit() {
    const { admin, job } = await seedDay2();
    await launchApp(admin, `/jobs/${job.id}/visits/${job.getVisitId(0)}`);
    await press('Outside air');
  }

  it('shows a correction with the original and the reason', async () => {
    await openDay1Visit();

    await fill('Temperature', '86');
    await fill('Reason', 'Digits transposed');
    await press('Save correction');

    expect(
      await screen.findByText(/^86 °F.*Corrected from 68 °F · 62 %: Digits transposed$/s),
    ).toBeOnTheScreen();
  });

  it('refuses a correction without a reason', async () => {
    await openDay1Visit();

    await press('Save correction');

    expect(await screen.findByText('Say why. The report prints it.')).toBeOnTheScreen();
  });

  it('keeps a voided reading visible as voided', async () => {
    await openDay1Visit();

    await press('Wrong point');
    await press('Void reading');

    expect(await screen.findByText('Was 68 °F · 62 %: Wrong point')).toBeOnTheScreen();
  });
});
