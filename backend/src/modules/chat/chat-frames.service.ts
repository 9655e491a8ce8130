import type { ChatFrame } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { Member } from '../../common/access/caller.decorator.ts';
import { wrongRole } from '../../common/errors/api.error.ts';
import { inputPipe } from '../../common/input/input.pipe.ts';
import { requireModest } from '../../common/input/modest-body.pipe.ts';
import { ChatWriter } from './chat-writer.service.ts';
import { ChatInputDto } from './chat.dto.ts';
import { messageFrame } from './chat.view.ts';

async function readInput(data: unknown): Promise<ChatInputDto> {
  requireModest(data);
  return (await inputPipe.transform(data, {
    type: 'body',
    metatype: ChatInputDto,
  })) as ChatInputDto;
}

/** What a socket does with a `chat.send`. */
@Injectable()
export class ChatFrames {
  constructor(private readonly writer: ChatWriter) {}

  /**
   * `rideId` is null on `/account`. Resolves to the answer for the sending socket. A new message
   * needs none, since it reaches all of its author's sockets.
   */
  async receive(author: Member, rideId: string | null, data: unknown): Promise<ChatFrame | null> {
    if (author.role === 'agent') throw wrongRole();
    const input = await readInput(data);
    const { message, isResend } = rideId
      ? await this.writer.sendOnRide(author, rideId, input)
      : await this.writer.sendOnTicket(author, author.id, input);
    return isResend ? messageFrame(message) : null;
  }
}
