import { CHAT_TEXT_RULE, type ChatInput } from '@homebell/domain';
import { IdField, TextField } from '../../common/input/field.decorators.ts';
import { RepeatableDto } from '../../common/input/shared.dto.ts';
import { PageDto } from '../../common/paging/page.dto.ts';

export class ChatInputDto extends RepeatableDto implements ChatInput {
  @TextField(CHAT_TEXT_RULE)
  text!: string;
}

export class ChatHistoryDto extends PageDto {
  /** Left out for the chat with support. */
  @IdField({ optional: true })
  rideId?: string;
}
