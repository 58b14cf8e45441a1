import { expect, it } from 'vitest';
import { createUpsert } from '../../../../../test/support/api-client';
import { POSTAL_CODE_ADDRESS, STREET_ADDRESS } from '../../../../../test/support/fake-geocoder';
import { saveJob } from '../../../../../test/support/job-operations';
import { setUpPhoneTests, syncPhones } from '../../../../../test/support/phone-team';
import { updateJob } from '../jobs/job-repository';
import { geocodeJob, geocodeOpenJobs, saveGpsPin } from './job-location-repository';

const { createTeam } = setUpPhoneTests();

const POSITION = { lat: 41.3, lng: -96.1, accuracyM: 5 };
const GPS_PIN = { lat: 41.3, lng: -96.1, location_precision: 'gps' };
const STREET_PIN = { lat: 41.2601, lng: -95.9402, location_precision: 'address' };

async function createJob(address: string) {
  const team = await createTeam();
  const { job_id: jobId } = await saveJob(team.admin, { address });
  await syncPhones(team.adminPhone, team.techPhone);
  return { ...team, jobId, pullJob: () => team.admin.pullRow('jobs', jobId) };
}

function recordLookups(phone, onBeforeLookup = async () => {}) {
  const urls = [];
  phone.fetch = async (url, init) => {
    if (url.includes('/geocode')) {
      urls.push(url);
      await onBeforeLookup();
    }
    return fetch(url, init);
  };
  return urls;
}

async function geocodeAndSync(phone) {
  await geocodeOpenJobs(phone.session);
  await syncPhones(phone);
}

it('geocodes a job again when its address changes', async () => {
  const { adminPhone, jobId, pullJob } = await createJob(POSTAL_CODE_ADDRESS);
  await geocodeAndSync(adminPhone);

  await updateJob(adminPhone.session, jobId, { address: STREET_ADDRESS });
  await geocodeAndSync(adminPhone);

  expect(await pullJob()).toMatchObject(STREET_PIN);
});

it('removes the pin of the old address when the editing phone never had it', async () => {
  const { adminPhone, techPhone, jobId, pullJob } = await createJob(POSTAL_CODE_ADDRESS);
  await geocodeAndSync(adminPhone);

  await updateJob(techPhone.session, jobId, { address: 'Behind the mill' });
  await syncPhones(techPhone);

  expect(await pullJob()).toMatchObject({ lat: null, lng: null, location_precision: null });
});

it('looks up an unknown address once, also after a restart', async () => {
  const { adminPhone } = await createJob('Behind the mill');
  const lookups = recordLookups(adminPhone);

  await geocodeOpenJobs(adminPhone.session);
  await adminPhone.restart();
  await geocodeOpenJobs(adminPhone.session);

  expect(lookups).toHaveLength(1);
});

it('keeps a GPS pin when the address changes', async () => {
  const { adminPhone, jobId, pullJob } = await createJob(POSTAL_CODE_ADDRESS);
  await saveGpsPin(adminPhone.session, jobId, POSITION);

  await updateJob(adminPhone.session, jobId, { address: STREET_ADDRESS });
  await geocodeAndSync(adminPhone);

  expect(await pullJob()).toMatchObject(GPS_PIN);
});

it('keeps a GPS pin that is set during a lookup', async () => {
  const { adminPhone, jobId, pullJob } = await createJob(STREET_ADDRESS);
  recordLookups(adminPhone, () => saveGpsPin(adminPhone.session, jobId, POSITION));

  await geocodeAndSync(adminPhone);

  expect(await pullJob()).toMatchObject(GPS_PIN);
});

it.each([
  ['first', ['techPhone', 'adminPhone']],
  ['last', ['adminPhone', 'techPhone']],
])(
  "keeps a GPS pin that syncs %s over another phone's later lookup",
  async (_order, phoneNames) => {
    const job = await createJob(STREET_ADDRESS);
    await saveGpsPin(job.techPhone.session, job.jobId, POSITION);
    await geocodeOpenJobs(job.adminPhone.session);

    await syncPhones(...phoneNames.map((name) => job[name]), job.adminPhone);

    expect(await job.adminPhone.database.getRow('jobs', job.jobId)).toMatchObject(GPS_PIN);
  },
);

it('keeps a GPS pin when a phone that lacks it changes the address', async () => {
  const { admin, adminPhone, jobId, pullJob } = await createJob(POSTAL_CODE_ADDRESS);
  await geocodeAndSync(adminPhone);
  await admin.save(createUpsert('jobs', { id: jobId, ...GPS_PIN }));

  await updateJob(adminPhone.session, jobId, { address: STREET_ADDRESS });
  await geocodeAndSync(adminPhone);

  expect(await pullJob()).toMatchObject(GPS_PIN);
});

it('replaces a GPS pin when the user asks for the pin of the address', async () => {
  const { adminPhone, jobId, pullJob } = await createJob(STREET_ADDRESS);
  await saveGpsPin(adminPhone.session, jobId, POSITION);
  await syncPhones(adminPhone);

  await geocodeJob(adminPhone.session, await adminPhone.database.getRow('jobs', jobId));
  await syncPhones(adminPhone);

  expect(await pullJob()).toMatchObject(STREET_PIN);
});
