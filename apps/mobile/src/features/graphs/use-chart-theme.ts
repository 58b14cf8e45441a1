import type { ChartTheme } from '@drying/report/charts/chart-option';
import { useMemo } from 'react';
import { useIsLargeText } from '../../ui/text-scale';
import { FONTS, useColors, useIsDarkTheme } from '../../ui/theme';

const LABEL_FONT_SIZE = 12;
/** The largest size at which a week of labels fits across a small phone. */
const LARGE_LABEL_FONT_SIZE = 15;

export function useChartTheme(): ChartTheme {
  const colors = useColors();
  const scheme = useIsDarkTheme() ? 'dark' : 'light';
  const fontSize = useIsLargeText() ? LARGE_LABEL_FONT_SIZE : LABEL_FONT_SIZE;
  return useMemo(
    () => ({ scheme, colors, fontFamily: FONTS.regular, fontSize }),
    [scheme, colors, fontSize],
  );
}
