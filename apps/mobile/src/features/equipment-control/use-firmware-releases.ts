import type { FirmwareRelease } from '@drying/protocol/firmware';
import { useEffect, useState } from 'react';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { listFirmwareReleases } from './firmware-api';

/** Null until the server has answered. Asks again when the network returns. */
export function useFirmwareReleases(model: string): FirmwareRelease[] | null {
  const { api } = useSession();
  const { network } = useServices();
  const [releases, setReleases] = useState<FirmwareRelease[] | null>(null);

  useEffect(() => {
    if (model === '') return;
    // Offline is normal on site, and an update could not be downloaded then anyway.
    const loadReleases = (): void =>
      void listFirmwareReleases(api, model).then(setReleases, () => undefined);
    loadReleases();
    return network.onReconnect(loadReleases);
  }, [api, network, model]);

  return releases;
}
