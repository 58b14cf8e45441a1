import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

export function NoUnitsScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <EmptyState
        icon={Package}
        title="No units yet"
        message="Add or import your equipment in Inventory first."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
