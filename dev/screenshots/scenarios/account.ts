import { createDelete } from '../../../test/support/api-client';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'sign-in',
    account: 'signed_out',
    async run({ open, press, fill, waitForText, capture }) {
      await open('/sign-in');
      await waitForText('New here?');
      await capture('sign-in');
      await fill('Email', 'dana@acmedry.example');
      await fill('Password', 'incorrect');
      await press('Sign in');
      await waitForText(/is not correct/);
      await capture('sign-in-refused');
      await press('Forgot password?');
      await press('Email me a code');
      await waitForText('Check your email');
      await capture('reset-password');
      await press('Back');
      await press('Create a company');
      await press('Create company');
      await waitForText(/Company name must/);
      await capture('create-company-invalid');
      await press('Back');
      await press('Join your team');
      await waitForText('Invite code');
      await capture('join');
    },
  },
  {
    name: 'admin',
    account: 'admin',
    async run({ open, press, waitForText, capture }) {
      await open('/company');
      await waitForText('Company details');
      await capture('company');
      await press('Team');
      await waitForText('Share code');
      await capture('team');
      await press('Luis Ortega');
      await waitForText('Make admin');
      await capture('member-menu');
      await press('Close');
      for (const [path, text, name] of [
        ['/company/details', 'Company name', 'company-details'],
        ['/company/settings', 'Most materials', 'settings'],
        ['/company/sync-issues', 'No sync issues', 'sync-issues-empty'],
        ['/account', 'Email me alerts', 'account'],
        ['/account/password', 'Current password', 'change-password'],
        ['/account/delete', 'Password', 'delete-account'],
      ] as const) {
        await open(path);
        await waitForText(text);
        await capture(name);
      }
    },
  },
  {
    name: 'technician',
    account: 'technician',
    async run({ open, press, waitForText, capture, demo, page }) {
      await open('/company/details');
      await waitForText(/Only admins/);
      await capture('not-allowed');
      await open(`/jobs/${demo.jobs.cedar.id}`);
      await page.evaluate(() => window.preview.connection.setOnline(false));
      await demo.admin.save(createDelete('jobs', demo.jobs.cedar.id));
      await press('Start visit');
      for (const key of ['7', '0', 'Next', '5', '0', 'Save', 'Done']) await press(key);
      await open('/company');
      await waitForText(/to upload/);
      await capture('company-pending');
      await page.evaluate(() => window.preview.connection.setOnline(true));
      await press('Sync issues');
      await waitForText('Move to a job');
      await capture('sync-issues');
      await press('See values');
      await waitForText('What you saved');
      await capture('sync-issue-values');
    },
  },
];
