import { readFile } from 'node:fs/promises';
import { hasDriver } from '../../../core/bookingStates.js';
import { canBeFollowed } from '../../../core/tripRules.js';
import { findBooking } from '../../bookings/queries.js';
import { findLink } from '../../bookings/tripLink.js';
import { id, object, oneOf } from '../../http/schemaTypes.js';
import { headersOfRoute } from '../../http/secureHeaders.js';
import { WORDS } from './words.js';
import { writePage } from './writePage.js';

const ASSETS = { 'page.css': 'text/css', 'page.js': 'text/javascript' };

async function tripOfLink(db, token) {
  const link = await findLink(db, { token });
  const trip = link && (await findBooking(db, { id: link.booking_id }));
  return trip && trip.userId === link.user_id && canBeFollowed(trip) ? trip : null;
}

/** The page behind a trip's link, for anyone who has that link. */
export async function serveFollowPage(app, { db, doors, presence, clock }) {
  for (const [name, type] of Object.entries(ASSETS)) {
    const content = await readFile(new URL(`assets/${name}`, import.meta.url));
    app.get(`/follow/${name}`, { schema: { hide: true } }, (_, reply) => reply.type(type).send(content));
  }

  const querystring = object({}, { lang: { ...oneOf(Object.keys(WORDS)), default: 'en' } });
  const schema = { hide: true, params: object({ token: id }), querystring };
  const config = { headers: headersOfRoute({ page: true }) };
  app.get('/follow/:token', { schema, config }, async ({ raw, params, query }, reply) => {
    await doors.anyone(undefined, raw);
    const trip = await tripOfLink(db, params.token);
    const ping = trip && hasDriver(trip.status) ? presence.lastPing(trip.driverId, trip.id) : null;
    reply.code(trip ? 200 : 404).type('text/html; charset=utf-8');
    return writePage({ trip, ping, now: clock.now(), lang: query.lang });
  });
}
