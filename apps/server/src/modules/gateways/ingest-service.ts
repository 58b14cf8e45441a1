/** Stores one gateway post and evaluates its alerts, all in one transaction. */
import { checkAir } from '@drying/domain/alerts/air-conditions';
import type { AlertCondition } from '@drying/domain/alerts/alert-conditions';
import { checkReporting, isGatewaySilent } from '@drying/domain/alerts/unit-conditions';
import { createEquipmentId } from '@drying/domain/identifiers';
import { calculateGpp } from '@drying/domain/psychrometrics';
import { getEarliest } from '@drying/domain/time';
import type { IngestResponse } from '@drying/protocol/ingest';
import { v5 as createUuidV5 } from 'uuid';
import type { ServerContext } from '../../context';
import { matchIds } from '../../database/company-repository';
import { runCompanyTransaction, type CompanyTransaction } from '../../database/company-transaction';
import type { StoredRow } from '../../database/schema';
import { HttpError } from '../../http/http-error';
import { applyAlertConditions } from '../alerts/alert-service';
import { applyChangeAlerts } from '../alerts/change-alerts';
import { findSitesSince, type Site } from '../alerts/site-repository';
import { updateJobSummaries } from '../jobs/job-summaries';
import type { GatewayPost, PostedSample, UnitReport } from './gateway-post';
import { insertGatewayReadings } from './gateway-readings';
import { attributeSample, findSiteAt, type AttributedSample } from './sample-attribution';
import {
  findSupersededSampleIds,
  insertSamples,
  selectDueSamples,
  type Sample,
} from './sample-repository';
import { restartSilenceTimers } from './sighting-repository';
import { applyUnitReports, type ReportedUnit } from './unit-reports';

/** A sample this recent counts as its sensor's latest, which saves most posts a query. */
const CURRENT_SAMPLE_AGE_MS = 60_000;

/** The inventory units that a post names, and their placements. */
interface PostScope {
  unitsBySerial: Map<string, StoredRow<'equipment'>>;
  sites: Site[];
}

/** The id depends only on what was measured and when, so a repeat has the same one. */
function identifySample(companyId: string, sample: PostedSample): Sample {
  const { serial, taken_at, measurement } = sample;
  const equipment_id = createEquipmentId(companyId, serial);
  const quantity = measurement.kind === 'air' ? measurement.point : measurement.kind;
  return { ...sample, equipment_id, id: createUuidV5(`${taken_at} ${quantity}`, equipment_id) };
}

async function loadScope(transaction: CompanyTransaction, post: GatewayPost): Promise<PostScope> {
  const { companyId, now } = transaction;
  const items = [post.gateway, ...post.samples, ...post.units];
  const unitIds = [...new Set(items.map(({ serial }) => serial))].map((serial) =>
    createEquipmentId(companyId, serial),
  );
  const units = await transaction.findStoredRows('equipment', matchIds('id', unitIds));
  const since = getEarliest([now, ...items.map(({ taken_at }) => taken_at)]) ?? now;
  return {
    unitsBySerial: new Map(units.map((unit) => [unit.serial, unit])),
    sites: await findSitesSince(transaction, unitIds, since),
  };
}

function checkSampleRanges({ sample, target }: AttributedSample, now: string): AlertCondition[] {
  if (target?.table !== 'readings' || target.site.effective_removed_at !== null) return [];
  const {
    site,
    values: { chamber_id, point, temp_f, rh },
  } = target;
  const values = { temp: temp_f, rh, gpp: calculateGpp(temp_f, rh) };
  const chamber = chamber_id === null ? null : site.chamber;
  return checkAir({ job: site.job, chamber, point, values, takenAt: sample.taken_at }, now);
}

/** A sample that arrives after a later one no longer describes the air. */
async function checkLatestSamples(
  transaction: CompanyTransaction,
  samples: AttributedSample[],
): Promise<AlertCondition[]> {
  const { now } = transaction;
  const lateSamples = samples
    .map(({ sample }) => sample)
    .filter(({ taken_at }) => Date.parse(now) - Date.parse(taken_at) > CURRENT_SAMPLE_AGE_MS);
  const supersededIds = await findSupersededSampleIds(transaction, lateSamples);
  return samples
    .filter(({ sample }) => !supersededIds.has(sample.id))
    .flatMap((sample) => checkSampleRanges(sample, now));
}

