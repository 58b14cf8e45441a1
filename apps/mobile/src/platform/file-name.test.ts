import { describe, expect, it } from 'vitest';
import { toSafeFileName } from './file-name';

describe('toSafeFileName', () => {
  it('replaces separators and reserved characters with one space', () => {
    expect(toSafeFileName('../Unit #4: "A/B"\n50%', 'pdf')).toBe('Unit 4 A B 50.pdf');
  });

  it('keeps accented letters', () => {
    expect(toSafeFileName('Peña residence', 'csv')).toBe('Peña residence.csv');
  });

  it('shortens a long stem without splitting a surrogate pair', () => {
    expect(toSafeFileName('💧'.repeat(200), 'pdf')).toBe(`${'💧'.repeat(60)}.pdf`);
  });

  it('names a file whose stem has no usable character', () => {
    expect(toSafeFileName('???', 'pdf')).toBe('Untitled.pdf');
  });
});
