/** A call that the server refused, or that got no answer (code NO_ANSWER, status null). */
export class Refusal extends Error {
  constructor({ code, message = code, field = null, status = null }) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.field = field;
    this.status = status;
  }

  /** The server may or may not have acted on the call. */
  get outcomeUnknown() {
    return this.status === null || this.status >= 500;
  }

  get retryable() {
    return this.outcomeUnknown || this.status === 429;
  }
}