async function applySamples(
  transaction: CompanyTransaction,
  post: GatewayPost,
  { unitsBySerial, sites }: PostScope,
): Promise<Omit<IngestResponse, 'errors'> & { conditions: AlertCondition[] }> {
  const isRelay = post.kind === 'relay';
  const samples = post.samples
    .filter(({ serial }) => !isRelay || unitsBySerial.has(serial))
    .map((sample) => identifySample(transaction.companyId, sample));
  const dueSamples = isRelay ? await selectDueSamples(transaction, samples) : samples;
  const candidates = dueSamples.map((sample) => attributeSample(sample, sites));
  const newIds = await insertSamples(
    transaction,
    candidates.map(({ sample }) => sample),
  );
  const newSamples = candidates.filter(({ sample }) => newIds.has(sample.id));
  await insertGatewayReadings(transaction, newSamples);

  const checkedSamples = isRelay
    ? samples.map((sample) => attributeSample(sample, sites))
    : newSamples;
  return {
    stored_count: newSamples.length,
    unplaced_count: newSamples.filter(({ target }) => target === null).length,
    repeated_count: samples.length - newSamples.length,
    conditions: await checkLatestSamples(transaction, checkedSamples),
  };
}

async function applyReports(
  transaction: CompanyTransaction,
  post: GatewayPost,
  { unitsBySerial, sites }: PostScope,
): Promise<AlertCondition[]> {
  // A sample counts as a sighting of its sensor. The sensor's own report, if any, replaces that.
  const reportsBySerial = new Map<string, UnitReport>([
    ...post.samples.map(({ serial, taken_at }) => [serial, { serial, taken_at }] as const),
    ...post.units.map((report) => [report.serial, report] as const),
    [post.gateway.serial, post.gateway],
  ]);
  const reportedUnits = [...reportsBySerial.values()].flatMap((report): ReportedUnit[] => {
    const unit = unitsBySerial.get(report.serial);
    return unit ? [{ unit, report, site: findSiteAt(sites, unit.id, report.taken_at) }] : [];
  });
  const gateway = reportedUnits.find(({ report }) => report === post.gateway);
  if (!gateway) throw new HttpError('not_found', `gateway ${post.gateway.serial} does not exist`);

  const { id, last_seen } = gateway.unit;
  if (last_seen !== null && isGatewaySilent(last_seen, transaction.now)) {
    await restartSilenceTimers(transaction, id);
  }
  // Even a backlog ends the gateway's own `off` alert.
  const currentSite = findSiteAt(sites, id, transaction.now);
  const otherUnits = reportedUnits.filter((unit) => unit !== gateway);
  return [
    ...(currentSite ? checkReporting(currentSite) : []),
    ...(await applyUnitReports(transaction, gateway, otherUnits)),
  ];
}

function listUnknownUnits(
  post: GatewayPost,
  { unitsBySerial }: PostScope,
): IngestResponse['errors'] {
  return post.units.flatMap(({ path, serial }) =>
    path === undefined || unitsBySerial.has(serial)
      ? []
      : [{ path, message: `serial ${serial} is not in the inventory` }],
  );
}

export function ingestPost(
  context: ServerContext,
  companyId: string,
  post: GatewayPost,
): Promise<IngestResponse> {
  return runCompanyTransaction(context, companyId, async (transaction) => {
    const scope = await loadScope(transaction, post);
    const { conditions: airConditions, ...counts } = await applySamples(transaction, post, scope);
    const unitConditions = await applyReports(transaction, post, scope);
    await updateJobSummaries(transaction);
    await applyChangeAlerts(transaction);
    const conditions = [...airConditions, ...unitConditions];
    // Most posts have nothing to raise and nothing to clear.
    const canChangeAlerts =
      conditions.some(({ state }) => state === 'active') ||
      scope.sites.some(({ job }) => job.hasOpenAlerts);
    if (canChangeAlerts) await applyAlertConditions(transaction, conditions);
    return { ...counts, errors: [...post.errors, ...listUnknownUnits(post, scope)] };
  });
}
