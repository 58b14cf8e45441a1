/** Series differ by marker and dash as well as colour, so a black-and-white print stays readable. */
import type { AirPoint } from '@drying/domain/vocabulary';

export interface SeriesStyle {
  colors: { light: string; dark: string };
  /** SVG path data in an 8 × 8 square. */
  markerPath: string;
  isMarkerFilled: boolean;
  /** Empty for a solid line. */
  dash: number[];
  lineWidth: number;
}

const CIRCLE = 'M0 4A4 4 0 1 1 8 4A4 4 0 1 1 0 4Z';
const SQUARE = 'M0 0H8V8H0Z';
const TRIANGLE = 'M4 0L8 8H0Z';
const INVERTED_TRIANGLE = 'M0 0H8L4 8Z';
const DIAMOND = 'M4 0L8 4L4 8L0 4Z';

const SECONDARY = { isMarkerFilled: false, lineWidth: 1.75 };

const OUTLET_VARIANTS = [
  { colors: { light: '#7847D1', dark: '#BBA0FF' }, dash: [8, 3, 2, 3] },
  { colors: { light: '#B82E8A', dark: '#F78FD0' }, dash: [14, 4] },
  { colors: { light: '#4B2A8F', dark: '#E0D3FF' }, dash: [8, 3, 2, 3, 2, 3] },
] as const;
const OUTLET_MARKERS = [
  { markerPath: DIAMOND, isMarkerFilled: false },
  { markerPath: DIAMOND, isMarkerFilled: true },
  { markerPath: SQUARE, isMarkerFilled: true },
  { markerPath: TRIANGLE, isMarkerFilled: true },
] as const;

export const PRIMARY_STYLE: SeriesStyle = {
  colors: { light: '#0A5AD4', dark: '#70ABFF' },
  markerPath: CIRCLE,
  isMarkerFilled: false,
  dash: [],
  lineWidth: 2.75,
};

const POINT_STYLES: Record<Exclude<AirPoint, 'outlet'>, SeriesStyle> = {
  affected: PRIMARY_STYLE,
  unaffected: {
    ...SECONDARY,
    colors: { light: '#0B8590', dark: '#4FD1DB' },
    markerPath: SQUARE,
    dash: [7, 3],
  },
  hvac: {
    ...SECONDARY,
    colors: { light: '#B26400', dark: '#F5BC55' },
    markerPath: INVERTED_TRIANGLE,
    dash: [3, 5],
  },
  outside: {
    ...SECONDARY,
    colors: { light: '#66758A', dark: '#9DACC2' },
    markerPath: TRIANGLE,
    dash: [2, 2],
  },
};

/** Three lines and four markers give twelve dehumidifiers in one chamber distinct styles. */
export function getAirSeriesStyle(point: AirPoint, outletIndex: number): SeriesStyle {
  if (point !== 'outlet') return POINT_STYLES[point];
  const { colors, dash } =
    OUTLET_VARIANTS[outletIndex % OUTLET_VARIANTS.length] ?? OUTLET_VARIANTS[0];
  const marker = OUTLET_MARKERS[outletIndex % OUTLET_MARKERS.length] ?? OUTLET_MARKERS[0];
  return { ...SECONDARY, ...marker, colors, dash: [...dash] };
}
