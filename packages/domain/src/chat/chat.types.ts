import type { Role } from '../accounts/account.types.ts';
import type { Repeatable } from '../api/api.types.ts';
import type { TextRule } from '../text/text-rules.ts';
import type { Instant } from '../time/local-time.ts';

/** At four bytes a character, the longest message still fits in an event between servers. */
export const CHAT_TEXT_RULE: TextRule = { required: true, maxLength: 1000 };

export interface ChatInput extends Repeatable {
  text: string;
}

export interface ChatMessage {
  id: string;
  /** Null in a chat with support. */
  rideId: string | null;
  authorId: string;
  authorRole: Role;
  text: string;
  /** No two messages of a chat share it, so it gives their order. */
  sentAt: Instant;
}

/** Sent on `/ride/:id` to the ride's parent or driver, and on `/account` to support. */
export interface ChatSendFrame {
  event: 'chat.send';
  data: ChatInput;
}

/** A message comes back to its author too, which shows that it is stored. */
export interface ChatFrame {
  event: 'chat.message';
  data: ChatMessage;
}
