/** Applies what a gateway reports about itself and its units: state, power and position. */
import { randomUUID } from 'node:crypto';
import { isReportStale, type AlertCondition } from '@drying/domain/alerts/alert-conditions';
import { checkPosition, checkReporting } from '@drying/domain/alerts/unit-conditions';
import type { Coordinates } from '@drying/domain/distance';
import type { Row } from '@drying/protocol/tables';
import {
  applyServerValues,
  type CompanyTransaction,
  type RowValues,
} from '../../database/company-transaction';
import type { StoredRow } from '../../database/schema';
import { checkSitePower } from '../alerts/power-conditions';
import type { Site } from '../alerts/site-repository';
import type { UnitReport } from './gateway-post';
import { recordSightings } from './sighting-repository';

/** Every phone pulls a changed unit, so a report that changes nothing else is stored this seldom. */
const LAST_SEEN_RESOLUTION_MS = 60_000;

export interface ReportedUnit {
  unit: StoredRow<'equipment'>;
  report: UnitReport;
  /** Where the unit was placed when the report was taken. */
  site: Site | undefined;
}

type UnitValues = Partial<Row<'equipment'>>;

interface PlacedReport extends ReportedUnit {
  site: Site;
  position: Coordinates | null;
}

function isSeenTimeOutdated(storedAt: string | null, seenAt: string): boolean {
  return storedAt === null || Date.parse(seenAt) - Date.parse(storedAt) >= LAST_SEEN_RESOLUTION_MS;
}

/** A gateway's clock may run ahead of the server's. */
function getReportTime({ taken_at }: UnitReport, now: string): string {
  return taken_at < now ? taken_at : now;
}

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
  const hasChanged = entries.some(([field, value]) => unit[field as keyof UnitValues] !== value);
  if (!hasChanged && !isSeenTimeOutdated(unit.last_seen, seenAt)) return null;
  return {
    ...Object.fromEntries(entries),
    last_seen: seenAt,
    ...(report.power === true && { last_running_at: seenAt }),
  };
}

/**
 * The power state that the job's record gives the unit at `timestamp`. It differs from `unit.power`
 * when the placement, or a phone's power event, synced after the gateway's reports.
 */
function getRecordedPower(
  unit: StoredRow<'equipment'>,
  { latestPowerEvent: event, placed_at }: Site,
  timestamp: string,
): boolean | null {
  if (event) return event.occurred_at <= timestamp ? event.power : unit.power;
  const hasRunSincePlacement = unit.last_running_at !== null && unit.last_running_at >= placed_at;
  return hasRunSincePlacement ? true : unit.power;
}

async function insertPowerEvents(
  transaction: CompanyTransaction,
  units: ReportedUnit[],
): Promise<void> {
  const events = units.flatMap(({ unit, report, site }): RowValues<'power_events'>[] => {
    const { power } = report;
    const occurred_at = getReportTime(report, transaction.now);
    if (!site || typeof power !== 'boolean') return [];
    if (getRecordedPower(unit, site, occurred_at) !== !power) return [];
    const ids = { id: randomUUID(), job_id: site.job.id, equipment_id: unit.id };
    return [{ ...ids, power, source: 'gateway', occurred_at }];
  });
  await transaction.insert('power_events', events);
}

function getFirstPosition({ sighting }: Site): Coordinates | null {
  if (!sighting || sighting.first_lat === null || sighting.first_lng === null) return null;
  return { lat: sighting.first_lat, lng: sighting.first_lng };
}

function isSightingOutdated(
  { site, position }: PlacedReport,
  gatewayId: string,
  now: string,
): boolean {
  return (
    site.sighting?.gateway_id !== gatewayId ||
    isSeenTimeOutdated(site.sighting.seen_at, now) ||
    (position !== null && getFirstPosition(site) === null)
  );
}

async function checkPlacedUnits(
  transaction: CompanyTransaction,
  gatewayId: string,
  units: ReportedUnit[],
): Promise<AlertCondition[]> {
  const { now } = transaction;
  const placedReports = units.flatMap(({ unit, report, site }): PlacedReport[] =>
    site?.effective_removed_at === null
      ? [{ unit, report, site, position: getPosition(report) }]
      : [],
  );
  await recordSightings(
    transaction,
    gatewayId,
    placedReports.filter((placedReport) => isSightingOutdated(placedReport, gatewayId, now)),
  );

  const conditions: AlertCondition[] = [];
  for (const { unit, report, site, position } of placedReports) {
    if (isReportStale(report.taken_at, now)) continue;
    const isOff = (report.power ?? unit.power) === false;
    conditions.push(...(isOff ? await checkSitePower(transaction, site) : checkReporting(site)));
    const firstPosition = getFirstPosition(site);
    if (position && firstPosition) conditions.push(...checkPosition(site, firstPosition, position));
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
    const seenAt = reportedUnit === gateway ? now : getReportTime(report, now);
    const values = getNewValues(reportedUnit, gatewayPosition, seenAt);
    return values
      ? [{ previous: unit, current: applyServerValues('equipment', unit, values, now) }]
      : [];
  });
  await transaction.write('equipment', changes);
  await insertPowerEvents(transaction, currentUnits);
  return checkPlacedUnits(transaction, gateway.unit.id, units);
}
