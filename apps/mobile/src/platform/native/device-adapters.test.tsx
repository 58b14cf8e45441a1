import * as native from '../../../../../test/support/mock-native-modules';
import { Alert, AppState, DeviceEventEmitter, Linking, Platform, Share } from 'react-native';
import { createNativeAppState } from './app-state';
import { createNativeBattery } from './battery';
import { createNativeDialogs } from './dialogs';
import { createNativeDigest } from './digest';
import { createNativeHaptics } from './haptics';
import { createNativeKeepAwake } from './keep-awake';
import { createNativeLinking } from './linking';
import { createNativeLocation } from './location';
import { createNativeNetwork } from './network';
import { createNativeSecureStorage } from './secure-storage';
import { createNativeSharing } from './sharing';
import { createNativeSplashScreen } from './splash-screen';

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('location', () => {
  const location = createNativeLocation();
  const FIX = { coords: { latitude: 41.2, longitude: -96, accuracy: 12 } };

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads the permission %j as %s', async (response, expectedStatus) => {
    native.nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.permission.get()).toBe(expectedStatus);
  });

  it('reports a refused request as denied although Android would ask again', async () => {
    native.nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: true,
    });

    expect(await location.permission.request()).toBe('denied');
  });

  it('uses a recent fix without starting the GPS', async () => {
    native.nativeLocation.getLastKnownPositionAsync.mockResolvedValue(FIX);

    expect(await location.getPosition()).toEqual({ lat: 41.2, lng: -96, accuracyM: 12 });
    expect(native.nativeLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('returns null when no fix arrives in 10 seconds', async () => {
    native.nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
    native.nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    const position = location.getPosition();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await position).toBeNull();
  });

  it('returns null when location services are off', async () => {
    native.nativeLocation.getLastKnownPositionAsync.mockRejectedValue(new Error('Disabled'));

    expect(await location.getPosition()).toBeNull();
  });
});

describe('network', () => {
  async function countReconnects(initialType: string, ...laterTypes: string[]) {
    const createState = (type: string) => ({ type, isConnected: type !== 'none' });
    native.nativeNetInfo.getCurrentState.mockResolvedValue(createState(initialType));
    const listener = jest.fn();
    const unsubscribe = createNativeNetwork().onReconnect(listener);
    await jest.advanceTimersByTimeAsync(0);
    for (const type of laterTypes) {
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', createState(type));
    }
    unsubscribe();
    return listener.mock.calls.length;
  }

  it('triggers when the connection returns', async () => {
    expect(await countReconnects('wifi', 'none', 'wifi')).toBe(1);
  });

  it('triggers when cellular replaces Wi-Fi', async () => {
    expect(await countReconnects('wifi', 'cellular')).toBe(1);
  });

  it('ignores a repeated report of the same connection', async () => {
    expect(await countReconnects('wifi', 'wifi')).toBe(0);
  });
});

describe('app state', () => {
  function countResumes(...states: string[]) {
    const listener = jest.fn();
    createNativeAppState().onResume(listener);
    const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    states.forEach((state) => handleChange(state));
    return listener.mock.calls.length;
  }

  it('resumes after the background', () => {
    expect(countResumes('inactive', 'background', 'inactive', 'active')).toBe(1);
  });

  it('does not resume after a system alert', () => {
    expect(countResumes('inactive', 'active')).toBe(0);
  });
});

describe('dialogs', () => {
  function openDialog() {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
    const answer = createNativeDialogs().confirm({
      title: 'Delete job?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
    });
    const [, , buttons, options] = alert.mock.lastCall;
    return { answer, buttons, options };
  }

  it('confirms with the confirm button', async () => {
    const { answer, buttons } = openDialog();

    buttons.find(({ text }) => text === 'Delete').onPress();

    expect(await answer).toBe(true);
  });

  it('declines when dismissed without a button', async () => {
    const { answer, options } = openDialog();

    options.onDismiss();

    expect(await answer).toBe(false);
  });
});

describe('linking', () => {
  it('passes the encoded address to the maps handler', async () => {
    await createNativeLinking().openDirections('4 Elm #2 & Oak');

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=4%20Elm%20%232%20%26%20Oak',
        android: 'geo:0,0?q=4%20Elm%20%232%20%26%20Oak',
      }),
    );
  });

  it('dials an extension after a pause', async () => {
    await createNativeLinking().openPhoneCall('+1 (402) 555-0100 ext. 12');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+14025550100,12');
  });
});

describe('secure storage', () => {
  it('stores a value that stays readable while the phone is locked', async () => {
    await createNativeSecureStorage().setItem('token', 'secret');

    expect(native.nativeSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'token', {
      keychainAccessible: 'afterFirstUnlock',
    });
  });

  it('rejects a failed read instead of reporting an absent key', async () => {
    native.nativeSecureStore.getValueWithKeyAsync.mockRejectedValue(new Error('Keychain locked'));

    await expect(createNativeSecureStorage().getItem('token')).rejects.toThrow('Keychain locked');
  });
});

it.each([
  [0.29999998, 30],
  [-1, null],
])('reads the battery level %d as %p percent', async (level, expectedPercent) => {
  native.nativeBattery.getBatteryLevelAsync.mockResolvedValue(level);

  expect(await createNativeBattery().getLevelPercent()).toBe(expectedPercent);
});

it('formats SHA-256 as 64 hexadecimal digits', async () => {
  expect(await createNativeDigest().calculateSha256(new Uint8Array([97, 98, 99]))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('shares text with an email subject for both platforms', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createNativeSharing().shareText({ message: 'https://dry.example', subject: 'Log' });

  expect(share).toHaveBeenCalledWith(
    { message: 'https://dry.example', title: 'Log' },
    { subject: 'Log' },
  );
});

it('plays the success haptic', () => {
  createNativeHaptics().playSuccess();

  expect(native.nativeHaptics.notificationAsync).toHaveBeenCalledWith('success');
});

it('keeps the screen awake under the given tag', async () => {
  await createNativeKeepAwake().activate('firmware');

  expect(native.nativeKeepAwake.activate).toHaveBeenCalledWith('firmware');
});

it('holds the splash screen from creation', () => {
  createNativeSplashScreen();

  expect(native.nativeSplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});
