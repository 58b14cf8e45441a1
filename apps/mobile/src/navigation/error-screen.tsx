import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

/** Replaces a navigator whose screen threw while rendering. A retry mounts the navigator again. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        message="Everything you saved is safe on this phone, and so is a visit in progress."
        action={{ label: 'Back to Jobs', onPress: () => void retry() }}
      />
    </Screen>
  );
}
