import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { cityAt, metresBetween } from '../../../core/geo.js';
import { cities, geographyFor, labelsOf } from './support.js';

const geography = await geographyFor({ after });

describe('naming a pin', () => {
  test('keeps the pin’s own point, and names the landmark beside it', () => {
    const point = { lat: 18.92205, lng: 72.83512 };
    assert.deepEqual(geography.reverse(point), {
      label: 'Near Gateway of India',
      address: 'Colaba, Mumbai',
      ...point,
      kind: 'pin',
    });
  });

  test('at an airport or a station it has that kind, which brings the pickup note', () => {
    assert.equal(geography.reverse({ lat: 19.0974, lng: 72.8745 }).kind, 'airport');
    assert.equal(geography.reverse({ lat: 19.0185, lng: 72.8432 }).kind, 'station');
  });

  test('falls back to the locality, the town, and then the coordinates', () => {
    assert.equal(geography.reverse({ lat: 19.214, lng: 72.825 }).label, 'Near Charkop');
    assert.equal(geography.reverse({ lat: 18.99, lng: 73.27 }).label, 'Near Matheran');
    assert.equal(geography.reverse({ lat: 0, lng: 0 }).address, '0.00000, 0.00000');
  });
});

test('each city’s map labels start with its airport, lie in it, and end with the towns around it', () => {
  for (const city of cities) {
    const labels = geography.labels(city.id);
    assert.ok(labels.length >= 250, `${city.id} has ${labels.length}`);
    assert.equal(labels[0].kind, 'airport');
    assert.equal(labels.at(-1).kind, 'town');
    assert.ok(labels.every((place) => (cityAt(cities, place) === city) === (place.kind !== 'town')));
  }
  assert.deepEqual(geography.labels('nowhere'), []);
});

describe('an operator’s own city, with no gazetteer', async () => {
  const cityAround = (name, center, pickupPoints = []) => ({
    id: name.toLowerCase(),
    name,
    active: true,
    center,
    serviceArea: [
      [-1, -1],
      [-1, 1],
      [1, 1],
      [1, -1],
    ].map(([north, east]) => ({
      lat: center.lat + north * 0.2,
      lng: center.lng + east * 0.2,
    })),
    pickupPoints,
  });
  const stand = { name: 'Swargate Cab Stand', lat: 18.501, lng: 73.863, radiusM: 100 };
  const pune = cityAround('Pune', { lat: 18.52, lng: 73.857 }, [stand]);
  const jaipur = cityAround('Jaipur', { lat: 26.912, lng: 75.787 });
  const newTown = cityAround('Navanagara', { lat: 16.2, lng: 75.2 });
  const own = await geographyFor({ after }, { cities: [pune, jaipur, newTown] });
  const first = (city, q) => own.search({ q, near: city.center })[0];

  test('has its packaged localities and airport', () => {
    assert.ok(metresBetween(first(pune, 'kothrud'), { lat: 18.507, lng: 73.807 }) < 2_500);
    assert.equal(first(jaipur, 'airport').label, 'Jaipur International Airport');
    assert.ok(labelsOf(own.labels('pune')).includes('Kothrud'));
    assert.match(own.reverse(jaipur.center).label, /^Near /);
  });

  test('finds its own stations and localities, and not their namesakes in other cities', () => {
    for (const q of ['railway station', 'shivajinagar', 'shivaji nagar station', 'airport', 'mg road', 'hinjewadi']) {
      const elsewhere = own
        .search({ q, near: pune.center })
        .filter((place) => metresBetween(place, pune.center) > 60_000);
      assert.deepEqual(labelsOf(elsewhere), [], q);
    }
    assert.equal(first(pune, 'railway station').label, 'Pune Railway Station');
    assert.equal(first(pune, 'shivaji nagar station').label, 'Shivajinagar Railway Station');
    assert.deepEqual([first(pune, 'airport').label, first(pune, 'airport').kind], ['Pune Airport', 'airport']);
  });

  test('has its pickup points and its own name', () => {
    assert.equal(first(pune, 'swargate cab').label, stand.name);
    assert.equal(own.reverse(stand).label, `Near ${stand.name}`);
    assert.equal(first(newTown, 'navanagara').lat, 16.2);
  });
});
