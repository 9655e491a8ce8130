import type { Turn } from './area.types.ts';

export interface NextTurn extends Turn {
  inMetres: number;
}

/** The turn that a car this far along its route comes to next. At the end it is the arrival. */
export function findNextTurn(turns: Turn[], alongMetres: number): NextTurn | null {
  const turn = turns.find(({ atMetres }) => atMetres > alongMetres) ?? turns.at(-1);
  return turn ? { ...turn, inMetres: Math.max(0, turn.atMetres - alongMetres) } : null;
}
