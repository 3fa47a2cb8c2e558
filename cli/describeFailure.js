import { SetupError } from '../server/SetupError.js';

/** The operator's mistakes and the system's refusals need only their message. Anything else is a bug, with its stack. */
export const describeFailure = (error) =>
  error instanceof SetupError || error.syscall ? error.message : (error.stack ?? error);
