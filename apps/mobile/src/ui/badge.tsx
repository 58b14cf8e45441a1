import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { RADII, SPACING, TONE_COLORS, useColors, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} color={foreground} size={13} />}
      <Text variant="captionStrong" color={foreground} maxScale={1.6}>
        {label}
      </Text>
    </View>
  );
}

interface NumberBadgeProps {
  value: number;
  tone?: Tone;
}

/** A moisture point's number. */
export function NumberBadge({ value, tone = 'neutral' }: NumberBadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.number, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color={foreground} maxScale={1.3}>
        {value}
      </Text>
    </View>
  );
}

/** A coloured dot with the words that repeat its meaning. */
export function StatusDot({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const colors = useColors();
  const { foreground } = TONE_COLORS[tone];
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  number: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
