import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { waitFor } from '@testing-library/react-native';
import { press } from './interactions';
import type { Phone } from './render-app';

/** Presses "Share log" on Job detail, and returns the link that the share sheet received. */
export async function shareLog(phone: Phone): Promise<string> {
  const previousCount = phone.calls.sharedTexts.length;
  await press('Share log');
  await waitFor(() => expect(phone.calls.sharedTexts).toHaveLength(previousCount + 1));
  return phone.calls.sharedTexts.at(-1).message.match(/http\S+/)[0];
}

/** Table cells are separated by tabs in `text`. */
export async function openInChromium(
  url: string,
): Promise<{ status: number; text: string; controlCount: number }> {
  const script = path.join(__dirname, 'print-page-text.ts');
  const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', script, url]);
  return JSON.parse(stdout);
}
