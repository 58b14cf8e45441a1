/** What several checks derive from a job's records, computed once. */
import type { CurrentAirReading } from '../air-readings';
import { indexById } from '../collections';
import { getCurrentReadings } from '../corrections';
import { isBillableType } from '../equipment';
import { formatDayInSentence, formatList } from '../formatting';
import { EQUIPMENT_TYPE_LABELS } from '../labels';
import { type ChamberProgress, getJobProgress, type JobProgress } from '../moisture-progress';
import { type Placement, resolvePlacements } from '../placements';
import { createLocalDateResolver, getEarliest } from '../time';
import type { ExplanationAction } from '../work-log';
import type { AuditedChamber, AuditOptions, AuditRecords } from './audit-types';

const MAX_LISTED_ITEM_COUNT = 3;

export interface BilledPlacement extends Placement {
  /** The pickup time, or `now` for a unit that is still on site. */
  end: string;
}

export interface ChamberContext {
  chamber: AuditedChamber;
  progress: ChamberProgress;
  placements: BilledPlacement[];
  /** Current values, oldest first. */
  airReadings: CurrentAirReading[];
  /** The local dates that the work log explains, for this chamber or for the whole job. */
  listExplainedDates(action: ExplanationAction): string[];
}

export interface AuditContext extends AuditOptions {
  records: AuditRecords;
  today: string;
  progress: JobProgress;
  chambers: ChamberContext[];
  resolveDate(timestamp: string): string;
  /** "today", "Tue" or "Oct 7", for use inside a sentence. */
  formatDay(date: string): string;
  getUnitName(placement: Placement): string;
}

/** "Den, Hall and Laundry", or "Den, Hall, Laundry and 4 more". */
export function formatShortList(items: readonly string[]): string {
  const hiddenCount = items.length - MAX_LISTED_ITEM_COUNT;
  if (hiddenCount <= 1) return formatList(items);
  return formatList([...items.slice(0, MAX_LISTED_ITEM_COUNT), `${hiddenCount} more`]);
}

function listBilledPlacements(records: AuditRecords, options: AuditOptions): BilledPlacement[] {
  const { now, placementsAtClose = records.placements } = options;
  return resolvePlacements({ job: records.job, placements: placementsAtClose })
    .filter((placement) => isBillableType(placement.equipment_type))
    .map((placement) => ({
      ...placement,
      end: getEarliest([placement.effective_removed_at, now]) ?? now,
    }))
    .filter(({ placed_at, end }) => placed_at <= end);
}

export function createAuditContext(records: AuditRecords, options: AuditOptions): AuditContext {
  const resolveDate = createLocalDateResolver(records.job.time_zone);
  const today = resolveDate(options.now);
  const progress = getJobProgress(records);
  const placements = listBilledPlacements(records, options);
  const airReadings = getCurrentReadings(records.readings, records.visits);
  const chambersById = indexById(records.chambers);
  const visitsById = indexById(records.visits);
  const unitsById = indexById(records.equipment);

  function listExplainedDates(action: ExplanationAction, chamberId: string): string[] {
    return records.work_entries
      .filter((entry) => entry.action === action && (entry.chamber_id ?? chamberId) === chamberId)
      .flatMap((entry) => {
        const visit = visitsById.get(entry.visit_id);
        return visit ? [entry.explained_date ?? resolveDate(visit.visited_at)] : [];
      });
  }

  function createChamberContext(chamberProgress: ChamberProgress): ChamberContext[] {
    const chamber = chambersById.get(chamberProgress.chamberId);
    if (!chamber) return [];
    return [
      {
        chamber,
        progress: chamberProgress,
        placements: placements.filter(({ chamber_id }) => chamber_id === chamber.id),
        airReadings: airReadings.filter(({ chamber_id }) => chamber_id === chamber.id),
        listExplainedDates: (action) => listExplainedDates(action, chamber.id),
      },
    ];
  }

  return {
    ...options,
    records,
    today,
    progress,
    chambers: progress.chambers.flatMap(createChamberContext),
    resolveDate,
    formatDay: (date) => formatDayInSentence(date, today),
    getUnitName: ({ equipment_id, equipment_type }) =>
      unitsById.get(equipment_id ?? '')?.serial ?? EQUIPMENT_TYPE_LABELS[equipment_type],
  };
}
