import { useState } from 'react';
import type { PhotoItem } from './use-photo-items';

/**
 * Follows a photo while others are added or deleted. When it is deleted itself, the next takes its
 * index. Returns -1 when `items` is empty or never held `initialPhotoId`.
 */
export function usePhotoSelection(
  items: PhotoItem[],
  initialPhotoId: string,
): [index: number, selectIndex: (index: number) => void] {
  const [selection, setSelection] = useState({ photoId: initialPhotoId, index: -1 });
  const foundIndex = items.findIndex(({ photo }) => photo.id === selection.photoId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, items.length - 1);

  function selectIndex(newIndex: number): void {
    const photoId = items[newIndex]?.photo.id;
    if (photoId === undefined) return;
    if (photoId !== selection.photoId || newIndex !== selection.index) {
      setSelection({ photoId, index: newIndex });
    }
  }

  selectIndex(index);
  return [index, selectIndex];
}
