/**
 * Saves Bluetooth contacts without one sync operation per notification. A change of power or
 * firmware is saved at once. Position, last seen, filter hours and battery are stamped at a unit's
 * first contact and then every `STAMP_INTERVAL_MS`.
 */
import { createEquipmentId } from '@drying/domain/identifiers';
import { indexCurrentPlacements } from '@drying/domain/placements';
import type { Row } from '@drying/protocol/tables';
import createLimiter from 'p-limit';
import type { UnitContact } from '../../bluetooth/nearby-unit-reader';
import { insertRow, updateRow, type Change } from '../../database/changes';
import type { Location, Position } from '../../platform/location';
import type { PermissionStatus } from '../../platform/permission';
import type { Session } from '../../session/session';
import { getStampValues, getStateValues } from './reported-values';

const STAMP_INTERVAL_MS = 5 * 60_000;
/** A coarser fix could put a unit 500 ft from where it stands and raise a location alert. */
const MAX_POSITION_ERROR_M = 100;

export interface PhoneLocation {
  isDenied: boolean;
  position: Position | null;
}

export class ContactRecorder {
  private readonly latestContacts = new Map<string, UnitContact>();
  private readonly stampTimesMs = new Map<string, number>();
  /** Each comparison with the stored row must see the save before it. */
  private readonly enqueueSave = createLimiter(1);
  private permissionRequest: Promise<PermissionStatus> | undefined;
  private locationRequest: Promise<PhoneLocation> | undefined;

  constructor(
    private readonly session: Session,
    private readonly location: Location,
    private readonly onLocation: (phoneLocation: PhoneLocation) => void,
  ) {}

  /** Saves nothing for a unit that is not in the inventory. */
  async recordContact(contact: UnitContact, isPowerCommanded = false): Promise<void> {
    this.latestContacts.set(contact.serial, contact);
    await Promise.all([
      this.enqueueSave(() => this.saveStateChange(contact, isPowerCommanded)),
      this.stampContact(contact),
    ]);
  }

  private findUnit(serial: string): Row<'equipment'> | undefined {
    const { database, company } = this.session;
    return database.store.getRow('equipment', createEquipmentId(company.id, serial));
  }

  private async saveStateChange(contact: UnitContact, isPowerCommanded: boolean): Promise<void> {
    const unit = this.findUnit(contact.serial);
    if (!unit) return;
    const { firmware = unit.firmware, power = unit.power } = getStateValues(contact);
    if (firmware === unit.firmware && power === unit.power) return;

    const changes: Change[] = [updateRow('equipment', unit.id, { firmware, power })];
    const openPlacements = this.session.database.store.getRows('placements');
    const placement = indexCurrentPlacements(openPlacements).get(unit.id);
    // A unit's first report is its starting state, not a change.
    if (placement && power !== null && unit.power !== null && power !== unit.power) {
      changes.push(
        insertRow('power_events', this.session.createId(), {
          job_id: placement.job_id,
          equipment_id: unit.id,
          power,
          source: isPowerCommanded ? 'app' : 'ble',
          occurred_at: contact.capturedAt,
        }),
      );
    }
    await this.session.database.save(changes);
  }

  private async stampContact(contact: UnitContact): Promise<void> {
    const capturedAtMs = Date.parse(contact.capturedAt);
    const stampedAtMs = this.stampTimesMs.get(contact.serial) ?? -Infinity;
    if (capturedAtMs - stampedAtMs < STAMP_INTERVAL_MS) return;
    this.stampTimesMs.set(contact.serial, capturedAtMs);

    // Units that are read together share one GPS request.
    this.locationRequest ??= this.locatePhone().finally(() => (this.locationRequest = undefined));
    const { position } = await this.locationRequest;
    const unit = this.findUnit(contact.serial);
    if (!unit) return;
    // A fix can take seconds, and an older filter counter would read as a reset of the counter.
    const latestContact = this.latestContacts.get(contact.serial) ?? contact;
    await this.session.database.save([
      updateRow('equipment', unit.id, getStampValues(latestContact, position)),
    ]);
  }

  private async locatePhone(): Promise<PhoneLocation> {
    const { permission } = this.location;
    let status = await permission.get();
    if (status === 'undetermined') status = await (this.permissionRequest ??= permission.request());
    const fix = status === 'granted' ? await this.location.getPosition() : null;
    const isAccurate = (fix?.accuracyM ?? 0) <= MAX_POSITION_ERROR_M;
    const phoneLocation = { isDenied: status !== 'granted', position: isAccurate ? fix : null };
    this.onLocation(phoneLocation);
    return phoneLocation;
  }
}
