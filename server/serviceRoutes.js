import { sql } from 'kysely';
import { PAYMENT_METHODS } from '../core/kinds.js';
import { paymentMethodsOf } from './accounts/paymentChoice.js';
import { defineQuery } from './db/defineQuery.js';
import { boolean, instant, listOf, nullable, object, oneOf, string } from './http/schemaTypes.js';
import { Company } from './pricing/schemas.js';
import { isoTime } from './stamps.js';

const reachDatabase = defineQuery((db) => db.selectNoFrom(sql`1`.as('one')));

export const serviceRoutes = [
  {
    call: 'GET /health',
    door: 'none',
    summary: '200 while the server and its database answer',
    answer: object({ ok: boolean }),
    act: ({ db }) => reachDatabase(db).then(() => ({ ok: true })),
  },
  {
    call: 'GET /config',
    door: 'anyone',
    summary: 'The clock, and what this operator has set up',
    answer: object({
      serverTime: instant,
      paymentMethods: listOf(oneOf(PAYMENT_METHODS)),
      mail: boolean,
      company: Company,
      map: object({ tileUrl: nullable(string), credits: listOf(string) }),
    }),
    act: ({ clock, settings, geography, operator }) => ({
      serverTime: isoTime(clock.now()),
      paymentMethods: paymentMethodsOf(settings),
      mail: Boolean(settings.smtpUrl),
      company: operator.company,
      map: { tileUrl: settings.tileUrl, credits: geography.credits },
    }),
  },
];
