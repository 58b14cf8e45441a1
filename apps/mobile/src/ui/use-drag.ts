import { useRef, useState } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';

export interface TouchPosition {
  x: number;
  y: number;
}

interface DragOptions {
  testId: string;
  isEnabled?: boolean;
  /** Receives every position from touch to release. A tap has one, or several equal ones. */
  onRelease: (positions: TouchPosition[]) => void;
}

/**
 * Tracks one finger on a `GestureDetector`'s view. The gesture activates on touch, before a
 * scroll view can claim it. `positions` is empty between drags.
 */
export function useDrag({ testId, isEnabled = true, onRelease }: DragOptions): {
  gesture: PanGesture;
  positions: TouchPosition[];
} {
  // Several events can arrive between two renders, so the handlers cannot read the state.
  const latestPositions = useRef<TouchPosition[]>([]);
  const [positions, setPositions] = useState<TouchPosition[]>([]);

  function updatePositions(nextPositions: TouchPosition[]): void {
    latestPositions.current = nextPositions;
    setPositions(nextPositions);
  }

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .enabled(isEnabled)
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(({ x, y }) => updatePositions([{ x, y }]))
    .onUpdate(({ x, y }) => updatePositions([...latestPositions.current, { x, y }]))
    // A pan that never moves ends as failed, without `onEnd`.
    .onFinalize(({ state }) => {
      const isCancelled = state === State.CANCELLED;
      if (!isCancelled && latestPositions.current.length > 0) onRelease(latestPositions.current);
      updatePositions([]);
    });
  return { gesture, positions };
}
