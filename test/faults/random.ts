import { createHash } from 'node:crypto';
import { v4 as createUuidV4 } from 'uuid';

/** A reproducible random stream: SHA-256 of the seed and a counter. */
export class Random {
  private counter = 0;

  constructor(private readonly seed: string) {}

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + (this.getBytes().readUInt32BE() % (max - min + 1));
  }

  getBoolean(truePercent = 50): boolean {
    return this.getInteger(1, 100) <= truePercent;
  }

  createId(): string {
    return createUuidV4({ random: this.getBytes().subarray(0, 16) });
  }

  /** Practically unique, so that a stored text identifies the edit that wrote it. */
  createText(): string {
    return this.getBytes().toString('hex', 0, 5);
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items.length === 0 ? undefined : items[this.getInteger(0, items.length - 1)];
  }

  /** Returns a key with a probability proportional to its weight. */
  pickKey<Key extends string>(weights: Record<Key, number>): Key {
    const entries = Object.entries<number>(weights);
    const totalWeight = entries.reduce((sum, [, weight]) => sum + weight, 0);
    let remainder = this.getInteger(1, totalWeight);
    for (const [key, weight] of entries) {
      remainder -= weight;
      if (remainder <= 0) return key as Key;
    }
  }

  private getBytes(): Buffer {
    this.counter += 1;
    return createHash('sha256').update(`${this.seed}:${this.counter}`).digest();
  }
}
