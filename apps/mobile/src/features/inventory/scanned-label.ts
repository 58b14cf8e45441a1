import { normalizeSerial } from '@drying/domain/identifiers';
import type { InventoryItem } from './inventory-items';

/** A QR code can hold thousands of characters. */
const MAX_SHOWN_CODE_LENGTH = 40;

/** A label holds only the unit's serial. */
export function findLabelledItem(
  items: readonly InventoryItem[],
  code: string,
): InventoryItem | undefined {
  const serial = normalizeSerial(code);
  return items.find(({ unit }) => unit.serial === serial);
}

export function describeUnknownLabel(code: string): string {
  const text = code.trim();
  const shownText =
    text.length > MAX_SHOWN_CODE_LENGTH ? `${text.slice(0, MAX_SHOWN_CODE_LENGTH)}…` : text;
  return `“${shownText}” is not in the inventory`;
}
