import { MAX_NOTE_LENGTH } from '@drying/domain/limits';
import { screen } from '@testing-library/react-native';
import { fill, press, waitForTextToDisappear } from '../../../../../test/support/interactions';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import { createCompany, launchApp } from '../../../../../test/support/render-app';
import { runWithSession } from '../../session/auth-manager';

async function launchOnVisit(entry?: object) {
  const admin = await createCompany();
  const { job_id } = await saveJob(admin);
  const visit_id = await saveRow(admin, 'visits', { job_id });
  if (entry) await saveRow(admin, 'work_entries', { job_id, visit_id, ...entry });
  return launchApp(admin, `/jobs/${job_id}/visits/${visit_id}`);
}

describe('the work log', () => {
  it('records a task with its quantity and unit', async () => {
    await launchOnVisit();

    await press('Add work');
    await press('Extraction');
    await fill('Quantity (optional)', '1250');
    await press('gal');
    await press('Save to work log');

    expect(await screen.findByText('1,250 gal')).toBeOnTheScreen();
  });

  it('asks about asbestos and lead only until they are checked', async () => {
    await launchOnVisit();
    await press('Add work');
    await press('Tear-out');
    await press('Asbestos and lead were checked');
    await press('Save to work log');
    await waitForTextToDisappear('Save to work log');

    await press('Tear-out');

    await screen.findByText('Save to work log');
    expect(screen.queryByText('Checked for asbestos and lead?')).toBeNull();
  });

  it('refuses an explanation without a reason', async () => {
    await launchOnVisit();

    await press('Add a reason');
    await press('Missed day');
    await press('Save to work log');

    expect(await screen.findByText('Enter the reason.')).toBeOnTheScreen();
  });

  it('keeps the typed entry when the save fails', async () => {
    const phone = await launchOnVisit({ quantity: 80, unit: 'ft2' });
    await press('Extraction');
    const note = 'x'.repeat(MAX_NOTE_LENGTH);
    await fill('Details (optional)', note);
    await runWithSession(phone.services, ({ database }) =>
      database.query('PRAGMA max_page_count = 1'),
    );

    await press('Save to work log');

    expect(await screen.findByText(/storage|space|full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(note)).toBeOnTheScreen();
  });

  it('deletes an entry after a confirmation', async () => {
    const phone = await launchOnVisit({ quantity: 80, unit: 'ft2' });

    await press('Extraction');
    await press('Delete entry');
    await phone.answerDialog('Delete');

    await waitForTextToDisappear('Save to work log');
    expect(screen.queryByText('80 ft²')).toBeNull();
  });

  it('records time on site and notes', async () => {
    await launchOnVisit();

    await press('Time on site and notes');
    await fill('Time on site', '75');
    await fill('Notes', 'Owner moved the sofa');
    await press('Save');

    expect(await screen.findByText('1 h 15 min on site')).toBeOnTheScreen();
    expect(screen.getByText('Owner moved the sofa')).toBeOnTheScreen();
  });
});
