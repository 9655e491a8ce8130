import type { User } from '@homebell/domain';
import type { UserEntity } from './user.entity.ts';

export function presentUser(user: UserEntity): User {
  return {
    id: user.id,
    role: user.role,
    phone: user.phone ?? '',
    name: user.name,
    createdAt: user.createdAt.toISOString(),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}
