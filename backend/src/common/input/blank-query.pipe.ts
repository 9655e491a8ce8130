import type { PipeTransform } from '@nestjs/common';

/** A query has no other way to say "none", so `?cursor=` means the same as leaving it out. */
export const blankQueryPipe: PipeTransform<object> = {
  transform(input, { type, data: onlyField }) {
    if (type !== 'query' || onlyField) return input;
    return Object.fromEntries(Object.entries(input).filter(([, value]) => value !== ''));
  },
};
