import Fastify, { LogController } from 'fastify';
import { refuse } from '../Refusal.js';
import { answerError } from './answerError.js';
import { useSchemas } from './useSchemas.js';

const MAX_BODY_BYTES = 1024 * 1024;

// An error from a driver or a gateway may quote the values it was given.
const withoutLongNumbers = (text) => text?.replace(/\d{6,}/g, '…');
const describeError = (error) =>
  error && {
    type: error.name,
    code: error.code,
    message: withoutLongNumbers(error.message),
    stack: withoutLongNumbers(error.stack),
    cause: describeError(error.cause),
  };

function acceptEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parseJson(request, body, done),
  );
}

/** A kept-alive connection that was busy when closing began would otherwise hold the server open. */
function drainOnClose(app) {
  app.addHook('preClose', async () => {
    const timer = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}

function logAnswers(app) {
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    app.log.debug({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }, 'answered');
  });
}

export function createApp({ logLevel, trustProxy }) {
  const app = Fastify({
    logger: { level: logLevel, serializers: { err: describeError } },
    // Addresses hold what riders searched for, so only route patterns are logged.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: trustProxy ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    return503OnClosing: false,
    exposeHeadRoutes: false,
    routerOptions: { maxParamLength: 1200 },
    frameworkErrors: answerError,
  });
  useSchemas(app);
  acceptEmptyJson(app);
  drainOnClose(app);
  if (logLevel === 'debug') logAnswers(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => refuse('NOT_FOUND'));
  return app;
}
