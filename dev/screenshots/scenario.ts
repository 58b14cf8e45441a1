import type { Page } from 'playwright-core';
import type { TestUser } from '../../test/support/api-client';
import type { DemoCompany } from '../demo/seed';

export interface ScenarioContext {
  /** `page.evaluate(() => window.preview…)` reaches the stand-ins: see preview-handle.ts. */
  page: Page;
  /** The scenario's account, for seeding through the API. The demo admin when signed out. */
  user: TestUser;
  /** Absent for the `new_company` account. */
  readonly demo: DemoCompany;
  /** The first call starts the app, signs in and syncs. Every call navigates to `path`. */
  open(path: string): Promise<void>;
  /** Clicks the visible control with this accessible label or exact text. */
  press(label: string | RegExp): Promise<void>;
  fill(label: string | RegExp, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Saves the current screen in every variant. `name` is unique within the scenario file. */
  capture(name: string): Promise<void>;
}

/** Each file in scenarios/ exports `scenarios: Scenario[]`. A scenario has its own database. */
export interface Scenario {
  name: string;
  /** The first three use the demo company. `new_company` is the admin of an empty company. */
  account: 'admin' | 'technician' | 'signed_out' | 'new_company';
  run(context: ScenarioContext): Promise<void>;
}
