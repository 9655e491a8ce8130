import type { ActorRole } from '@homebell/domain';

/** A signed-in user, or the server itself. */
export interface Actor {
  id: string | null;
  role: ActorRole;
}

export const SYSTEM: Actor = { id: null, role: 'system' };
