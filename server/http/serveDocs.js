import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

/** The OpenAPI page at /docs and its document at /docs/json, made from the routes added after this. */
export async function serveDocs(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'City Cab Booking', version, description: 'Money is integer paise. Instants are ISO 8601.' },
      components: {
        securitySchemes: { riderToken: bearer('From POST /auth/verify'), dispatchKey: bearer('DISPATCH_KEY') },
      },
    },
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
}
