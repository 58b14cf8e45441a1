import { formatCount, formatNumber } from '@drying/domain/formatting';
import { router } from 'expo-router';
import Fan from 'lucide-react-native/icons/fan';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useSyncStatus } from '../../database/hooks/use-sync-status';
import { useServices } from '../../platform/services-context';
import { useCurrentUser } from '../../session/hooks';
import { IconButton } from '../../ui/button';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { OfflineBadge } from '../../ui/offline-badge';
import { Screen, ScreenContent } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { SearchField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { FindUnitSheet } from './find-unit-sheet';
import { InventoryFilters } from './inventory-filters';
import { filterInventory, hasStatus, NO_FILTER, type InventoryItem } from './inventory-items';
import { InventoryList } from './inventory-list';
import { InventoryMenu } from './inventory-menu';
import { InventoryRow } from './inventory-row';
import { useInventory } from './use-inventory';

function openNewUnitsForm(): void {
  router.push('/inventory/new');
}

function describeInventory(items: InventoryItem[]): string | undefined {
  if (items.length === 0) return undefined;
  const unitCount = items.filter((item) => hasStatus(item, 'all')).length;
  const availableCount = items.filter((item) => hasStatus(item, 'available')).length;
  return `${formatNumber(availableCount)} of ${formatCount(unitCount, 'unit')} available`;
}

function EmptyInventory({ isAdmin }: { isAdmin: boolean }): ReactElement {
  const { isFirstPullComplete, isOnline } = useSyncStatus();
  if (!isFirstPullComplete && isOnline) return <LoadingState label="Loading the inventory…" />;
  const firstStep = isAdmin
    ? 'Add one unit or a numbered range, or import a CSV file.'
    : 'An admin adds the company’s units.';
  return (
    <EmptyState
      icon={Fan}
      title="No equipment yet"
      message={`${firstStep} Smart units add themselves when they are first placed.`}
      action={isAdmin ? { label: 'Add your first units', onPress: openNewUnitsForm } : undefined}
    />
  );
}

function SearchableInventory({ items }: { items: InventoryItem[] }): ReactElement {
  const timeZone = useServices().clock.getTimeZone();
  const [filter, setFilter] = useState(NO_FILTER);
  const [isScanning, setIsScanning] = useState(false);
  const deferredFilter = useDeferredValue(filter);
  const matchingItems = useMemo(
    () => filterInventory(items, deferredFilter),
    [items, deferredFilter],
  );

  return (
    <>
      <Row style={{ paddingHorizontal: SPACING.lg }}>
        <Column isFlexible>
          <SearchField
            label="Serial, model or job"
            value={filter.search}
            onChange={(search) => setFilter({ ...filter, search })}
          />
        </Column>
        <IconButton
          variant="outlined"
          icon={ScanLine}
          label="Find by label"
          onPress={() => setIsScanning(true)}
        />
      </Row>
      <InventoryFilters items={items} filter={filter} onChange={setFilter} />
      <InventoryList
        items={matchingItems}
        filter={deferredFilter}
        renderRow={(item) => <InventoryRow item={item} timeZone={timeZone} />}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No units match"
            message="Check the spelling, or clear the filters."
            action={{ label: 'Clear filters', onPress: () => setFilter(NO_FILTER) }}
          />
        }
      />
      {isScanning && <FindUnitSheet items={items} onClose={() => setIsScanning(false)} />}
    </>
  );
}

export function InventoryScreen(): ReactElement {
  const items = useInventory();
  const isAdmin = useCurrentUser().role === 'admin';
  return (
    <Screen>
      <TabHeader title="Inventory" subtitle={describeInventory(items)} status={<OfflineBadge />}>
        {isAdmin && <InventoryMenu />}
        {isAdmin && (
          <IconButton variant="primary" icon={Plus} label="Add units" onPress={openNewUnitsForm} />
        )}
      </TabHeader>
      {items.length === 0 ? (
        <ScreenContent>
          <EmptyInventory isAdmin={isAdmin} />
        </ScreenContent>
      ) : (
        <SearchableInventory items={items} />
      )}
    </Screen>
  );
}
