/** US Letter label sheets. Both have a top margin of half an inch and no gap between rows. */
export interface LabelFormat {
  columnCount: number;
  rowCount: number;
  widthIn: number;
  heightIn: number;
  columnGapIn: number;
  /** The Avery products with this layout: paper, then waterproof. */
  productNumbers: [string, string];
}

export const LABEL_FORMATS = {
  large: {
    columnCount: 2,
    rowCount: 5,
    widthIn: 4,
    heightIn: 2,
    columnGapIn: 0.1875,
    productNumbers: ['5163', '5523'],
  },
  small: {
    columnCount: 3,
    rowCount: 10,
    widthIn: 2.625,
    heightIn: 1,
    columnGapIn: 0.125,
    productNumbers: ['5160', '5520'],
  },
} satisfies Record<string, LabelFormat>;
export type LabelSize = keyof typeof LABEL_FORMATS;

export function countLabelsPerSheet({ columnCount, rowCount }: LabelFormat): number {
  return columnCount * rowCount;
}
