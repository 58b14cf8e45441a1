/** @jsxImportSource preact */
import { groupBy, indexById } from '@drying/domain/collections';
import { describeLineItem } from '@drying/domain/equipment';
import type { UnitDays } from '@drying/domain/equipment-days';
import { formatFixed } from '@drying/domain/formatting';
import type { Row } from '@drying/protocol/tables';
import type { VNode } from 'preact';
import { DataTable, type Column, type TableRow } from '../document/data-table';
import { Footnotes } from '../document/footnotes';
import { Section, type SectionProps } from '../document/layout';
import { listPlacementNotes } from '../log/placement-notes';

type Unit = UnitDays<Row<'placements'>>;

const COLUMNS: Column[] = [
  { label: 'Unit', kind: 'text' },
  { label: 'Location', kind: 'text' },
  { label: 'Placed', kind: 'time' },
  { label: 'Picked up', kind: 'time' },
  { label: 'Hours', kind: 'number' },
  { label: 'Days', kind: 'number' },
];

function getGroupHeading({ type, lineCode, isBillable }: Unit): string {
  const suffix = isBillable ? lineCode : 'not billed';
  return [describeLineItem(type, lineCode), suffix].filter(Boolean).join(' · ');
}

/** Equipment days by unit, with a row for each of a unit's placements. */
export function UnitsSection({ log }: SectionProps): VNode | null {
  const { units } = log.equipmentDays;
  if (units.length === 0) return null;
  const chambersById = indexById(log.records.chambers);
  const roomsById = indexById(log.records.rooms);
  const footnotes = new Footnotes();

  /** On a phone it wraps after the date, and nowhere else. */
  function renderTime(timestamp: string): VNode {
    const [date, time] = log.formatTime(timestamp).split(', ');
    return (
      <>
        <span class="nowrap">{date},</span> <span class="nowrap">{time}</span>
      </>
    );
  }

  function listUnitRows(unit: Unit): TableRow[] {
    const name = log.getUnitName(unit.unitKey);
    const totals = [formatFixed(unit.hours, 2), unit.isBillable ? unit.days : '–'];
    return unit.placements.map((placement, index) => {
      const { chamber_id, room_id, placed_at, effective_removed_at } = placement;
      const location = [chambersById.get(chamber_id)?.name, roomsById.get(room_id ?? '')?.name];
      return [
        [
          index === 0 ? name : <span class="muted">{name}, continued</span>,
          footnotes.addNotes(...listPlacementNotes(log, placement)),
        ],
        location.filter(Boolean).join(', '),
        renderTime(placed_at),
        effective_removed_at === null ? 'On site' : renderTime(effective_removed_at),
        ...(index === 0 ? totals : []),
      ];
    });
  }

  const rows = [...groupBy(units, getGroupHeading)].flatMap(([heading, group]) => [
    { heading },
    ...group.flatMap(listUnitRows),
  ]);
  return (
    <Section title="Equipment by unit">
      <DataTable
        isStacked
        columns={COLUMNS}
        rows={rows}
        notes={[
          units.some(({ placements }) => placements.length > 1) &&
            'Hours and days cover all placements of a unit, so a move between chambers counts once.',
          ...footnotes.listNotes(),
        ]}
      />
    </Section>
  );
}
