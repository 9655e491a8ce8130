let offsetMs = 0;

/** The time by the server's clock, however wrong this device's is. */
export function serverNow(): Date {
  return new Date(Date.now() + offsetMs);
}

/**
 * The server stamped its reply at some moment between `sentAtMs` and now. An offset that fits that
 * span is kept, so a slow reply never spoils what a quick one taught.
 */
export function learnServerTime(serverTime: string, sentAtMs: number): void {
  const stampMs = Date.parse(serverTime);
  const least = stampMs - Date.now();
  const most = stampMs - sentAtMs;
  if (offsetMs < least || offsetMs > most) offsetMs = Math.round((least + most) / 2);
}
