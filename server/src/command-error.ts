/** An operator's mistake: entry points print the message without a stack trace. */
export class CommandError extends Error {}
