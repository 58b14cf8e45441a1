import type { DehumidifierStatus } from '@drying/protocol/unit-profile';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeDevice } from '../../../../../dev/fakes/fake-device';
import { registerCompany } from '../../../../../test/support/api-client';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { startTestServer, type TestServer } from '../../../../../test/support/test-server';
import type { UnitContact } from '../../bluetooth/nearby-unit-reader';
import { ContactRecorder } from './contact-recorder';

const START_MS = Date.parse('2026-10-07T14:30:00.000Z');
const STATUS: DehumidifierStatus = {
  type: 'dehumidifier',
  temp_f: 85,
  rh: 27,
  power: true,
  running: true,
  quiet: false,
  humidistat: false,
  setpoint: 40,
  filter_hours: 251,
  battery_pct: 64,
  fw: '2.3.1',
  alerts: [],
};

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createContact(elapsedSeconds = 0, status: Partial<DehumidifierStatus> = {}): UnitContact {
  return {
    serial: 'DH-2231',
    info: { model: 'LGR 80', capacity_ppd: 80 },
    status: { ...STATUS, ...status },
    capturedAt: new Date(START_MS + elapsedSeconds * 1_000).toISOString(),
  };
}

async function createRecorder({ isPlaced = true, power = true as boolean | null } = {}) {
  const admin = await registerCompany(server);
  const unitValues = { serial: 'DH-2231', firmware: '2.3.1', power, last_lat: 1, last_lng: 2 };
  const equipmentId = await saveRow(admin, 'equipment', unitValues);
  const job = await saveJob(admin);
  if (isPlaced) await saveRow(admin, 'placements', { ...job, equipment_id: equipmentId });

  const phone = await createTestPhone({ serverUrl: server.url });
  onTestFinished(() => phone.close());
  await phone.signIn(admin.email, admin.password);
  await phone.sync();
  const { database } = phone.session;
  const device = createFakeDevice();
  const onLocation = vi.fn();
  return {
    device,
    onLocation,
    recorder: new ContactRecorder(phone.session, device.services.location, onLocation),
    save: vi.spyOn(database, 'save'),
    getUnit: () => database.getRow('equipment', equipmentId),
    listPowerEvents: () => database.findRows('power_events', 'job_id = ?', [job.job_id]),
  };
}

describe('stamping a contact', () => {
  it('saves the position and what the unit reports', async () => {
    const { recorder, getUnit } = await createRecorder();

    await recorder.recordContact(createContact(0, { fw: '2.4.0' }));

    expect(await getUnit()).toMatchObject({
      last_lat: 41.2851,
      last_lng: -95.9346,
      last_seen: '2026-10-07T14:30:00.000Z',
      last_running_at: '2026-10-07T14:30:00.000Z',
      filter_hours: 251,
      battery_pct: 64,
      firmware: '2.4.0',
    });
  });

  it('saves twice for 10 minutes of notifications', async () => {
    const { recorder, save } = await createRecorder();

    for (let seconds = 0; seconds < 600; seconds += 5) {
      await recorder.recordContact(createContact(seconds, { filter_hours: 251 + seconds / 3_600 }));
    }

    expect(save).toHaveBeenCalledTimes(2);
  });

  it('keeps the last position when location is denied', async () => {
    const { recorder, device, getUnit, onLocation } = await createRecorder();
    device.permissions.location.promptResult = 'denied';

    await recorder.recordContact(createContact());

    expect(await getUnit()).toMatchObject({ last_lat: 1, last_seen: '2026-10-07T14:30:00.000Z' });
    expect(onLocation).toHaveBeenCalledWith({ isDenied: true, position: null });
  });

  it('keeps the last position when the fix is coarse', async () => {
    const { recorder, device, getUnit } = await createRecorder();
    device.position = { lat: 41.3, lng: -96, accuracyM: 1_500 };

    await recorder.recordContact(createContact());

    expect(await getUnit()).toMatchObject({ last_lat: 1, last_lng: 2 });
  });

  it('saves nothing for a unit that is not in the inventory', async () => {
    const { recorder, save } = await createRecorder();

    await recorder.recordContact({ ...createContact(), serial: 'DH-9999' });

    expect(save).not.toHaveBeenCalled();
  });
});

describe('power events', () => {
  it.each([
    [true, 'app'],
    [false, 'ble'],
  ])('records a stop with isPowerCommanded %s as source %s', async (isPowerCommanded, source) => {
    const { recorder, listPowerEvents } = await createRecorder();
    await recorder.recordContact(createContact());

    await recorder.recordContact(createContact(5, { power: false }), isPowerCommanded);

    expect(await listPowerEvents()).toMatchObject([
      { power: false, source, occurred_at: '2026-10-07T14:30:05.000Z' },
    ]);
  });

  it('records one event when two reports of a stop arrive together', async () => {
    const { recorder, listPowerEvents } = await createRecorder();

    await Promise.all([
      recorder.recordContact(createContact(0, { power: false }), true),
      recorder.recordContact(createContact(0, { power: false })),
    ]);

    expect(await listPowerEvents()).toMatchObject([{ source: 'app' }]);
  });

  it.each([
    ['a unit on no job', { isPlaced: false }],
    ['the first report of a unit', { power: null }],
  ])('records no event for %s', async (_description, options) => {
    const { recorder, listPowerEvents, getUnit } = await createRecorder(options);

    await recorder.recordContact(createContact(0, { power: false }));

    expect(await getUnit()).toMatchObject({ power: false });
    expect(await listPowerEvents()).toEqual([]);
  });
});
