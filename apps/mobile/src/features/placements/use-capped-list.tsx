import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button';

interface CappedList<Item> {
  visibleItems: Item[];
  /** The last row of the list. Null once every item is visible. */
  showAllButton: ReactElement | null;
}

/** Shows the first `limit` items of a list inside a scroll view, until the user asks for all. */
export function useCappedList<Item>(items: Item[], limit: number): CappedList<Item> {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || items.length <= limit) return { visibleItems: items, showAllButton: null };
  return {
    visibleItems: items.slice(0, limit),
    showAllButton: (
      <Button
        variant="plain"
        label={`Show all ${items.length}`}
        onPress={() => setIsExpanded(true)}
      />
    ),
  };
}
