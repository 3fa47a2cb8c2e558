import helmet from 'helmet';

// The operator's other hosts are not ours to bind to HTTPS.
const SHARED = { strictTransportSecurity: { includeSubDomains: false }, xFrameOptions: { action: 'deny' } };

const forPages = helmet({
  ...SHARED,
  contentSecurityPolicy: {
    directives: {
      // The QR decoder is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      workerSrc: ["'self'", 'blob:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      // Drivers' photos and map tiles are wherever the operator keeps them.
      imgSrc: ['*', 'data:', 'blob:'],
      frameAncestors: ["'none'"],
      // The demo is plain HTTP.
      upgradeInsecureRequests: null,
    },
  },
  // Tile hosts ask who is calling. A path may hold a trip's secret, and is never sent.
  referrerPolicy: { policy: 'strict-origin' },
});

// The rest matter only to a document, and would be half the bytes of a usual answer.
const forData = [
  helmet.strictTransportSecurity(SHARED.strictTransportSecurity),
  helmet.xFrameOptions(SHARED.xFrameOptions),
  helmet.xContentTypeOptions(),
  helmet.contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: ["'none'"] } }),
];

/** The headers that middleware sets. They never vary, so no call pays for making them. */
function headersOf(middlewares) {
  const headers = {};
  const response = { setHeader: (name, value) => (headers[name.toLowerCase()] = value), removeHeader() {} };
  for (const middleware of middlewares) middleware({}, response, () => {});
  return headers;
}

const PAGE_HEADERS = headersOf([forPages]);
const DATA_HEADERS = headersOf(forData);

/** A route may name its own `config.headers`; anything else, such as a file of the web app, is a page. */
export function secureHeaders(app) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(request.routeOptions.config.headers ?? PAGE_HEADERS);
    done();
  });
}

/** Nothing that a route answers is for a cache to keep: most of it is a rider's own. */
export const headersOfRoute = ({ page }) => ({ ...(page ? PAGE_HEADERS : DATA_HEADERS), 'cache-control': 'no-store' });
