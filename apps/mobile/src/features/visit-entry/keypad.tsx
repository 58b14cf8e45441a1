import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../platform/services-context';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { InputKey } from './keypad-input';

const KEY_ROWS: InputKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['sign', '0', '.'],
];
const KEY_LABELS: Partial<Record<InputKey, string>> = {
  sign: 'Plus or minus',
  '.': 'Decimal point',
};
const KEY_GAP = 7;
const TALL_KEY_HEIGHT = 54;
const TALL_WINDOW_HEIGHT = 760;

interface KeyProps {
  label: string;
  onPress: () => void;
  style?: ViewStyle;
  children: ReactNode;
}

function Key({ label, onPress, style, children }: KeyProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Touchable
      aria-label={label}
      hitSlop={KEY_GAP / 2}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[styles.key, style]}
    >
      {children}
    </Touchable>
  );
}

interface KeypadProps {
  onKey: (key: InputKey) => void;
  onSkip: () => void;
  onNext: () => void;
  /** The tall key's label: "Next", or what it does on the last field. */
  nextLabel: string;
}

export function Keypad({ onKey, onSkip, onNext, nextLabel }: KeypadProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const keyHeight =
    useWindowDimensions().height >= TALL_WINDOW_HEIGHT ? TALL_KEY_HEIGHT : MIN_TOUCH_SIZE;
  return (
    <View style={[styles.keypad, { paddingBottom: Math.max(bottom, SPACING.sm) }]}>
      <View style={styles.digits}>
        {KEY_ROWS.map((keys) => (
          <View key={keys.join()} style={[styles.keyRow, { height: keyHeight }]}>
            {keys.map((key) => (
              <Key
                key={key}
                label={KEY_LABELS[key] ?? key}
                onPress={() => onKey(key)}
                style={styles.flexibleKey}
              >
                <Text variant="title" maxScale={1.3}>
                  {key === 'sign' ? '±' : key}
                </Text>
              </Key>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.commands}>
        <Key label="Delete" onPress={() => onKey('backspace')} style={{ height: keyHeight }}>
          <Icon source={Delete} size={24} />
        </Key>
        <Key label="Skip" onPress={onSkip} style={{ height: keyHeight }}>
          <Text variant="label" maxScale={1.3}>
            Skip
          </Text>
        </Key>
        <Key label={nextLabel} onPress={onNext} style={styles.nextKey}>
          <Text variant="heading" color="onAccent" align="center" maxScale={1.3}>
            {nextLabel}
          </Text>
        </Key>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    keypad: {
      flexDirection: 'row',
      gap: KEY_GAP,
      paddingHorizontal: SPACING.md,
      paddingTop: 10,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    digits: { flex: 3.15, gap: KEY_GAP },
    commands: { flex: 1, gap: KEY_GAP },
    keyRow: { flexDirection: 'row', gap: KEY_GAP },
    key: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.control,
      backgroundColor: colors.fill,
    },
    flexibleKey: { flex: 1 },
    nextKey: { flex: 1, backgroundColor: colors.accent },
  }),
);
