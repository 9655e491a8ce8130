const STUCK_AFTER_MS = 30_000;

/**
 * Callers share the run that is under way. Android pauses timers in the background, so a run that
 * waits on one may never end, and after a while a new one goes ahead.
 */
export function oneRunAtATime(work: () => Promise<void>): () => Promise<void> {
  let current: { sinceMs: number; done: Promise<void> } | undefined;
  return () => {
    const runningMs = Date.now() - (current?.sinceMs ?? 0);
    // It is negative once the phone's clock has been set back.
    if (current && runningMs >= 0 && runningMs < STUCK_AFTER_MS) return current.done;
    const done = work().finally(() => {
      if (current?.done === done) current = undefined;
    });
    current = { sinceMs: Date.now(), done };
    return done;
  };
}
