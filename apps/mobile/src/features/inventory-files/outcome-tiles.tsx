import { formatNumber } from '@drying/domain/formatting';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconSource } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { RADII, SPACING, TONE_COLORS, useColors, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { ImportOutcome, PlannedRow } from './import-plan';

export const OUTCOME_STYLES: Record<
  ImportOutcome,
  { label: string; icon: IconSource; tone: Tone }
> = {
  added: { label: 'New', icon: Plus, tone: 'success' },
  updated: { label: 'Updated', icon: Pencil, tone: 'primary' },
  unchanged: { label: 'Unchanged', icon: Check, tone: 'neutral' },
  refused: { label: 'Refused', icon: TriangleAlert, tone: 'danger' },
};

interface OutcomeTilesProps {
  rowsByOutcome: ReadonlyMap<ImportOutcome, PlannedRow[]>;
  value: ImportOutcome | undefined;
  onChange: (outcome: ImportOutcome) => void;
}

/** The number of rows with each outcome. A tile selects the rows to list. */
export function OutcomeTiles({ rowsByOutcome, value, onChange }: OutcomeTilesProps): ReactElement {
  const colors = useColors();
  const flexBasis = useIsLargeText() ? '45%' : 0;
  return (
    <Row wraps role="radiogroup" aria-label="Rows to show" align="stretch">
      {(Object.keys(OUTCOME_STYLES) as ImportOutcome[]).map((outcome) => {
        const { label, tone } = OUTCOME_STYLES[outcome];
        const { foreground, background } = TONE_COLORS[tone];
        const rowCount = rowsByOutcome.get(outcome)?.length ?? 0;
        const isSelected = outcome === value;
        const colorStyle = isSelected
          ? { borderColor: colors[foreground], backgroundColor: colors[background] }
          : { borderColor: colors.border, backgroundColor: colors.surface };
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}: ${rowCount}`}
            disabled={rowCount === 0}
            onPress={() => onChange(outcome)}
            style={[styles.tile, colorStyle, { flexBasis }]}
          >
            <Text variant={rowCount < 1000 ? 'title' : 'heading'} color={foreground} maxScale={1.4}>
              {formatNumber(rowCount)}
            </Text>
            <Text variant="caption" color={isSelected ? foreground : 'muted'} maxScale={1.6}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
});
