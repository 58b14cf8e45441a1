import { getHoursOnFilter, isFilterDue } from '@drying/domain/equipment';
import { formatNumber } from '@drying/domain/formatting';
import type { Row } from '@drying/protocol/tables';
import AirVent from 'lucide-react-native/icons/air-vent';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { recordFilterChange } from './record-filter-change';

interface FilterCardProps {
  unit: Row<'equipment'>;
  /** The unit's live counter, which is newer than the stored one. */
  filterHours: number;
}

export function FilterCard({ unit, filterHours }: FilterCardProps): ReactElement {
  const session = useSession();
  const { dialogs } = useServices();
  const counters = { ...unit, filter_hours: filterHours };
  const isDue = isFilterDue(counters);
  const hours = formatNumber(Math.floor(getHoursOnFilter(counters)));

  const changeFilter = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: `Did you change the filter of ${unit.serial}?`,
      message: 'Its filter hours start again from 0.',
      confirmLabel: 'Filter changed',
    });
    if (!isConfirmed) return;
    await recordFilterChange(session, unit.id, filterHours);
    showToast('success', 'Filter change saved');
  });

  return (
    <ListGroup>
      <ListRow
        icon={AirVent}
        tone={isDue ? 'warning' : 'neutral'}
        title={isDue ? 'Change the filter' : 'Filter'}
        subtitle={`${hours} of ${formatNumber(unit.filter_reminder_hours)} hours`}
        trailing={
          <Button
            variant="plain"
            label="Changed"
            accessibilityLabel="Filter changed"
            onPress={changeFilter.run}
          />
        }
      />
    </ListGroup>
  );
}
