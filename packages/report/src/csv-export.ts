/** The job's readings and equipment days as spreadsheets, with times in the job's zone. */
import { compareStrings, indexById } from '@drying/domain/collections';
import { describeLineItem } from '@drying/domain/equipment';
import { BILLING_RULE_LABELS } from '@drying/domain/equipment-days';
import {
  AIR_POINT_LABELS,
  MOISTURE_SCALE_LABELS,
  READING_SOURCE_LABELS,
} from '@drying/domain/labels';
import { DateTime } from 'luxon';
import { toCsv, type CsvCell } from './csv';
import { memoizeFormatter, type DryingLog } from './drying-log';
import { createOutletNameResolver, type AirReading } from './log/air-series';
import type { MoistureReading } from './log/moisture-grid';
import { listPlacementNotes } from './log/placement-notes';
import { describeCorrections, getMeterName, getOriginal } from './log/reading-notes';

const READING_COLUMNS = [
  'Time',
  'Time zone',
  'Chamber',
  'Room',
  'Type',
  'Point number',
  'Point',
  'Unit',
  'Temperature (°F)',
  'RH (%)',
  'GPP',
  'Dew point (°F)',
  'Grain depression',
  'Surface (°F)',
  'Material',
  'Scale',
  'Moisture',
  'Dry standard',
  'Dry goal',
  'Source',
  'Meter',
  'Entered by',
  'Entered',
  'Status',
  'Correction',
] as const;

const EQUIPMENT_COLUMNS = [
  'Unit',
  'Item',
  'Line code',
  'Chambers',
  'Placed',
  'Picked up',
  'Time zone',
  'Hours',
  'Billed days',
  'Billing rule',
  'Notes',
];

type ReadingCells = Partial<Record<(typeof READING_COLUMNS)[number], CsvCell>>;

/** "2026-10-07 09:30", which spreadsheets read as a date in every locale. */
function createTimeFormatter(log: DryingLog): (timestamp: string) => string {
  const zone = log.records.job.time_zone;
  return memoizeFormatter((timestamp) => {
    const localTime = DateTime.fromMillis(Date.parse(timestamp), { zone }).toISO() ?? '';
    return localTime.slice(0, 'YYYY-MM-DD hh:mm'.length).replace('T', ' ');
  });
}

function getStatus({ voided, history }: AirReading | MoistureReading): string {
  if (voided) return 'Voided';
  return history.length > 0 ? 'Corrected' : 'Original';
}

/** Every air and moisture reading, oldest first. A voided reading has no values to average. */
export function createReadingsCsv(log: DryingLog): string {
  const { job, chambers, rooms } = log.records;
  const formatTime = createTimeFormatter(log);
  const resolveOutletName = createOutletNameResolver(log.records);
  const chambersById = indexById(chambers);
  const roomsById = indexById(rooms);
  const pointsById = new Map(log.progress.points.map((progress) => [progress.point.id, progress]));

  function getAirCells(reading: AirReading): ReadingCells {
    return {
      Chamber: chambersById.get(reading.chamber_id ?? '')?.name,
      Type: 'Air',
      Point: AIR_POINT_LABELS[reading.point],
      Unit: resolveOutletName(reading),
      ...(!reading.voided && {
        'Temperature (°F)': reading.temp_f,
        'RH (%)': reading.rh,
        GPP: reading.gpp,
        'Dew point (°F)': reading.dew_point_f,
        'Grain depression': log.getGrainDepression(reading),
        'Surface (°F)': reading.surface_temp_f,
      }),
    };
  }

  function getMoistureCells(reading: MoistureReading): ReadingCells {
    const progress = pointsById.get(reading.moisture_point_id);
    return {
      Type: 'Moisture',
      Moisture: reading.voided ? null : reading.value,
      ...(progress && {
        Chamber: chambersById.get(progress.point.chamber_id)?.name,
        Room: roomsById.get(progress.point.room_id ?? '')?.name,
        'Point number': progress.point.point_number,
        Point: progress.point.label,
        Material: progress.point.material,
        Scale: MOISTURE_SCALE_LABELS[progress.point.moisture_scale],
        'Dry standard': progress.standard,
        'Dry goal': progress.goal,
      }),
    };
  }

  function createRow(reading: AirReading | MoistureReading): CsvCell[] {
    const original = getOriginal(reading);
    const cells: ReadingCells = {
      ...('value' in reading ? getMoistureCells(reading) : getAirCells(reading)),
      Time: formatTime(reading.measured_at),
      'Time zone': job.time_zone,
      Source: READING_SOURCE_LABELS[original.source],
      Meter: getMeterName(log, original),
      'Entered by': log.getUserName(original.user_id),
      Entered: formatTime(original.created_at),
      Status: getStatus(reading),
      Correction: describeCorrections(log, reading),
    };
    return READING_COLUMNS.map((column) => cells[column] ?? null);
  }

  const readings = [...log.airReadings, ...log.moistureReadings].sort((left, right) =>
    compareStrings(left.measured_at, right.measured_at),
  );
  return toCsv([[...READING_COLUMNS], ...readings.map(createRow)]);
}

/** One row per unit. Sensors and gateways have no billed days, so the column sums to the total. */
export function createEquipmentDaysCsv(log: DryingLog): string {
  const { job, chambers } = log.records;
  const formatTime = createTimeFormatter(log);
  const chambersById = indexById(chambers);

  const rows = log.equipmentDays.units.map((unit) => {
    const chamberNames = unit.placements.map(
      ({ chamber_id }) => chambersById.get(chamber_id)?.name,
    );
    const placedAt = unit.placements[0]?.placed_at;
    const pickedUpAt = unit.placements.at(-1)?.effective_removed_at;
    return [
      log.getUnitName(unit.unitKey),
      describeLineItem(unit.type, unit.lineCode),
      unit.lineCode,
      [...new Set(chamberNames)].join('; '),
      placedAt ? formatTime(placedAt) : null,
      pickedUpAt ? formatTime(pickedUpAt) : null,
      job.time_zone,
      unit.hours,
      unit.isBillable ? unit.days : null,
      unit.isBillable ? BILLING_RULE_LABELS[job.billing_rule] : 'Not billed',
      [
        ...unit.placements.flatMap((placement) => listPlacementNotes(log, placement)),
        ...(pickedUpAt ? [] : [`Still on site. Counted until ${log.formatTime(log.now)}.`]),
      ].join(' '),
    ];
  });
  return toCsv([EQUIPMENT_COLUMNS, ...rows]);
}
