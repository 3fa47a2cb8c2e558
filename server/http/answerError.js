import { Refusal } from '../Refusal.js';

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('TOO_LARGE');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal('INVALID_INPUT', { message: 'The request could not be read. Send JSON to a valid address.' });
  }
  return new Refusal('INTERNAL', { cause: error });
}

export function answerError(error, request, reply) {
  const { status, code, message, field, cause, details } = asRefusal(error);
  if (status >= 500) request.log.error({ err: cause, code, route: request.routeOptions?.url }, 'request failed');
  if (status === 503 || details.retryAfterS) reply.header('retry-after', details.retryAfterS ?? 1);
  reply.code(status).send({ code, message, field, ...details });
}
