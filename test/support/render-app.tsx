/** Runs the real `Root` on a fake phone, with real SQLite and the real server. */
import { server } from './server-process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Services } from '@drying/mobile/src/platform/services';
import { Root } from '@drying/mobile/src/root';
import {
  closeAuthManager,
  getAuthManager,
  runWithSession,
} from '@drying/mobile/src/session/auth-manager';
import {
  act,
  cleanupAsync,
  configure,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { seedDemoCompany } from '../../dev/demo/seed';
import { registerCompany, type TestUser } from './api-client';
import { createFakeHardware } from './fake-hardware';
import { navigate } from './interactions';

const storageDirectory = mkdtempSync(path.join(tmpdir(), 'drying-phones-'));
/** expo-router keeps its state in a module, so one app runs at a time. */
let killRunningApp: (() => Promise<void>) | null = null;

// With an empty transform cache, as in CI, a route's first render waits for Babel.
configure({ asyncUtilTimeout: process.env.CI ? 60_000 : 15_000 });

beforeEach(() => {
  // SQLite and the server answer outside act(), as on a phone. Tests wait with findBy and waitFor.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => killRunningApp?.());
afterAll(() => rmSync(storageDirectory, { recursive: true, force: true }));

export type Phone = ReturnType<typeof createPhone>;

/** A phone with a fresh install. `serviceOverrides` replaces whole services. */
export function createPhone(serviceOverrides: Partial<Services> = {}) {
  const hardware = createFakeHardware(path.join(storageDirectory, randomUUID()), serviceOverrides);

  const phone = {
    ...hardware,

    /** Starts the app, killing any that runs. With `user`, it signs in and syncs first. */
    async launch({ user, path: routePath }: { user?: TestUser; path?: string } = {}) {
      await killRunningApp?.();
      // A copy, because the app keys its in-memory state by the services object.
      const services = { ...phone.services };
      phone.services = services;
      killRunningApp = async () => {
        killRunningApp = null;
        await cleanupAsync();
        await closeAuthManager(services);
      };
      if (user) {
        await getAuthManager(services).signIn({ email: user.email, password: user.password });
        await phone.sync();
      }
      await renderAsync(<Root services={services} />);
      await screen.findAllByText(/./);
      if (routePath) await navigate(routePath);
    },

    /** Ends the app's process. Its database, files and secure storage remain. */
    kill: async () => killRunningApp?.(),

    /** Runs a sync to its end. Resolves to false when it failed. */
    sync: () => runWithSession(phone.services, (session) => session.sync.syncNow()),

    setOnline: (isOnline: boolean) => hardware.connection.setOnline(isOnline),

    /** Waits for a confirmation dialog, presses the button with this label, and returns the dialog. */
    async answerDialog(buttonLabel: string) {
      await waitFor(() => expect(hardware.openDialogs).not.toHaveLength(0));
      const { resolve, ...dialog } = hardware.openDialogs.shift();
      expect([dialog.confirmLabel, dialog.cancelLabel ?? 'Cancel']).toContain(buttonLabel);
      await act(async () => resolve(buttonLabel === dialog.confirmLabel));
      return dialog;
    },
  };
  return phone;
}

/** A new phone, signed in as `user` and synced, on the screen at `routePath`. */
export async function launchApp(user: TestUser, routePath?: string): Promise<Phone> {
  const phone = createPhone();
  await phone.launch({ user, path: routePath });
  return phone;
}

/** Registers an empty company through the API, and returns its admin. */
export function createCompany(): Promise<TestUser> {
  return registerCompany(server);
}

/** Seeds a copy of the demo company through the API. */
export function createDemoCompany() {
  return seedDemoCompany(server, { emailPrefix: `${randomUUID()}.` });
}
