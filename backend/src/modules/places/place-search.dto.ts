import { TEXT_RULES } from '@homebell/domain';
import { TextField } from '../../common/input/field.decorators.ts';
import { PageDto } from '../../common/paging/page.dto.ts';

export class PlaceSearchDto extends PageDto {
  @TextField({ ...TEXT_RULES.address, required: false }, { optional: true })
  q?: string;
}
