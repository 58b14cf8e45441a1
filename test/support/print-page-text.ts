/** Prints what Chromium shows at the URL in the first argument. Jest cannot load Playwright itself. */
import { launchChromium } from '../../dev/screenshots/chromium';

async function printPageText(url: string): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false });
    const response = await page.goto(url);
    const text = await page.innerText('body');
    const controlCount = await page.locator('form, input, textarea, select, button').count();
    console.log(JSON.stringify({ status: response.status(), text, controlCount }));
  } finally {
    await browser.close();
  }
}

void printPageText(process.argv[2]);
