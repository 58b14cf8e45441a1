/** @jsxImportSource preact */
import { getStandardGoal, listCurrentStandards } from '@drying/domain/dry-goals';
import { formatNumber } from '@drying/domain/formatting';
import { MOISTURE_SCALE_LABELS } from '@drying/domain/labels';
import type { VNode } from 'preact';
import { DataTable, type Column } from '../document/data-table';
import { Section, type SectionProps } from '../document/layout';

const COLUMNS: Column[] = [
  { label: 'Material', kind: 'text' },
  { label: 'Measured', kind: 'text' },
  { label: 'Scale', kind: 'text' },
  { label: 'Standard', kind: 'number' },
  { label: 'Goal', kind: 'number' },
];

export function DryStandardsSection({ log }: SectionProps): VNode | null {
  const { dry_standards, company } = log.records;
  const standards = listCurrentStandards(dry_standards);
  if (standards.length === 0) return null;
  const rows = standards.map((standard) => {
    const author = log.getUserName(standard.user_id);
    const origin = [standard.location, author && `by ${author}`].filter(Boolean).join(', ');
    return [
      standard.material,
      origin || '–',
      MOISTURE_SCALE_LABELS[standard.moisture_scale],
      formatNumber(standard.value),
      formatNumber(getStandardGoal(standard, company)),
    ];
  });
  return (
    <Section title="Dry standards">
      <DataTable
        isStacked
        columns={COLUMNS}
        rows={rows}
        notes={[
          'A dry standard is a reading of the same material in an unaffected area. The goal adds a tolerance to it; a point can have a goal of its own.',
        ]}
      />
    </Section>
  );
}
