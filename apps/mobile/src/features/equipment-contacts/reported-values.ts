/** Converts what a unit reports into fields of its `equipment` row. */
import type { InsertValues, UpdateValues } from '@drying/protocol/tables';
import { isUnitRunning } from '../../bluetooth/auto-select';
import type { UnitContact } from '../../bluetooth/nearby-unit-reader';
import type { Position } from '../../platform/location';

type EquipmentUpdate = UpdateValues<'equipment'>;

/** The fields that rarely change and are saved as soon as they do. */
export function getStateValues({ status }: UnitContact): EquipmentUpdate {
  return {
    ...(status.fw !== null && { firmware: status.fw }),
    ...(status.type === 'dehumidifier' && { power: status.power }),
  };
}

/** The fields that change with every contact. Without a position, the unit keeps its last one. */
export function getStampValues(contact: UnitContact, position: Position | null): EquipmentUpdate {
  const { status, capturedAt } = contact;
  return {
    last_seen: capturedAt,
    ...(position && { last_lat: position.lat, last_lng: position.lng }),
    ...(status.battery_pct !== null && { battery_pct: Math.round(status.battery_pct) }),
    ...(status.type === 'dehumidifier' && { filter_hours: status.filter_hours }),
    ...(isUnitRunning(status) && { last_running_at: capturedAt }),
  };
}

/** The inventory row of a smart unit that is placed for the first time. */
export function getNewEquipmentValues(
  contact: UnitContact,
  position: Position | null,
): InsertValues<'equipment'> {
  return {
    ...getStateValues(contact),
    ...getStampValues(contact, position),
    ...contact.info,
    type: contact.status.type,
    serial: contact.serial,
    smart: true,
  };
}
