import { DEMO_JOBS } from '../../demo/demo-jobs';
import { createOperation } from '../../demo/job-operations';
import type { Scenario, ScenarioContext } from '../scenario';

async function scanLabel({ fill, page }: ScenarioContext, code: string): Promise<void> {
  await fill('Simulated barcode', code);
  await page.keyboard.press('Enter');
}

async function openEquipmentStep({ open, fill, press }: ScenarioContext): Promise<void> {
  await open('/jobs/new');
  await fill('Job name', 'Elm Street sump failure');
  await press('Next: equipment');
}

async function openEquipmentTab(context: ScenarioContext, jobId: string): Promise<void> {
  await context.open(`/jobs/${jobId}`);
  await context.press('Equipment');
}

export const scenarios: Scenario[] = [
  {
    name: 'job-setup',
    account: 'technician',
    async run(context) {
      const { press, fill, waitForText, capture } = context;
      await openEquipmentStep(context);
      await waitForText('Create job with 3 units');

      await press('Scan a label');
      await scanLabel(context, 'AS-303');
      await waitForText('AS-303 added');
      await capture('label-added');
      await scanLabel(context, 'DH-2218');
      await waitForText('Take it');
      await capture('label-on-another-job');
      await press(/^Done/);

      await press('Pick from inventory');
      await fill('Search units', 'dehu');
      await press('DH-2252');
      await capture('picker');
      await press(/^Done/);

      await press('Add untracked');
      await press('Dehumidifier');
      await fill('Quantity', '2.5');
      await press('Add');
      await waitForText(/whole number/);
      await capture('untracked-invalid');
      await fill('Quantity', '2');
      await fill('Capacity', '130');
      await press('Add');
      await waitForText('Added 4');
      await capture('setup-added');
    },
  },
  {
    name: 'denied',
    account: 'technician',
    async run(context) {
      const { open, page, press, waitForText, capture } = context;
      await open('/');
      await page.evaluate(() => {
        window.preview.device.permissions.camera.status = 'denied';
      });
      await openEquipmentStep(context);
      await press('Scan a label');
      await waitForText('Camera off');
      await capture('camera-denied');
    },
  },
  {
    name: 'tab',
    account: 'technician',
    async run(context) {
      const { demo, waitForText, capture } = context;
      await openEquipmentTab(context, demo.jobs.maple.id);
      await waitForText('Place units');
      await capture('tab');
      await openEquipmentTab(context, demo.jobs.harbor.id);
      await waitForText('Off');
      await capture('tab-unit-off');
      await openEquipmentTab(context, demo.jobs.dodge.id);
      await waitForText(/^Left the job/);
      await capture('tab-closed');
      await openEquipmentTab(context, demo.jobs.birchwood.id);
      await waitForText('No equipment yet');
      await capture('tab-empty');
    },
  },
  {
    name: 'place',
    account: 'technician',
    async run({ open, demo, press, waitForText, capture }) {
      const { maple, dodge } = demo.jobs;
      const query = `chamberId=${maple.getChamberId('Basement')}&pintsPerDay=96&airMoverCount=7`;
      await open(`/jobs/${maple.id}/place-equipment?${query}`);
      await waitForText('MS-0417');
      await capture('place-suggested');
      await press(/^Next with/);
      await waitForText('TG-5521 reads');
      await capture('place-confirm');
      await press('TG-5521 reads');
      await waitForText('HVAC air');
      await capture('place-tag-point');
      await press('HVAC air');
      await press(/^Place \d+ units/);
      await waitForText(/placed in Basement/);
      await open(`/jobs/${dodge.id}/place-equipment`);
      await waitForText('This job is closed');
      await capture('place-closed-job');
    },
  },
  {
    name: 'placement',
    account: 'technician',
    async run({ open, demo, press, waitForText, capture }) {
      const { maple } = demo.jobs;
      await open(`/jobs/${maple.id}/placements/${maple.getPlacementId('DH-2231', 'Main floor')}`);
      await waitForText('Days billed');
      await capture('placement');
      await press('Edit times');
      await press('Save times');
      await waitForText(/must not be empty/);
      await capture('edit-times-invalid');
      await press('Close');

      const query = `chamberId=${maple.getChamberId('Main floor')}`;
      await open(`/jobs/${maple.id}/move-equipment?${query}`);
      await press('Basement');
      await press('Select all');
      await capture('move');
      await open(`/jobs/${maple.id}/pick-up?${query}`);
      await waitForText('Pickup time');
      await capture('pickup');
    },
  },
  {
    name: 'very-full',
    account: 'technician',
    async run(context) {
      const { demo, user, press, waitForText, capture } = context;
      const job_id = demo.jobs.birchwood.id;
      const placed_at = '2026-10-07T13:00:00.000Z';
      const name = 'North wing second floor patient rooms and the nurses’ station';
      const chamber = createOperation('chambers', placed_at, { job_id, name });
      const placements = Array.from({ length: 200 }, (_, index) =>
        createOperation('placements', placed_at, {
          job_id,
          chamber_id: chamber.payload.id,
          untracked_unit_id: crypto.randomUUID(),
          equipment_type: index === 0 ? 'cavity_drying_system' : 'air_mover',
          placed_at,
        }),
      );
      await user.save(chamber, ...placements);
      await openEquipmentTab(context, job_id);
      await waitForText('200 units');
      await capture('tab-very-full');
      await press('Pick up');
      await waitForText('Pick up 200 units');
      await capture('pickup-very-full');
    },
  },
  {
    name: 'taken-by-another-job',
    account: 'technician',
    async run({ open, demo, user, waitForText, capture }) {
      const { maple, cedar } = demo.jobs;
      const placedAt = '2026-10-07T14:00:00.000Z';
      await user.save(
        createOperation('placements', placedAt, {
          job_id: cedar.id,
          chamber_id: cedar.getChamberId(DEMO_JOBS.cedar.chambers[0]?.name ?? ''),
          equipment_id: maple.getEquipmentId('AM-101'),
          placed_at: placedAt,
        }),
      );
      await open(`/jobs/${maple.id}/placements/${maple.getPlacementId('AM-101', 'Main floor')}`);
      await waitForText(/^Its days end/);
      await capture('placement-ended-elsewhere');
    },
  },
];
