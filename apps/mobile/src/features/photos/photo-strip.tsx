import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { createThemedStyles, RADII, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatRouteQuery, type PhotoTarget } from './photo-target';
import { PhotoTile } from './photo-tile';
import { useAddPhotos, type AddPhotos } from './use-add-photos';
import { usePhotoItems } from './use-photo-items';

const TILE_INDEXES = [0, 1, 2];

function AddButtons({ takePhoto, pickPhotos, isSaving }: AddPhotos): ReactElement {
  const styles = useStyles();
  return (
    <Row wraps align="stretch">
      <Button
        variant="outlined"
        icon={Camera}
        label="Take photo"
        isBusy={isSaving}
        onPress={takePhoto}
        style={styles.button}
      />
      <Button
        variant="outlined"
        icon={Images}
        label="Library"
        accessibilityLabel="Add photos from library"
        onPress={pickPhotos}
        style={styles.button}
      />
    </Row>
  );
}

function CameraTile({ takePhoto, isSaving }: AddPhotos): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label="Take photo"
      aria-busy={isSaving}
      onPress={takePhoto}
      style={[styles.slot, styles.cameraTile]}
    >
      {isSaving ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon source={Camera} color="primary" size={26} />
      )}
    </Touchable>
  );
}

interface PhotoStripProps {
  records: JobRecords;
  target: PhotoTarget;
}

/** The newest photos of a room, point or visit, with the camera one tap away. */
export function PhotoStrip({ records, target }: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const items = usePhotoItems(records, target);
  const addPhotos = useAddPhotos(records, target);

  if (items.length === 0) {
    return (
      <Section title="Photos">
        <AddButtons {...addPhotos} />
      </Section>
    );
  }
  const openGallery = (): void =>
    router.push(`/jobs/${records.job.id}/photos${formatRouteQuery(target)}`);
  return (
    <Section title={`Photos · ${items.length}`} action={{ label: 'See all', onPress: openGallery }}>
      <Row>
        <CameraTile {...addPhotos} />
        {TILE_INDEXES.map((index) => {
          const item = items[index];
          return item ? (
            <PhotoTile key={item.photo.id} item={item} target={target} style={styles.slot} />
          ) : (
            <View key={index} style={styles.slot} />
          );
        })}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: { flexGrow: 1 },
    slot: { flex: 1 },
    cameraTile: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.control,
      backgroundColor: colors.primaryTint,
    },
  }),
);
