/** @jsxImportSource preact */
import { formatNumber, formatRange } from '@drying/domain/formatting';
import { getChamberSeverity } from '@drying/domain/job-status';
import { SPECIALTY_LOSS_CLASS } from '@drying/domain/point-state';
import {
  getRecommendation,
  RECOMMENDATION_SOURCE_LABELS,
  type EquipmentComparison,
  type Recommendation,
} from '@drying/domain/recommendations';
import { calculateQuickEstimate, calculateWorksheet } from '@drying/domain/sizing';
import type { Row } from '@drying/protocol/tables';
import type { VNode } from 'preact';
import { DataTable, type Column, type TableRow } from '../document/data-table';
import { Section, type SectionProps } from '../document/layout';
import type { ChamberLog, DryingLog } from '../drying-log';
import { listPlacedPeriods } from '../log/placed-periods';

const COLUMNS: Column[] = [
  { label: 'Chamber', kind: 'text' },
  { label: 'Dehumidification', kind: 'text' },
  { label: 'Air movers', kind: 'number' },
];

function formatPints(pintsPerDay: number): string {
  return `${formatNumber(pintsPerDay, 1)} pints/day`;
}

/** The figure for LGR units, and the figure of each other technology that was placed. */
function describeRecommendedCapacity(
  { pintsPerDay, conventionalPintsPerDay, desiccantCfm }: Recommendation,
  placements: Row<'placements'>[],
): string {
  const technologies = new Set(placements.map(({ technology }) => technology));
  const alternatives = [
    technologies.has('conventional') &&
      conventionalPintsPerDay &&
      conventionalPintsPerDay !== pintsPerDay &&
      `${formatPints(conventionalPintsPerDay)} conventional`,
    technologies.has('desiccant') && desiccantCfm && `${formatNumber(desiccantCfm)} CFM desiccant`,
  ];
  return [formatPints(pintsPerDay), ...alternatives].filter(Boolean).join(' or ');
}

function describePlacedCapacity(placed: EquipmentComparison): string {
  const { dehumidifierCount, placedPintsPerDay, placedCfm } = placed;
  if (dehumidifierCount === 0) return 'None';
  const capacities = [
    placedPintsPerDay > 0 && formatPints(placedPintsPerDay),
    placedCfm > 0 && `${formatNumber(placedCfm)} CFM`,
  ].filter(Boolean);
  const unitCount = dehumidifierCount === 1 ? '1 unit' : `${dehumidifierCount} units`;
  return `${capacities.join(' + ') || 'Not rated'}, ${unitCount}`;
}

/** The two methods differ in class 4, so the other method's figures are printed as well. */
function createOtherMethodRow(
  { source }: Recommendation,
  rooms: Row<'rooms'>[],
  lossClass: number,
): TableRow {
  if (source === 'worksheet') {
    const { pintsPerDay, airMoverCount } = calculateQuickEstimate(rooms, lossClass);
    return [RECOMMENDATION_SOURCE_LABELS.quick, formatPints(pintsPerDay), airMoverCount];
  }
  const { capacity } = calculateWorksheet(rooms, lossClass).dehumidification.lgr;
  return [RECOMMENDATION_SOURCE_LABELS.worksheet, capacity && formatPints(capacity), '–'];
}

function listChamberRows(log: DryingLog, { chamber, rooms }: ChamberLog): TableRow[] {
  const recommendation = getRecommendation(log.records, chamber.id);
  if (!recommendation) return [];
  const lossClass = getChamberSeverity(log.records.job, chamber).loss_class;
  const isSpecialty = lossClass === SPECIALTY_LOSS_CLASS;
  const placements = log.equipmentDays.units
    .flatMap((unit) => unit.placements)
    .filter((placement) => placement.chamber_id === chamber.id);
  const placedRows = listPlacedPeriods(recommendation, placements).map(({ start, end, placed }) => [
    end === null
      ? `Placed since ${log.formatTime(start)}`
      : `Placed ${log.formatTime(start)} to ${log.formatTime(end)}`,
    describePlacedCapacity(placed),
    placed.airMoverCount,
  ]);

  return [
    { heading: isSpecialty ? `${chamber.name} · Specialty drying required` : chamber.name },
    [
      `Recommended (${RECOMMENDATION_SOURCE_LABELS[recommendation.source]})`,
      describeRecommendedCapacity(recommendation, placements),
      formatRange(recommendation.airMovers),
    ],
    ...(isSpecialty ? [createOtherMethodRow(recommendation, rooms, lossClass)] : []),
    ...(placedRows.length > 0 ? placedRows : [['Placed', 'None', 0]]),
  ];
}

export function RecommendationsSection({ log }: SectionProps): VNode | null {
  const rows = log.chambers.flatMap((chamberLog) => listChamberRows(log, chamberLog));
  if (rows.length === 0) return null;
  return (
    <Section title="Recommended and placed equipment">
      <DataTable
        isStacked
        columns={COLUMNS}
        rows={rows}
        notes={[
          'Recommendations follow from each chamber’s class, volume and floor or wet areas. Arrangements that lasted under an hour are left out.',
        ]}
      />
    </Section>
  );
}
