import Fastify, { LogController } from 'fastify';
import { refuse } from '../Refusal.js';
import { answerError } from './answerError.js';
import { createLogger } from './createLogger.js';
import { drainOnClose } from './drainOnClose.js';
import { secureHeaders } from './secureHeaders.js';
import { useSchemas } from './useSchemas.js';

const MAX_BODY_BYTES = 1024 * 1024;
// Room for the longest place query, in any script, once it is percent-encoded.
const MAX_HEAD_BYTES = 32 * 1024;

function acceptEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parseJson(request, body, done),
  );
}

function logAnswers(app) {
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    app.log.debug({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }, 'answered');
  });
}

export function createApp({ logLevel }) {
  const app = Fastify({
    loggerInstance: createLogger(logLevel),
    // Addresses hold what riders searched for, so only route patterns are logged.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_BODY_BYTES,
    http: { maxHeaderSize: MAX_HEAD_BYTES },
    requestTimeout: 30_000,
    return503OnClosing: false,
    exposeHeadRoutes: false,
    routerOptions: { maxParamLength: 1200 },
    frameworkErrors: answerError,
  });
  secureHeaders(app);
  useSchemas(app);
  acceptEmptyJson(app);
  drainOnClose(app);
  if (logLevel === 'debug') logAnswers(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => refuse('NOT_FOUND'));
  return app;
}
