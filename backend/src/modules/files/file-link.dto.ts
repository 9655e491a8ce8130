import { Type } from 'class-transformer';
import { isHash } from 'class-validator';
import { CheckedField, IntegerField } from '../../common/input/field.decorators.ts';

export class FileLinkDto {
  @Type(() => Number)
  @IntegerField({ min: 0, max: Number.MAX_SAFE_INTEGER })
  expires!: number;

  @CheckedField((text) => (isHash(text, 'sha256') ? null : 'must be as the link gave it'))
  signature!: string;
}
