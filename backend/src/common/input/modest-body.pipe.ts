import type { PipeTransform } from '@nestjs/common';
import { badInput } from '../errors/api.error.ts';

const MAX_NESTING = 8;
const MAX_VALUES = 1000;

function countValuesIn(value: unknown, level: number): number {
  if (typeof value !== 'object' || value === null) return 0;
  if (level > MAX_NESTING) throw badInput(`A request may nest at most ${MAX_NESTING} levels deep.`);
  const inner: unknown[] = Object.values(value);
  return inner.reduce<number>(
    (count, each) => count + countValuesIn(each, level + 1),
    inner.length,
  );
}

/** Deep input would overflow validation's stack, and wide input would hold up every live ride. */
export function requireModest(input: unknown): void {
  if (countValuesIn(input, 1) > MAX_VALUES) {
    throw badInput(`A request may hold at most ${MAX_VALUES} values.`);
  }
}

/** A body with no DTO, such as a batch of pings, skips validation and has limits of its own. */
export const modestBodyPipe: PipeTransform<unknown> = {
  transform(input, { type, metatype }) {
    if (type === 'body' && metatype !== Object) requireModest(input);
    return input;
  },
};
