import type { PipeTransform } from '@nestjs/common';
import { badInput } from '../errors/api.error.ts';

const MAX_NESTING = 8;

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

/** Validation walks its input recursively, so deep input is refused before it gets there. */
export function requireShallow(input: unknown): void {
  if (nestsDeeperThan(MAX_NESTING, input)) {
    throw badInput(`A request may nest at most ${MAX_NESTING} levels deep.`);
  }
}

export const nestingPipe: PipeTransform<unknown> = {
  transform(input, { type }) {
    if (type === 'body') requireShallow(input);
    return input;
  },
};
