import {
  createContext,
  memo,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  fitContainer,
  Gallery,
  useImageResolution,
  type GalleryRefType,
  type Size,
} from 'react-native-zoom-toolkit';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { PHOTO_STATUS_LABELS } from './photo-status';
import { PHOTO_STATUS_ICONS } from './photo-tile';
import { useFullSizeUri } from './use-full-size-uri';
import type { PhotoItem } from './use-photo-items';

/** The photo on screen and one on each side. */
const MOUNTED_PAGE_COUNT = 3;
const MAX_ZOOM_SCALE = 3.5;
const NO_SIZE: Size<number> = { width: 0, height: 0 };

interface PageProps {
  item: PhotoItem;
  pageSize: Size<number>;
}

/** Shows the thumbnail at once, and the full-size image over it when the phone has that. */
function ImagePage({
  item,
  pageSize,
  thumbnailUri,
}: PageProps & { thumbnailUri: string }): ReactElement {
  const styles = useStyles();
  const fullSizeUri = useFullSizeUri(item);
  const { resolution } = useImageResolution({ uri: thumbnailUri });
  // Panning stops at the edges of this view, so it must have the image's shape.
  const size = resolution ? fitContainer(resolution.width / resolution.height, pageSize) : pageSize;
  return (
    <View accessible role="img" aria-label={item.photo.caption || 'Photo'} style={size}>
      <Image source={{ uri: thumbnailUri }} resizeMode="contain" style={styles.image} />
      {fullSizeUri && (
        // Android otherwise decodes a local file at the view's size, which blurs a zoom.
        <Image
          source={{ uri: fullSizeUri }}
          resizeMode="contain"
          resizeMethod="none"
          style={styles.image}
        />
      )}
    </View>
  );
}

function Page({ item, pageSize }: PageProps): ReactElement {
  const styles = useStyles();
  const { status, thumbnailUri } = item;
  if (thumbnailUri)
    return <ImagePage item={item} pageSize={pageSize} thumbnailUri={thumbnailUri} />;
  const icon = status && PHOTO_STATUS_ICONS[status];
  return (
    <Column align="center" justify="center" gap="md" style={[pageSize, styles.placeholder]}>
      {icon && <Icon source={icon} color="muted" size={40} />}
      <Text variant="heading" color="muted" align="center" maxScale={1.4}>
        {status && PHOTO_STATUS_LABELS[status]}
      </Text>
    </Column>
  );
}

const PagesContext = createContext<{ items: PhotoItem[]; pageSize: Size<number> }>({
  items: [],
  pageSize: NO_SIZE,
});

function CurrentPage({ photoId }: { photoId: string }): ReactElement | null {
  const { items, pageSize } = useContext(PagesContext);
  const item = items.find(({ photo }) => photo.id === photoId);
  return item ? <Page item={item} pageSize={pageSize} /> : null;
}

interface ZoomGalleryProps {
  ref: Ref<GalleryRefType>;
  photoIds: string[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

/**
 * Each render of `Gallery` resets its zoom, so it renders only when `photoIds` differ, and its pages
 * read everything else from `PagesContext`. It also keeps its first `onIndexChange`.
 */
const ZoomGallery = memo(
  function ZoomGallery({ photoIds, ...galleryProps }: ZoomGalleryProps): ReactElement {
    return (
      <Gallery
        data={photoIds}
        keyExtractor={(photoId) => photoId}
        renderItem={(photoId) => <CurrentPage photoId={photoId} />}
        windowSize={MOUNTED_PAGE_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        gap={SPACING.lg}
        tapOnEdgeToItem={false}
        {...galleryProps}
      />
    );
  },
  (previous, next) => previous.photoIds.join() === next.photoIds.join(),
);

interface PhotoPagerProps {
  items: PhotoItem[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Swipes between photos, and zooms by pinch or double tap. */
export function PhotoPager({ items, index, onIndexChange }: PhotoPagerProps): ReactElement {
  const styles = useStyles();
  const [pageSize, setPageSize] = useState(NO_SIZE);
  const gallery = useRef<GalleryRefType>(null);
  const galleryIndex = useRef(index);
  const latestOnIndexChange = useRef(onIndexChange);
  useEffect(() => {
    latestOnIndexChange.current = onIndexChange;
  });
  // The gallery keeps its own index, and must follow a button press or a change of `items`.
  useEffect(() => {
    if (index !== galleryIndex.current) gallery.current?.setIndex(index);
    galleryIndex.current = index;
  }, [index]);

  function handleIndexChange(newIndex: number): void {
    galleryIndex.current = newIndex;
    latestOnIndexChange.current(newIndex);
  }

  return (
    <View
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
    >
      <PagesContext value={{ items, pageSize }}>
        <ZoomGallery
          ref={gallery}
          photoIds={items.map(({ photo }) => photo.id)}
          initialIndex={index}
          onIndexChange={handleIndexChange}
        />
      </PagesContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    pager: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
    image: { position: 'absolute', width: '100%', height: '100%' },
    placeholder: { paddingHorizontal: SPACING.xl },
  }),
);
