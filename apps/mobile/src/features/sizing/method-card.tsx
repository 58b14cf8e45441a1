import { formatNumber, formatRange } from '@drying/domain/formatting';
import { RECOMMENDATION_SOURCE_LABELS, type Recommendation } from '@drying/domain/recommendations';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function Figure({ value, unit }: { value: string; unit: string }): ReactElement {
  return (
    <Column>
      <Text variant="display">{value}</Text>
      <Text variant="caption" color="muted">
        {unit}
      </Text>
    </Column>
  );
}

interface MethodCardProps {
  recommendation: Recommendation;
  /** False while the worksheet has no wet area from which to count air movers. */
  hasAirMovers: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

/** One sizing method's result, as one of two radio buttons. */
export function MethodCard({
  recommendation,
  hasAirMovers,
  isSelected,
  onSelect,
}: MethodCardProps): ReactElement {
  const styles = useStyles();
  const title = RECOMMENDATION_SOURCE_LABELS[recommendation.source];
  const pints = formatNumber(recommendation.pintsPerDay);
  const airMovers = formatRange(recommendation.airMovers);
  const airMoverSummary = hasAirMovers ? `${airMovers} air movers` : 'air movers need wet areas';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}: ${pints} pints/day, ${airMoverSummary}`}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row justify="space-between" gap="xs">
        <Text variant="captionStrong" color={isSelected ? 'primary' : 'muted'}>
          {title}
        </Text>
        <Icon
          source={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'primary' : 'outline'}
        />
      </Row>
      <Figure value={pints} unit="pints/day" />
      {hasAirMovers ? (
        <Figure value={airMovers} unit="air movers" />
      ) : (
        <Figure value="–" unit="needs wet areas" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      gap: SPACING.sm,
      padding: 14,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedCard: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  }),
);
