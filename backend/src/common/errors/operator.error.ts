/** A bad setting, argument or file. The message tells whoever ran the command what to change. */
export class OperatorError extends Error {}
