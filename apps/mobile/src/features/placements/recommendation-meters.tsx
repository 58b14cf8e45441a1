import { formatCount, formatNumber, formatRange } from '@drying/domain/formatting';
import type { EquipmentComparison } from '@drying/domain/recommendations';
import type { ReactElement } from 'react';
import { FieldRow } from '../../ui/field-row';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';

interface MeterProps {
  label: string;
  value: number;
  minimum: number;
  /** The recommended amount as text. */
  target: string;
  status: { label: string; tone: 'success' | 'warning' | 'primary' };
}

function Meter({ label, value, minimum, target, status }: MeterProps): ReactElement {
  const fraction = status.tone === 'warning' ? value / minimum : 1;
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Row wraps align="baseline" style={{ rowGap: 0 }}>
        <Text variant="title">{formatNumber(value)}</Text>
        <Text variant="caption" color="muted">{`needs ${target}`}</Text>
      </Row>
      <ProgressBar label={label} color={status.tone} fraction={fraction} />
      <Text variant="captionStrong" color={status.tone}>
        {status.label}
      </Text>
    </Column>
  );
}

function getMeterStatus(shortage: string | null, surplusCount: number): MeterProps['status'] {
  if (shortage !== null) return { label: shortage, tone: 'warning' };
  if (surplusCount > 0)
    return { label: `${formatCount(surplusCount, 'unit')} extra`, tone: 'primary' };
  return { label: 'Enough', tone: 'success' };
}

/** A chamber's dehumidification and air movers against its recommendation. */
export function RecommendationMeters({
  comparison,
}: {
  comparison: EquipmentComparison;
}): ReactElement {
  const { recommendation, placedPintsPerDay, placedCfm, missingAirMoverCount } = comparison;
  const { pintsPerDay, desiccantCfm, airMovers } = recommendation;
  const capacity =
    placedCfm > 0 && placedPintsPerDay === 0 && desiccantCfm !== null
      ? { label: 'CFM', value: placedCfm, minimum: desiccantCfm }
      : {
          label: placedCfm > 0 ? `Pints/day, with ${formatNumber(placedCfm)} CFM` : 'Pints/day',
          value: placedPintsPerDay,
          minimum: pintsPerDay,
        };
  return (
    <FieldRow>
      <Meter
        {...capacity}
        target={formatNumber(capacity.minimum, 1)}
        status={getMeterStatus(
          comparison.isCapacityShort ? 'Not enough' : null,
          comparison.surplusDehumidifierCount,
        )}
      />
      <Meter
        label="Air movers"
        value={comparison.airMoverCount}
        minimum={airMovers.min}
        target={formatRange(airMovers)}
        status={getMeterStatus(
          missingAirMoverCount > 0 ? `${missingAirMoverCount} short` : null,
          comparison.surplusAirMoverCount,
        )}
      />
    </FieldRow>
  );
}
