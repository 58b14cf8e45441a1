import { screen, waitFor } from '@testing-library/react-native';
import { seedEquipment } from '../../../../../dev/demo/seed';
import { joinCompany } from '../../../../../test/support/api-client';
import { fill, navigate, press } from '../../../../../test/support/interactions';
import { createCompany, launchApp } from '../../../../../test/support/render-app';
import { server } from '../../../../../test/support/server-process';

const INVENTORY_FILE = 'Serial,Type,Amps\n00417,Dehu,8.3\nAM-101,air mover,2.5\nEX-1,Extractor,9';

async function launchWithUnits(path: string) {
  const admin = await createCompany();
  await seedEquipment(admin, [
    { serial: 'AM-101', type: 'air_mover', rated_amps: 1.9 },
    { serial: 'HT-501', type: 'heater' },
  ]);
  const phone = await launchApp(admin);
  await navigate(path);
  return { admin, phone };
}

async function pickFile(phone, content, label = 'Choose a CSV file') {
  phone.pickerQueues.csvFiles.push({ name: 'units.csv', content });
  await press(label);
}

describe('Import', () => {
  it('shows a refused row with its number and reason before saving', async () => {
    const { phone } = await launchWithUnits('/inventory/import');

    await pickFile(phone, INVENTORY_FILE);

    expect(await screen.findByText(/Type “Extractor” is not known/)).toBeOnTheScreen();
    expect(screen.getByText('Row 4')).toBeOnTheScreen();
  });

  it('imports offline, and the server has the units after a sync', async () => {
    const { admin, phone } = await launchWithUnits('/inventory/import');
    phone.setOnline(false);

    await pickFile(phone, INVENTORY_FILE);
    await press('Import 2 units');
    await screen.findByText('2 units imported');
    phone.setOnline(true);

    await waitFor(async () => {
      const { equipment } = await admin.pull();
      expect(Object.fromEntries(equipment.map((unit) => [unit.serial, unit.rated_amps]))).toEqual({
        '00417': 8.3,
        'AM-101': 2.5,
        'HT-501': null,
      });
    });
  });

  it('names the cause for a file that is not UTF-8', async () => {
    const { phone } = await launchWithUnits('/inventory/import');

    await pickFile(phone, Buffer.from('Serial,Type,Model\nA1,Fan,Désert', 'latin1'));

    expect(await screen.findByText(/The file is not UTF-8 text/)).toBeOnTheScreen();
  });

  it('finds nothing to change in an export', async () => {
    const { phone } = await launchWithUnits('/inventory/export');
    await press('Share CSV file');
    await waitFor(() => expect(phone.calls.sharedFiles).toHaveLength(1));

    await navigate('/inventory/import');
    await pickFile(phone, await phone.services.files.readBytes(phone.calls.sharedFiles[0].path));

    expect(await screen.findByText('Already up to date')).toBeOnTheScreen();
  });

  it('is closed to a technician', async () => {
    await launchApp(await joinCompany(server, await createCompany()), '/inventory/import');

    expect(await screen.findByText(/Only admins/)).toBeOnTheScreen();
  });
});

describe('QR labels', () => {
  it('shares a PDF of the selected units', async () => {
    const { phone } = await launchWithUnits('/inventory/labels');

    await press('Clear');
    await fill('Search units', 'heater');
    await press('Select all');
    await press('Make 1 label');

    await waitFor(() => expect(phone.calls.sharedFiles).toHaveLength(1));
    expect(phone.calls.printedPdfs[0].html.match(/>[A-Z]{2}-\d+</g)).toEqual(['>HT-501<']);
  });
});

describe('Company export', () => {
  it('hands a ZIP archive to the share sheet', async () => {
    const { phone } = await launchWithUnits('/company/export');

    await press('Export');

    await waitFor(() => expect(phone.calls.sharedFiles).toHaveLength(1));
    const bytes = await phone.services.files.readBytes(phone.calls.sharedFiles[0].path);
    expect(Buffer.from(bytes).includes('tables/equipment.csv')).toBe(true);
  });

  it('says so when the phone has no room for it', async () => {
    const { phone } = await launchWithUnits('/company/export');
    phone.settings.isDiskFull = true;

    await press('Export');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });
});
