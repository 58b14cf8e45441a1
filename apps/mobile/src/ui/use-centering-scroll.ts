import { useCallback, useRef, type RefObject } from 'react';
import type { HostInstance, LayoutChangeEvent, ScrollView, View } from 'react-native';

interface CenteringScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the one view that wraps the scroll view's content. */
  contentRef: RefObject<View | null>;
  /** The scroll view's `onLayout`. It centres the target again. */
  handleLayout: (event: LayoutChangeEvent) => void;
  setTarget: (view: HostInstance) => void;
  scrollToTarget: () => void;
}

/** Keeps one descendant of a scroll view in the middle of the viewport. */
export function useCenteringScroll(): CenteringScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<HostInstance>(null);
  const viewportHeight = useRef(0);

  const setTarget = useCallback((view: HostInstance) => {
    targetRef.current = view;
  }, []);

  const scrollToTarget = useCallback(() => {
    if (!contentRef.current || viewportHeight.current === 0) return;
    targetRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, Math.min(top, top - (viewportHeight.current - height) / 2));
      scrollViewRef.current?.scrollTo({ y });
    });
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeight.current = nativeEvent.layout.height;
    scrollToTarget();
  }

  return { scrollViewRef, contentRef, handleLayout, setTarget, scrollToTarget };
}
