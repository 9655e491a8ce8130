import type { Instant } from '../time/local-time.ts';

export const SIGN_UP_ROLES = ['parent', 'driver'] as const;
export const ROLES = [...SIGN_UP_ROLES, 'agent'] as const;
export type Role = (typeof ROLES)[number];

export const SIGN_IN_CODE_LENGTH = 6;

/** Every reply carries the server's time in this header, as an instant. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface User {
  id: string;
  role: Role;
  phone: string;
  name: string;
  createdAt: Instant;
  deletionRequestedAt: Instant | null;
}

export interface CodeRequest {
  phone: string;
}

export interface CodeAnswer extends CodeRequest {
  code: string;
}

export interface SignIn {
  token: string;
  /** Null until a role is chosen. */
  user: User | null;
}

export interface ProfileInput {
  name: string;
}

export interface SignUpInput extends ProfileInput {
  role: (typeof SIGN_UP_ROLES)[number];
}
