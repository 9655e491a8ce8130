import { setTimeout as sleep } from 'node:timers/promises';
import { logFailure } from '../../common/errors/log-failure.ts';

const RETRY_DELAY_MS = 500;

/** Ids whose rows must be read again. They are read many at a time, and a failed read is retried. */
export class CatchUpQueue {
  private readonly waiting = new Set<string>();
  private isRunning = false;

  constructor(private readonly catchUp: (ids: string[]) => Promise<void>) {}

  add(id: string): void {
    this.waiting.add(id);
    if (!this.isRunning) void this.run();
  }

  private async run(): Promise<void> {
    this.isRunning = true;
    while (this.waiting.size > 0) {
      const ids = [...this.waiting];
      this.waiting.clear();
      try {
        await this.catchUp(ids);
      } catch (error) {
        logFailure(CatchUpQueue.name, error);
        for (const id of ids) this.waiting.add(id);
        await sleep(RETRY_DELAY_MS);
      }
    }
    this.isRunning = false;
  }
}
