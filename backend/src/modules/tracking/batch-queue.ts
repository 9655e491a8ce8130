import { unavailable } from '../../common/errors/api.error.ts';

const MAX_BATCH_SIZE = 1000;
const MAX_WAIT_MS = 8000;

// A larger batch costs less for each item, so a busy queue gathers one before it writes.
const GATHER_MS_PER_ITEM = 10;
const MAX_GATHER_MS = 190;
/** Gathering more than this would save little, and add to the delay. */
const ENOUGH_ITEMS = 80;

/** `later` puts the item in the next batch. */
export type Outcome = 'done' | 'later' | Error;

interface Waiting<Item> {
  item: Item;
  giveUpAtMs: number;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** Hands items to `write` in order, a batch at a time. An item that finds it idle goes at once. */
export class BatchQueue<Item> {
  private waiting: Waiting<Item>[] = [];
  private running: Promise<void> | null = null;
  private stopGathering?: () => void;

  constructor(private readonly write: (items: Item[]) => Promise<Outcome[]>) {}

  /** Resolves once the item is written. */
  add(item: Item): Promise<void> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ item, giveUpAtMs: performance.now() + MAX_WAIT_MS, resolve, reject });
      this.running ??= this.run();
      if (this.waiting.length >= ENOUGH_ITEMS) this.stopGathering?.();
    });
  }

  async drain(): Promise<void> {
    await this.running;
  }

  private async run(): Promise<void> {
    while (this.waiting.length > 0) {
      const batch = this.waiting.splice(0, MAX_BATCH_SIZE);
      await Promise.all([this.settle(batch), this.gatherAfter(batch.length)]);
    }
    this.running = null;
  }

  private gatherAfter(batchSize: number): Promise<void> {
    return new Promise((resolve) => {
      this.stopGathering = resolve;
      setTimeout(resolve, Math.min(batchSize * GATHER_MS_PER_ITEM, MAX_GATHER_MS));
    });
  }

  private async settle(batch: Waiting<Item>[]): Promise<void> {
    try {
      const outcomes = await this.write(batch.map(({ item }) => item));
      const putOff: Waiting<Item>[] = [];
      batch.forEach((entry, index) => {
        const outcome = outcomes[index];
        if (outcome === 'done') entry.resolve();
        else if (outcome !== 'later') entry.reject(outcome);
        else if (performance.now() < entry.giveUpAtMs) putOff.push(entry);
        else entry.reject(unavailable('That took too long. Please try again.'));
      });
      this.waiting.unshift(...putOff);
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }
}
