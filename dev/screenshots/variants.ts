export interface Variant {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  textScale: number;
  insets: { top: number; bottom: number };
}

const LARGE_PHONE: Variant = {
  width: 430,
  height: 932,
  colorScheme: 'light',
  textScale: 1,
  insets: { top: 59, bottom: 34 },
};
const SMALL_PHONE: Variant = {
  ...LARGE_PHONE,
  width: 360,
  height: 640,
  insets: { top: 24, bottom: 16 },
};

export const VARIANTS = {
  light: LARGE_PHONE,
  dark: { ...LARGE_PHONE, colorScheme: 'dark' },
  small: SMALL_PHONE,
  'large-text': { ...LARGE_PHONE, textScale: 2 },
  'small-dark': { ...SMALL_PHONE, colorScheme: 'dark' },
  'small-large-text': { ...SMALL_PHONE, textScale: 2 },
  /** No real phone: it shows a scrolling screen in one picture. */
  tall: { ...LARGE_PHONE, height: 1900 },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

export const DEFAULT_VARIANT_NAMES: VariantName[] = ['light', 'dark', 'small', 'large-text'];

export function parseVariantNames(list: string): VariantName[] {
  return list.split(',').map((name) => {
    if (name in VARIANTS) return name as VariantName;
    throw new Error(
      `--variant must be one of ${Object.keys(VARIANTS).join(', ')}, received "${name}"`,
    );
  });
}
