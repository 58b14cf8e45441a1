/** The company's units with their current jobs, in list order, and the filters over them. */
import { LOW_BATTERY_PERCENT } from '@drying/domain/alerts/maintenance-conditions';
import { compareStrings, indexById } from '@drying/domain/collections';
import { isFilterDue } from '@drying/domain/equipment';
import { EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import { indexCurrentPlacements } from '@drying/domain/placements';
import { EQUIPMENT_TYPES, type EquipmentType } from '@drying/domain/vocabulary';
import type { Row } from '@drying/protocol/tables';

type Unit = Row<'equipment'>;

export interface InventoryItem {
  unit: Unit;
  /** The open placement and its job, or null for a unit on no job. */
  placement: Row<'placements'> | null;
  job: Row<'jobs'> | null;
}

export type InventoryStatus = 'all' | 'available' | 'placed' | 'service' | 'smart' | 'retired';

export interface InventoryFilter {
  search: string;
  status: InventoryStatus;
  type: EquipmentType | 'all';
}

export const NO_FILTER: InventoryFilter = { search: '', status: 'all', type: 'all' };

const SORT_KEY_DIGIT_COUNT = 15;
const SERIAL_SEPARATORS = /[\s:._-]/g;

interface UnitKeys {
  sortKey: string;
  searchText: string;
}

/** A row keeps its identity until it changes, so a change to one unit derives one unit's keys. */
const keysByUnit = new WeakMap<Unit, UnitKeys>();

function getUnitKeys(unit: Unit): UnitKeys {
  const cachedKeys = keysByUnit.get(unit);
  if (cachedKeys) return cachedKeys;
  const { type, serial, model } = unit;
  // Padded numbers put AM-9 before AM-10 without Intl.Collator, which is slow on Hermes.
  const sortKey = `${EQUIPMENT_TYPES.indexOf(type)} ${serial}`.replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
  const words = [serial, serial.replace(SERIAL_SEPARATORS, ''), model, EQUIPMENT_TYPE_LABELS[type]];
  const keys = { sortKey, searchText: words.join(' ').toLowerCase() };
  keysByUnit.set(unit, keys);
  return keys;
}

/** Orders by type, then by serial with numbers compared by value. */
export function sortUnits(units: readonly Unit[]): Unit[] {
  return units
    .map((unit) => ({ unit, sortKey: getUnitKeys(unit).sortKey }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ unit }) => unit);
}

export function buildInventoryItems(
  units: readonly Unit[],
  openPlacements: readonly Row<'placements'>[],
  openJobs: readonly Row<'jobs'>[],
): InventoryItem[] {
  const jobsById = indexById(openJobs);
  const placementsByUnitId = indexCurrentPlacements(openPlacements);
  return units.map((unit) => {
    const placement = placementsByUnitId.get(unit.id) ?? null;
    return { unit, placement, job: (placement && jobsById.get(placement.job_id)) ?? null };
  });
}

export function isBatteryLow({ battery_pct }: Unit): boolean {
  return battery_pct !== null && battery_pct < LOW_BATTERY_PERCENT;
}

export function hasStatus({ unit, placement }: InventoryItem, status: InventoryStatus): boolean {
  if (unit.retired_at !== null) return status === 'retired';
  switch (status) {
    case 'all':
      return true;
    case 'available':
      return placement === null;
    case 'placed':
      return placement !== null;
    case 'service':
      return isFilterDue(unit) || isBatteryLow(unit);
    case 'smart':
      return unit.smart;
    case 'retired':
      return false;
  }
}

function matchesWords({ unit, job }: InventoryItem, words: string[]): boolean {
  return words.every(
    (word) => getUnitKeys(unit).searchText.includes(word) || job?.name.toLowerCase().includes(word),
  );
}

export function filterInventory(
  items: readonly InventoryItem[],
  { search, status, type }: InventoryFilter,
): InventoryItem[] {
  const words = search.toLowerCase().split(/\s+/).filter(Boolean);
  return items.filter(
    (item) =>
      (type === 'all' || item.unit.type === type) &&
      hasStatus(item, status) &&
      matchesWords(item, words),
  );
}
