import { useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

/** A finger that has moved less than this sideways may be starting to scroll. */
const DRAG_THRESHOLD = 10;
const VISIBLE_AFTER_RELEASE_MS = 4000;

/**
 * Where a view was tapped or dragged across. The chart library's own gesture handler is not used,
 * because it keeps every touch, so that a screen of charts cannot be scrolled on Android.
 */
export function useTouchPosition(): { touchX: number | null; handlers: GestureResponderHandlers } {
  const [touch, setTouch] = useState<{ x: number; isReleased: boolean } | null>(null);
  const startX = useRef(0);

  useEffect(() => {
    if (!touch?.isReleased) return undefined;
    const timer = setTimeout(() => setTouch(null), VISIBLE_AFTER_RELEASE_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  function handleMove({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    const isDragging =
      touch?.isReleased === false || Math.abs(locationX - startX.current) >= DRAG_THRESHOLD;
    if (isDragging) setTouch({ x: locationX, isReleased: false });
  }

  return {
    touchX: touch?.x ?? null,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant({ nativeEvent }) {
        startX.current = nativeEvent.locationX;
      },
      onResponderMove: handleMove,
      onResponderRelease: ({ nativeEvent }) =>
        setTouch({ x: nativeEvent.locationX, isReleased: true }),
      onResponderTerminate: () => setTouch(null),
    },
  };
}
