import { MAX_PAGE_SIZE, type PageRequest } from '@homebell/domain';
import { Type } from 'class-transformer';
import { CheckedField, IntegerField } from '../input/field.decorators.ts';

const CURSOR = /^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export class PageDto implements PageRequest {
  @CheckedField((text) => (CURSOR.test(text) ? null : 'must come from an earlier page'), {
    optional: true,
  })
  cursor?: string;

  @Type(() => Number)
  @IntegerField({ min: 1, max: MAX_PAGE_SIZE }, { optional: true })
  limit?: number;
}
