import type { AuditFinding, AuditRemedy, ExplainRemedy } from '@drying/domain/audit/audit-types';
import { formatCount } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../session/hooks';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAction } from '../../ui/use-action';
import { WorkEntrySheet } from '../work-log/work-entry-sheet';
import { findVisitForExplanation } from '../work-log/work-log-repository';
import { FINDING_ICONS, getRemedyPath, REMEDY_LABELS } from './finding-presentation';

interface AuditFindingsProps {
  records: JobRecords;
  findings: AuditFinding[];
  isFullyPulled: boolean;
  /** The line under the heading. */
  advice: string;
  /** Replaces the pickup screen as the remedy of open placements. */
  onSetPickup?: () => void;
}

/** The number of findings as a heading, then one row per finding that opens its remedy. */
export function AuditFindings(props: AuditFindingsProps): ReactElement {
  const { records, findings, isFullyPulled, advice, onSetPickup } = props;
  const { sync } = useSession();
  const upload = useAction(() => sync.syncOrThrow());
  const [explanation, setExplanation] = useState<ExplainRemedy | null>(null);
  const explainedVisit = explanation && findVisitForExplanation(records, explanation.date);
  const subject = findings.length === 0 ? 'Nothing' : formatCount(findings.length, 'thing');

  function openRemedy(remedy: AuditRemedy): void {
    if (remedy.type === 'sync') upload.run();
    else if (remedy.type === 'pick_up' && onSetPickup) onSetPickup();
    else if (remedy.type === 'explain' && findVisitForExplanation(records, remedy.date))
      setExplanation(remedy);
    else router.push(getRemedyPath(records.job.id, remedy));
  }

  return (
    <>
      {findings.length === 0 && <IconTile source={BadgeCheck} tone="success" size={56} />}
      <Column gap="xs">
        <Text role="heading" variant="title">{`${subject} an adjuster may question`}</Text>
        <Text variant="caption" color="muted">
          {advice}
        </Text>
      </Column>
      {!isFullyPulled && (
        <Notice
          tone="warning"
          message="Part of this job has not reached this phone yet, so this list may change."
        />
      )}
      {findings.length > 0 && (
        <ListGroup>
          {findings.map(({ type, title, detail, remedy }, index) => (
            <ListRow
              key={`${type} ${index}`}
              icon={FINDING_ICONS[type]}
              tone="warning"
              title={title}
              subtitle={detail}
              hasChevron={false}
              isDisabled={remedy.type === 'sync' && upload.isRunning}
              trailing={
                <Text variant="label" color="primary">
                  {REMEDY_LABELS[remedy.type]}
                </Text>
              }
              onPress={() => openRemedy(remedy)}
            />
          ))}
        </ListGroup>
      )}
      {explanation && explainedVisit && (
        <WorkEntrySheet
          records={records}
          visit={explainedVisit}
          draft={{
            action: explanation.action,
            chamber_id: explanation.chamberId,
            explained_date: explanation.date,
          }}
          onClose={() => setExplanation(null)}
        />
      )}
    </>
  );
}
