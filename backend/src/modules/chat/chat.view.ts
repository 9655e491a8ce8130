import type { ChatFrame, ChatMessage } from '@homebell/domain';
import type { ChatMessageEntity } from './chat-message.entity.ts';

export function presentMessage(message: ChatMessageEntity): ChatMessage {
  const { id, rideId, authorId, authorRole, text, sentAt } = message;
  return { id, rideId, authorId, authorRole, text, sentAt: sentAt.toISOString() };
}

export function messageFrame(message: ChatMessageEntity): ChatFrame {
  return { event: 'chat.message', data: presentMessage(message) };
}
