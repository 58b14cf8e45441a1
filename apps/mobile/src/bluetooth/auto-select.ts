/** The rule that decides which nearby units a scan offers, and which of them start ticked. */
import { RUUVI_MODEL } from '@drying/protocol/ruuvi';
import type { UnitStatus } from '@drying/protocol/unit-profile';
import type { NearbyUnit } from './nearby-unit-reader';

/** Short enough that a unit which is switched on during the scan is still offered. */
export const SCAN_REFRESH_INTERVAL_MS = 5_000;

/** `unavailable` is a unit that is placed on an open job, or retired. */
export type InventoryState = 'unknown' | 'available' | 'unavailable';

export type Offer = 'ticked' | 'unticked' | 'none';

/** The part of the rule that needs no connection. */
export function isOfferCandidate(hasStrongSignal: boolean, inventory: InventoryState): boolean {
  return hasStrongSignal && inventory !== 'unavailable';
}

/** A sensor has no switch: it is running whenever it answers. */
export function isUnitRunning(status: UnitStatus): boolean {
  return status.type !== 'dehumidifier' || (status.power && status.running);
}

export function getOffer(unit: NearbyUnit, inventory: InventoryState): Offer {
  if (!isOfferCandidate(unit.hasStrongSignal, inventory)) return 'none';
  if (!isUnitRunning(unit.status)) return 'none';
  // A RuuviTag is a consumer product, so an unknown one may be the customer's or a neighbour's.
  return unit.info.model === RUUVI_MODEL && inventory === 'unknown' ? 'unticked' : 'ticked';
}
