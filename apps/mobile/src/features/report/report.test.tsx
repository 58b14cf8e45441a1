import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SAMPLE_IMAGE } from '../../../../../test/support/fake-hardware';
import { navigate, press } from '../../../../../test/support/interactions';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import {
  createCompany,
  createDemoCompany,
  launchApp,
} from '../../../../../test/support/render-app';
import { server } from '../../../../../test/support/server-process';

const LOGO_IMAGE_TAG = '<img src="data:image/png;base64,';

async function findPreviewHtml() {
  return (await screen.findByTestId('html-view')).props.html;
}

async function waitForSharedFile(phone) {
  await waitFor(() => expect(phone.calls.sharedFiles).toHaveLength(1));
  const [file] = phone.calls.sharedFiles;
  return { ...file, content: await phone.services.files.readText(file.path) };
}

async function chooseLogo(phone, image = SAMPLE_IMAGE) {
  phone.pickerQueues.images.push(image);
  await press('Choose logo');
}

async function uploadLogo(admin) {
  await fetch(`${server.url}/company/logo`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${admin.token}`, 'content-type': 'image/png' },
    body: SAMPLE_IMAGE,
  });
}

describe('the Report screen', () => {
  let demo;
  beforeAll(async () => {
    demo = await createDemoCompany();
  });

  async function openReportOffline() {
    const phone = await launchApp(demo.technician, `/jobs/${demo.jobs.maple.id}`);
    phone.setOnline(false);
    await press('Report');
    return phone;
  }

  it('previews the report without a connection', async () => {
    await openReportOffline();

    expect(await findPreviewHtml()).toContain('Basement, affected air');
  });

  it('previews the report at the system text size', async () => {
    await openReportOffline();

    const { fontScale } = Dimensions.get('window');
    expect(fontScale).toBe(2);
    expect(await findPreviewHtml()).toContain(':root { font-size: 175%; }');
  });

  it('shares the PDF under the name of the job', async () => {
    const phone = await openReportOffline();

    await press('Share PDF');

    expect(await waitForSharedFile(phone)).toMatchObject({
      path: expect.stringMatching(/\/Drying report - Maple Street washer overflow\.pdf$/),
      mimeType: 'application/pdf',
      content: expect.stringContaining('Basement, moisture points'),
    });
  });

  it.each([
    ['Readings', ',Basement,,Air,,Affected,,83,36,60.3,53.3,'],
    ['Equipment days', 'DH-1187,"Dehumidifier, 110 to 159 pints",DHM>>,Basement,'],
  ])('shares %s as a CSV file', async (label, expectedText) => {
    const phone = await openReportOffline();

    await press('Export CSV');
    await press(label);

    expect(await waitForSharedFile(phone)).toMatchObject({
      mimeType: 'text/csv',
      content: expect.stringContaining(expectedText),
    });
  });

  it('says that the phone is full when the PDF cannot be written', async () => {
    const phone = await openReportOffline();
    phone.settings.isDiskFull = true;

    await press('Share PDF');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });

  it('warns in the report of a closed job that has not been pulled', async () => {
    const phone = await launchApp(demo.technician, '/');
    phone.setOnline(false);

    await navigate(`/jobs/${demo.jobs.dodge.id}/report`);

    expect(await findPreviewHtml()).toContain('This report may be incomplete.');
  });

  it('offers to refresh the preview after a change from another phone', async () => {
    const admin = await createCompany();
    const { job_id } = await saveJob(admin);
    const phone = await launchApp(admin, `/jobs/${job_id}/report`);
    await findPreviewHtml();
    await saveRow(admin, 'chambers', { job_id, name: 'Crawlspace' });

    await phone.sync();
    await press('Refresh');

    await waitFor(async () => expect(await findPreviewHtml()).toContain('Crawlspace'));
  });
});

describe('the company logo', () => {
  it('prints on an offline report once it is chosen', async () => {
    const admin = await createCompany();
    const { job_id } = await saveJob(admin);
    const phone = await launchApp(admin, '/company/details');

    await chooseLogo(phone);
    await screen.findByLabelText('Company logo');
    phone.setOnline(false);
    await navigate(`/jobs/${job_id}/report`);

    expect(await findPreviewHtml()).toContain(LOGO_IMAGE_TAG);
  });

  it('reaches another phone ahead of an offline report', async () => {
    const admin = await createCompany();
    const { job_id } = await saveJob(admin);
    await uploadLogo(admin);
    const phone = await launchApp(admin, '/company/details');

    await screen.findByLabelText('Company logo');
    phone.setOnline(false);
    await phone.launch({ path: `/jobs/${job_id}/report` });

    expect(await findPreviewHtml()).toContain(LOGO_IMAGE_TAG);
  });

  it('is left out of the report when it could not be stored', async () => {
    const admin = await createCompany();
    const { job_id } = await saveJob(admin);
    const phone = await launchApp(admin, '/');
    phone.settings.isDiskFull = true;
    await uploadLogo(admin);
    await phone.sync();

    await navigate(`/jobs/${job_id}/report`);

    expect(await findPreviewHtml()).not.toContain('<img');
  });

  it('says that changing it needs a connection', async () => {
    const phone = await launchApp(await createCompany(), '/company/details');
    phone.setOnline(false);

    await chooseLogo(phone);

    expect(await screen.findByText(/The logo was not changed. No connection./)).toBeOnTheScreen();
  });

  it('shows why the server refused a file', async () => {
    const phone = await launchApp(await createCompany(), '/company/details');

    await chooseLogo(phone, Buffer.from('not an image'));

    expect(await screen.findByText(/This kind of file is not supported/)).toBeOnTheScreen();
  });

  it('is removed after a confirmation', async () => {
    const admin = await createCompany();
    await uploadLogo(admin);
    const phone = await launchApp(admin, '/company/details');

    await press('Remove logo');
    await phone.answerDialog('Remove');

    expect(await screen.findByText('Choose logo')).toBeOnTheScreen();
  });
});
