import { expect, it } from 'vitest';
import { setUpPhoneTests, syncPhones } from '../../support/phone-team';
import { killPhone } from './kill-phone';

const { createAdminPhone } = setUpPhoneTests();

it('uploads every visit that was confirmed before one of 5 kills', async () => {
  const { admin, phone } = await createAdminPhone();

  const confirmedVisitIds = await killPhone(phone, 5);
  await syncPhones(phone);

  const [job] = phone.database.store.getRows('jobs');
  const { visits } = await admin.pull(job.id);
  expect(visits.map(({ id }) => id)).toEqual(expect.arrayContaining(confirmedVisitIds));
});
