/** Turns a finger's strokes, in view box coordinates, into the stored path. */
import type { Position } from '@drying/domain/moisture-map';
import { roundTo, sumBy } from '@drying/domain/numbers';
import { MAX_SIGNATURE_PATH_LENGTH } from '@drying/protocol/tables/evidence-tables';
import { getStroke } from 'perfect-freehand';

const PEN = { size: 6, thinning: 0.45, smoothing: 0.5, streamline: 0.35, last: true };
/** Less ink than this is an accidental touch. An X or initials have more. */
const MIN_INK_LENGTH = 60;

export interface Stroke {
  /** The filled outline, as SVG path data. */
  path: string;
  length: number;
}

export function createStroke(positions: readonly Position[]): Stroke {
  const outline = getStroke([...positions], PEN);
  const vertices = outline.map((vertex) => vertex.map((value) => roundTo(value, 1)).join(','));
  const segmentLengths = positions.map(({ x, y }, index) => {
    const previous = positions[index - 1] ?? { x, y };
    return Math.hypot(x - previous.x, y - previous.y);
  });
  return {
    path: vertices.length === 0 ? '' : `M${vertices.join(' ')}Z`,
    length: sumBy(segmentLengths, (length) => length),
  };
}

export function joinStrokes(strokes: readonly Stroke[]): string {
  return strokes.map(({ path }) => path).join('');
}

/** Why `strokes` cannot be saved, in the signer's words. */
export function getSignatureError(strokes: readonly Stroke[]): string | null {
  if (sumBy(strokes, ({ length }) => length) < MIN_INK_LENGTH) return 'Sign in the box first.';
  if (joinStrokes(strokes).length > MAX_SIGNATURE_PATH_LENGTH) {
    return 'That is too much ink to store. Clear it and sign again.';
  }
  return null;
}
