import { formatNumber } from '@drying/domain/formatting';
import type { MoistureScale } from '@drying/domain/vocabulary';
import type { Option } from '../../ui/segmented-control';

export const SCALE_OPTIONS: Option<MoistureScale>[] = [
  { value: 'percent', label: 'Percent (pin)' },
  { value: 'relative', label: 'Relative (pinless)' },
];

/** A relative reading has no unit. */
export const SCALE_UNITS: Record<MoistureScale, string | undefined> = {
  percent: '%',
  relative: undefined,
};

/** "13 %", or "154" on the relative scale. */
export function formatMoisture(value: number, scale: MoistureScale): string {
  return [formatNumber(value), SCALE_UNITS[scale]].filter(Boolean).join(' ');
}
