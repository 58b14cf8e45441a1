import { formatShortDateTime } from '@drying/domain/formatting';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorCodeMessage } from '../../api/error-message';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import {
  discardSyncIssue,
  moveSyncIssue,
  retrySyncIssue,
  type SyncIssue,
} from '../../sync/sync-issues';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { summarizeOperations } from './describe-sync-issue';
import { IssueValuesSheet, MoveIssueSheet } from './sync-issue-sheets';

export function SyncIssueCard({ issue }: { issue: SyncIssue }): ReactElement {
  const session = useSession();
  const { clock, dialogs } = useServices();
  const [openSheet, setOpenSheet] = useState<'values' | 'move' | null>(null);
  const summary = summarizeOperations(issue.operations);
  const closeSheet = (): void => setOpenSheet(null);

  const retry = useAction(() => retrySyncIssue(session, issue.id));
  const move = useAction(async (jobId: string) => {
    await moveSyncIssue(session, issue.id, jobId);
    showToast('success', 'Moved');
  });
  const discard = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard this save?',
      message: `${summary}. This phone has the only copy.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardSyncIssue(session, issue.id);
  });

  return (
    <Card style={styles.card}>
      <Column>
        <Text variant="heading">{issue.jobName ?? 'Company'}</Text>
        <Text
          variant="caption"
          color="muted"
        >{`Saved ${formatShortDateTime(issue.savedAt, clock.getTimeZone())}`}</Text>
      </Column>
      <Text>{`${summary}.`}</Text>
      <Notice
        tone="warning"
        message={getErrorCodeMessage(issue.error.code)}
        action={{ label: 'See values', onPress: () => setOpenSheet('values') }}
      />
      <Row wraps>
        <Button
          variant="tinted"
          label="Retry"
          isBusy={retry.isRunning}
          onPress={retry.run}
          style={styles.action}
        />
        {issue.canMove && (
          <Button
            variant="tinted"
            label="Move to a job"
            isBusy={move.isRunning}
            onPress={() => setOpenSheet('move')}
            style={styles.action}
          />
        )}
        <Button variant="danger" label="Discard" onPress={discard.run} style={styles.action} />
      </Row>
      {openSheet === 'values' && <IssueValuesSheet issue={issue} onClose={closeSheet} />}
      {openSheet === 'move' && (
        <MoveIssueSheet issue={issue} onClose={closeSheet} onMove={move.run} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md }, action: { flexGrow: 1 } });
