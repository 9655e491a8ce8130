import type { Clock } from '@homebell/backend/infra/clock/clock';
import type { Instant } from '@homebell/domain';

/** Stands still until it is moved, so that "exactly 60 minutes" is exact. */
export class FrozenClock implements Clock {
  constructor(private instant: Date | Instant) {}

  now(): Date {
    return new Date(this.instant);
  }

  jumpTo(instant: Date | Instant): void {
    this.instant = new Date(instant);
  }
}
