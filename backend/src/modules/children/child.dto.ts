import { type ChildInput, TEXT_RULES } from '@homebell/domain';
import { DateField, IdField, TextField } from '../../common/input/field.decorators.ts';

class ChildExtrasDto {
  @IdField({ nullable: true })
  schoolPlaceId?: string | null;

  @TextField(TEXT_RULES.childNotes, { optional: true })
  notes?: string;
}

export class ChildDto extends ChildExtrasDto implements ChildInput {
  @IdField({ optional: true })
  id?: string;

  @TextField(TEXT_RULES.personName)
  name!: string;

  @DateField()
  birthDate!: string;
}

export class ChildChangesDto extends ChildExtrasDto implements Partial<ChildInput> {
  @TextField(TEXT_RULES.personName, { optional: true })
  name?: string;

  @DateField({ optional: true })
  birthDate?: string;
}
