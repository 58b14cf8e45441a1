import NativeBackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetch } from '../background-fetch';

const FETCH_INTERVAL_MINUTES = 15;

/** Both systems throttle an app that leaves a task unfinished. */
async function runAndFinish(task: () => Promise<void>, taskId: string): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.error(`Background task failed, taskId "${taskId}"`, error);
  } finally {
    NativeBackgroundFetch.finish(taskId);
  }
}

/** iOS rejects `configure` with this code while Background App Refresh is off. */
function isBackgroundRefreshOffError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'configure';
}

export function createNativeBackgroundFetch(): BackgroundFetch {
  return {
    async configure(task) {
      await NativeBackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        (taskId) => runAndFinish(task, taskId),
        (taskId) => NativeBackgroundFetch.finish(taskId),
      ).catch((error: unknown) => {
        if (!isBackgroundRefreshOffError(error)) throw error;
      });
    },
  };
}

/** Android runs `task` without any screen after the app has been terminated. iOS never does. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) => {
    if (hasTimedOut) {
      NativeBackgroundFetch.finish(taskId);
      return;
    }
    await runAndFinish(task, taskId);
  });
}
