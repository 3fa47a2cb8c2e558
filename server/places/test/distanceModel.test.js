import assert from 'node:assert/strict';
import { test } from 'node:test';
import { modelledRoute } from '../distanceModel.js';

const paceByHour = Array.from({ length: 24 }, (_, hour) => (hour === 3 ? 0.5 : 1));
const city = { minutesPer10Km: 30, paceByHour, detourFactor: 1.25, utcOffset: '+05:30' };
const north = (km) => ({ lat: 19 + km / 111.195, lng: 72.85 });

function routeBy(kilometres, { time = '12:00', intercity = false } = {}) {
  const startsAt = Date.parse(`2030-01-01T${time}+05:30`);
  const { distanceM, durationS } = modelledRoute(kilometres.map(north), { city, intercity, startsAt });
  return { km: Math.round(distanceM / 1000), minutes: Math.round(durationS / 60) };
}

test('the road is longer than the straight line by the city’s factor, and is driven at the pace of the hour', () => {
  assert.deepEqual(routeBy([0, 8]), { km: 10, minutes: 30 });
  assert.deepEqual(routeBy([0, 8], { time: '03:59' }), { km: 10, minutes: 15 });
});

test('after 10 km a leg is on faster roads, where it never passes 75 km/h', () => {
  assert.deepEqual(routeBy([0, 24]), { km: 30, minutes: 30 + 24 });
  assert.deepEqual(routeBy([0, 24], { time: '03:00' }), { km: 30, minutes: 15 + 16 });
});

test('stops add their legs, each of which starts on the streets', () => {
  assert.deepEqual(routeBy([0, 8, 0]), { km: 20, minutes: 60 });
});

test('between cities, 100 km is 122 km of road: 15 as in the city and the rest at 55 km/h', () => {
  assert.deepEqual(routeBy([0, 100], { intercity: true }), { km: 122, minutes: 36 + 117 });
});
