import { getJobProgress } from '@drying/domain/moisture-progress';
import { POINT_STATE_LABELS } from '@drying/domain/point-state';
import { getMaterialAdvice } from '@drying/domain/safety-advice';
import type { JobRecords } from '@drying/protocol/tables';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Hammer from 'lucide-react-native/icons/hammer';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../session/hooks';
import { Badge } from '../../ui/badge';
import { Button, IconButton } from '../../ui/button';
import { DeleteButton } from '../../ui/delete-button';
import { Column, Row } from '../../ui/layout';
import { ListCell } from '../../ui/list';
import { navigateBack } from '../../ui/navigate-back';
import { LIST_CONTENT_STYLE, Screen, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SectionHeader } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import type { EvaluatedPoint } from '../chambers/chamber-summary';
import { SafetyNotice } from '../chambers/safety-notice';
import { MissingScreen } from '../jobs/job-loader';
import { PhotoStrip } from '../photos/photo-strip';
import { HistoryRow } from './history-row';
import { hasReadings, PointLoader, type PointProps } from './point-loader';
import { deletePoint, undoPointRemoval } from './point-repository';
import { PointStatusCard } from './point-status-card';
import { POINT_STATE_TONES } from './point-tones';
import { RemovalSheet } from './removal-sheet';

interface PointOverviewProps {
  records: JobRecords;
  progress: EvaluatedPoint;
  category: number;
}

function PointOverview({ records, progress, category }: PointOverviewProps): ReactElement {
  const { point, state, readings } = progress;
  const room = records.rooms.find(({ id }) => id === point.room_id);
  const details = [
    room?.name,
    point.material,
    point.moisture_scale === 'relative' && 'Relative scale',
  ];
  return (
    <Column gap="md" style={styles.overview}>
      <Row wraps justify="space-between">
        <Column style={styles.title}>
          <Text role="heading" variant="title">
            {point.label}
          </Text>
          <Text variant="caption" color="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Badge tone={POINT_STATE_TONES[state]} label={POINT_STATE_LABELS[state]} />
      </Row>
      {state !== 'removed' && <SafetyNotice advice={getMaterialAdvice(category, point.material)} />}
      <PointStatusCard progress={progress} job={records.job} />
      <PhotoStrip records={records} target={{ moisture_point_id: point.id }} />
      {readings.length > 0 && <SectionHeader title="Readings" />}
    </Column>
  );
}

function PointActions({
  records,
  point,
  category,
}: PointProps & { category: number }): ReactElement {
  const session = useSession();
  const [isRemoving, setIsRemoving] = useState(false);
  const undoRemoval = useAction(() => undoPointRemoval(session, point.id));

  async function deleteAndLeave(): Promise<void> {
    await deletePoint(session, point.id);
    showToast('success', 'Point deleted');
    navigateBack();
  }

  return (
    <ScreenFooter>
      {!hasReadings({ records, point }) && (
        <DeleteButton
          label="Delete point"
          question={`Delete point ${point.point_number}?`}
          consequence="It has no readings, so the log loses none."
          onDelete={deleteAndLeave}
        />
      )}
      {point.removed_at === null ? (
        <Button
          variant="tinted"
          icon={Hammer}
          label="Mark as removed"
          onPress={() => setIsRemoving(true)}
        />
      ) : (
        <Button variant="tinted" icon={Undo} label="Undo removal" onPress={undoRemoval.run} />
      )}
      {isRemoving && (
        <RemovalSheet
          records={records}
          point={point}
          category={category}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </ScreenFooter>
  );
}

function PointDetail({ records, point }: PointProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const chamberProgress = useMemo(
    () => getJobProgress(records).chambers.find(({ chamberId }) => chamberId === point.chamber_id),
    [records, point],
  );
  const progress = chamberProgress?.points.find((evaluated) => evaluated.point.id === point.id);
  if (!chamberProgress || !progress) return <MissingScreen noun="point" />;
  const { category } = chamberProgress.severity;
  const newestFirst = [...progress.readings].reverse();

  return (
    <Screen>
      <ScreenHeader title={`Point ${point.point_number}`}>
        <IconButton
          icon={Pencil}
          label="Edit point"
          onPress={() => router.push(`/jobs/${point.job_id}/points/${point.id}/edit`)}
        />
      </ScreenHeader>
      <FlashList
        data={newestFirst}
        keyExtractor={(reading) => reading.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === newestFirst.length - 1}>
            <HistoryRow records={records} progress={progress} reading={item} />
          </ListCell>
        )}
        ListHeaderComponent={
          <PointOverview records={records} progress={progress} category={category} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...LIST_CONTENT_STYLE, paddingBottom: bottom + SPACING.lg }}
      />
      {records.job.completed_at === null && (
        <PointActions records={records} point={point} category={category} />
      )}
    </Screen>
  );
}

export function PointScreen(): ReactElement {
  return <PointLoader>{(props) => <PointDetail {...props} />}</PointLoader>;
}

const styles = StyleSheet.create({
  overview: { paddingBottom: SPACING.sm },
  title: { flexShrink: 1 },
});
