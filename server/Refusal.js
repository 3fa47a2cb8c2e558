import { REFUSALS } from '../core/refusals.js';

/**
 * A "no" with one of the codes of core/refusals.js. Thrown inside a write, it undoes that write.
 * Any further `details`, such as a `reason`, are sent beside its code.
 */
export class Refusal extends Error {
  constructor(code, { message, field, cause, ...details } = {}) {
    const [status, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage, { cause });
    Object.assign(this, { code, status, field, details });
  }
}

export function refuse(code, details) {
  throw new Refusal(code, details);
}

export const refuseMissing = (field) => refuse('INVALID_INPUT', { field, message: `Please fill in "${field}".` });
