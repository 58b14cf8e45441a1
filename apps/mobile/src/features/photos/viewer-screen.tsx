import type { JobRecords } from '@drying/protocol/tables';
import { Stack, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Button, IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { OfflineBadge } from '../../ui/offline-badge';
import { Screen, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { JobLoader, MissingScreen } from '../jobs/job-loader';
import { PhotoDetailsSheet } from './photo-details-sheet';
import { PhotoPager } from './photo-pager';
import { deletePhoto, deleteUnusedFiles } from './photo-repository';
import { PhotoSummary } from './photo-summary';
import { parseRouteParams, type PhotoRouteParams } from './photo-target';
import { usePhotoItems } from './use-photo-items';
import { usePhotoSelection } from './use-photo-selection';

const MAX_SUMMARY_HEIGHT = 180;

function Viewer({ records }: { records: JobRecords }): ReactElement {
  const params = useLocalSearchParams<PhotoRouteParams & { photoId: string }>();
  const session = useSession();
  const { dialogs, files } = useServices();
  const isLargeText = useIsLargeText();
  const items = usePhotoItems(records, parseRouteParams(params));
  const [index, selectIndex] = usePhotoSelection(items, params.photoId);
  const [isEditing, setIsEditing] = useState(false);
  const confirmDeletion = useAction(async (photoId: string) => {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this photo?',
      message: 'It is removed from the job and its report for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePhoto(session, photoId);
    if (items.length === 1) navigateBack();
    await deleteUnusedFiles(session, files);
  });

  const item = items[index];
  if (!item) return <MissingScreen noun="photo" />;
  const editLabel = item.photo.caption ? 'Edit caption' : 'Add caption';
  return (
    <Screen>
      {/* From iOS 26, a swipe anywhere goes back, which would compete with paging. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ScreenHeader title={`${index + 1} of ${items.length}`}>
        <OfflineBadge />
        <IconButton
          icon={Trash}
          color="danger"
          label="Delete photo"
          onPress={() => confirmDeletion.run(item.photo.id)}
        />
      </ScreenHeader>
      <PhotoPager items={items} index={index} onIndexChange={selectIndex} />
      <ScreenFooter>
        <ScrollView style={styles.summary}>
          <PhotoSummary records={records} item={item} />
        </ScrollView>
        <Row style={styles.actions}>
          <IconButton
            variant="outlined"
            icon={ChevronLeft}
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => selectIndex(index - 1)}
          />
          <Button
            variant="tinted"
            icon={isLargeText ? undefined : Pencil}
            label={editLabel}
            onPress={() => setIsEditing(true)}
            style={styles.editButton}
          />
          <IconButton
            variant="outlined"
            icon={ChevronRight}
            label="Next photo"
            isDisabled={index === items.length - 1}
            onPress={() => selectIndex(index + 1)}
          />
        </Row>
      </ScreenFooter>
      {isEditing && (
        <PhotoDetailsSheet
          records={records}
          photo={item.photo}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

export function ViewerScreen(): ReactElement {
  return <JobLoader>{(records) => <Viewer records={records} />}</JobLoader>;
}

const styles = StyleSheet.create({
  // The minimum holds three lines, so that the photo does not move as the captions change.
  summary: { minHeight: 66, maxHeight: MAX_SUMMARY_HEIGHT, flexGrow: 0 },
  actions: { paddingTop: SPACING.xs },
  editButton: { flex: 1 },
});
