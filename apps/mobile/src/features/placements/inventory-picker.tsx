import { formatCount } from '@drying/domain/formatting';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { Button } from '../../ui/button';
import { ChipScroller } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Screen, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SearchField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { filterInventory, NO_FILTER } from '../inventory/inventory-items';
import { InventoryList } from '../inventory/inventory-list';
import { listTypeFilterOptions } from '../inventory/type-filter-options';
import { UnitCheckRow } from './unit-check-row';
import type { UnitSelection } from './use-unit-selection';

interface InventoryPickerProps {
  jobId: string;
  selection: UnitSelection;
  onClose: () => void;
}

/** Lists the available units, then those on other jobs. */
export function InventoryPicker({ jobId, selection, onClose }: InventoryPickerProps): ReactElement {
  const { inventory, units } = selection;
  const [filter, setFilter] = useState(NO_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const candidates = useMemo(
    () => [
      ...inventory.filter(({ job }) => job === null),
      ...inventory.filter(({ job }) => job !== null && job.id !== jobId),
    ],
    [inventory, jobId],
  );
  const typeOptions = useMemo(() => listTypeFilterOptions(candidates), [candidates]);
  const items = useMemo(
    () => filterInventory(candidates, deferredFilter),
    [candidates, deferredFilter],
  );
  const selectedIds = new Set(units.map(({ equipmentId }) => equipmentId));

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen>
        <ScreenHeader title="Pick from inventory" onBack={onClose} />
        <Column gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
          <SearchField
            label="Search units"
            value={filter.search}
            onChange={(search) => setFilter({ ...filter, search })}
          />
          <ChipScroller
            label="Type"
            options={typeOptions}
            value={filter.type}
            onChange={(type) => setFilter({ ...filter, type })}
          />
        </Column>
        <InventoryList
          filter={deferredFilter}
          items={items}
          renderRow={(item) => (
            <UnitCheckRow
              item={item}
              isSelected={selectedIds.has(item.unit.id)}
              onChange={(isSelected) => selection.setSelected(item.unit, isSelected)}
            />
          )}
          emptyState={
            <EmptyState
              icon={SearchX}
              title={candidates.length === 0 ? 'No units to pick' : 'No units match'}
              message="Rentals and unlabeled units can be placed as untracked equipment."
            />
          }
        />
        <ScreenFooter>
          <Button
            label={units.length === 0 ? 'Done' : `Done · ${formatCount(units.length, 'unit')}`}
            onPress={onClose}
          />
        </ScreenFooter>
      </Screen>
    </Modal>
  );
}
