import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOOKING_STATUSES, canCancel, canMove, hasDriver, hasEnded, isLive } from '../bookingStates.js';

const those = (rule) => BOOKING_STATUSES.filter(rule).sort().join(' ');

test('a booking moves only along these steps', () => {
  const steps = Object.fromEntries(BOOKING_STATUSES.map((from) => [from, those((to) => canMove(from, to))]));
  assert.deepEqual(steps, {
    searching: 'cancelled driver_assigned no_driver',
    confirmed: 'cancelled driver_assigned no_driver',
    driver_assigned: 'arriving cancelled confirmed',
    arriving: 'cancelled confirmed on_trip',
    on_trip: 'completed',
    completed: '',
    cancelled: '',
    no_driver: '',
  });
});

test('it can be cancelled until the trip starts', () => {
  assert.equal(those(canCancel), 'arriving confirmed driver_assigned searching');
});

test('it holds a driver from assignment to the end of the trip', () => {
  assert.equal(those(hasDriver), 'arriving driver_assigned on_trip');
});

test('it is live, ended, or waiting for its day', () => {
  assert.equal(those(isLive), 'arriving driver_assigned on_trip searching');
  assert.equal(those(hasEnded), 'cancelled completed no_driver');
});
