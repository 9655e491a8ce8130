import { ApiError } from '../common/errors/api.error.ts';
import { OperatorError } from '../common/errors/operator.error.ts';

/** Runs an entry point. A mistake that the operator can mend is printed without a stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const isMendable = error instanceof OperatorError || error instanceof ApiError;
    console.error(isMendable ? error.message : error);
    process.exit(1);
  }
}
