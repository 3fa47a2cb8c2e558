/** A call that the server refused, or that got no answer (code NO_ANSWER, status null). */
export class Refusal extends Error {
  constructor({ code, message = code, field = null, status = null, ...details }) {
    super(message);
    Object.assign(this, details, { name: 'Refusal', code, field, status });
  }

  /** The server may or may not have acted on the call. */
  get outcomeUnknown() {
    return ['NO_ANSWER', 'UNAVAILABLE', 'INTERNAL'].includes(this.code);
  }

  get retryable() {
    return this.status === null || this.status >= 500 || this.status === 429 || this.code === 'NOT_DONE';
  }
}
