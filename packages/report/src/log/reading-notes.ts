/** The sentences that say where a reading came from and how it was corrected. */
import type { ResolvedReading } from '@drying/domain/corrections';
import { formatNumber, formatPercent, formatTemperature } from '@drying/domain/formatting';
import { READING_SOURCE_LABELS } from '@drying/domain/labels';
import type { Row } from '@drying/protocol/tables';
import type { DryingLog } from '../drying-log';

type Measurement = Row<'readings'> | Row<'moisture_readings'>;

/** The first entry of a reading, which holds its source, meter and author. */
export function getOriginal(reading: ResolvedReading<Measurement>): Measurement {
  return reading.history[0] ?? reading;
}

/** The handheld meter, or the serial of the unit that measured. Empty when neither is known. */
export function getMeterName(log: DryingLog, reading: Measurement): string {
  if (reading.meter !== '' || reading.source === 'manual') return reading.meter;
  return reading.equipment_id === null ? '' : log.getUnitName(reading.equipment_id);
}

/** "Manual, Protimeter MMS3, by Dana Ortiz" */
export function describeSource(log: DryingLog, reading: ResolvedReading<Measurement>): string {
  const original = getOriginal(reading);
  const author = log.getUserName(original.user_id);
  return [
    READING_SOURCE_LABELS[original.source],
    getMeterName(log, original),
    author && `by ${author}`,
    !reading.on_site && 'last reading of the day',
  ]
    .filter(Boolean)
    .join(', ');
}

/** "by Dana Ortiz on Oct 6, 9:40 AM: Digits transposed." */
export function describeEdit(
  log: DryingLog,
  edit: { user_id: string | null; created_at: string },
  reason: string,
): string {
  const author = log.getUserName(edit.user_id);
  const attribution = `${author ? `by ${author} ` : ''}on ${log.formatTime(edit.created_at)}`;
  return addFinalPeriod(reason === '' ? attribution : `${attribution}: ${reason}`);
}

export function addFinalPeriod(text: string): string {
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

/** In the same order for every reading of a kind, so that two lists compare by index. */
function listValues(reading: Measurement): (string | null)[] {
  if ('value' in reading) return [formatNumber(reading.value)];
  const { temp_f, rh, surface_temp_f } = reading;
  return [
    formatTemperature(temp_f),
    `${formatPercent(rh)} RH`,
    surface_temp_f === null ? null : `surface ${formatTemperature(surface_temp_f)}`,
  ];
}

function describeChange(previous: Measurement, next: Measurement): string {
  const previousValues = listValues(previous);
  if (next.voided) return `Reading of ${previousValues.filter(Boolean).join(', ')} voided`;
  const nextValues = listValues(next);
  const replacedValues = previousValues.filter(
    (value, index) => value !== null && value !== nextValues[index],
  );
  if (replacedValues.length > 0) return `Corrected from ${replacedValues.join(', ')}`;
  return previous.voided ? 'Restored' : 'Amended';
}

/** One sentence per correction, oldest first. Null for a reading that was never corrected. */
export function describeCorrections(
  log: DryingLog,
  reading: ResolvedReading<Measurement>,
): string | null {
  if (reading.history.length === 0) return null;
  return reading.history
    .map((previous, index) => {
      const next = reading.history[index + 1] ?? reading;
      return `${describeChange(previous, next)} ${describeEdit(log, next, next.correction_reason)}`;
    })
    .join(' ');
}
