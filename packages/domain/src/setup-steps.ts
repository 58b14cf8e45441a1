import { type DryStandard, listMaterialsWithoutStandard, type MeasuredMaterial } from './dry-goals';
import { ELECTRICAL_ADVICE } from './safety-advice';

export interface SetupRecords {
  job: { electrical_checked_at: string | null };
  rooms: readonly unknown[];
  dry_standards: readonly DryStandard[];
  moisture_points: readonly (MeasuredMaterial & { removed_at: string | null })[];
  placements: readonly unknown[];
  readings: readonly unknown[];
  moisture_readings: readonly unknown[];
}

export interface SetupStep {
  type: 'electrical' | 'rooms' | 'dry_standards' | 'points' | 'equipment' | 'first_readings';
  label: string;
  isDone: boolean;
}

function hasDryStandards({ dry_standards: standards, moisture_points }: SetupRecords): boolean {
  return (
    standards.length > 0 && listMaterialsWithoutStandard(moisture_points, standards).length === 0
  );
}

/** A new job's steps in their usual order. They may be done in any order. */
export function listSetupSteps(records: SetupRecords): SetupStep[] {
  return [
    {
      type: 'electrical',
      label: ELECTRICAL_ADVICE.title,
      isDone: records.job.electrical_checked_at !== null,
    },
    { type: 'rooms', label: 'Measure the rooms', isDone: records.rooms.length > 0 },
    { type: 'dry_standards', label: 'Take dry standards', isDone: hasDryStandards(records) },
    { type: 'points', label: 'Add moisture points', isDone: records.moisture_points.length > 0 },
    { type: 'equipment', label: 'Place equipment', isDone: records.placements.length > 0 },
    {
      type: 'first_readings',
      label: 'Take the first readings',
      isDone: records.readings.length > 0 || records.moisture_readings.length > 0,
    },
  ];
}
