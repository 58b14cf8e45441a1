import { screen } from '@testing-library/react-native';
import { navigate, press } from '../../../../test/support/interactions';
import { saveJob } from '../../../../test/support/job-operations';
import { typeDigits } from '../../../../test/support/keypad';
import { createCompany, launchApp } from '../../../../test/support/render-app';
import * as rowStatus from '../features/visit-entry/row-status';

afterEach(() => jest.restoreAllMocks());

/** Types a temperature into a visit, and then makes the visit screen throw at every render. */
async function crashVisitScreen() {
  const admin = await createCompany();
  const { job_id } = await saveJob(admin, { name: 'Elm Street' });
  await launchApp(admin, `/jobs/${job_id}`);
  await press('Start visit');
  await typeDigits('7');

  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getRowStatus = jest.spyOn(rowStatus, 'getRowStatus').mockImplementation(() => {
    throw new Error('getRowStatus failed');
  });
  await typeDigits('2');
  await screen.findByText('Something went wrong');
  return { job_id, getRowStatus };
}

describe('the error boundary', () => {
  it('returns to Jobs from a screen that keeps throwing', async () => {
    await crashVisitScreen();

    await press('Back to Jobs');

    expect(await screen.findByLabelText('New job')).toBeOnTheScreen();
  });

  it('keeps the draft of the visit that threw', async () => {
    const { job_id, getRowStatus } = await crashVisitScreen();
    getRowStatus.mockRestore();
    await press('Back to Jobs');

    await navigate(`/jobs/${job_id}/visit`);

    expect(await screen.findByLabelText('Outside air temperature')).toHaveAccessibilityValue({
      text: '72°',
    });
  });
});
