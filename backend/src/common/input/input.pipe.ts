import { type ValidationError, ValidationPipe } from '@nestjs/common';
import { badInput } from '../errors/api.error.ts';

function describeProblems(errors: ValidationError[]): string[] {
  return errors.flatMap(({ constraints, children = [] }) =>
    constraints ? Object.values(constraints) : describeProblems(children),
  );
}

/** Turns a body or query into its DTO, dropping unknown fields, or names its first problem. */
export const inputPipe = new ValidationPipe({
  transform: true,
  whitelist: true,
  stopAtFirstError: true,
  exceptionFactory: (errors) => badInput(`${describeProblems(errors)[0]}.`),
});
