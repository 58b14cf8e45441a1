import type { ReactElement } from 'react';
import { useSession } from '../../session/hooks';
import { SectionHeader } from '../../ui/section';
import { useAction } from '../../ui/use-action';
import type { AlertEntry } from './alert-lists';
import { acknowledgeAlerts } from './alert-repository';

export function ActiveAlertsHeader({ entries }: { entries: readonly AlertEntry[] }): ReactElement {
  const session = useSession();
  const acknowledgeAll = useAction(() => acknowledgeAlerts(session, entries));
  const storedCount = entries.filter(({ alertIds }) => alertIds.length > 0).length;
  return (
    <SectionHeader
      title="To review"
      action={
        storedCount > 1 ? { label: 'Acknowledge all', onPress: acknowledgeAll.run } : undefined
      }
    />
  );
}
