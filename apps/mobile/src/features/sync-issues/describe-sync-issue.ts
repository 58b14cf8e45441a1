/** Words a refused save, so that its values can be read or copied by hand. */
import { groupBy } from '@drying/domain/collections';
import {
  formatCount,
  formatDateTime,
  formatList,
  formatNumber,
  formatPercent,
  formatTemperature,
} from '@drying/domain/formatting';
import { AIR_POINT_LABELS } from '@drying/domain/labels';
import type { AirPoint } from '@drying/domain/vocabulary';
import { timestampSchema } from '@drying/protocol/fields';
import type { TableName } from '@drying/protocol/tables';
import type { SyncIssue } from '../../sync/sync-issues';

type Operation = SyncIssue['operations'][number];

const TABLE_NOUNS: Record<TableName, string> = {
  companies: 'company setting',
  users: 'account setting',
  equipment: 'unit',
  jobs: 'job',
  chambers: 'chamber',
  rooms: 'room',
  dry_standards: 'dry standard',
  moisture_points: 'moisture point',
  placements: 'placement',
  placement_edits: 'placement time change',
  power_events: 'power change',
  visits: 'visit',
  readings: 'air reading',
  moisture_readings: 'moisture reading',
  work_entries: 'work log item',
  photos: 'photo',
  signatures: 'signature',
  alert_rules: 'alert setting',
  alert_events: 'alert',
};

const KIND_VERBS: Record<Operation['kind'], string> = {
  insert: 'Added',
  update: 'Changed',
  delete: 'Deleted',
};

/** Ids and drawing data mean nothing to a reader. */
const HIDDEN_FIELD = /^(id|updated_at|path)$|_id$/;

/** "Added 1 visit, 7 air readings and 14 moisture readings" */
export function summarizeOperations(operations: readonly Operation[]): string {
  return [...groupBy(operations, ({ kind }) => kind)]
    .map(([kind, kindOperations]) => {
      const counts = [...groupBy(kindOperations, ({ table }) => table)].map(([table, rows]) =>
        formatCount(rows.length, TABLE_NOUNS[table]),
      );
      return `${KIND_VERBS[kind]} ${formatList(counts)}`;
    })
    .join('. ');
}

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatValue(value: unknown, timeZone: string): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (value === null) return 'none';
  const timestamp = timestampSchema.safeParse(value);
  return timestamp.success
    ? formatDateTime(timestamp.data, timeZone)
    : String(value).replaceAll('_', ' ');
}

function formatFields({ kind, payload }: Operation, timeZone: string): string {
  return Object.entries(payload)
    .filter(
      ([name, value]) =>
        !HIDDEN_FIELD.test(name) && (kind === 'update' || (value !== null && value !== '')),
    )
    .map(
      ([name, value]) =>
        `${capitalizeFirstLetter(name.replaceAll('_', ' '))}: ${formatValue(value, timeZone)}`,
    )
    .join('\n');
}

/** `namesById` holds the names of the chambers and points that the operation references. */
export function describeOperation(
  operation: Operation,
  namesById: ReadonlyMap<unknown, string>,
  timeZone: string,
): { title: string; subtitle: string } {
  const { table, kind, payload } = operation;
  if (table === 'readings') {
    const title = [
      namesById.get(payload.chamber_id),
      `${AIR_POINT_LABELS[payload.point as AirPoint]} air`,
    ];
    return {
      title: title.filter(Boolean).join(' · '),
      subtitle: `${formatTemperature(Number(payload.temp_f))} · ${formatPercent(Number(payload.rh))}`,
    };
  }
  if (table === 'moisture_readings') {
    return {
      title: namesById.get(payload.moisture_point_id) ?? 'Moisture point',
      subtitle: formatNumber(Number(payload.value)),
    };
  }
  return {
    title: `${KIND_VERBS[kind]} ${TABLE_NOUNS[table]}`,
    subtitle: formatFields(operation, timeZone),
  };
}
