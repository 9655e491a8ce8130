import type { ErrorReply } from '@homebell/domain';
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
} from '@nestjs/common';
import type { Response } from 'express';
import { ApiError, badInput, notFound, tooLarge } from './api.error.ts';
import { logFailure } from './log-failure.ts';

/** Nest's errors have `getStatus`, and those of Express's body parser a `status`. */
function statusOf(error: unknown): HttpStatus {
  if (error instanceof HttpException) return error.getStatus();
  if (error instanceof Error && 'status' in error) return Number(error.status);
  return HttpStatus.INTERNAL_SERVER_ERROR;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const status = statusOf(error);
  if (status === HttpStatus.NOT_FOUND) return notFound('address');
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) return tooLarge('That is too large to send.');
  if (status < HttpStatus.INTERNAL_SERVER_ERROR) return badInput("We couldn't read that request.");

  logFailure('Request', error);
  return new ApiError(HttpStatus.INTERNAL_SERVER_ERROR, {
    code: 'serverFault',
    message: 'Something went wrong on our side. Please try again.',
  });
}

/** Gives every failure the one error shape. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const { status, refusal } = toApiError(error);
    const reply: ErrorReply = { error: refusal };
    host.switchToHttp().getResponse<Response>().status(status).json(reply);
  }
}
