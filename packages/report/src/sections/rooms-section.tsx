/** @jsxImportSource preact */
import {
  calculateFloorArea,
  calculateTotalFloorArea,
  calculateTotalVolume,
  calculateVolume,
} from '@drying/domain/dimensions';
import {
  formatArea,
  formatCount,
  formatDimensions,
  formatNumber,
  formatVolume,
} from '@drying/domain/formatting';
import type { Row } from '@drying/protocol/tables';
import type { VNode } from 'preact';
import { DataTable, type Column, type TableRow } from '../document/data-table';
import { Section, type SectionProps } from '../document/layout';
import type { ChamberLog } from '../drying-log';

const COLUMNS: Column[] = [
  { label: 'Room', kind: 'text' },
  { label: 'Wet areas', kind: 'text' },
  { label: 'Dimensions', kind: 'number' },
  { label: 'Floor', kind: 'number' },
  { label: 'Volume', kind: 'number' },
];

function describeWetAreas(room: Row<'rooms'>): string {
  const parts = [
    room.wet_floor_ft2 && `${formatArea(room.wet_floor_ft2)} floor`,
    room.wet_ceiling_ft2 && `${formatArea(room.wet_ceiling_ft2)} ceiling`,
    room.wet_upper_wall_ft2 && `${formatArea(room.wet_upper_wall_ft2)} upper wall`,
    room.wet_lower_wall_ft && `${formatNumber(room.wet_lower_wall_ft)} ft lower wall`,
    room.inset_count && formatCount(room.inset_count, 'inset'),
  ];
  return parts.filter(Boolean).join(', ') || '–';
}

function listChamberRows({ chamber, rooms }: ChamberLog): TableRow[] {
  if (rooms.length === 0) return [];
  const floorArea = formatArea(calculateTotalFloorArea(rooms));
  const volume = formatVolume(calculateTotalVolume(rooms));
  return [
    { heading: chamber.name },
    ...rooms.map((room) => [
      room.name,
      describeWetAreas(room),
      formatDimensions(room),
      formatArea(calculateFloorArea(room)),
      formatVolume(calculateVolume(room)),
    ]),
    ...(rooms.length > 1 ? [['Chamber total', '', '', floorArea, volume]] : []),
  ];
}

export function RoomsSection({ log }: SectionProps): VNode | null {
  const rows = log.chambers.flatMap(listChamberRows);
  if (rows.length === 0) return null;
  return (
    <Section title="Chambers and rooms">
      <DataTable isStacked columns={COLUMNS} rows={rows} />
    </Section>
  );
}
