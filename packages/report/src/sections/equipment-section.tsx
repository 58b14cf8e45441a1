/** @jsxImportSource preact */
import { BILLING_RULE_DESCRIPTIONS } from '@drying/domain/equipment-days';
import { formatFixed, formatNumber } from '@drying/domain/formatting';
import type { VNode } from 'preact';
import { DataTable, type Column } from '../document/data-table';
import { Section, type SectionProps } from '../document/layout';

const COLUMNS: Column[] = [
  { label: 'Item', kind: 'text' },
  { label: 'Code', kind: 'number' },
  { label: 'Units', kind: 'number' },
  { label: 'Hours', kind: 'number' },
  { label: 'Days', kind: 'number' },
];

/** Equipment days by line code. */
export function EquipmentSection({ log }: SectionProps): VNode {
  const { lines, units } = log.equipmentDays;
  const isAnyUnitOnSite = units.some(
    ({ isBillable, placements }) => isBillable && placements.at(-1)?.effective_removed_at === null,
  );
  return (
    <Section title="Equipment">
      {lines.length === 0 ? (
        <p class="muted">No drying equipment has been placed.</p>
      ) : (
        <DataTable
          columns={COLUMNS}
          rows={lines.map((line) => [
            line.unitCount > 1 ? `${line.description}, ${line.sum}` : line.description,
            line.lineCode ?? '–',
            formatNumber(line.unitCount),
            formatFixed(line.hours, 2),
            <strong>{formatNumber(line.days)}</strong>,
          ])}
          notes={[
            BILLING_RULE_DESCRIPTIONS[log.records.job.billing_rule],
            isAnyUnitOnSite && `Units still on site are counted until ${log.formatTime(log.now)}.`,
          ]}
        />
      )}
    </Section>
  );
}
