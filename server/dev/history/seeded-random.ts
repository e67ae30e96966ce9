import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

/** Two instances with one `seed` return the same sequence. */
export class SeededRandom {
  private counter = 0;

  constructor(private readonly seed: string) {}

  /** From 0 to `limit` - 1. */
  generateInteger(limit: number): number {
    return this.generateBytes().readUInt32BE() % limit;
  }

  generateBoolean(truePercentage: number): boolean {
    return this.generateInteger(100) < truePercentage;
  }

  generateUuid(): string {
    const hex = this.generateBytes().toString('hex');
    return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5');
  }

  selectItem<Item>(items: readonly Item[]): Item {
    const item = items[this.generateInteger(items.length)];
    assert(item !== undefined, 'Expected items to have an element');
    return item;
  }

  private generateBytes(): Buffer {
    this.counter += 1;
    return createHash('sha256').update(`${this.seed}:${this.counter}`).digest();
  }
}
