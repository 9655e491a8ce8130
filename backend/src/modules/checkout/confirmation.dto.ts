import { type PaymentConfirmation, TEXT_RULES } from '@homebell/domain';
import { IdField, TextField } from '../../common/input/field.decorators.ts';

export class ConfirmationDto implements PaymentConfirmation {
  @IdField()
  orderId!: string;

  @TextField(TEXT_RULES.reference)
  providerRef!: string;
}
