import {
  BooleanField,
  ChoiceField,
  IdField,
  InstantField,
  TextField,
} from '@homebell/backend/common/input/field.decorators';
import {
  type Role,
  ROLES,
  TEXT_RULES,
  VERIFICATION_STATUSES,
  type VerificationStatus,
} from '@homebell/domain';

export class SmsFilterDto {
  @TextField(TEXT_RULES.phone, { optional: true })
  phone?: string;
}

export class FlaggedPurchaseDto {
  @IdField()
  orderId!: string;

  @BooleanField()
  approve!: boolean;
}

export class ClockJumpDto {
  @InstantField()
  now!: string;
}

export class TestUserDto {
  @ChoiceField(ROLES)
  role!: Role;

  @TextField(TEXT_RULES.phone)
  phone!: string;

  @TextField(TEXT_RULES.personName)
  name!: string;

  @ChoiceField(VERIFICATION_STATUSES, { optional: true })
  verificationStatus?: VerificationStatus;
}
