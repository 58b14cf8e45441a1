import type { DiagnosticResult } from '@drying/protocol/unit-profile';
import Activity from 'lucide-react-native/icons/activity';
import Droplets from 'lucide-react-native/icons/droplets';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconSource } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { createThemedStyles, RADII, SPACING, useColors } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { useAction } from '../../ui/use-action';
import { DiagnosticsSheet } from './diagnostics-sheet';
import type { SendCommand } from './use-send-command';

const ICON_SIZE = 22;

interface ActionTileProps {
  label: string;
  icon: IconSource;
  perform: () => Promise<void>;
  isDisabled: boolean;
}

function ActionTile({ label, icon, perform, isDisabled }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { run, isRunning } = useAction(perform);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      disabled={isDisabled}
      onPress={() => run()}
      style={[styles.tile, isLargeText && styles.wideTile]}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      ) : (
        <Icon source={icon} color="primary" size={ICON_SIZE} />
      )}
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

interface UnitActionsProps {
  sendCommand: SendCommand;
  isDisabled: boolean;
}

export function UnitActions({ sendCommand, isDisabled }: UnitActionsProps): ReactElement {
  const [results, setResults] = useState<DiagnosticResult[] | null>(null);

  async function purgeWater(): Promise<void> {
    const reply = await sendCommand({ cmd: 'purge', value: null }, 'Could not purge');
    if (reply) showToast('success', 'Purging water');
  }

  async function locateUnit(): Promise<void> {
    const reply = await sendCommand({ cmd: 'locate', value: null }, 'Could not locate the unit');
    if (reply) showToast('success', 'The unit is beeping and flashing');
  }

  async function runDiagnostics(): Promise<void> {
    const reply = await sendCommand(
      { cmd: 'diagnostics', value: null },
      'Could not run diagnostics',
    );
    if (reply) setResults(reply.results ?? []);
  }

  return (
    <Row wraps align="stretch">
      <ActionTile label="Purge" icon={Droplets} perform={purgeWater} isDisabled={isDisabled} />
      <ActionTile label="Locate" icon={Volume2} perform={locateUnit} isDisabled={isDisabled} />
      <ActionTile
        label="Diagnostics"
        icon={Activity}
        perform={runDiagnostics}
        isDisabled={isDisabled}
      />
      {results && <DiagnosticsSheet results={results} onClose={() => setResults(null)} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexBasis: 96,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingVertical: SPACING.md,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    wideTile: { flexBasis: '40%' },
    spinner: { height: ICON_SIZE },
  }),
);
