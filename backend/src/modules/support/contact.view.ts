import type { Contact } from '@homebell/domain';
import type { UserEntity } from '../accounts/user.entity.ts';

export function presentContact({ id, role, name, phone }: UserEntity): Contact {
  return { id, role, name, phone };
}
