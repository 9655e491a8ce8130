/** The only source of "now". SQL never calls `now()`, so that one clock decides everything. */
export abstract class Clock {
  abstract now(): Date;
}

export class SystemClock implements Clock {
  now(): Date {
    return new Date();
  }
}
