import type { RenewalChoice } from '@homebell/domain';
import { BooleanField } from '../../../common/input/field.decorators.ts';

export class RenewalChoiceDto implements RenewalChoice {
  @BooleanField()
  renews!: boolean;
}
