/** A failure that its message explains in full, so a command shows it without a stack. */
export class CommandError extends Error {}
