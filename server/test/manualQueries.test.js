import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { HOUR, movableClock } from '../../test-support/movableClock.js';
import { onBothDatabases } from '../../test-support/onBothDatabases.js';
import { rideAt } from '../../test-support/rides.js';
import { startTestServer } from '../../test-support/testServer.js';
import { pay } from './support/riders.js';

const manual = readFileSync(new URL('../../docs/operating.md', import.meta.url), 'utf8');
const queries = /```sql\n(.*?);\n```/s.exec(manual)[1].split(';');
const [, postgresDay] = /On PostgreSQL the day is `(.*)`/.exec(manual);

onBothDatabases('the manual’s queries', (database) => {
  test('give the takings by India’s days, one driver’s trips, and the unpaid ones', async (t) => {
    const clock = movableClock({ startAt: Date.parse('2029-03-31T23:30:00+05:30') });
    const server = await startTestServer({ database, clock });
    t.after(server.close);
    const driver = await server.dispatch.addDriver({ id: 'driver-1' });
    const first = await rideAt(server, 'completed', { driver });
    await pay(first.rider, first.booking, 'cash');
    await first.rider.post(`/bookings/${first.booking.id}/rating`, { stars: 4 });
    clock.advance(HOUR);
    const [second, third] = [await rideAt(server, 'completed'), await rideAt(server, 'completed')];
    for (const { rider, booking } of [second, third]) await pay(rider, booking, 'pay_later');
    const owing = await rideAt(server, 'completed', { driver });
    await rideAt(server, 'on_trip', { driver });

    const inDialect = (query) =>
      database.name === 'postgres' ? query.replace(/date\(.*'unixepoch'\)/, postgresDay) : query;
    const rowsOf = async (query) =>
      (await server.deployment.query(inDialect(query))).map((row) => Object.values(row).join('|'));
    const [takings, driven, unpaid] = await Promise.all(queries.map(rowsOf));
    assert.deepEqual(takings, [
      `mumbai|2029-03-31|1|${first.booking.amountDue}`,
      `mumbai|2029-04-01|2|${second.booking.amountDue + third.booking.amountDue}`,
    ]);
    const tripLine = ({ id, endedAt, pickup, drop, amountDue }, stars) =>
      [id, Date.parse(endedAt), pickup.label, drop.label, amountDue, stars].join('|');
    assert.deepEqual(driven, [tripLine(first.booking, 4), tripLine(owing.booking)]);
    const { id, rider, amountDue } = owing.booking;
    assert.deepEqual(unpaid, [[id, rider.name, rider.phone, amountDue].join('|')]);
  });
});
