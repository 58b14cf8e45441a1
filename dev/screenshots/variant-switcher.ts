import type { Page } from 'playwright-core';
import type {} from '../preview/preview-handle';
import type { Variant } from './variants';

/** Runs in the page. Resolves once the document has stopped changing, or at the timeout. */
function waitForStableDocument(): Promise<void> {
  const STABLE_FRAME_COUNT = 8;
  const TIMEOUT_MS = 1500;
  const deadline = performance.now() + TIMEOUT_MS;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  return new Promise((resolve) => {
    requestAnimationFrame(function checkFrame() {
      stableFrameCount += 1;
      if (stableFrameCount < STABLE_FRAME_COUNT && performance.now() < deadline) {
        requestAnimationFrame(checkFrame);
      } else {
        observer.disconnect();
        resolve();
      }
    });
  });
}

/** Returns a function that changes the running page's size, theme, insets and text scale. */
export async function createVariantSwitcher(
  page: Page,
): Promise<(variant: Variant) => Promise<void>> {
  const devTools = await page.context().newCDPSession(page);
  return async ({ width, height, colorScheme, textScale, insets }) => {
    await Promise.all([
      page.setViewportSize({ width, height }),
      page.emulateMedia({ colorScheme }),
      devTools.send('Emulation.setSafeAreaInsetsOverride', { insets }),
      page.evaluate((scale) => window.preview?.setTextScale(scale), textScale),
    ]);
    await page.evaluate(waitForStableDocument);
  };
}
