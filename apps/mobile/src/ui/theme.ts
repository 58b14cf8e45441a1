/** Every colour, size and typeface of the app. Components read these tokens and no literals. */
import { useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  border: '#E0E5EE',
  /** The outline of an input, which needs more contrast than a card's border. */
  outline: '#C3CCDA',
  /** A quiet fill on a surface: keypad keys, neutral badges and notes. */
  fill: '#F3F5F9',
  track: '#E0E5EE',
  /** The selected segment on a track. */
  raised: '#FFFFFF',
  text: '#0F1B2D',
  muted: '#55647A',
  primary: '#0A5AD4',
  primaryTint: '#E5EEFD',
  /** The fill of a primary button, under `onAccent` text. */
  accent: '#0A5AD4',
  onAccent: '#FFFFFF',
  success: '#0A7547',
  successTint: '#E0F4EA',
  warning: '#8F5400',
  warningTint: '#FFF0D1',
  danger: '#BF2626',
  dangerTint: '#FDE7E7',
  backdrop: 'rgba(10, 17, 30, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0A111E',
  surface: '#152033',
  border: '#27354C',
  outline: '#41536F',
  fill: '#1F2D45',
  track: '#1F2D45',
  raised: '#34466A',
  text: '#EEF2F8',
  muted: '#9DACC2',
  primary: '#70ABFF',
  primaryTint: '#16305A',
  accent: '#236BE0',
  onAccent: '#FFFFFF',
  success: '#55D69A',
  successTint: '#10352A',
  warning: '#F5BC55',
  warningTint: '#3A2D12',
  danger: '#FF8A84',
  dangerTint: '#421B1E',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { control: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 48;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** `maxScale` limits system text scaling, so that large type grows less than body text. */
export const TYPOGRAPHY = {
  hero: { font: FONTS.bold, size: 52, lineHeight: 60, tracking: -1.5, maxScale: 1.2 },
  display: { font: FONTS.bold, size: 30, lineHeight: 36, tracking: -0.7, maxScale: 1.3 },
  title: { font: FONTS.bold, size: 22, lineHeight: 28, tracking: -0.4, maxScale: 1.6 },
  heading: { font: FONTS.semibold, size: 17, lineHeight: 22, tracking: -0.2, maxScale: 2 },
  input: { font: FONTS.regular, size: 17, lineHeight: 22, tracking: -0.2, maxScale: 2 },
  label: { font: FONTS.semibold, size: 15, lineHeight: 20, tracking: -0.1, maxScale: 2 },
  body: { font: FONTS.regular, size: 15, lineHeight: 21, tracking: -0.1, maxScale: 2 },
  note: { font: FONTS.medium, size: 13, lineHeight: 18, tracking: 0, maxScale: 2 },
  captionStrong: { font: FONTS.semibold, size: 13, lineHeight: 18, tracking: 0, maxScale: 2 },
  caption: { font: FONTS.regular, size: 13, lineHeight: 18, tracking: 0, maxScale: 2 },
  tab: { font: FONTS.medium, size: 12, lineHeight: 16, tracking: -0.1, maxScale: 1.15 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'muted', background: 'fill' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds the styles once per theme and returns a hook that selects the current set. */
export function createThemedStyles<Styles>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = buildStyles(LIGHT_COLORS);
  const darkStyles = buildStyles(DARK_COLORS);
  return function useStyles(): Styles {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
