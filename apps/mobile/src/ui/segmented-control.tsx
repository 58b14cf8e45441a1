import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconSource;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
}

export interface SelectionProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Names the group for screen readers. */
  label: string;
}

const TRACK_PADDING = 3;

/** A choice among two to four short options. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="label" color={color} align="center" numberOfLines={2} maxScale={1.3}>
              {option.label}
            </Text>
            {option.icon && <Icon source={option.icon} color={color} size={14} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: RADII.button,
      backgroundColor: colors.track,
    },
    segment: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.button - TRACK_PADDING,
    },
    selectedSegment: { backgroundColor: colors.raised },
  }),
);
