/** A work log holds tasks, which have a quantity, and explanations, which settle audit findings. */
import { groupBy } from './collections';
import { formatNumber } from './formatting';
import { WORK_UNIT_LABELS } from './labels';
import { sumBy } from './numbers';
import { WORK_ACTIONS, type WorkAction, type WorkUnit } from './vocabulary';

const MINUTES_PER_HOUR = 60;
export const MINUTES_ON_SITE_RANGE = { min: 0, max: 24 * MINUTES_PER_HOUR };

export const EXPLANATION_ACTIONS = [
  'equipment_off',
  'missed_day',
  'extra_equipment',
  'low_depression',
  'missing_outlet_reading',
] as const satisfies WorkAction[];
export type ExplanationAction = (typeof EXPLANATION_ACTIONS)[number];
export type TaskAction = Exclude<WorkAction, ExplanationAction>;

/** The units in which each task is measured, the usual one first. */
export const TASK_UNITS: Record<TaskAction, readonly [WorkUnit, ...WorkUnit[]]> = {
  extraction: ['ft2', 'gallons', 'hours'],
  tear_out: ['ft2', 'linear_ft', 'each'],
  antimicrobial: ['ft2', 'linear_ft'],
  containment: ['ft2', 'linear_ft', 'each'],
  other: ['hours', 'ft2', 'linear_ft', 'each'],
};

export interface WorkQuantity {
  action: WorkAction;
  quantity: number | null;
  unit: WorkUnit | null;
}

export function isExplanationAction(action: WorkAction): action is ExplanationAction {
  return EXPLANATION_ACTIONS.some((candidate) => candidate === action);
}

export const TASK_ACTIONS = WORK_ACTIONS.filter(
  (action): action is TaskAction => !isExplanationAction(action),
);

/** "120 ft²", or null for an entry without a quantity. */
export function formatWorkQuantity({ quantity, unit }: WorkQuantity): string | null {
  if (quantity === null) return null;
  return unit === null
    ? formatNumber(quantity)
    : `${formatNumber(quantity)} ${WORK_UNIT_LABELS[unit]}`;
}

/** "45 min", "2 h", "1 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** One total per task and unit. Entries of `other` describe unrelated work and have no total. */
export function sumWorkQuantities(entries: readonly WorkQuantity[]): WorkQuantity[] {
  return TASK_ACTIONS.filter((action) => action !== 'other').flatMap((action) => {
    const measured = entries.filter((entry) => entry.action === action && entry.quantity !== null);
    return [...groupBy(measured, ({ unit }) => unit)].map(([unit, group]) => ({
      action,
      unit,
      quantity: sumBy(group, ({ quantity }) => quantity ?? 0),
    }));
  });
}
