import type { JobRecords } from '@drying/protocol/tables';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { ChipScroller } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { OfflineBadge } from '../../ui/offline-badge';
import { LIST_CONTENT_STYLE, Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SectionHeader } from '../../ui/section';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/theme';
import { JobLoader } from '../jobs/job-loader';
import { GALLERY_COLUMN_COUNT, listGalleryRows, type GalleryRow } from './gallery-rows';
import {
  describeTarget,
  parseRouteParams,
  type PhotoRouteParams,
  type PhotoTarget,
} from './photo-target';
import { PhotoTile } from './photo-tile';
import { UploadNotices } from './upload-notices';
import { useAddPhotos } from './use-add-photos';
import { usePhotoItems } from './use-photo-items';

const ALL_ROOMS = 'all';

interface GalleryProps {
  records: JobRecords;
  target: PhotoTarget;
}

/** The selected room is also the room of the next photo. */
function RoomFilter({ records, target }: GalleryProps): ReactElement {
  const roomOptions = records.rooms.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ChipScroller
      label="Room"
      options={[{ value: ALL_ROOMS, label: 'Whole job' }, ...roomOptions]}
      value={target.room_id ?? ALL_ROOMS}
      onChange={(value) => router.setParams({ roomId: value === ALL_ROOMS ? undefined : value })}
    />
  );
}

function GalleryRowView({ row, target }: { row: GalleryRow; target: PhotoTarget }): ReactElement {
  if (row.type === 'date') {
    return (
      <View style={styles.date}>
        <SectionHeader title={row.title} />
      </View>
    );
  }
  return (
    <Row style={styles.row}>
      {Array.from({ length: GALLERY_COLUMN_COUNT }, (_, index) => {
        const item = row.items[index];
        return item ? (
          <PhotoTile key={index} item={item} target={target} style={styles.slot} />
        ) : (
          <View key={index} style={styles.slot} />
        );
      })}
    </Row>
  );
}

function GalleryFooter({ records, target }: GalleryProps): ReactElement {
  const { takePhoto, pickPhotos, isSaving } = useAddPhotos(records, target);
  const isLargeText = useIsLargeText();
  const libraryLabel = 'Add photos from library';
  return (
    <ScreenFooter>
      <Row align={isLargeText ? 'center' : 'stretch'}>
        {isLargeText ? (
          <IconButton variant="tinted" icon={Images} label={libraryLabel} onPress={pickPhotos} />
        ) : (
          <Button
            variant="tinted"
            icon={Images}
            label="Library"
            accessibilityLabel={libraryLabel}
            onPress={pickPhotos}
            style={styles.libraryButton}
          />
        )}
        <Button
          icon={Camera}
          label={isSaving ? 'Saving…' : 'Take photo'}
          isBusy={isSaving}
          onPress={takePhoto}
          style={styles.slot}
        />
      </Row>
    </ScreenFooter>
  );
}

function Gallery({ records, target }: GalleryProps): ReactElement {
  const items = usePhotoItems(records, target);
  const timeZone = records.job.time_zone;
  const rows = useMemo(() => listGalleryRows(items, timeZone), [items, timeZone]);
  const targetName = describeTarget(records, target);
  const hasRoomFilter = !target.moisture_point_id && !target.visit_id && records.rooms.length > 0;

  return (
    <Screen>
      <ScreenHeader title="Photos">
        <OfflineBadge />
      </ScreenHeader>
      <View style={styles.scope}>
        {hasRoomFilter ? (
          <RoomFilter records={records} target={target} />
        ) : (
          <Text variant="title" numberOfLines={2} maxScale={1.2}>
            {targetName ?? records.job.name}
          </Text>
        )}
      </View>
      {items.length === 0 ? (
        <ScreenContent>
          <EmptyState
            icon={Camera}
            title="No photos yet"
            message="Show the damage, the meter readings and the equipment in place. No signal is needed."
          />
        </ScreenContent>
      ) : (
        <FlashList
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({ item }) => <GalleryRowView row={item} target={target} />}
          ListHeaderComponent={
            <Column gap="sm">
              <UploadNotices items={items} target={target} />
            </Column>
          }
          // A new photo is added at the top, and must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
      <GalleryFooter records={records} target={target} />
    </Screen>
  );
}

export function GalleryScreen(): ReactElement {
  const target = parseRouteParams(useLocalSearchParams<PhotoRouteParams>());
  return <JobLoader>{(records) => <Gallery records={records} target={target} />}</JobLoader>;
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  date: { paddingVertical: SPACING.sm },
  row: { paddingBottom: SPACING.sm },
  slot: { flex: 1 },
  libraryButton: { paddingHorizontal: SPACING.lg },
});
