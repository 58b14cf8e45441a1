/** What the screen says about the connection: the header's badge, and the way forward. */
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';
import type { ControlState, DisconnectedPhase } from '../../bluetooth/control-session';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { Radar } from '../equipment-contacts/radar';
import { useProblemGuidance, type Guidance } from '../equipment-contacts/use-problem-guidance';

export function ConnectionBadge({ state }: { state: ControlState }): ReactElement {
  if (state.phase === 'connected') {
    return <Badge tone="success" icon={Bluetooth} label="Connected" />;
  }
  if (state.phase === 'connecting') {
    const label = state.status ? 'Reconnecting' : 'Connecting';
    return <Badge tone="primary" icon={BluetoothSearching} label={label} />;
  }
  return <Badge tone="warning" icon={BluetoothOff} label="Not connected" />;
}

interface DisconnectedProps {
  phase: DisconnectedPhase;
  serial: string;
  onReconnect: () => void;
}

function useGuidance({ phase, serial, onReconnect }: DisconnectedProps): Guidance {
  const action = { label: 'Reconnect', onPress: onReconnect };
  const guidanceByPhase: Record<DisconnectedPhase, Guidance> = {
    ...useProblemGuidance(),
    connecting: { title: `Connecting to ${serial}`, message: 'Stay close to the unit.' },
    out_of_range: {
      title: `${serial} is out of range`,
      message: 'Move closer. Check that it is plugged in and that no other phone is using it.',
      action,
    },
    connect_failed: {
      title: `Could not connect to ${serial}`,
      message: 'It is nearby but does not answer. Move closer, or unplug it for 10 seconds.',
      action,
    },
    unreadable: {
      title: `${serial} sent data the app cannot read`,
      message: 'Unplug it for 10 seconds, then reconnect.',
      action,
    },
  };
  return guidanceByPhase[phase];
}

/** Fills the screen before the first connection. */
export function DisconnectedState(props: DisconnectedProps): ReactElement {
  const guidance = useGuidance(props);
  if (props.phase !== 'connecting') {
    return <EmptyState icon={BluetoothOff} tone="warning" {...guidance} />;
  }
  return (
    <Column isFlexible justify="center" gap="lg">
      <Radar />
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {guidance.title}
        </Text>
        <Text color="muted" align="center">
          {guidance.message}
        </Text>
      </Column>
    </Column>
  );
}

/** Stands above the last readings after a connection was lost. */
export function DisconnectedNotice(props: DisconnectedProps): ReactElement {
  const guidance = useGuidance(props);
  if (props.phase !== 'connecting') {
    return <Notice tone="warning" icon={BluetoothOff} {...guidance} />;
  }
  return (
    <Notice
      icon={BluetoothSearching}
      title="Connection lost"
      message="Reconnecting. Stay near the unit."
    />
  );
}
