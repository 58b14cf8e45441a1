import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../keep-awake';

export function createNativeKeepAwake(): KeepAwake {
  return { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake };
}
