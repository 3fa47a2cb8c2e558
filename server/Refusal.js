import { REFUSALS } from '../core/refusals.js';

/** A "no" with one of the codes of core/refusals.js. Thrown inside a write, it undoes that write. */
export class Refusal extends Error {
  constructor(code, { message, field, cause } = {}) {
    const [status, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage, { cause });
    Object.assign(this, { code, status, field });
  }
}

export function refuse(code, details) {
  throw new Refusal(code, details);
}

export const refuseMissing = (field) => refuse('INVALID_INPUT', { field, message: `Please fill in "${field}".` });
