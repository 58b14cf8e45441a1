/** Arithmetic that keeps binary floating-point error out of displayed values and thresholds. */

/** Decimal places beyond which a difference is floating-point error and not a measurement. */
const SIGNIFICANT_DECIMALS = 6;

function removeFloatError(value: number): number {
  const scale = 10 ** SIGNIFICANT_DECIMALS;
  return Math.round(value * scale) / scale;
}

/** Rounds half up. Never returns negative zero. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(removeFloatError(value * scale)) / scale + 0;
}

/** `Math.ceil`, except that 3.0000000000000004 gives 3. */
export function roundUp(value: number): number {
  return Math.ceil(removeFloatError(value));
}

/** `minuend - subtrahend`, such that 64.1 - 59.1 gives exactly 5. */
export function calculateDifference(minuend: number, subtrahend: number): number {
  return removeFloatError(minuend - subtrahend);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
