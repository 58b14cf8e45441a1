import { formatNumber } from '@drying/domain/formatting';
import { EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../ui/chips';
import { CheckRow, ListGroup } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme';
import {
  filterInventory,
  type InventoryFilter,
  type InventoryItem,
  type InventoryStatus,
} from './inventory-items';
import { listTypeFilterOptions } from './type-filter-options';

const STATUS_OPTIONS: { status: InventoryStatus; label: string }[] = [
  { status: 'available', label: 'Available' },
  { status: 'placed', label: 'On a job' },
  { status: 'service', label: 'Needs service' },
  { status: 'smart', label: 'Smart' },
  { status: 'retired', label: 'Retired' },
];

interface InventoryFiltersProps {
  items: InventoryItem[];
  filter: InventoryFilter;
  onChange: (filter: InventoryFilter) => void;
}

/** A type chooser, then one chip per status with its count. Pressing a chosen status clears it. */
export function InventoryFilters({ items, filter, onChange }: InventoryFiltersProps): ReactElement {
  const { type } = filter;
  const [isChoosingType, setIsChoosingType] = useState(false);
  const statusOptions = useMemo(
    () =>
      STATUS_OPTIONS.map((option) => ({
        ...option,
        unitCount: filterInventory(items, { search: '', type, status: option.status }).length,
      })),
    [items, type],
  );

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="checkbox"
          icon={ChevronDown}
          label={type === 'all' ? 'Type' : EQUIPMENT_TYPE_LABELS[type]}
          isSelected={type !== 'all'}
          onPress={() => setIsChoosingType(true)}
        />
        {statusOptions
          .filter(({ status, unitCount }) => unitCount > 0 || status === filter.status)
          .map(({ status, label, unitCount }) => (
            <Chip
              key={status}
              role="checkbox"
              label={`${label} ${formatNumber(unitCount)}`}
              isSelected={status === filter.status}
              onPress={() =>
                onChange({ ...filter, status: status === filter.status ? 'all' : status })
              }
            />
          ))}
      </ScrollView>
      {isChoosingType && (
        <Sheet title="Show" onClose={() => setIsChoosingType(false)}>
          <ListGroup>
            {listTypeFilterOptions(items).map(({ value, label }) => (
              <CheckRow
                key={value}
                role="radio"
                title={label}
                value={value === type}
                onChange={() => {
                  onChange({ ...filter, type: value });
                  setIsChoosingType(false);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
