import { TABLES, type Row } from '@drying/protocol/tables';
import { z } from 'zod';
import { createOptionalNumberTextSchema } from '../../ui/number-text-schema';
import { checkScaleRange } from '../dry-standards/check-scale-range';

const { fields } = TABLES.moisture_points;

export const pointFormSchema = z
  .object({
    room_id: fields.room_id.unwrap(),
    label: fields.label,
    material: fields.material,
    moisture_scale: fields.moisture_scale.unwrap(),
    dry_goal: createOptionalNumberTextSchema(),
    /** A dry standard taken together with the point. */
    standard_value: createOptionalNumberTextSchema(),
  })
  .superRefine(({ moisture_scale, dry_goal, standard_value }, context) =>
    checkScaleRange(moisture_scale, { dry_goal, standard_value }, context),
  );

export type PointFormInput = z.input<typeof pointFormSchema>;
export type PointFormValues = z.output<typeof pointFormSchema>;

/** Points are added wall after wall, so the material and scale carry over from `previousPoint`. */
export function getNewPointInput(
  roomId: string | null,
  previousPoint: Pick<PointFormValues, 'material' | 'moisture_scale'> | undefined,
): PointFormInput {
  return {
    room_id: roomId,
    label: '',
    material: previousPoint?.material ?? '',
    moisture_scale: previousPoint?.moisture_scale ?? 'percent',
    dry_goal: '',
    standard_value: '',
  };
}

export function getPointInput(point: Row<'moisture_points'>): PointFormInput {
  return {
    ...getNewPointInput(point.room_id, point),
    label: point.label,
    dry_goal: String(point.dry_goal ?? ''),
  };
}
