import { describeDryPoints } from '@drying/domain/findings';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { FINDING_TONES } from '../findings/finding-tones';
import { AirStats } from './air-stats';
import { describeChamberContents, listCardFindings, type ChamberSummary } from './chamber-summary';
import { DryBadge } from './dry-badge';
import { TrendNotice } from './trend-notice';

interface ChamberCardProps {
  summary: ChamberSummary;
}

function ChamberHeading({ summary }: ChamberCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const badge = <DryBadge progress={summary.progress} />;
  return (
    <Row>
      <Column isFlexible align="flex-start">
        <Text variant="heading" numberOfLines={2}>
          {summary.chamber.name}
        </Text>
        <Text variant="caption" color="muted">
          {describeChamberContents(summary)}
        </Text>
        {isLargeText && badge}
      </Column>
      {!isLargeText && badge}
      <Icon source={ChevronRight} color="muted" size={18} />
    </Row>
  );
}

function DryingNotice({ summary }: ChamberCardProps): ReactElement | null {
  const [finding, ...otherFindings] = listCardFindings(summary);
  if (!finding) return summary.trend && <TrendNotice trend={summary.trend} />;
  const remainder = otherFindings.length > 0 ? ` (+${otherFindings.length} more)` : '';
  return <Notice tone={FINDING_TONES[finding.severity]} message={finding.message + remainder} />;
}

function PickupNotice({ summary }: ChamberCardProps): ReactElement {
  const { chamber, progress, openPlacements } = summary;
  const pickup = {
    label: 'Pick up units',
    onPress: () => router.push(`/jobs/${chamber.job_id}/pick-up?chamberId=${chamber.id}`),
  };
  return (
    <Notice
      tone="success"
      message={describeDryPoints(progress.pointCount)}
      action={openPlacements.length > 0 ? pickup : undefined}
    />
  );
}

export function ChamberCard({ summary }: ChamberCardProps): ReactElement {
  const { chamber, progress, affectedAir } = summary;
  const openChamber = (): void => router.push(`/jobs/${chamber.job_id}/chambers/${chamber.id}`);

  // "Pick up units" is a control of its own, so only the heading above it opens the chamber.
  if (progress.isReadyForPickup) {
    return (
      <Card>
        <Touchable onPress={openChamber} style={styles.heading}>
          <ChamberHeading summary={summary} />
        </Touchable>
        <PickupNotice summary={summary} />
      </Card>
    );
  }
  return (
    <Card onPress={openChamber}>
      <ChamberHeading summary={summary} />
      {affectedAir && <AirStats reading={affectedAir} />}
      <DryingNotice summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding.
  heading: { margin: -SPACING.md, padding: SPACING.md },
});
