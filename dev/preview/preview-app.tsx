import { Root } from '@drying/mobile/src/root';
import { getAuthManager, runWithSession } from '@drying/mobile/src/session/auth-manager';
import { TextScaleContext } from '@drying/mobile/src/ui/text-scale';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { DevControls } from '../controls/dev-controls';
import { SimulatedBluetooth } from '../equipment/simulated-bluetooth';
import { createConnectionSwitch } from '../fakes/connection-switch';
import { createFakeDevice } from '../fakes/fake-device';
import { createBrowserServices } from './browser-services';
import { DeviceControls } from './device-controls';
import type { PreviewHandle } from './preview-handle';
import { settings } from './settings';

/** Builds the stand-in services once, and returns the app that runs on them. */
export async function createPreviewApp(): Promise<() => ReactElement> {
  const device = createFakeDevice();
  const connection = createConnectionSwitch();
  const bluetooth = new SimulatedBluetooth();
  const services = connection.wrapServices(await createBrowserServices(device, bluetooth));

  const sync: PreviewHandle['sync'] = () =>
    runWithSession(services, (session) => session.sync.syncNow());
  const signIn: PreviewHandle['signIn'] = async (credentials) => {
    await getAuthManager(services).signIn(credentials);
    await sync();
  };
  // One element for all renders: a re-rendered ExpoRoot would rebuild its route table.
  const root = <Root services={services} />;

  return function PreviewApp() {
    const [textScale, setTextScale] = useState(settings.textScale);
    useEffect(() => {
      const navigate = router.navigate;
      window.preview = {
        services,
        device,
        connection,
        bluetooth,
        setTextScale,
        navigate,
        signIn,
        sync,
      };
    }, []);
    return (
      <>
        <TextScaleContext value={textScale}>{root}</TextScaleContext>
        {settings.hasControls && (
          <DevControls connection={connection} bluetooth={bluetooth} serverUrl={services.serverUrl}>
            <DeviceControls device={device} />
          </DevControls>
        )}
      </>
    );
  };
}
