import { calculateCircuitLoad } from '@drying/domain/circuit-load';
import { isBillableType } from '@drying/domain/equipment';
import { formatShortDateTime } from '@drying/domain/formatting';
import { getCategoryAdvice } from '@drying/domain/safety-advice';
import type { JobRecords } from '@drying/protocol/tables';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list';
import { SegmentedProgress } from '../../ui/progress';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { FindingGroup } from '../findings/finding-group';
import { CircuitLoadRow } from '../sizing/circuit-load-row';
import { RecommendationRow } from '../sizing/recommendation-row';
import { AirStats } from './air-stats';
import { describeChamberContents, type ChamberSummary } from './chamber-summary';
import { DryBadge } from './dry-badge';
import { SafetyNotice } from './safety-notice';
import { TrendNotice } from './trend-notice';

interface ChamberOverviewProps {
  records: JobRecords;
  summary: ChamberSummary;
}

function ConditionsCard({ records, summary }: ChamberOverviewProps): ReactElement | null {
  const { affectedAir, progress, trend } = summary;
  if (!affectedAir && progress.pointCount === 0) return null;
  return (
    <Card>
      <Row wraps justify="space-between">
        <Text variant="captionStrong" color="muted">
          {affectedAir
            ? `Affected air · ${formatShortDateTime(affectedAir.measured_at, records.job.time_zone)}`
            : 'No air reading yet'}
        </Text>
        <DryBadge progress={progress} />
      </Row>
      {affectedAir && <AirStats reading={affectedAir} />}
      {progress.pointCount > 0 && (
        <SegmentedProgress completedCount={progress.dryCount} totalCount={progress.pointCount} />
      )}
      {trend && !progress.isReadyForPickup && <TrendNotice trend={trend} />}
    </Card>
  );
}

/** Everything on the chamber screen above its rooms. */
export function ChamberOverview({ records, summary }: ChamberOverviewProps): ReactElement {
  const { chamber, rooms, progress, findings, openPlacements } = summary;
  const { loss_class, category } = progress.severity;
  // Sensors and gateways, which are not billed, draw no load worth counting.
  const circuitLoad = calculateCircuitLoad(
    openPlacements.filter((unit) => isBillableType(unit.equipment_type)),
  );
  return (
    <Column gap="md">
      <Column>
        <Text role="heading" variant="title">
          {chamber.name}
        </Text>
        <Text variant="caption" color="muted">
          {`${describeChamberContents(summary)} · Class ${loss_class} · Category ${category}`}
        </Text>
      </Column>
      {chamber.notes !== '' && (
        <Row>
          <Icon source={StickyNote} color="muted" size={16} />
          <Text variant="note">{chamber.notes}</Text>
        </Row>
      )}
      {records.job.completed_at === null && <SafetyNotice advice={getCategoryAdvice(category)} />}
      <ConditionsCard records={records} summary={summary} />
      {findings.length > 0 && (
        <Section title="What to do next">
          <FindingGroup findings={findings} chamber={chamber} />
        </Section>
      )}
      {(rooms.length > 0 || circuitLoad) && (
        <ListGroup>
          {rooms.length > 0 && <RecommendationRow records={records} chamber={chamber} />}
          {circuitLoad && <CircuitLoadRow load={circuitLoad} />}
        </ListGroup>
      )}
    </Column>
  );
}
