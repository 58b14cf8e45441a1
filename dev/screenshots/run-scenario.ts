import type { Browser, Locator, Page } from 'playwright-core';
import { registerCompany, type TestUser } from '../../test/support/api-client';
import { seedMaplePhotos } from '../demo/demo-photos';
import { DEMO_NOW, DEMO_TIME_ZONE } from '../demo/demo-time';
import { DEMO_ADMIN, seedDemoCompany, type DemoCompany } from '../demo/seed';
import type {} from '../preview/preview-handle';
import type { Scenario, ScenarioContext } from './scenario';
import { startTemporaryServer, type TemporaryServer } from './temporary-server';
import { createVariantSwitcher } from './variant-switcher';
import { VARIANTS, type VariantName } from './variants';

const STEP_TIMEOUT_MS = 20_000;
const START_TIMEOUT_MS = 90_000;

export interface ScenarioOptions {
  browser: Browser;
  previewUrl: string;
  variantNames: VariantName[];
  deviceScaleFactor: number;
  /** Receives one PNG per variant, in the order of `variantNames`. */
  saveCapture(name: string, images: Buffer[]): Promise<void>;
  saveFailure(image: Buffer): Promise<void>;
}

async function seedAccount(
  server: TemporaryServer,
  account: Scenario['account'],
): Promise<{ user: TestUser; demo?: DemoCompany }> {
  if (account === 'new_company') {
    return { user: await registerCompany(server, { ...DEMO_ADMIN, company_name: 'Acme Dry' }) };
  }
  const demo = await seedDemoCompany(server);
  const now = new Date(DEMO_NOW);
  await seedMaplePhotos({ server, user: demo.technician, job: demo.jobs.maple, now });
  return { demo, user: account === 'technician' ? demo.technician : demo.admin };
}

function createSteps(page: Page): Pick<ScenarioContext, 'press' | 'fill' | 'waitForText'> {
  // The stack keeps earlier screens mounted, and a sheet comes last in the document.
  const findText = (text: string | RegExp): Locator => page.getByText(text, { exact: true });
  const findLabel = (label: string | RegExp): Locator => page.getByLabel(label, { exact: true });
  return {
    press: (label) => findLabel(label).or(findText(label)).filter({ visible: true }).last().click(),
    fill: (label, text) =>
      findLabel(label).and(page.locator('input:visible, textarea:visible')).last().fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}

async function startApp(page: Page, previewUrl: string, server: TemporaryServer): Promise<void> {
  const query = new URLSearchParams({
    server: server.url,
    now: server.clock.now().toISOString(),
    controls: 'off',
  });
  const crash = new Promise<never>((_resolve, reject) => page.once('pageerror', reject));
  await Promise.race([
    crash,
    page
      .goto(`${previewUrl}/?${query}`, { timeout: START_TIMEOUT_MS })
      .then(() => page.waitForURL('**/sign-in*', { timeout: START_TIMEOUT_MS })),
  ]);
}

async function signIn(page: Page, { email, password }: TestUser): Promise<void> {
  await page.evaluate((credentials) => window.preview.signIn(credentials), { email, password });
  await page.waitForURL(({ pathname }) => pathname === '/');
}

/** Rejects when a step fails or the page throws. */
export async function runScenario(scenario: Scenario, options: ScenarioOptions): Promise<void> {
  const { browser, previewUrl, variantNames, deviceScaleFactor, saveCapture, saveFailure } =
    options;
  const server = await startTemporaryServer();
  const page = await browser.newPage({
    deviceScaleFactor,
    locale: 'en-US',
    timezoneId: DEMO_TIME_ZONE,
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  try {
    // tsx wraps named functions in this helper, also in the callbacks that run in the page.
    await page.addInitScript('window.__name = (value) => value');
    await page.goto('about:blank');
    const applyVariant = await createVariantSwitcher(page);
    await applyVariant(VARIANTS.light);
    const [{ user, demo }] = await Promise.all([
      seedAccount(server, scenario.account),
      startApp(page, previewUrl, server),
    ]);
    let needsSignIn = scenario.account !== 'signed_out';

    await scenario.run({
      ...createSteps(page),
      page,
      user,
      get demo() {
        if (!demo) throw new Error('The account "new_company" has no demo data');
        return demo;
      },
      async open(path) {
        if (needsSignIn) await signIn(page, user);
        needsSignIn = false;
        await page.evaluate((href) => window.preview.navigate(href), path);
      },
      async capture(name) {
        const images: Buffer[] = [];
        for (const variantName of variantNames) {
          await applyVariant(VARIANTS[variantName]);
          images.push(await page.screenshot({ caret: 'initial' }));
        }
        await Promise.all([applyVariant(VARIANTS.light), saveCapture(name, images)]);
      },
    });
    if (pageErrors[0]) throw pageErrors[0];
  } catch (error) {
    await saveFailure(await page.screenshot());
    // A page error is the cause of any step that timed out after it.
    throw pageErrors[0] ?? error;
  } finally {
    await page.close();
    await server.close();
  }
}
