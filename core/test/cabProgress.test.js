import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countsAsSilentAt, minutesLeft } from '../cabProgress.js';

// A hundredth of a degree northward is 1.11 km.
const north = (hundredths, east = 0) => ({ lat: 19 + hundredths / 100, lng: 72.8 + east / 100 });
const TRIP = {
  status: 'on_trip',
  tripType: 'local',
  pickup: north(0),
  stops: [],
  drop: north(10),
  routeLine: null,
  distanceM: 15_000,
  durationS: 40 * 60,
};

test('the time to the drop is the planned time of the way that is left, and grows if the cab goes astray', () => {
  const minutes = [0, 5, 9, 10, -5].map((at) => minutesLeft(TRIP, north(at)));
  assert.deepEqual(minutes, [40, 20, 4, 1, 60]);
});

test('it includes a stop that is still ahead, and follows the roads where they are known', () => {
  const corner = north(0, 10);
  const byRoad = { ...TRIP, routeLine: [TRIP.pickup, corner, TRIP.drop].map(({ lat, lng }) => [lat, lng]) };
  for (const trip of [{ ...TRIP, stops: [corner] }, byRoad]) {
    assert.deepEqual([minutesLeft(trip, north(0, 5)), minutesLeft(trip, north(5, 5))], [32, 12]);
  }
});

test('a rental, a return trip and a trip with no drop have no time to the drop', () => {
  for (const kind of [{ tripType: 'rental' }, { outstationKind: 'return' }, { drop: null }]) {
    assert.equal(minutesLeft({ ...TRIP, ...kind }, north(5)), null);
  }
});

test('the time to the pickup follows the cab, at a town’s pace whatever the trip', () => {
  const coming = { ...TRIP, status: 'driver_assigned' };
  const minutes = [3, 1, 0].map((at) => minutesLeft(coming, north(at)));
  assert.deepEqual(minutes, [12, 4, 1]);
  assert.equal(minutesLeft({ ...coming, tripType: 'rental', distanceM: 0, durationS: 0 }, north(2)), 9);
});

test('silence is counted from the last ping, or from the start if none has come since', () => {
  const at = (time) => `2027-01-06T${time}:00.000Z`;
  const trip = { assignedAt: at('09:50'), startedAt: at('10:00') };
  const silentAt = (ping) => new Date(countsAsSilentAt(trip, ping)).toISOString();
  assert.deepEqual([null, { at: at('09:55') }, { at: at('10:20') }].map(silentAt), ['10:15', '10:15', '10:35'].map(at));
});
