import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon, IconTile, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useIsLargeText } from './text-scale';
import { createThemedStyles, RADII, SPACING, useColors, type ColorName, type Tone } from './theme';
import { Touchable } from './touchable';

interface ListCellProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a grouped card. A virtualized list renders it around each row. */
export function ListCell({ children, isFirst, isLast }: ListCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {children}
    </View>
  );
}

/** A card whose children are separated by dividers. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Drawn in a tile of `tone`. */
  icon?: IconSource;
  tone?: Tone;
  leading?: ReactNode;
  /** A badge or a value. It moves under the text at large text sizes. */
  trailing?: ReactNode;
}

function RowContent({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      {icon && <IconTile source={icon} tone={tone} />}
      {leading}
      <Column isFlexible align="flex-start">
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && trailing}
      </Column>
      {!isLargeText && trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** A pressable row has a chevron unless it acts in place. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  hasChevron = true,
  isDisabled,
  ...contentProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = <RowContent {...contentProps} />;
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
      {hasChevron && <Icon source={ChevronRight} color="muted" size={18} />}
    </Touchable>
  );
}

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...contentProps
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.row}>
      <RowContent titleColor={isDisabled ? 'muted' : 'text'} {...contentProps} />
      <Switch
        aria-label={contentProps.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.outline, true: colors.accent }}
        ios_backgroundColor={colors.outline}
        thumbColor={colors.onAccent}
      />
    </View>
  );
}

/** With `role="radio"` the box is round, for a choice of one. */
export function CheckRow({
  value,
  onChange,
  isDisabled,
  role = 'checkbox',
  ...contentProps
}: ToggleRowProps & { role?: 'checkbox' | 'radio' }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, role === 'radio' && styles.roundBox, value && styles.checkedBox]}>
        {value && <Icon source={Check} color="onAccent" size={16} />}
      </View>
      <RowContent {...contentProps} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    cell: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    firstCell: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
    },
    lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
    row: {
      minHeight: 58,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 10,
    },
    box: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 8,
      borderWidth: 2,
      borderColor: colors.outline,
    },
    roundBox: { borderRadius: RADII.pill },
    checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  }),
);
