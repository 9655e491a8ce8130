import { expect, it } from 'vitest';
import { findNextTurn } from './next-turn.ts';

const TURNS = [
  { kind: 'depart', instruction: 'Drive east.', atMetres: 0 },
  { kind: 'left', instruction: 'Turn left.', atMetres: 500 },
  { kind: 'arrive', instruction: 'You have arrived.', atMetres: 900 },
];

it.each([
  ['at the start, the next turn is the first after setting off', 0, 'left', 500],
  ['the distance to a turn falls as the car nears it', 420, 'left', 80],
  ['a turn that was made gives way to the one after', 500, 'arrive', 400],
  ['at the end, the arrival stays', 901, 'arrive', 0],
])('%s', (_, alongMetres, kind, inMetres) => {
  expect(findNextTurn(TURNS, alongMetres)).toMatchObject({ kind, inMetres });
});
