import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PHOTO_STATUS_LABELS, type PhotoStatus } from './photo-status';
import { formatRouteQuery, type PhotoTarget } from './photo-target';
import type { PhotoItem } from './use-photo-items';

export const PHOTO_STATUS_ICONS: Record<PhotoStatus, IconSource | null> = {
  stored: null,
  waiting: CloudUpload,
  refused: CircleAlert,
  not_uploaded: Smartphone,
  not_downloaded: CloudDownload,
};

/** The viewer pages through the photos of `target`. */
export function openPhoto({ photo }: PhotoItem, target: PhotoTarget): void {
  router.push(`/jobs/${photo.job_id}/photos/${photo.id}${formatRouteQuery(target)}`);
}

interface PhotoTileProps {
  item: PhotoItem;
  target: PhotoTarget;
  /** Sets the width. The tile is square. */
  style: StyleProp<ViewStyle>;
}

export function PhotoTile({ item, target, style }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { photo, subject, status, thumbnailUri } = item;
  const icon = status && PHOTO_STATUS_ICONS[status];
  const statusLabel = status && PHOTO_STATUS_LABELS[status];
  const labelParts = ['Photo', photo.caption || subject, statusLabel];
  const isRefused = status === 'refused';
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openPhoto(item, target)}
      style={[styles.tile, style]}
    >
      {thumbnailUri && <Image source={{ uri: thumbnailUri }} style={styles.image} />}
      {icon && !thumbnailUri && (
        <Column align="center" gap="xs" style={styles.placeholder}>
          <Icon source={icon} color="muted" />
          <Text variant="tab" color="muted" align="center" maxScale={1} numberOfLines={2}>
            {statusLabel}
          </Text>
        </Column>
      )}
      {icon && thumbnailUri && (
        <View style={[styles.mark, isRefused && styles.refusedMark]}>
          <Icon source={icon} color={isRefused ? 'danger' : 'primary'} size={16} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tile: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.control,
      backgroundColor: colors.track,
      overflow: 'hidden',
    },
    image: { position: 'absolute', width: '100%', height: '100%' },
    placeholder: { paddingHorizontal: SPACING.xs },
    mark: {
      position: 'absolute',
      right: 6,
      bottom: 6,
      padding: SPACING.xs + 1,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
    },
    refusedMark: { backgroundColor: colors.dangerTint },
  }),
);
