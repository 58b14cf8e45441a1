import type { Browser } from 'playwright-core';
import { startMetro } from '../preview/metro';
import { findFreePort } from '../server/ports';
import { launchChromium } from './chromium';
import { startPreviewSnapshot } from './preview-snapshot';

export interface PreviewSession {
  browser: Browser;
  previewUrl: string;
  close(): Promise<void>;
}

/** Bundles the preview and launches Chromium. `METRO_URL` names a running Metro to reuse. */
export async function startPreviewSession(): Promise<PreviewSession> {
  const metro = process.env.METRO_URL
    ? { url: process.env.METRO_URL, stop: async () => {} }
    : await startMetro({ port: await findFreePort(), mode: 'production' });
  const [snapshot, browser] = await Promise.all([
    startPreviewSnapshot(metro.url),
    launchChromium(),
  ]);
  return {
    browser,
    previewUrl: snapshot.url,
    async close() {
      await browser.close();
      snapshot.close();
      await metro.stop();
    },
  };
}
