import { describe, expect, it } from 'vitest';
import { createUnit } from '../../../../../test/support/rows';
import { buildInventoryItems } from '../inventory/inventory-items';
import { groupEntriesByPin, listUnitEntries } from './map-entries';

const WAREHOUSE = { last_lat: 41.2192, last_lng: -96.0321 };

function listPinTitles(units) {
  const entries = listUnitEntries(buildInventoryItems(units, [], []));
  return groupEntriesByPin(entries).map(({ pin }) => pin.title);
}

describe('unit pins', () => {
  it('gives the units of one building one pin', () => {
    const units = [
      createUnit({ serial: 'DH-1', ...WAREHOUSE }),
      createUnit({ serial: 'DH-2', last_lat: 41.2193, last_lng: -96.0322 }),
      createUnit({ serial: 'DH-3', last_lat: 41.2851, last_lng: -95.9346 }),
    ];

    expect(listPinTitles(units)).toEqual(['2 units', 'DH-3']);
  });

  it('leaves out a retired unit', () => {
    const unit = createUnit({ ...WAREHOUSE, retired_at: '2026-10-01T00:00:00Z' });

    expect(listPinTitles([unit])).toEqual([]);
  });
});
