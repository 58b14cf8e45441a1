import { screen, within } from '@testing-library/react-native';
import { REFERENCE_EQUIPMENT, REFERENCE_JOB } from '../../dev/demo/reference-job';
import referenceJob from '../../dev/demo/reference-job.json';
import { seedEquipment, seedJob } from '../../dev/demo/seed';
import { joinCompany } from '../support/api-client';
import { goBack, navigate, pickDate, press, waitForTextToDisappear } from '../support/interactions';
import { saveJob } from '../support/job-operations';
import { pressKey, typeDigits, typeValues } from '../support/keypad';
import { createCompany, launchApp } from '../support/render-app';
import { server } from '../support/server-process';
import { openInChromium, shareLog } from '../support/shared-link';

async function launchOnNewJob() {
  const admin = await createCompany();
  const { job_id } = await saveJob(admin, { name: 'Maple Street' });
  return { admin, jobId: job_id, phone: await launchApp(admin, `/jobs/${job_id}`) };
}

async function saveAffectedAir(tempF: number, rh: number) {
  await press('Start visit');
  await press('Skip');
  await typeValues(tempF, rh);
  await press('Save');
  await screen.findByText('Tap any reading to correct it.');
}

describe('acceptance check 3: GPP', () => {
  it('shows 54.7 ± 0.5 GPP for a saved reading of 70 °F and 50 % RH', async () => {
    await launchOnNewJob();

    await saveAffectedAir(70, 50);

    const shownGpp = Number(screen.getByText(/^5\d\.\d$/).props.children);
    expect(Math.abs(shownGpp - 54.7)).toBeLessThanOrEqual(0.5);
  });
});

describe('acceptance check 5: airplane mode', () => {
  it('shows the pending badge until the readings reach a second phone', async () => {
    const { admin, jobId, phone } = await launchOnNewJob();
    phone.setOnline(false);
    await saveAffectedAir(83, 36);
    await press('Done');
    await goBack();
    expect(await screen.findByText(/^\d+ to upload$/)).toBeOnTheScreen();

    phone.setOnline(true);

    await waitForTextToDisappear(/to upload/);
    await launchApp(await joinCompany(server, admin), `/jobs/${jobId}?tab=visits`);
    await press(/1 reading$/);
    expect(await screen.findByText(/^83 °F · 36 %/)).toBeOnTheScreen();
  });
});

describe('acceptance check 11: shared log', () => {
  it('opens in a browser with read-only readings', async () => {
    const { phone } = await launchOnNewJob();
    await saveAffectedAir(83, 36);
    await press('Done');

    const page = await openInChromium(await shareLog(phone));

    expect(page.text).toMatch(/83\s+36\s+60\.3\s+53\.3/);
    expect(page.controlCount).toBe(0);
  });

  it('says "Link expired" 91 days after the job is closed', async () => {
    const { phone } = await launchOnNewJob();
    const url = await shareLog(phone);
    await press('Job menu');
    await press('Close job');
    await screen.findByText(/adjuster may question/);
    await press('Close job');
    await screen.findByText('Reopen job');
    await phone.sync();
    await phone.kill();

    await server.advanceTime({ days: 91 });

    expect(await openInChromium(url)).toMatchObject({
      status: 410,
      text: expect.stringContaining('Link expired'),
    });
  });
});

describe('the reference job, entered offline', () => {
  const AIR_TITLES = {
    outside: 'Outside air',
    affected: 'Affected air',
    unaffected: 'Unaffected air',
    hvac: 'HVAC air',
  };
  const getTitle = ({ point, serial }) => AIR_TITLES[point] ?? `${serial} outlet`;
  const getChamberName = (pointNumber) => {
    const { room } = referenceJob.moisture_points.find(
      ({ point_number }) => point_number === pointNumber,
    );
    return referenceJob.chambers.find(({ rooms }) => rooms.some(({ name }) => name === room)).name;
  };

  async function enterVisit({ visited_at, readings, moisture_readings }) {
    await press('Start visit');
    await press(/^Visit · /);
    await press(/^Visit time/);
    await pickDate(visited_at);
    await press('Done');
    for (const area of ['Outside', 'Main floor', 'Basement']) {
      await press(area);
      for (const reading of readings.filter(({ chamber }) => (chamber ?? 'Outside') === area)) {
        await pressKey(`${getTitle(reading)} temperature`);
        await typeValues(reading.temp_f);
        await typeDigits(reading.rh);
      }
      for (const { point_number, value } of moisture_readings) {
        if (getChamberName(point_number) !== area) continue;
        await press(new RegExp(`^Point ${point_number},`));
        await typeDigits(value);
      }
    }
    await press('Save');
    await screen.findByText('Tap any reading to correct it.');
    await press('Done');
  }

  it('shows every expected GPP and dew point on a second phone and on the public page', async () => {
    const admin = await createCompany();
    await seedEquipment(
      admin,
      REFERENCE_EQUIPMENT.map((unit) => ({ ...unit, smart: false })),
    );
    await server.setTime(referenceJob.visits.at(-1).visited_at);
    const job = await seedJob(admin, {
      ...REFERENCE_JOB,
      job: { ...REFERENCE_JOB.job, completed_at: null },
      visits: [],
      corrections: [],
    });
    const firstPhone = await launchApp(admin, `/jobs/${job.id}`);
    firstPhone.setOnline(false);
    for (const visit of referenceJob.visits) await enterVisit(visit);

    await server.setTime(referenceJob.job.completed_at);
    firstPhone.setOnline(true);
    await firstPhone.sync();

    const secondPhone = await launchApp(await joinCompany(server, admin), `/jobs/${job.id}`);
    const page = await openInChromium(await shareLog(secondPhone));
    const { visits } = await admin.pull(job.id);
    visits.sort((left, right) => left.visited_at.localeCompare(right.visited_at));
    expect(visits).toHaveLength(4);
    for (const [index, { readings }] of referenceJob.visits.entries()) {
      await navigate(`/jobs/${job.id}/visits/${visits[index].id}`);
      for (const { temp_f, rh, expected } of readings) {
        const [gpp, dewPoint] = [expected.gpp.toFixed(1), expected.dew_point_f.toFixed(1)];
        const name = new RegExp(`^${temp_f} °F · ${rh} % · dew\\s${dewPoint}°`);
        const [row] = await screen.findAllByRole('button', { name });
        expect(within(row).getByText(gpp)).toBeOnTheScreen();
        expect(page.text).toMatch(new RegExp(`${temp_f}\\s+${rh}\\s+${gpp}\\s+${dewPoint}`));
      }
      await goBack();
    }
  }, 180_000);
});
