import { isInRange, MOISTURE_RANGES } from '@drying/domain/limits';
import type { MoistureScale } from '@drying/domain/vocabulary';
import type { z } from 'zod';

/** Adds an issue for each of a form's `values`, by field name, that lies outside `scale`. */
export function checkScaleRange(
  scale: MoistureScale,
  values: Record<string, number | null>,
  context: z.RefinementCtx,
): void {
  const range = MOISTURE_RANGES[scale];
  for (const [field, value] of Object.entries(values)) {
    if (value === null || isInRange(value, range)) continue;
    const message = `Enter a number from ${range.min} to ${range.max}`;
    context.addIssue({ code: 'custom', path: [field], message });
  }
}
