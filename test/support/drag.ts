import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Moves a finger through `path`, in the view's coordinates. A single position is a tap. */
export async function drag(testId: string, path: [x: number, y: number][]): Promise<void> {
  const positions = path.map(([x, y]) => ({ x, y }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...positions[0], state: State.BEGAN },
      ...positions.map((position) => ({ ...position, state: State.ACTIVE })),
      { ...positions.at(-1), state: State.END },
    ]),
  );
}
