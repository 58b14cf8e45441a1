/** A development build's entry point: the native adapters, with simulated equipment. */
import { createNativeServices } from '@drying/mobile/src/platform/native/services';
import { registerApp } from '@drying/mobile/src/register-app';
import type { ReactElement, ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { DevControls } from '../controls/dev-controls';
import { SimulatedBluetooth } from '../equipment/simulated-bluetooth';
import { createConnectionSwitch } from '../fakes/connection-switch';

const connection = createConnectionSwitch();
const bluetooth = new SimulatedBluetooth();
const services = connection.wrapServices({ ...createNativeServices(), bluetooth });

function AppWithControls({ children }: { children?: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <DevControls connection={connection} bluetooth={bluetooth} serverUrl={services.serverUrl} />
    </>
  );
}

AppRegistry.setWrapperComponentProvider(() => AppWithControls);
registerApp(services);
