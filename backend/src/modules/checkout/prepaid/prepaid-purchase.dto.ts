import { IdField } from '../../../common/input/field.decorators.ts';

export class PrepaidPurchaseDto {
  @IdField()
  orderId!: string;
}
