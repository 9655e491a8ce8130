import { MAX_BALANCE_MINOR, TRANSFER_KINDS, type TransferInput } from '@homebell/domain';
import { ChoiceField, IntegerField } from '../../common/input/field.decorators.ts';
import { RepeatableDto } from '../../common/input/shared.dto.ts';

export class TransferDto extends RepeatableDto implements TransferInput {
  @ChoiceField(TRANSFER_KINDS)
  kind!: TransferInput['kind'];

  @IntegerField({ min: 1, max: MAX_BALANCE_MINOR })
  amountMinor!: number;
}
