import type { ChatMessage, Page } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const chatApi = {
  /** Newest first. With no ride, it is the chat with support. */
  page: (rideId: string | null, cursor?: string) =>
    http.get<Page<ChatMessage>>('/messages', { rideId, cursor }),
  markSeen: (messageId: string) => http.post(`/messages/${messageId}/seen`),
};
