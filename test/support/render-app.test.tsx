import { screen } from '@testing-library/react-native';
import { createDemoCompany, launchApp } from './render-app';

it('shows the synced jobs after a kill and an offline relaunch', async () => {
  const { admin } = await createDemoCompany();
  const phone = await launchApp(admin);

  phone.setOnline(false);
  await phone.launch();

  expect(await screen.findByText('Maple Street washer overflow')).toBeOnTheScreen();
});
