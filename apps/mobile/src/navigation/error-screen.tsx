import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { FailureState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

/** Replaces a navigator whose screen threw while rendering. A retry mounts the navigator again. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <FailureState
        title="Something went wrong"
        message="Everything you saved is safe on this phone, and so is a visit in progress."
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
