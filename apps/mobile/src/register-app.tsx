import { registerRootComponent } from 'expo';
import { runBackgroundSync } from './background/run-background-sync';
import { registerHeadlessTask } from './platform/native/background-fetch';
import type { Services } from './platform/services';
import { Root } from './root';

/** Call it while the entry module loads: Android starts the headless task without rendering. */
export function registerApp(services: Services): void {
  registerHeadlessTask(() => runBackgroundSync(services));
  registerRootComponent(() => <Root services={services} />);
}
