/** The sentences that explain a placement's times. */
import type { Row } from '@drying/protocol/tables';
import type { DryingLog } from '../drying-log';
import { describeEdit } from './reading-notes';

function describeTimeEdit(log: DryingLog, edit: Row<'placement_edits'>): string {
  const formatPickup = (time: string | null): string => (time ? log.formatTime(time) : 'none');
  const changes = [
    edit.placed_at !== edit.previous_placed_at &&
      `placement from ${log.formatTime(edit.previous_placed_at)} to ${log.formatTime(edit.placed_at)}`,
    edit.removed_at !== edit.previous_removed_at &&
      `pickup from ${formatPickup(edit.previous_removed_at)} to ${formatPickup(edit.removed_at)}`,
  ].filter(Boolean);
  return `Changed ${changes.join(' and ') || 'times'} ${describeEdit(log, edit, edit.reason)}`;
}

function describeEarlyEnd(log: DryingLog, placement: Row<'placements'>): string | null {
  const { removed_at, effective_removed_at } = placement;
  if (effective_removed_at === removed_at) return null;
  const cause =
    effective_removed_at === log.records.job.completed_at
      ? 'the job was closed'
      : 'the unit was placed elsewhere';
  const entry = removed_at
    ? `Pickup was entered as ${log.formatTime(removed_at)}`
    : 'No pickup was entered';
  return `${entry}. Counted until ${cause}.`;
}

/** Every edit of the times, then why the counted end differs from the entered one. */
export function listPlacementNotes(log: DryingLog, placement: Row<'placements'>): string[] {
  const edits = log.records.placement_edits.filter((edit) => edit.placement_id === placement.id);
  return [
    ...edits.map((edit) => describeTimeEdit(log, edit)),
    describeEarlyEnd(log, placement),
  ].filter((note) => note !== null);
}
