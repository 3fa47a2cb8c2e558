import { LIMITS } from '../../core/limits.js';
import * as t from '../http/schemaTypes.js';
import { acknowledgeSos } from '../safety/acknowledgeSos.js';
import { listAllSos, listOpenSos } from '../safety/queries.js';
import { SosEventInFull } from '../safety/schemas.js';
import { dispatchViewOfSos } from '../safety/views.js';
import { paging } from './routeParts.js';

export const safetyRoutes = [
  {
    call: 'GET /dispatch/sos',
    summary: 'Emergency alerts, newest first',
    query: t.object({}, { open: t.described(t.wholeBetween(0, 1), '1 for those not yet acknowledged'), ...paging }),
    answer: t.listOf(SosEventInFull),
    async act(services, { query }) {
      const events = await (query.open ? listOpenSos : listAllSos)(services.db, query);
      return events.map((event) => dispatchViewOfSos(services, event));
    },
  },
  {
    call: 'POST /dispatch/sos/:id/acknowledge',
    summary: 'Take up an alert: the texts stop, and the rider is told. The note is for the operator alone',
    params: t.byId,
    body: t.input({}, { note: t.text(LIMITS.comment) }),
    answer: SosEventInFull,
    act: acknowledgeSos,
  },
];
