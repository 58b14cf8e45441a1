import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useColors, type ColorName } from './theme';

/** Past this count, segments are too narrow to tell apart. */
const MAX_SEGMENT_COUNT = 20;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

interface SegmentedProgressProps {
  completedCount: number;
  totalCount: number;
}

/** One segment per moisture point. Decorative: the text beside it states the counts. */
export function SegmentedProgress({
  completedCount,
  totalCount,
}: SegmentedProgressProps): ReactElement {
  const colors = useColors();
  if (totalCount > MAX_SEGMENT_COUNT) {
    return (
      <ProgressBar label="Points dry" color="success" fraction={completedCount / totalCount} />
    );
  }
  return (
    <View aria-hidden style={styles.segments}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            styles.segment,
            { backgroundColor: index < completedCount ? colors.success : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
  segments: { flexDirection: 'row', gap: SPACING.xs - 1 },
  segment: { flex: 1 },
});
