import type { Finding } from '@drying/domain/finding-types';
import type { Row as TableRow } from '@drying/protocol/tables';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list';
import { TONE_ICONS } from '../../ui/notice';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING, TONE_COLORS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { FINDING_TONES } from './finding-tones';

const COLLAPSED_FINDING_COUNT = 3;

/** The screen, under the job's path, on which the next action is taken. Null for work on site. */
function getActionPath({ type, subjectId, numbers }: Finding, chamberId: string): string | null {
  switch (type) {
    case 'stalled_point':
      return `points/${subjectId}`;
    case 'unmonitored_room':
      return `points/new?chamberId=${chamberId}&roomId=${subjectId}`;
    case 'low_dehumidifier_capacity':
    case 'too_few_air_movers':
      return `chambers/${chamberId}/sizing`;
    case 'ready_for_pickup':
      return numbers.unitCount === 0 ? null : `pick-up?chamberId=${chamberId}`;
    default:
      return null;
  }
}

/** Of a long list, one finding per type, so that many stalled points hide no other problem. */
function selectCollapsedFindings(findings: Finding[]): Finding[] {
  if (findings.length <= COLLAPSED_FINDING_COUNT) return findings;
  return findings
    .filter((finding, index) => finding.type !== findings[index - 1]?.type)
    .slice(0, COLLAPSED_FINDING_COUNT);
}

interface FindingRowProps {
  finding: Finding;
  /** False when the row above gives the same next action. */
  showsNextAction: boolean;
  chamber: TableRow<'chambers'>;
}

function FindingRow({ finding, showsNextAction, chamber }: FindingRowProps): ReactElement {
  const tone = FINDING_TONES[finding.severity];
  const color = TONE_COLORS[tone].foreground;
  const path = getActionPath(finding, chamber.id);
  const content = (
    <Row gap="md" style={styles.row}>
      <Icon source={TONE_ICONS[tone]} color={color} />
      <Column isFlexible style={styles.text}>
        <Text variant="note">{finding.message}</Text>
        {showsNextAction && (
          <Text variant="captionStrong" color={color}>
            {finding.nextAction}
          </Text>
        )}
      </Column>
      {path !== null && <Icon source={ChevronRight} color="muted" size={18} />}
    </Row>
  );
  if (path === null) return content;
  return (
    <Touchable onPress={() => router.push(`/jobs/${chamber.job_id}/${path}`)}>{content}</Touchable>
  );
}

interface FindingGroupProps {
  findings: Finding[];
  chamber: TableRow<'chambers'>;
}

/** The most urgent findings, each with its next action, and a button that shows the rest. */
export function FindingGroup({ findings, chamber }: FindingGroupProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (findings.length === 0) return null;
  const visibleFindings = isExpanded ? findings : selectCollapsedFindings(findings);
  const hiddenCount = findings.length - visibleFindings.length;
  return (
    <ListGroup>
      {visibleFindings.map((finding, index) => (
        <FindingRow
          key={finding.type + finding.subjectId}
          finding={finding}
          showsNextAction={finding.nextAction !== visibleFindings[index - 1]?.nextAction}
          chamber={chamber}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={`Show ${hiddenCount} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  text: { gap: 2 },
});
