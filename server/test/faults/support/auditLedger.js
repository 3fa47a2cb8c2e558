import assert from 'node:assert/strict';
import { waitFor } from '../../../../test-support/waitFor.js';
import { inLanes } from './sized.js';
import { settled } from './watch.js';

const byId = (a, b) => a.id.localeCompare(b.id);

async function auditRider(server, { rider: session, bookings: expected }) {
  const rider = server.riderFor(session);
  const found = await Promise.all((await rider.get('/bookings', { limit: 200 })).map((row) => settled(rider, row)));
  const alerts = await rider.get('/sos');
  const asRecorded = ({ id, status, driverId, amountDue, paymentMethod, rating, payments, problems }) => ({
    ...{ id, status, driverId, amountDue },
    ...(status === 'completed' && {
      method: paymentMethod,
      stars: rating?.stars,
      refunds: payments.flatMap(({ refunds }) => refunds.map(({ amount }) => amount)),
      replies: problems.map(({ reply }) => reply),
      alerts: alerts.filter(({ bookingId }) => bookingId === id).length,
    }),
  });
  assert.ok(alerts.every(({ acknowledgedAt }) => acknowledgedAt));
  assert.deepEqual(found.map(asRecorded).sort(byId), expected.toSorted(byId));
  assert.equal((await rider.get('/wallets')).length, 1);

  const trips = found.filter(({ status }) => status === 'completed');
  for (const { payments, amountDue, stillDue } of trips) {
    assert.deepEqual(
      [stillDue, ...payments.map(({ status, amount }) => [status, amount])],
      [0, ['success', amountDue]],
    );
  }
  const recorded = trips.flatMap(({ payments }) => payments).filter(({ method }) => method !== 'cash');
  const charged = server.gateways.payment.charges.filter(({ phone }) => phone === rider.phone);
  assert.deepEqual(
    charged.map(({ reference, amount }) => ({ id: reference, amount })).sort(byId),
    recorded.map(({ id, amount }) => ({ id, amount })).sort(byId),
  );

  for (const { reference, refunds } of recorded) {
    const sent = () => server.gateways.payment.refunds.filter(({ chargeReference }) => chargeReference === reference);
    await waitFor(() => sent().length >= refunds.length, 'a refund to reach the gateway');
    assert.deepEqual(
      sent().map(({ amount, status }) => [amount, status]),
      refunds.map(({ amount }) => [amount, 'success']),
    );
  }
}

/** Each rider has exactly the bookings that they were told of, and the gateway one charge or refund for each that was made. */
export const auditLedger = (server, ledger) => inLanes(ledger.length, 4, (index) => auditRider(server, ledger[index]));
