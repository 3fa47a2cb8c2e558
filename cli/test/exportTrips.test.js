import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { createDeployment } from '../../test-support/deployment.js';
import { DAY, movableClock } from '../../test-support/movableClock.js';
import { onBothDatabases } from '../../test-support/onBothDatabases.js';
import { addFirstReleaseTrips, loadRelease } from '../../test-support/releasedData.js';
import { METER, rideAt } from '../../test-support/rides.js';
import { startTestServer } from '../../test-support/testServer.js';
import { runToEnd } from './startCommand.js';

const exportTrips = (deployment, from, to) =>
  runToEnd(['export-trips', '--from', from, '--to', to], { env: deployment.envWith() });
const rowsOf = ({ output }) => parse(output, { columns: true, bom: true });

onBothDatabases('export-trips', (database) => {
  test('gives both days whole in India’s time, with the money in rupees and riders’ text as text', async (t) => {
    const clock = movableClock({ startAt: Date.parse('2029-03-30T23:59:59.999+05:30') });
    const server = await startTestServer({ database, clock });
    t.after(server.close);
    const ride = async (name, options) =>
      rideAt(server, 'completed', { rider: await server.signIn({ name }), ...options });
    await ride('The day before');
    clock.advance(1);
    const meter = { ...METER, extras: [{ kind: 'toll', amount: 8500 }] };
    const { rider, booking } = await ride('=HYPERLINK("http://example.com")', {
      meter,
      choices: { promoCode: 'HALF' },
    });
    const payment = await rider.post('/payments', { bookingId: booking.id, method: 'pay_later' });
    await server.dispatch.post(`/dispatch/payments/${payment.id}/refund`, { amount: 1050, reason: 'Detour' });
    const comment = 'बहुत अच्छा, "fast"\n;=1+1 🚕';
    await rider.post(`/bookings/${booking.id}/rating`, { stars: 5, comment });
    await rideAt(server, 'on_trip');
    clock.advance(2 * DAY - 1);
    await ride('007');
    clock.advance(1);
    await ride('The day after');

    const exported = await exportTrips(server.deployment, '2029-03-31', '2029-04-01');
    assert.ok(exported.output.startsWith('\ufefftrip_id,'), exported.output);
    const [first, last, ...others] = rowsOf(exported);
    assert.deepEqual(others, []);
    const expected = {
      trip_id: booking.id,
      ended: '2029-03-31 00:00:00',
      rider: '\'=HYPERLINK("http://example.com")',
      rider_phone: rider.phone.slice(3).replace(/^.{5}/, '$& '),
      km: '9.0',
      discount_inr: (booking.discount / 100).toFixed(2),
      extras_inr: '85.00',
      total_inr: (booking.amountDue / 100).toFixed(2),
      refunded_inr: '10.50',
      method: 'pay_later',
      comment,
    };
    assert.deepEqual(first, { ...first, ...expected });
    assert.deepEqual(last, {
      ...last,
      ended: '2029-04-01 23:59:59',
      rider: "'007",
      payment_status: 'unpaid',
      method: '',
    });
  });

  test('gives each of many trips once, though they ended at one instant', async (t) => {
    const deployment = await createDeployment({ database });
    t.after(deployment.close);
    const { now } = await loadRelease(deployment, '0.1.0');
    await addFirstReleaseTrips(deployment, 2500);
    const exportAll = () => exportTrips(deployment, '2020-01-01', '2099-01-01');
    assert.match((await exportAll()).output, /earlier release/);
    await startTestServer({ deployment, clock: movableClock({ startAt: now }) });
    const ids = rowsOf(await exportAll()).map((row) => row.trip_id);
    assert.deepEqual([ids.length, new Set(ids).size], [2502, 2502]);
  });
});

test('export-trips names a day that it cannot read, and guesses none', async () => {
  const noData = { envWith: () => ({}) };
  for (const day of ['01/02/2030', '2030-02-31', '2030-3-1', 'yesterday']) {
    const { code, output } = await exportTrips(noData, day, '2030-03-31');
    assert.equal(code, 1);
    assert.ok(output.startsWith('citycab: --from must be a day') && output.includes(day), output);
  }
  assert.match((await exportTrips(noData, '2030-04-01', '2030-03-31')).output, /is after --to/);
});
