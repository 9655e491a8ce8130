import {
  type CodeAnswer,
  type CodeRequest,
  type ProfileInput,
  SIGN_IN_CODE_LENGTH,
  SIGN_UP_ROLES,
  type SignUpInput,
  TEXT_RULES,
} from '@homebell/domain';
import { Transform } from 'class-transformer';
import { CheckedField, ChoiceField, TextField } from '../../common/input/field.decorators.ts';

const CODE = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export class CodeRequestDto implements CodeRequest {
  @TextField(TEXT_RULES.phone)
  phone!: string;
}

export class CodeAnswerDto extends CodeRequestDto implements CodeAnswer {
  @Transform(({ value }): unknown => (typeof value === 'string' ? value.replace(/\s/g, '') : value))
  @CheckedField((text) => (CODE.test(text) ? null : `must be ${SIGN_IN_CODE_LENGTH} digits`))
  code!: string;
}

export class ProfileDto implements ProfileInput {
  @TextField(TEXT_RULES.personName)
  name!: string;
}

export class SignUpDto extends ProfileDto implements SignUpInput {
  @ChoiceField(SIGN_UP_ROLES)
  role!: SignUpInput['role'];
}
