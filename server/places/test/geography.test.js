import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { cityAt, metresBetween } from '../../../core/geo.js';
import { cities, cityNamed, geographyFor, labelsOf } from './support.js';

const geography = await geographyFor({ after });
const mumbai = cityNamed('mumbai');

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

describe('the distance model', () => {
  const north = (km) => ({ lat: 19 + km / 111.195, lng: 72.85 });

  test('10 km in a straight line is 13.5 km of road, at the city’s pace', () => {
    const route = geography.route([north(0), north(10)], { city: mumbai, intercity: false });
    assert.deepEqual(route, { distanceM: 13_500, durationS: 2_349, routeLine: null });
  });

  test('stops add their legs', () => {
    assert.equal(geography.route([north(0), north(10), north(0)], { city: mumbai }).distanceM, 27_000);
  });

  test('between cities, 100 km is 122 km of road: 15 at the city’s pace and the rest at 55 km/h', () => {
    const route = geography.route([north(0), north(100)], { city: mumbai, intercity: true });
    assert.deepEqual([route.distanceM, route.durationS], [122_000, Math.round(1.5 * 29 * 60 + (107 / 55) * 3600)]);
  });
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

  test('has its pickup points and its own name', () => {
    assert.equal(first(pune, 'swargate cab').label, stand.name);
    assert.equal(own.reverse(stand).label, `Near ${stand.name}`);
    assert.equal(first(newTown, 'navanagara').lat, 16.2);
  });
});
