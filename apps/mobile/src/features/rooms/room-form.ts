import {
  calculateFloorArea,
  formatDimensionInput,
  parseDimension,
} from '@drying/domain/dimensions';
import { formatArea } from '@drying/domain/formatting';
import { TABLES, type Row } from '@drying/protocol/tables';
import { z } from 'zod';
import {
  createOptionalNumberTextSchema,
  createParsedTextSchema,
} from '../../ui/number-text-schema';

const { fields } = TABLES.rooms;
const dimensionTextSchema = createParsedTextSchema(parseDimension);
/** The table's field, piped after it, states the range. */
const optionalNumberSchema = createOptionalNumberTextSchema();

export const dimensionsSchema = z.object({
  length_ft: dimensionTextSchema,
  width_ft: dimensionTextSchema,
  height_ft: dimensionTextSchema,
});

export const roomFormSchema = dimensionsSchema
  .extend({
    name: fields.name,
    wet_floor_ft2: optionalNumberSchema.pipe(fields.wet_floor_ft2.unwrap()),
    wet_ceiling_ft2: optionalNumberSchema.pipe(fields.wet_ceiling_ft2.unwrap()),
    wet_upper_wall_ft2: optionalNumberSchema.pipe(fields.wet_upper_wall_ft2.unwrap()),
    wet_lower_wall_ft: optionalNumberSchema.pipe(fields.wet_lower_wall_ft.unwrap()),
    inset_count: optionalNumberSchema
      .transform((count) => count ?? 0)
      .pipe(fields.inset_count.unwrap()),
  })
  .superRefine((room, context) => {
    const floorAreaFt2 = calculateFloorArea(room);
    for (const field of ['wet_floor_ft2', 'wet_ceiling_ft2'] as const) {
      // Rounding up accepts the area as it is displayed, or as a whole number.
      if ((room[field] ?? 0) > Math.ceil(floorAreaFt2)) {
        const message = `The room is only ${formatArea(floorAreaFt2)}`;
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }
  });

export type RoomFormInput = z.input<typeof roomFormSchema>;
export type RoomFormValues = z.output<typeof roomFormSchema>;

/** Rooms of one building mostly share a ceiling height, so it carries over from `previousRoom`. */
export function getNewRoomInput(previousRoom: { height_ft: number } | undefined): RoomFormInput {
  return {
    name: '',
    length_ft: '',
    width_ft: '',
    height_ft: previousRoom ? formatDimensionInput(previousRoom.height_ft) : '',
    wet_floor_ft2: '',
    wet_ceiling_ft2: '',
    wet_upper_wall_ft2: '',
    wet_lower_wall_ft: '',
    inset_count: '',
  };
}

export function getRoomInput(room: Row<'rooms'>): RoomFormInput {
  return {
    name: room.name,
    length_ft: formatDimensionInput(room.length_ft),
    width_ft: formatDimensionInput(room.width_ft),
    height_ft: formatDimensionInput(room.height_ft),
    wet_floor_ft2: String(room.wet_floor_ft2 ?? ''),
    wet_ceiling_ft2: String(room.wet_ceiling_ft2 ?? ''),
    wet_upper_wall_ft2: String(room.wet_upper_wall_ft2 ?? ''),
    wet_lower_wall_ft: String(room.wet_lower_wall_ft ?? ''),
    inset_count: room.inset_count > 0 ? String(room.inset_count) : '',
  };
}
