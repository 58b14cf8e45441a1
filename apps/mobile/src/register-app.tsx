import { registerRootComponent } from 'expo';
import { Settings } from 'luxon';
import { runBackgroundSync } from './background/run-background-sync';
import { registerHeadlessTask } from './platform/native/background-fetch';
import type { Services } from './platform/services';
import { Root } from './root';

/** Call it while the entry module loads: Android starts the headless task without rendering. */
export function registerApp(services: Services): void {
  // In any other locale, luxon takes month and weekday names from `Intl` formatToParts, which
  // Hermes on iOS gets wrong. The app's text is US English whatever the phone's language.
  Settings.defaultLocale = 'en-US';
  registerHeadlessTask(() => runBackgroundSync(services));
  registerRootComponent(() => <Root services={services} />);
}
