let offsetMs = 0;
let hasHeardServer = false;

/** The time by the server's clock, however wrong this device's is. */
export function serverNow(): Date {
  return new Date(Date.now() + offsetMs);
}

/**
 * The server stamped its reply at some moment between `sentAtMs` and now. An offset that fits that
 * span is kept, so a slow reply never spoils what a quick one taught. Gives the offset if it is news.
 */
export function learnServerTime(serverTime: string, sentAtMs: number): number | null {
  const stampMs = Date.parse(serverTime);
  const least = stampMs - Date.now();
  const most = stampMs - sentAtMs;
  const fits = offsetMs >= least && offsetMs <= most;
  if (fits && hasHeardServer) return null;

  hasHeardServer = true;
  if (!fits) offsetMs = Math.round((least + most) / 2);
  return offsetMs;
}

/** An earlier launch's offset serves until the first reply, which offline may be a long time. */
export function restoreClockOffset(storedMs: number): void {
  if (!hasHeardServer) offsetMs = storedMs;
}
