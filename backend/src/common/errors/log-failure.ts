import { Logger } from '@nestjs/common';

/** Logs the stack alone: an error's other fields, such as a query's values, may be personal. */
export function logFailure(context: string, error: unknown): void {
  const { message, stack } = error instanceof Error ? error : new Error(String(error));
  Logger.error(message, stack, context);
}
