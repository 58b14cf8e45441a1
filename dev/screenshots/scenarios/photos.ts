import type { Page } from 'playwright-core';
import { createDelete } from '../../../test/support/api-client';
import { saveRow } from '../../../test/support/job-operations';
import { DEMO_NOW } from '../../demo/demo-time';
import { drawDemoPhoto } from '../../demo/draw-demo-photo';
import { createOperation } from '../../demo/job-operations';
import type { Scenario, ScenarioContext } from '../scenario';

const ZOOM_DURATION_MS = 800;
const LONG_CAPTION =
  'Supply line behind the washer split at the crimp. The customer shut the main valve at about 6 AM, and water had by then reached the den and the basement ceiling below it.';

async function pickFiles({ page, press }: ScenarioContext, buffers: Buffer[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await press('Add photos from library');
  await (
    await fileChooser
  ).setFiles(buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })));
}

const drawPhoto = (): Promise<Buffer> =>
  drawDemoPhoto({ wall: 'slate', floor: 'carpet', subjects: ['stain', 'airMover'] }, 1200);

async function swipeToNextPhoto({ mouse }: Page): Promise<void> {
  await mouse.move(340, 420);
  await mouse.down();
  await mouse.move(30, 420, { steps: 12 });
  await mouse.up();
}

async function zoomIn(page: Page): Promise<void> {
  await page.mouse.dblclick(200, 420, { delay: 40 });
  await page.waitForTimeout(ZOOM_DURATION_MS);
}

/** Answers every upload with the server's error object. */
async function failUploads({ page }: ScenarioContext, status: number, code: string): Promise<void> {
  await page.route('**/photos/*/file', (route) =>
    route.request().method() === 'PUT'
      ? route.fulfill({
          status,
          headers: { 'access-control-allow-origin': '*' },
          json: { error: { code, message: code } },
        })
      : route.fallback(),
  );
}

export const scenarios: Scenario[] = [
  {
    name: 'gallery and viewer',
    account: 'admin',
    async run({ open, press, fill, waitForText, capture, demo, page }) {
      const { maple, birchwood } = demo.jobs;
      await open(`/jobs/${maple.id}/photos`);
      await page.locator('img').nth(7).waitFor();
      await capture('gallery');
      await press('Photo, Drywall cut out to 2 ft');
      await waitForText('2 of 8');
      await capture('viewer');

      await swipeToNextPhoto(page);
      await waitForText('3 of 8');
      await press('Edit caption');
      await fill('Caption', LONG_CAPTION);
      await capture('details');
      await press('Save');
      await page.getByText('Photo details').waitFor({ state: 'hidden' });
      await capture('viewer-long-caption');
      await press('Next photo');
      await zoomIn(page);
      await capture('viewer-zoomed');

      await open(`/jobs/${maple.id}/points/${maple.getPointId(8)}`);
      await waitForText('Photos · 1');
      await capture('point-strip');
      await open(`/jobs/${maple.id}/points/${maple.getPointId(7)}`);
      await waitForText('Take photo');
      await capture('point-strip-empty');
      await open(`/jobs/${maple.id}/chambers/${maple.getChamberId('Main floor')}`);
      await page.getByText('Photos · 3').scrollIntoViewIfNeeded();
      await capture('room-strip');
      await open(`/jobs/${birchwood.id}/photos`);
      await waitForText('No photos yet');
      await capture('empty');
    },
  },
  {
    name: 'viewer during sync',
    account: 'admin',
    async run({ open, press, waitForText, capture, demo, page, user }) {
      const { maple } = demo.jobs;
      const { photos = [] } = await user.pull(maple.id);
      const findId = (caption: string): string =>
        photos.find((photo) => photo.caption.startsWith(caption))?.id ?? '';
      const id = findId('Drywall cut out');
      await open(`/jobs/${maple.id}/photos/${id}`);
      await page.locator('img').nth(3).waitFor();
      await zoomIn(page);
      await user.save(createOperation('photos', DEMO_NOW, { id, caption: 'Open wall' }));
      await waitForText('Open wall');
      await capture('zoomed-after-edit');

      await user.save(createDelete('photos', findId('Drying the open wall')));
      await waitForText('1 of 7');
      await capture('previous-deleted');
      await swipeToNextPhoto(page);
      for (let position = 2; position < 7; position++) {
        await waitForText(`${position} of 7`);
        await press('Next photo');
      }
      await press('Delete photo');
      await capture('confirm-deletion');
      await press('Delete');
      await waitForText('6 of 6');
      await capture('last-deleted');
    },
  },
  {
    name: 'upload states',
    account: 'admin',
    async run(context) {
      const { open, press, waitForText, capture, demo, page } = context;
      const { maple } = demo.jobs;
      const visitId = maple.getVisitId(2);
      await saveRow(demo.technician, 'photos', {
        job_id: maple.id,
        visit_id: visitId,
        taken_at: '2026-10-07T15:00:00.000Z',
      });
      await open(`/jobs/${maple.id}/photos?visitId=${visitId}`);
      await page.locator('img').nth(1).waitFor();
      await page.evaluate(() => window.preview.connection.setOnline(false));
      await pickFiles(context, [await drawPhoto(), Buffer.from('not an image')]);
      await waitForText('1 of 2 photos not saved');
      await capture('unreadable-file');
      await page.waitForTimeout(6500);
      await capture('offline');

      await failUploads(context, 507, 'storage_full');
      await page.evaluate(() => window.preview.connection.setOnline(true));
      await waitForText(/The server is out of storage/);
      await capture('server-full');
      await failUploads(context, 413, 'payload_too_large');
      await press('Retry');
      await waitForText('1 photo could not be uploaded');
      await capture('refused');
      await press('View');
      await waitForText('1 of 4');
      await capture('viewer-refused');
      await press('Next photo');
      await waitForText('2 of 4');
      await capture('viewer-on-another-phone');

      await page.evaluate(() => {
        window.preview.device.permissions.camera.status = 'denied';
      });
      await press('Back');
      await press('Take photo');
      await waitForText('Camera access is off');
      await capture('camera-denied');
    },
  },
];
