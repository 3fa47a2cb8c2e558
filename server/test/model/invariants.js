// The promises, checked on what the server and the gateway show, with no help from the model.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { canMove, hasDriver } from '../../../core/bookingStates.js';
import { waitFor } from '../../../test-support/waitFor.js';

const assertDistinct = (values, promise) => assert.equal(new Set(values).size, values.length, promise);

function checkAcceptedFare({ offers, fares, roundOfReroute, tappedIds }, booking) {
  const offer = offers.find(({ id }) => id === booking.offerId);
  // The server itself may accept a bid whose answer was lost, which only the model knows of.
  if (!offer && !tappedIds.has(booking.id)) return;
  assert.deepEqual(
    [booking.id, booking.driverId, booking.carClass, roundOfReroute.has(booking.id) ? offer.fare : booking.quotedFare],
    [offer.rideRequestId, offer.driverId, offer.carClass, offer.fare],
    'a booking has the one driver and the fare of its offer',
  );
  assert.ok(booking.assignedAt < offer.expiresAt, 'an accepted offer was live');
  const { low, high } = fares[offer.carClass];
  assert.ok(low <= offer.fare && offer.fare <= high, 'an accepted fare is within its class’s band');
}

function checkCharges({ gateway, riders }, bookings) {
  const payments = bookings.flatMap((booking) => booking.payments.map((payment) => ({ ...payment, booking })));
  const charges = gateway.charges.filter(({ phone }) => riders.some((rider) => rider.phone === phone));
  const collected = [
    ...payments.filter(({ method }) => method === 'cash'),
    ...charges
      .filter(({ status }) => status === 'success')
      .map(({ reference, amount }) => ({
        amount,
        booking: payments.find((payment) => payment.reference === reference)?.booking,
      })),
  ];
  for (const { amount, booking } of collected) {
    assert.equal(amount, booking?.amountDue, 'a trip is charged its amount due');
  }
  assertDistinct(
    collected.map(({ booking }) => booking.id),
    'a trip is charged at most once',
  );
  for (const { id, paymentStatus, amountDue } of bookings.filter(({ paymentStatus }) => paymentStatus !== 'pending')) {
    const isCollected =
      (amountDue === 0 && paymentStatus !== null) || collected.some(({ booking }) => booking.id === id);
    assert.equal(paymentStatus === 'paid', isCollected, 'a trip is paid exactly when its money is taken');
  }
}

export function checkInvariants(world, bookings) {
  const driven = bookings.filter(({ status }) => hasDriver(status));
  assertDistinct(
    driven.map(({ driverId }) => driverId),
    'a driver has one trip',
  );
  const searching = bookings.filter(({ status }) => status === 'searching');
  assertDistinct(
    [...searching, ...driven]
      .filter(({ mode, userId, leftAt }) => mode === 'now' && userId && !leftAt)
      .map(({ userId }) => userId),
    'a rider has one live instant ride',
  );
  for (const { searchExpiresAt, scheduledAt } of bookings.filter(({ status }) => canMove(status, 'no_driver'))) {
    assert.ok((searchExpiresAt ?? scheduledAt) > world.clock.iso(), 'a request ends at its deadline');
  }
  for (const booking of bookings) if (booking.offerId) checkAcceptedFare(world, booking);
  checkCharges(world, bookings);
}

/** Dispatch hears every version of a booking, perhaps twice, and from one to the next the status moves along the table. */
export async function checkHistory(desk, { id, version: latest }) {
  const isFirstCopy = (event, index, events) => events.findIndex((other) => isDeepStrictEqual(other, event)) === index;
  const searching = () =>
    desk
      .received('request')
      .filter(({ rideRequestId, mode }) => rideRequestId === id && mode === 'now')
      .map(({ version }) => ({ version, status: 'searching' }));
  const history = () =>
    [...searching(), ...desk.received('booking:status').filter((event) => event.id === id)].filter(isFirstCopy);
  await waitFor(() => history().length >= latest, `dispatch to hear all of ${id}`);

  const versions = history().sort((a, b) => a.version - b.version);
  versions.forEach(({ version, status, driverId }, index) => {
    assert.equal(version, index + 1, 'a booking has one history');
    if (index === 0) return;
    const before = versions[index - 1];
    assert.ok(before.status === status || canMove(before.status, status), `${before.status} cannot become ${status}`);
    if (before.driverId && driverId) assert.equal(driverId, before.driverId, 'a booking has one driver');
  });
}
