import { MAX_STARS, type RatingInput, TEXT_RULES } from '@homebell/domain';
import { IntegerField, TextField } from '../../common/input/field.decorators.ts';

export class RatingDto implements RatingInput {
  @IntegerField({ min: 1, max: MAX_STARS })
  stars!: number;

  @TextField(TEXT_RULES.ratingComment, { optional: true })
  comment?: string;
}
