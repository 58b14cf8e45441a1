import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../../apps/mobile/app.config';

export default function getAppConfig(): ExpoConfig {
  return createAppConfig({ assetDirectory: '../../apps/mobile/assets' });
}
