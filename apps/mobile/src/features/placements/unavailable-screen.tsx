import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/empty-state';
import type { IconSource } from '../../ui/icon';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

interface UnavailableScreenProps {
  icon: IconSource;
  title: string;
  message: string;
}

/** Stands in for a form that the job's state leaves nothing to do in. */
export function UnavailableScreen(props: UnavailableScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState {...props} action={{ label: 'Go back', onPress: navigateBack }} />
    </Screen>
  );
}
