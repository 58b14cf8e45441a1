import type { FirmwareRelease } from '@drying/protocol/firmware';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import type { ControlSession } from '../../bluetooth/control-session';
import {
  installFirmware,
  type FirmwareProgress,
  type FirmwareResult,
} from '../../bluetooth/firmware-installer';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { useAction } from '../../ui/use-action';
import { downloadFirmwareImage } from './firmware-api';

const KEEP_AWAKE_TAG = 'firmware-install';

export type FirmwareInstallState = { status: 'idle' } | FirmwareProgress | FirmwareResult;

interface FirmwareInstall {
  state: FirmwareInstallState;
  install(release: FirmwareRelease): void;
}

function useInstallGuard(isInstalling: boolean): void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  usePreventRemove(isInstalling, async ({ data }) => {
    const isConfirmed = await dialogs.confirm({
      title: 'Stop the firmware install?',
      message: 'The unit keeps its current firmware.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep installing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

/** Keeps the screen awake during the install, and asks before the user leaves it. */
export function useFirmwareInstall(controlSession: ControlSession): FirmwareInstall {
  const { api } = useSession();
  const { battery, digest, keepAwake } = useServices();
  const [state, setState] = useState<FirmwareInstallState>({ status: 'idle' });
  const downloadController = useRef<AbortController>(null);
  useEffect(() => () => downloadController.current?.abort(), []);

  const { run, isRunning } = useAction(async (release: FirmwareRelease) => {
    const connection = controlSession.getConnection();
    downloadController.current = new AbortController();
    const { signal } = downloadController.current;
    await keepAwake.activate(KEEP_AWAKE_TAG);
    let finalState: FirmwareInstallState = { status: 'idle' };
    try {
      finalState = await installFirmware({
        release,
        connection,
        getBatteryPercent: () => battery.getLevelPercent(),
        downloadImage: () => downloadFirmwareImage(api, release.id, signal),
        calculateSha256: (bytes) => digest.calculateSha256(bytes),
        onProgress: setState,
      });
      await controlSession.refreshStatus();
    } finally {
      setState(finalState);
      await keepAwake.deactivate(KEEP_AWAKE_TAG);
    }
  });
  useInstallGuard(isRunning);

  return { state, install: run };
}
