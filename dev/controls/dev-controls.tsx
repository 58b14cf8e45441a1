import { Button } from '@drying/mobile/src/ui/button';
import { Icon } from '@drying/mobile/src/ui/icon';
import { ListGroup, SwitchRow } from '@drying/mobile/src/ui/list';
import { Section } from '@drying/mobile/src/ui/section';
import { Text } from '@drying/mobile/src/ui/text';
import { createThemedStyles, RADII, SPACING } from '@drying/mobile/src/ui/theme';
import { Touchable } from '@drying/mobile/src/ui/touchable';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { EquipmentControls } from '../equipment/equipment-controls';
import type { SimulatedBluetooth } from '../equipment/simulated-bluetooth';
import type { ConnectionSwitch } from '../fakes/connection-switch';
import { GatewayControls } from '../gateway/gateway-controls';

interface DevControlsProps {
  connection: ConnectionSwitch;
  bluetooth: SimulatedBluetooth;
  serverUrl: string;
  /** Sections that only one entry point has. */
  children?: ReactNode;
}

/** A handle at the screen's right edge that opens the simulators' controls. */
export function DevControls({
  connection,
  bluetooth,
  serverUrl,
  children,
}: DevControlsProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isOnline = useSyncExternalStore(connection.subscribe, connection.isOnline);
  const closeControls = (): void => setIsOpen(false);

  if (!isOpen) {
    return (
      <Touchable aria-label="Dev controls" style={styles.handle} onPress={() => setIsOpen(true)}>
        <Icon source={Wrench} color="background" size={14} />
      </Touchable>
    );
  }
  return (
    <Modal onRequestClose={closeControls}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              Dev controls
            </Text>
            <Section title="Network">
              <ListGroup>
                <SwitchRow
                  title="Connection"
                  subtitle="Off is airplane mode"
                  value={isOnline}
                  onChange={connection.setOnline}
                />
              </ListGroup>
            </Section>
            <GatewayControls serverUrl={serverUrl} />
            {children}
            <EquipmentControls bluetooth={bluetooth} />
          </ScrollView>
          <Button label="Done" style={styles.doneButton} onPress={closeControls} />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    handle: {
      position: 'absolute',
      top: '45%',
      right: 0,
      paddingVertical: SPACING.lg,
      paddingLeft: SPACING.xs,
      borderTopLeftRadius: RADII.control,
      borderBottomLeftRadius: RADII.control,
      backgroundColor: colors.muted,
    },
    panel: { flex: 1, backgroundColor: colors.background },
    content: { gap: SPACING.md, padding: SPACING.lg },
    doneButton: { margin: SPACING.lg },
  }),
);
