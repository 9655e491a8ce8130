/** Stands still until a test moves it, so that "exactly 60 minutes" is exact. */
export class FrozenClock {
  #instant;

  constructor(instant) {
    this.jumpTo(instant);
  }

  now() {
    return new Date(this.#instant);
  }

  jumpTo(instant) {
    this.#instant = new Date(instant);
  }
}
