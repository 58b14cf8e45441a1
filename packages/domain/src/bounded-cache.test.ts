import { describe, expect, it } from 'vitest';
import { BoundedCache } from './bounded-cache';

function listCreatedKeys(maxSize: number, keys: string[]) {
  const cache = new BoundedCache(maxSize);
  const createdKeys = [];
  for (const key of keys) cache.getOrCreate(key, () => createdKeys.push(key));
  return createdKeys;
}

describe('BoundedCache', () => {
  it('creates a value once per key', () => {
    expect(listCreatedKeys(2, ['a', 'b', 'a', 'b'])).toEqual(['a', 'b']);
  });

  it('evicts the least recently used value', () => {
    expect(listCreatedKeys(2, ['a', 'b', 'a', 'c', 'a', 'b'])).toEqual(['a', 'b', 'c', 'b']);
  });
});
