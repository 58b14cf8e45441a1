import type { Services } from '@drying/mobile/src/platform/services';
import type { SimulatedBluetooth } from '../equipment/simulated-bluetooth';
import type { ConnectionSwitch } from '../fakes/connection-switch';
import type { FakeDevice } from '../fakes/fake-device';

/** `window.preview`: what screenshot scenarios and the browser console can control. */
export interface PreviewHandle {
  services: Services;
  device: FakeDevice;
  connection: ConnectionSwitch;
  bluetooth: SimulatedBluetooth;
  setTextScale(textScale: number): void;
  navigate(path: string): void;
  /** Resolves once the first sync has finished. */
  signIn(credentials: { email: string; password: string }): Promise<void>;
  /** Resolves to false when the sync failed, and to null when no user is signed in. */
  sync(): Promise<boolean | null>;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}
