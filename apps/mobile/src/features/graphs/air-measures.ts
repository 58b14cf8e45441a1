import { formatGpp, formatNumber } from '@drying/domain/formatting';
import type { AirMeasure } from '@drying/report/charts/line-chart';

interface AirMeasureFormat {
  value: AirMeasure;
  label: string;
  unit: string;
  formatValue(value: number): string;
  /** False for temperature, where neither direction shows progress. */
  isLowerDrier: boolean;
}

const formatTenths = (value: number): string => formatNumber(value, 1);

export const AIR_MEASURES: Record<AirMeasure, AirMeasureFormat> = {
  gpp: { value: 'gpp', label: 'GPP', unit: 'GPP', formatValue: formatGpp, isLowerDrier: true },
  temp_f: {
    value: 'temp_f',
    label: 'Temp',
    unit: '°F',
    formatValue: formatTenths,
    isLowerDrier: false,
  },
  rh: { value: 'rh', label: 'RH', unit: '%', formatValue: formatTenths, isLowerDrier: true },
};
