import type { Refusal } from '@homebell/domain';
import { HttpStatus } from '@nestjs/common';

/** An answer that the caller can act on. Its message is shown to people as it is. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly refusal: Refusal,
  ) {
    super(refusal.message);
  }
}

export const badInput = (message: string, code = 'badInput') =>
  new ApiError(HttpStatus.BAD_REQUEST, { code, message });

export const notSignedIn = () =>
  new ApiError(HttpStatus.UNAUTHORIZED, { code: 'notSignedIn', message: 'Please sign in.' });

export const wrongRole = () =>
  new ApiError(HttpStatus.FORBIDDEN, {
    code: 'wrongRole',
    message: "This isn't available to your kind of account.",
  });

/** Also the answer for what is someone else's, so that ids can't be probed. */
export const notFound = (thing: string) =>
  new ApiError(HttpStatus.NOT_FOUND, {
    code: 'notFound',
    message: `We couldn't find that ${thing}.`,
  });

export const refused = (refusal: Refusal) => new ApiError(HttpStatus.CONFLICT, refusal);

export const tooLarge = (message: string) =>
  new ApiError(HttpStatus.PAYLOAD_TOO_LARGE, { code: 'tooLarge', message });

export const tooOften = (message: string) =>
  new ApiError(HttpStatus.TOO_MANY_REQUESTS, { code: 'tooOften', message });

export const unavailable = (message: string) =>
  new ApiError(HttpStatus.SERVICE_UNAVAILABLE, { code: 'unavailable', message });

/** Throws a rule's refusal, if it has one. */
export function enforce(refusal: Refusal | null): void {
  if (refusal) throw refused(refusal);
}
