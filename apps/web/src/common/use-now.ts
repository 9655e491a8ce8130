import { serverNow } from '@homebell/client';
import { useEffect, useReducer } from 'react';

const TICK_MS = 10_000;

/** The server's time. It redraws its component every few seconds. */
export function useNow(): Date {
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return serverNow();
}
