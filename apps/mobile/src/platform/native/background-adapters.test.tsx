import * as native from '../../../../../test/support/mock-native-modules';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { createNativeBackgroundFetch, registerHeadlessTask } from './background-fetch';
import { createNativeNotifications } from './notifications';

const isAndroid = Platform.OS === 'android';

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('notifications', () => {
  const ALERT = { id: 'alert-1', title: 'Unit off', body: 'DH-2231', data: { job_id: 'job-1' } };
  const NOTIFICATION = {
    date: 1,
    request: { identifier: 'alert-1', content: { data: ALERT.data } },
  };

  it('shows at once, on the alerts channel on Android', async () => {
    await createNativeNotifications().show(ALERT);

    expect(native.nativeNotificationScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
      'alert-1',
      expect.objectContaining({ title: 'Unit off', body: 'DH-2231', data: { job_id: 'job-1' } }),
      isAndroid ? { type: 'channel', channelId: 'alerts' } : null,
    );
  });

  it('has the Android channel in place when it requests the permission', async () => {
    const createChannel = native.nativeNotificationChannels.setNotificationChannelAsync;
    native.nativeNotificationPermissions.requestPermissionsAsync.mockImplementation(async () => ({
      granted: !isAndroid || createChannel.mock.calls.length === 1,
    }));

    expect(await createNativeNotifications().permission.request()).toBe('granted');
  });

  it('shows a banner in the foreground', async () => {
    createNativeNotifications();

    native.nativeNotificationHandler.emit('onHandleNotification', {
      id: 'alert-1',
      notification: NOTIFICATION,
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(native.nativeNotificationHandler.handleNotificationAsync).toHaveBeenCalledWith(
      'alert-1',
      expect.objectContaining({ shouldShowBanner: true }),
    );
  });

  function subscribeToTaps(launchResponse: object | null) {
    native.nativeNotificationEmitter.getLastNotificationResponse.mockReturnValue(launchResponse);
    const listener = jest.fn();
    createNativeNotifications().onTap(listener);
    return listener;
  }

  function tapNotification() {
    native.nativeNotificationEmitter.emit('onDidReceiveNotificationResponse', {
      notification: NOTIFICATION,
    });
  }

  it('delivers a tap while the app runs', () => {
    const listener = subscribeToTaps(null);

    tapNotification();

    expect(listener.mock.calls).toEqual([[{ job_id: 'job-1' }]]);
  });

  it('delivers the tap that launched the app', () => {
    const listener = subscribeToTaps({ notification: NOTIFICATION });

    expect(listener.mock.calls).toEqual([[{ job_id: 'job-1' }]]);
  });

  it('does not repeat the launch tap when it also arrives as an event', () => {
    const listener = subscribeToTaps({ notification: NOTIFICATION });

    tapNotification();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('background fetch', () => {
  async function emitFetchEvents(task: () => Promise<void>, ...events: { timeout: boolean }[]) {
    native.nativeBackgroundFetch.configure.mockResolvedValue(2);
    await createNativeBackgroundFetch().configure(task);
    events.forEach((event) => DeviceEventEmitter.emit('fetch', { taskId: 'task-1', ...event }));
    await jest.advanceTimersByTimeAsync(0);
  }

  it('schedules a run every 15 minutes, also after termination', async () => {
    await emitFetchEvents(jest.fn());

    expect(native.nativeBackgroundFetch.configure).toHaveBeenCalledWith(
      expect.objectContaining({
        minimumFetchInterval: 15,
        stopOnTerminate: false,
        enableHeadless: true,
      }),
    );
  });

  it('does not finish while the task runs', async () => {
    await emitFetchEvents(() => new Promise(() => undefined), { timeout: false });

    expect(native.nativeBackgroundFetch.finish).not.toHaveBeenCalled();
  });

  it('finishes a task whose time runs out', async () => {
    await emitFetchEvents(
      () => new Promise(() => undefined),
      { timeout: false },
      { timeout: true },
    );

    expect(native.nativeBackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  it('finishes a task that fails', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

    await emitFetchEvents(() => Promise.reject(new Error('Sync failed')), { timeout: false });

    expect(native.nativeBackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  it('resolves while Background App Refresh is off', async () => {
    const error = Object.assign(new Error('1'), { code: 'configure' });
    native.nativeBackgroundFetch.configure.mockRejectedValue(error);

    await expect(createNativeBackgroundFetch().configure(jest.fn())).resolves.toBeUndefined();
  });

  it('runs and finishes the headless task', async () => {
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    const task = jest.fn();
    registerHeadlessTask(task);
    const [, getHeadlessTask] = register.mock.lastCall;

    await getHeadlessTask()({ taskId: 'task-2', timeout: false });

    expect(task).toHaveBeenCalledTimes(1);
    expect(native.nativeBackgroundFetch.finish).toHaveBeenCalledWith('task-2');
  });
});
