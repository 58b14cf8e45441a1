import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { Option, SelectionProps } from './segmented-control';
import { Text } from './text';
import { createThemedStyles, RADII, SPACING } from './theme';
import { Touchable } from './touchable';

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  onPress,
  role = 'radio',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Text variant="label" color={color} numberOfLines={1} maxScale={1.6}>
        {label}
      </Text>
      {icon && <Icon source={icon} color={color} size={14} />}
    </Touchable>
  );
}

function renderChips<Value extends string | number>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement[] {
  return options.map(({ value: optionValue, ...option }) => (
    <Chip
      key={optionValue}
      isSelected={optionValue === value}
      onPress={() => onChange(optionValue)}
      {...option}
    />
  ));
}

/** A choice of one, wrapped over as many lines as it needs. */
export function ChipGroup<Value extends string | number>(
  props: SelectionProps<Value>,
): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {renderChips(props)}
    </View>
  );
}

/** A filter on one scrolling line. It extends through its parent's gutter to the screen's edges. */
export function ChipScroller<Value extends string | number>(
  props: SelectionProps<Value>,
): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {renderChips(props)}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    chip: {
      minHeight: 40,
      maxWidth: 280,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 14,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
    scrollerContent: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
  }),
);
