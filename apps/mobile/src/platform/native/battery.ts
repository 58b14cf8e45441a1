import { getBatteryLevelAsync } from 'expo-battery';
import type { Battery } from '../battery';

export function createNativeBattery(): Battery {
  return {
    async getLevelPercent() {
      // A 32-bit float from 0 to 1, or -1 when unknown.
      const level = await getBatteryLevelAsync();
      return level < 0 ? null : Math.round(level * 100);
    },
  };
}
