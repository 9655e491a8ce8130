import type { Role } from '@homebell/domain';
import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';

/** A newcomer has proved a phone number, and hasn't chosen a role yet. */
export type Audience = Role | 'newcomer' | 'anyone';

export const AUDIENCE_KEY = 'audience';

/** Names who may call a route. A route without it is closed to everyone. */
export const Allow = (...audience: Audience[]) =>
  applyDecorators(
    SetMetadata(AUDIENCE_KEY, audience),
    ApiExtension('x-audience', audience),
    ...(audience.includes('anyone') ? [] : [ApiBearerAuth()]),
  );
