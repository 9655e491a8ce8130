import { secondsToMilliseconds } from 'date-fns';

export const MAX_FRAMES_PER_WINDOW = 300;
export const WINDOW_SECONDS = 10;

/** Counts one socket's frames. A shared rate limiter would set a timer for every second ping. */
export class FrameAllowance {
  private frames = 0;
  private windowEndsAtMs = 0;

  /** Counts a frame. If it is one too many, gives the milliseconds until the next is allowed. */
  spend(): number {
    const nowMs = performance.now();
    if (nowMs >= this.windowEndsAtMs) {
      this.frames = 0;
      this.windowEndsAtMs = nowMs + secondsToMilliseconds(WINDOW_SECONDS);
    }
    this.frames += 1;
    return this.frames > MAX_FRAMES_PER_WINDOW ? this.windowEndsAtMs - nowMs : 0;
  }
}
