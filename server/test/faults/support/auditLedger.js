import assert from 'node:assert/strict';
import { inLanes } from './sized.js';
import { settled } from './watch.js';

const byId = (a, b) => a.id.localeCompare(b.id);

async function auditRider(server, { rider: session, bookings: expected }) {
  const rider = server.riderFor(session);
  const found = await Promise.all((await rider.get('/bookings', { limit: 200 })).map((row) => settled(rider, row)));
  const asRecorded = ({ id, status, driverId, amountDue, paymentMethod, rating }) => ({
    ...{ id, status, driverId, amountDue },
    ...(status === 'completed' && { method: paymentMethod, stars: rating?.stars }),
  });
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
}

/** Each rider has exactly the bookings that they were told of, and the gateway one charge for each trip. */
export const auditLedger = (server, ledger) => inLanes(ledger.length, 4, (index) => auditRider(server, ledger[index]));
