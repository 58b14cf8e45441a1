import { screen } from '@testing-library/react-native';
import { createUpsert, joinCompany } from '../../../../../test/support/api-client';
import { drag } from '../../../../../test/support/drag';
import { fill, goBack, navigate, press } from '../../../../../test/support/interactions';
import { saveJob } from '../../../../../test/support/job-operations';
import { createCompany, launchApp } from '../../../../../test/support/render-app';
import { server } from '../../../../../test/support/server-process';

async function launchOnSignatures() {
  const admin = await createCompany();
  const { job_id } = await saveJob(admin, { customer_name: 'Pat Miller' });
  return { admin, job_id, phone: await launchApp(admin, `/jobs/${job_id}/signatures`) };
}

async function drawSignature() {
  await screen.findByLabelText('Signature box');
  await drag('signature-drag', [
    [40, 180],
    [120, 40],
    [200, 190],
    [700, -20],
  ]);
}

describe('signing', () => {
  it('works offline and reaches the server after a restart', async () => {
    const { admin, job_id, phone } = await launchOnSignatures();
    phone.setOnline(false);
    await press('Sign authorization');
    await drawSignature();
    await press('Agree and sign');
    await screen.findByLabelText('Signature of Pat Miller');

    await phone.launch();
    phone.setOnline(true);
    await phone.sync();

    expect((await admin.pull(job_id)).signatures).toMatchObject([
      {
        kind: 'authorization',
        signer_name: 'Pat Miller',
        wording: expect.stringContaining(`I authorize ${admin.company.name}`),
      },
    ]);
  });

  it('refuses a single tap as a signature', async () => {
    await launchOnSignatures();
    await press('Sign authorization');
    await screen.findByLabelText('Signature box');

    await drag('signature-drag', [[100, 100]]);
    await press('Agree and sign');

    expect(await screen.findByText('Sign in the box first.')).toBeOnTheScreen();
  });

  it('asks before a drawn signature is lost', async () => {
    const { phone } = await launchOnSignatures();
    await press('Sign authorization');
    await drawSignature();

    await goBack();

    expect(await phone.answerDialog('Keep editing')).toMatchObject({
      title: 'Discard your changes?',
    });
  });

  it('stores the wording that was on screen when an edit arrives meanwhile', async () => {
    const { admin, phone } = await launchOnSignatures();
    await press('Sign authorization');
    await drawSignature();
    await admin.save(
      createUpsert('companies', { id: admin.company.id, authorization_wording: 'New terms.' }),
    );
    await phone.sync();

    await press('Agree and sign');
    await press('Read wording');

    expect(await screen.findByText(/^I own this property/)).toBeOnTheScreen();
  });
});

describe('Signature wording', () => {
  it("gives the next signature the admin's text", async () => {
    const { job_id } = await launchOnSignatures();
    await navigate('/company/wording');

    await fill('Certificate of completion', 'The work is done.');
    await press('Save');
    await screen.findByText('Saved');
    await navigate(`/jobs/${job_id}/signatures/completion`);

    expect(await screen.findByText('The work is done.')).toBeOnTheScreen();
  });

  it('is closed to technicians', async () => {
    await launchApp(await joinCompany(server, await createCompany()), '/company/wording');

    await screen.findByText('Signature wording');
    expect(screen.queryByLabelText('Work authorization')).toBeNull();
  });
});
