import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { SplashScreen } from '../splash-screen';

/** Call it before the first render, which would otherwise hide the splash screen. */
export function createNativeSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hide };
}
