import { AppState as NativeAppState } from 'react-native';
import type { AppState } from '../app-state';

export function createNativeAppState(): AppState {
  return {
    isInForeground: () => NativeAppState.currentState !== 'background',

    onResume(listener) {
      // iOS passes through "inactive" both on the way back and for a mere system alert.
      let wasInBackground = NativeAppState.currentState === 'background';
      const subscription = NativeAppState.addEventListener('change', (state) => {
        if (state === 'background') wasInBackground = true;
        if (state === 'active' && wasInBackground) {
          wasInBackground = false;
          listener();
        }
      });
      return () => subscription.remove();
    },

    onBackground(listener) {
      const subscription = NativeAppState.addEventListener('change', (state) => {
        if (state === 'background') listener();
      });
      return () => subscription.remove();
    },
  };
}
