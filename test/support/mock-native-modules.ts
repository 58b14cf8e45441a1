// Replaces the native half of each device library, so that adapter tests run the library's own
// JavaScript. Import this module before any adapter: libraries bind their native module on load.
import { createHash, randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';

const expoModulesCore = jest.requireMock('expo-modules-core');

function registerExpoModule(name: string, nativeModule: object | null): void {
  for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireOtherModule = expoModulesCore[functionName];
    expoModulesCore[functionName] = (requestedName: string) =>
      requestedName === name ? nativeModule : requireOtherModule(requestedName);
  }
}

function mockExpoModule<Members extends object>(name: string, members: Members) {
  const nativeModule: Members & { emit(eventName: string, event: unknown): void } = Object.assign(
    new expoModulesCore.NativeModule(),
    { __expo_module_name__: name },
    members,
  );
  registerExpoModule(name, nativeModule);
  return nativeModule;
}

function mockReactNativeModule<Members extends object>(name: string, members: Members) {
  const value = { addListener: jest.fn(), removeListeners: jest.fn(), ...members };
  Object.defineProperty(NativeModules, name, { value });
  return members;
}

// jest-expo poses as Expo Go, in which expo-notifications is restricted.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
mockExpoModule('ExpoNotificationChannelGroupManager', {});
mockExpoModule('ExpoPushTokenManager', {});

mockExpoModule('ExpoCrypto', {
  randomUUID,
  digest: (_algorithm: string, output: Uint8Array, data: Uint8Array) =>
    output.set(createHash('sha256').update(data).digest()),
});

export const nativeBattery = mockExpoModule('ExpoBattery', { getBatteryLevelAsync: jest.fn() });

export const nativeDocumentPicker = mockExpoModule('ExpoDocumentPicker', {
  getDocumentAsync: jest.fn(),
});

export const nativeHaptics = mockExpoModule('ExpoHaptics', {
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
});

export const nativeImageManipulator = mockExpoModule('ExpoImageManipulator', {
  manipulate: jest.fn(),
});

export const nativeImagePicker = mockExpoModule('ExponentImagePicker', {
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
});

export const nativeKeepAwake = mockExpoModule('ExpoKeepAwake', {
  activate: jest.fn(),
  deactivate: jest.fn(),
});

export const nativeLocation = mockExpoModule('ExpoLocation', {
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
});

export const nativeNotificationChannels = mockExpoModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: jest.fn(),
});

export const nativeNotificationEmitter = mockExpoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
});

export const nativeNotificationHandler = mockExpoModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: jest.fn(),
});

export const nativeNotificationPermissions = mockExpoModule('ExpoNotificationPermissionsModule', {
  requestPermissionsAsync: jest.fn(),
});

export const nativeNotificationScheduler = mockExpoModule('ExpoNotificationScheduler', {
  scheduleNotificationAsync: jest.fn(),
});

export const nativePrint = mockExpoModule('ExpoPrint', { printToFileAsync: jest.fn() });

export const nativeSecureStore = mockExpoModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getValueWithKeyAsync: jest.fn(),
  setValueWithKeyAsync: jest.fn(),
});

export const nativeSharing = mockExpoModule('ExpoSharing', { shareAsync: jest.fn() });

export const nativeSplashScreen = mockExpoModule('ExpoSplashScreen', {
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
});

export const nativeBackgroundFetch = mockReactNativeModule('RNBackgroundFetch', {
  configure: jest.fn(),
  finish: jest.fn(),
});

export const nativeDatePicker = mockReactNativeModule('RNCDatePicker', {
  open: jest.fn(),
  dismiss: jest.fn(),
});

export const nativeTimePicker = mockReactNativeModule('RNCTimePicker', {
  open: jest.fn(),
  dismiss: jest.fn(),
});

export const nativeNetInfo = mockReactNativeModule('RNCNetInfo', {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
});

mockReactNativeModule('RNCMaterialDatePicker', {});
mockReactNativeModule('RNCMaterialTimePicker', {});
mockReactNativeModule('RNCWebViewModule', { shouldStartLoadWithLockIdentifier: jest.fn() });
mockReactNativeModule('RNMapsAirModule', {});
