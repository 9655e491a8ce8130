import type { WaitingRide } from './waiting-rides.ts';

/** Finding nobody takes a look at every driver, so in a shortage the unlucky rides take turns. */
const RETRIES_PER_ROUND = 25;

/** The rides that found nobody when they last looked. Losing it in a restart costs only time. */
export class RetryQueue {
  /** The one that looked longest ago comes first. */
  private rideIds = new Set<string>();

  /** Of the waiting rides, all that aren't in the queue, and those at its front. */
  takeDue(waiting: WaitingRide[]): WaitingRide[] {
    const waitingIds = new Set(waiting.map(({ id }) => id));
    const queued = [...this.rideIds].filter((id) => waitingIds.has(id));
    this.rideIds = new Set(queued.slice(RETRIES_PER_ROUND));
    return waiting.filter(({ id }) => !this.rideIds.has(id));
  }

  add(unlucky: WaitingRide[]): void {
    for (const { id } of unlucky) this.rideIds.add(id);
  }
}
