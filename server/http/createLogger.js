import pino from 'pino';

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

// An error from a driver or a gateway may quote an e-mail address, a phone or a code.
const masked = (text) => text?.replace(/[^\s/]{1,64}@[\w-]+\.[\w.-]+|\d{6,}/g, '…');
const describeError = (error) =>
  error && {
    type: error.name,
    code: error.code,
    message: masked(error.message),
    stack: masked(error.stack),
    cause: describeError(error.cause),
  };

/** JSON lines on standard output. */
export function createLogger(level) {
  const output = pino.destination({ sync: true, maxLength: MAX_UNWRITTEN_BYTES });
  // A log on a full disk must not end the server. Its lines are kept, and written with the next one that can be.
  output.on('error', () => {});
  return pino({ level, serializers: { err: describeError } }, output);
}
