import Constants from 'expo-constants';

/** The values that app.config.ts stores under `extra` when the app is built. */
export interface BuildSettings {
  serverUrl?: string;
  hasGoogleMapsKey?: boolean;
}

export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra ?? {};
}
