import { screen } from '@testing-library/react-native';
import { POSTAL_CODE_ADDRESS } from '../../../../../test/support/fake-geocoder';
import { fill, press } from '../../../../../test/support/interactions';
import { saveJob } from '../../../../../test/support/job-operations';
import { createCompany, launchApp } from '../../../../../test/support/render-app';

const ON_SITE_POSITION = { lat: 40.82, lng: -96.71, accuracyM: 8 };

async function openJobLocation(address: string, expectedTitle: string) {
  const admin = await createCompany();
  const { job_id } = await saveJob(admin, { address });
  const phone = await launchApp(admin, `/jobs/${job_id}`);
  await press('Job menu');
  await press('Job location');
  await screen.findByText(expectedTitle);
  return phone;
}

it('geocodes an address that was saved offline once the connection returns', async () => {
  const phone = await openJobLocation('', 'No pin yet');
  phone.setOnline(false);
  await press('Add the address');
  await fill('Address', POSTAL_CODE_ADDRESS);
  await press(/^Save/);
  await screen.findByText('The address is looked up when you have a connection.');

  phone.setOnline(true);

  expect(await screen.findByText('Approximate pin')).toBeOnTheScreen();
});

it('moves an approximate pin to the position of a user on site', async () => {
  const phone = await openJobLocation(POSTAL_CODE_ADDRESS, 'Approximate pin');
  phone.device.position = ON_SITE_POSITION;

  await press('Set pin where I am');

  await screen.findByText('Pin set on site');
  expect(screen.getByTestId('map').props.pins).toMatchObject([{ lat: 40.82, lng: -96.71 }]);
});

it('asks before moving a pin to a user who is far from it', async () => {
  const phone = await openJobLocation(POSTAL_CODE_ADDRESS, 'Approximate pin');
  phone.device.position = { ...ON_SITE_POSITION, lat: 41.8145, lng: -96.7009 };

  await press('Set pin where I am');

  expect((await phone.answerDialog('Move pin')).message).toMatch(/^You are 69.1 mi from its pin/);
  await screen.findByText('Pin set on site');
});

it.each([
  [null, /No GPS signal/],
  [{ ...ON_SITE_POSITION, accuracyM: 3000 }, /Allow precise location/],
])('sets no pin from the position %j', async (position, expectedMessage) => {
  const phone = await openJobLocation('Behind the mill', 'Address not found');
  phone.device.position = position;

  await press('Set pin where I am');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});

it('offers Settings after the permission is denied', async () => {
  const phone = await openJobLocation('', 'No pin yet');
  phone.device.permissions.location.promptResult = 'denied';

  await press('Set pin where I am');
  await press('Settings');

  expect(phone.calls.settingsOpenCount).toBe(1);
});

it('passes the address text to Directions', async () => {
  const phone = await openJobLocation(POSTAL_CODE_ADDRESS, 'Approximate pin');

  await press('To the address, wherever the pin is');

  expect(phone.calls.directions).toEqual([POSTAL_CODE_ADDRESS]);
});
