import assert from 'node:assert/strict';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import pg from 'pg';
import { CAR_CLASSES } from '../../../core/carClasses.js';
import { onBothDatabases } from '../../../test-support/onBothDatabases.js';
import { startTestServer } from '../../../test-support/testServer.js';
import { readSettings } from '../../settings.js';
import { sized } from '../faults/support/sized.js';
import { loseMarkedAnswers, runScenario } from './runScenario.js';
import { scenarios } from './scenarios.js';

const SEED = Number(process.env.SEED ?? 1);
const SCENARIOS = sized(10, 200);

// A run that never got this far would prove little. What happens depends on races, so a run goes on until it has.
const MUST_HAPPEN = [
  ...[...CAR_CLASSES, 'now', 'later'].map((kind) => `paid ${kind}`),
  ...['no_driver', 'cancelled', 'declined', 'claim DRIVER_UNAVAILABLE', 'accept OFFER_EXPIRED'],
  ...['bid FARE_OUT_OF_BAND', 'search ACTIVE_BOOKING_EXISTS', 'pay ALREADY_PAID', 'pay PAYMENT_PENDING'],
  ...['auto-accepted', 'stopAutoAccept done', 'promise DRIVER_UNAVAILABLE', 'withdrawPromise done', 'reroute done'],
  ...['close done', 'paid tag', 'tag ALREADY_TAGGED', 'answerTag done', 'giveUp done'],
];
const MAX_EXTRA_SCENARIOS = 100;

/** One server on SQLite, or two on PostgreSQL. */
async function startServers(t, database) {
  const first = await startTestServer({ database, env: { LOG_LEVEL: 'silent' }, prepare: loseMarkedAnswers });
  t.after(() => first.close());
  if (database.name === 'sqlite') return [first];
  const { deployment, clock } = first;
  return [first, await startTestServer({ deployment, clock, prepare: loseMarkedAnswers })];
}

async function checkScenarios(servers, { numRuns, seed = SEED, counts = {}, checksPhones = true }) {
  const count = (name) => (counts[name] = (counts[name] ?? 0) + 1);
  const property = fc.asyncProperty(scenarios, (rounds) => runScenario(servers, rounds, { count, checksPhones }));
  // The seed fixes what is asked, not how it interleaves, so a failure is reported as it was and not shrunk.
  const { failed, errorInstance } = await fc.check(property, { seed, numRuns, endOnFailure: true });
  if (failed) throw errorInstance;
  return counts;
}

// Phones are left out, since one that never catches up takes a long wait to tell from a slow one.
const assertCaught = (servers) =>
  assert.rejects(checkScenarios(servers, { numRuns: 200, checksPhones: false }), {
    name: 'AssertionError',
    message: /^(No order of these calls|a (driver|rider|booking|trip) )/,
  });

async function dropIndex({ deployment }, name) {
  const { databaseUrl, databaseFile } = readSettings(deployment.envWith());
  if (databaseUrl) await deployment.query(`drop index ${name}`);
  else new Sqlite(databaseFile).exec(`drop index ${name}`).close();
}

onBothDatabases(`riders, drivers and the clock at once, from seed ${SEED}`, (database) => {
  test(`the server keeps to the model through ${SCENARIOS} scenarios`, async (t) => {
    const servers = await startServers(t, database);
    const counts = await checkScenarios(servers, { numRuns: SCENARIOS });
    const missing = () => MUST_HAPPEN.filter((name) => !counts[name]);
    for (let extra = 1; missing().length > 0 && extra <= MAX_EXTRA_SCENARIOS; extra++) {
      await checkScenarios(servers, { numRuns: 1, seed: SEED + extra, counts });
    }
    assert.deepEqual(missing(), []);
    t.diagnostic(JSON.stringify(Object.fromEntries(Object.entries(counts).sort())));
  });

  for (const index of ['one_trip_per_driver', 'one_live_ride_per_rider', 'one_answer_per_key']) {
    test(`the model catches a database without ${index}`, async (t) => {
      const servers = await startServers(t, database);
      await dropIndex(servers[0], index);
      await assertCaught(servers);
    });
  }

  // Unlike those, this fault shows only in a race. SQLite has one writer, and so no row locks to lose.
  if (database.name === 'postgres') {
    test('the model catches a server that locks no rows', async (t) => {
      const { parse } = pg.Connection.prototype;
      t.after(() => Object.assign(pg.Connection.prototype, { parse }));
      pg.Connection.prototype.parse = function parseWithoutLock(query) {
        return parse.call(this, {
          ...query,
          text: query.text.replace(/ for update( of "bookings")?( skip locked)?/g, ''),
        });
      };
      await assertCaught(await startServers(t, database));
    });
  }
});
