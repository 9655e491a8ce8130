import { serverNow } from '@homebell/client';
import { type LocalDate, toWallTime } from '@homebell/domain';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useArea } from '../session/signed-in.context.ts';

const DEFAULT_TICK_MS = 10_000;

/** The server's time. It redraws its component every tick, so keep a fast one in a small leaf. */
export function useNow(tickMs = DEFAULT_TICK_MS): Date {
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);

  useEffect(() => {
    const timer = setInterval(redraw, tickMs);
    const waking = AppState.addEventListener('change', () => redraw());
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [tickMs]);

  return serverNow();
}

const DAY_TICK_MS = 60_000;

export function useToday(): LocalDate {
  return toWallTime(useNow(DAY_TICK_MS), useArea().timeZone).date;
}
