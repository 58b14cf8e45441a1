import { dragAcross } from '../drag-across';
import type { Scenario } from '../scenario';

const SIGNATURE_PATH = Array.from({ length: 40 }, (_, index): [number, number] => [
  0.12 + index * 0.018 + 0.04 * Math.sin(index),
  0.52 + (0.3 - index * 0.005) * Math.cos(index),
]);

export const scenarios: Scenario[] = [
  {
    name: 'sign',
    account: 'admin',
    async run({ page, open, press, waitForText, capture, demo }) {
      await open(`/jobs/${demo.jobs.cedar.id}/signatures`);
      await waitForText('Sign authorization');
      await capture('unsigned');
      await press('Sign authorization');
      await press('Agree and sign');
      await waitForText('Sign in the box first.');
      await capture('pad-invalid');
      await dragAcross(page.getByLabel('Signature box'), SIGNATURE_PATH);
      await capture('pad');
      await press('Agree and sign');
      await waitForText('Read wording');
      await capture('signed');
      await open('/company/wording');
      await waitForText(/Customers read this/);
      await capture('wording');
    },
  },
];
