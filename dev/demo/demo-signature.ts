import { createStroke, joinStrokes } from '@drying/mobile/src/features/signatures/signature-path';

const SAMPLES_PER_LETTER = 14;
const LETTER_WIDTH = 30;
const BASELINE_Y = 178;

/** One slanted loop per letter, tall for a capital or an ascender. */
function drawWord(word: string, startX: number): { x: number; y: number }[] {
  return [...word].flatMap((letter, letterIndex) => {
    const isTall = /[A-Zbdfhklt]/.test(letter);
    const height = isTall ? 125 - 7 * letterIndex : 22 + (letter.charCodeAt(0) % 5) * 7;
    return Array.from({ length: SAMPLES_PER_LETTER }, (_, sampleIndex) => {
      const progress = sampleIndex / SAMPLES_PER_LETTER;
      const rise = (height * (1 - Math.cos(2 * Math.PI * progress))) / 2;
      const loop = (isTall ? 18 : 6) * Math.sin(2 * Math.PI * progress);
      return {
        x: startX + (letterIndex + progress) * LETTER_WIDTH + loop + rise / 4,
        y: BASELINE_Y - rise - letterIndex,
      };
    });
  });
}

/** A synthetic signature for a name of up to 15 characters, as the pad would store it. */
export function drawDemoSignature(name: string): string {
  return joinStrokes(
    name
      .split(' ')
      .map((word) => createStroke(drawWord(word, 50 + name.indexOf(word) * LETTER_WIDTH))),
  );
}
