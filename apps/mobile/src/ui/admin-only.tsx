import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../session/hooks';
import { EmptyState } from './empty-state';
import { navigateBack } from './navigate-back';
import { Screen } from './screen';
import { ScreenHeader } from './screen-header';

interface AdminOnlyProps {
  title: string;
  children: ReactElement;
}

/** Renders `children` for an admin, and the not-allowed screen for a technician. */
export function AdminOnly({ title, children }: AdminOnlyProps): ReactElement {
  if (useCurrentUser().role === 'admin') return children;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <EmptyState
        icon={Lock}
        title="Only admins can change this"
        message="Ask an admin to make the change, or to make you an admin under Team."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
