/** Applies what a gateway reports about itself and its units: state, power and position. */
import { randomUUID } from 'node:crypto';
import { isReportStale, type AlertCondition } from '@drying/domain/alerts/alert-conditions';
import { checkPosition, checkReporting } from '@drying/domain/alerts/unit-conditions';
import type { Coordinates } from '@drying/domain/distance';
import { getEarliest } from '@drying/domain/time';
import type { Row } from '@drying/protocol/tables';
import { applyServerValues, type CompanyTransaction } from '../../database/company-transaction';
import type { StoredRow } from '../../database/schema';
import { checkSitePower } from '../alerts/power-conditions';
import type { Site } from '../alerts/site-repository';
import type { UnitReport } from './gateway-post';
import { recordSightings } from './sighting-repository';

/** Every phone pulls a changed unit, so a report with no other news is stored this seldom. */
const LAST_SEEN_RESOLUTION_MS = 60_000;

export interface ReportedUnit {
  unit: StoredRow<'equipment'>;
  report: UnitReport;
  /** Where the unit was placed when the report was taken. */
  site: Site | undefined;
}

type UnitValues = Partial<Row<'equipment'>>;

function getPosition({ lat, lng }: UnitReport): Coordinates | null {
  // A receiver without a fix reports 0, 0.
  const hasFix = typeof lat === 'number' && typeof lng === 'number' && (lat !== 0 || lng !== 0);
  return hasFix ? { lat, lng } : null;
}

/** Null when the unit's row needs no write. */
function getNewValues(
  { unit, report }: ReportedUnit,
  gatewayPosition: Coordinates | null,
  seenAt: string,
): UnitValues | null {
  const position = getPosition(report) ?? gatewayPosition;
  const state: UnitValues = {
    power: report.power,
    filter_hours: report.filter_hours ?? undefined,
    battery_pct: report.battery_pct,
    firmware: report.fw,
    last_lat: position?.lat,
    last_lng: position?.lng,
  };
  const entries = Object.entries(state).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  const hasNews =
    entries.some(([field, value]) => unit[field as keyof UnitValues] !== value) ||
    unit.last_seen === null ||
    Date.parse(seenAt) - Date.parse(unit.last_seen) >= LAST_SEEN_RESOLUTION_MS;
  if (!hasNews) return null;
  return {
    ...Object.fromEntries(entries),
    last_seen: seenAt,
    ...(report.power === true && { last_running_at: seenAt }),
  };
}

async function insertPowerEvents(
  transaction: CompanyTransaction,
  units: ReportedUnit[],
): Promise<void> {
  const events = units.flatMap(({ unit, report: { power, taken_at }, site }) =>
    site && typeof power === 'boolean' && unit.power === !power
      ? [
          {
            id: randomUUID(),
            job_id: site.job.id,
            equipment_id: unit.id,
            power,
            source: 'gateway' as const,
            occurred_at: taken_at,
          },
        ]
      : [],
  );
  await transaction.insert('power_events', events);
}

async function checkPlacedUnits(
  transaction: CompanyTransaction,
  gatewayId: string,
  units: ReportedUnit[],
): Promise<AlertCondition[]> {
  const placedUnits = units.flatMap(({ unit, report, site }) =>
    site?.effective_removed_at === null
      ? [{ unit, report, site, position: getPosition(report) }]
      : [],
  );
  const sightings = await recordSightings(
    transaction,
    gatewayId,
    placedUnits.map(({ unit, site, position }) => ({
      job_id: site.job.id,
      equipment_id: unit.id,
      first_lat: position && position.lat,
      first_lng: position && position.lng,
    })),
  );

  const conditions: AlertCondition[] = [];
  for (const { unit, report, site, position } of placedUnits) {
    if (isReportStale(report.taken_at, transaction.now)) continue;
    const isOff = (report.power ?? unit.power) === false;
    conditions.push(...(isOff ? await checkSitePower(transaction, site) : checkReporting(site)));
    const sighting = sightings.find(({ equipment_id }) => equipment_id === unit.id);
    const { first_lat: lat = null, first_lng: lng = null } = sighting ?? {};
    if (position && lat !== null && lng !== null) {
      conditions.push(...checkPosition(site, { lat, lng }, position));
    }
  }
  return conditions;
}

/** Each unit may appear once. A report older than the unit's last contact changes nothing. */
export async function applyUnitReports(
  transaction: CompanyTransaction,
  gateway: ReportedUnit,
  otherUnits: ReportedUnit[],
): Promise<AlertCondition[]> {
  const { now } = transaction;
  const gatewayPosition = getPosition(gateway.report);
  const currentUnits = otherUnits.filter(
    ({ unit, report }) => report.taken_at >= (unit.last_seen ?? ''),
  );
  const units = [gateway, ...currentUnits];

  const changes = units.flatMap((reportedUnit) => {
    const { unit, report } = reportedUnit;
    // A post proves that the gateway is online now, however old its readings are.
    const seenAt = reportedUnit === gateway ? now : (getEarliest([report.taken_at, now]) ?? now);
    const values = getNewValues(reportedUnit, gatewayPosition, seenAt);
    return values
      ? [{ previous: unit, current: applyServerValues('equipment', unit, values, now) }]
      : [];
  });
  await transaction.write('equipment', changes);
  await insertPowerEvents(transaction, currentUnits);
  return checkPlacedUnits(transaction, gateway.unit.id, units);
}
