import { screen } from '@testing-library/react-native';
import { fill, press } from '../support/interactions';
import { saveJob } from '../support/job-operations';
import { createCompany, launchApp } from '../support/render-app';

describe('acceptance check 4: equipment recommendation', () => {
  it('suggests 19.2 pints/day and 3 air movers for a 12 × 10 × 8 room in class 2', async () => {
    const admin = await createCompany();
    const { job_id } = await saveJob(admin, { loss_class: 2 });
    await launchApp(admin, `/jobs/${job_id}`);
    await press('Main floor');
    await press('Add room');
    await fill('Room name', 'Den');
    await fill('Length', '12');
    await fill('Width', '10');
    await fill('Height', '8');
    await press('Save');

    await press('Recommend equipment');

    expect(
      await screen.findByRole('radio', { name: 'Quick estimate: 19.2 pints/day, 3 air movers' }),
    ).toBeChecked();
    expect(screen.getByText('960 ft³ ÷ 50')).toBeOnTheScreen();
    expect(screen.getByText('120 ft² ÷ 60, rounded up, + 1 room')).toBeOnTheScreen();
  });
});
