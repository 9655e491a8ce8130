import type { DeletionPreview, User } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const deletionApi = {
  preview: () => http.get<DeletionPreview>('/me/deletion/preview'),
  request: () => http.post<User>('/me/deletion'),
  withdraw: () => http.delete<User>('/me/deletion'),
};
