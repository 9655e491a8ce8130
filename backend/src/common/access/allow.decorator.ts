import type { Role } from '@homebell/domain';
import { SetMetadata } from '@nestjs/common';

/** A newcomer has proved a phone number, and hasn't chosen a role yet. */
export type Audience = Role | 'newcomer' | 'anyone';

export const AUDIENCE_KEY = 'audience';

/** Names who may call a route. A route without it is closed to everyone. */
export const Allow = (...audience: Audience[]) => SetMetadata(AUDIENCE_KEY, audience);
