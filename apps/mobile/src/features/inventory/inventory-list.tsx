import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { ListCell } from '../../ui/list';
import { LIST_CONTENT_STYLE } from '../../ui/screen';
import { SyncRefreshControl } from '../../ui/sync-refresh-control';
import type { InventoryFilter, InventoryItem } from './inventory-items';

interface InventoryListProps {
  items: InventoryItem[];
  /** The filter that `items` match. A new one scrolls the list to its top. */
  filter: InventoryFilter;
  renderRow: (item: InventoryItem) => ReactElement;
  emptyState: ReactElement;
}

export function InventoryList({
  items,
  filter,
  renderRow,
  emptyState,
}: InventoryListProps): ReactElement {
  const list = useRef<FlashListRef<InventoryItem>>(null);
  useEffect(() => list.current?.scrollToTop(), [filter]);
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ unit }) => unit.id}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCell>
      )}
      ListEmptyComponent={emptyState}
      refreshControl={<SyncRefreshControl />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
