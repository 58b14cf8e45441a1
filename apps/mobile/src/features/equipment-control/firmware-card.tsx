import { findFirmwareUpdate } from '@drying/protocol/firmware';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ControlSession } from '../../bluetooth/control-session';
import {
  MIN_PHONE_BATTERY_PERCENT,
  type FirmwareFailure,
  type FirmwareProgress,
} from '../../bluetooth/firmware-installer';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useFirmwareInstall } from './use-firmware-install';
import { useFirmwareReleases } from './use-firmware-releases';

const FAILURE_MESSAGES: Record<FirmwareFailure, string> = {
  battery_low: `Charge your phone to at least ${MIN_PHONE_BATTERY_PERCENT}% to install firmware.`,
  download_failed: 'The update could not be downloaded. Check your internet connection.',
  checksum_mismatch: 'The download was damaged, so nothing was sent to the unit.',
  connection_lost: 'The connection was lost. The unit keeps its current firmware.',
  rejected: 'The unit refused the update and keeps its current firmware.',
};

interface InstallProgressProps {
  version: string;
  progress: FirmwareProgress;
}

function InstallProgress({ version, progress }: InstallProgressProps): ReactElement {
  const isTransferring = progress.status === 'transferring';
  const percent = isTransferring ? progress.percent : 0;
  return (
    <ListGroup>
      <View>
        <ListRow
          icon={Download}
          title={`${isTransferring ? 'Installing' : 'Downloading'} firmware ${version}`}
          subtitle="Keep the phone near the unit"
          trailing={
            <Text variant="label" isTabular>
              {percent}%
            </Text>
          }
        />
        <View style={styles.footer}>
          <ProgressBar label="Firmware install" fraction={percent / 100} />
        </View>
      </View>
    </ListGroup>
  );
}

interface FirmwareCardProps {
  controlSession: ControlSession;
  model: string;
  installedVersion: string;
  isConnected: boolean;
}

export function FirmwareCard({
  controlSession,
  model,
  installedVersion,
  isConnected,
}: FirmwareCardProps): ReactElement {
  const releases = useFirmwareReleases(model);
  const { state, install } = useFirmwareInstall(controlSession);
  const update = releases && findFirmwareUpdate(releases, installedVersion);

  if (state.status === 'downloading' || state.status === 'transferring') {
    return <InstallProgress version={update?.version ?? installedVersion} progress={state} />;
  }
  // A unit that restarts and still reports its old version is offered the update again.
  if (state.status === 'installed' && (!update || !isConnected)) {
    return (
      <ListGroup>
        <ListRow icon={CircleCheck} tone="success" title={`Firmware ${state.version} installed`} />
      </ListGroup>
    );
  }
  if (!update) {
    return (
      <ListGroup>
        <ListRow
          icon={Cpu}
          tone="neutral"
          title={`Firmware ${installedVersion}`}
          subtitle={releases ? 'Up to date' : 'Not checked for updates'}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <View>
        <ListRow
          icon={Download}
          title={`Firmware ${update.version} is available`}
          subtitle={`The unit has ${installedVersion}`}
          trailing={
            <Button
              variant="plain"
              label="Install"
              isDisabled={!isConnected}
              onPress={() => install(update)}
            />
          }
        />
        {state.status === 'failed' && (
          <View style={styles.footer}>
            <Notice tone="danger" message={FAILURE_MESSAGES[state.failure]} />
          </View>
        )}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
