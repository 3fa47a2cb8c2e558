import fastifyStatic from '@fastify/static';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

export function serveWebApp(app, root) {
  return app.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    // Expo puts fonts under folders named for their packages, some of them with a leading dot.
    serveDotFiles: true,
    setHeaders(response, file) {
      response.setHeader('cache-control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
