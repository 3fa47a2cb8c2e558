/** A mistake in the operator's settings or files. The command prints its message, and no stack. */
export class SetupError extends Error {}
