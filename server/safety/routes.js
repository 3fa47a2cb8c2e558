import { LIMITS } from '../../core/limits.js';
import * as t from '../http/schemaTypes.js';
import { listSosOfRider } from './queries.js';
import { recordSos } from './recordSos.js';
import { SosEvent } from './schemas.js';

export const safetyRoutes = [
  {
    call: 'POST /sos',
    door: 'rider',
    summary: 'Record an emergency alert, and tell the operator, with or without contacts',
    body: t.input(
      { sentTo: t.listOf(t.typedPhone, { maxItems: LIMITS.contacts }) },
      { bookingId: t.id, lat: t.latitude, lng: t.longitude, positionAt: t.instant, at: t.instant },
    ),
    answer: SosEvent,
    act: recordSos,
  },
  {
    call: 'GET /sos',
    door: 'rider',
    summary: 'The rider’s emergency alerts, newest first',
    query: t.object({}, t.paging(20, 100)),
    answer: t.listOf(SosEvent),
    act: ({ db }, { rider, query }) => listSosOfRider(db, { ...query, userId: rider.id }),
  },
];
