import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startPreviewSession, type PreviewSession } from '../../dev/screenshots/preview-session';
import { runScenario } from '../../dev/screenshots/run-scenario';
import type { Scenario } from '../../dev/screenshots/scenario';

const BUNDLING_TIMEOUT_MS = 600_000;

let session: PreviewSession;

beforeAll(async () => {
  session = await startPreviewSession();
}, BUNDLING_TIMEOUT_MS);

afterAll(() => session?.close());

function runAsAdmin(run: Scenario['run']): Promise<void> {
  const discardImages = async () => {};
  return runScenario(
    { name: 'preview', account: 'admin', run },
    {
      ...session,
      variantNames: [],
      deviceScaleFactor: 1,
      saveCapture: discardImages,
      saveFailure: discardImages,
    },
  );
}

describe('the browser preview', () => {
  it("shows a demo job's progress after a sync", () =>
    runAsAdmin(async ({ open, waitForText, page }) => {
      await open('/');
      await waitForText('Maple Street washer overflow');

      expect(await page.locator('#root').innerText()).toContain('8 of 12 dry');
    }));

  it('keeps the jobs across a reload while the server is unreachable', () =>
    runAsAdmin(async ({ open, waitForText, page }) => {
      await open('/');
      const serverUrl = await page.evaluate(() => window.preview.services.serverUrl);
      await page.route(`${serverUrl}/**`, (route) => route.abort());

      await page.reload();
      await waitForText('Maple Street washer overflow');

      expect(await page.evaluate(() => window.preview.sync())).toBe(false);
    }));
});
