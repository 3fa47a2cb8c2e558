// Mistakes that lie between fields which are each well formed.
import { CAR_CLASSES } from '../../core/carClasses.js';
import { encloses, sidesOf } from '../../core/geo.js';
import { classesPricedIn } from './toRecords.js';

function* repeats(entries, path, keyOf, message) {
  const seen = new Set();
  for (const [index, entry] of entries.entries()) {
    if (seen.has(keyOf(entry))) yield { path: [...path, index], message };
    seen.add(keyOf(entry));
  }
}

const turn = (a, b, c) => Math.sign((b.lng - a.lng) * (c.lat - a.lat) - (b.lat - a.lat) * (c.lng - a.lng));
const straddles = ([a, b], [c, d]) => turn(a, b, c) * turn(a, b, d) < 0;

function* crossingSides(corners, path) {
  const sides = sidesOf(corners);
  for (const [at, side] of sides.entries()) {
    const crossed = sides.findIndex((other) => straddles(side, other) && straddles(other, side));
    if (crossed < 0) continue;
    const which = `the side from corner ${at + 1} crosses the one from corner ${crossed + 1}`;
    return yield { path, message: `must go round the area in order, but ${which}` };
  }
}

function* withoutPrices(prices, path) {
  if (classesPricedIn([prices]).length === 0)
    yield { path, message: `needs prices for one of ${CAR_CLASSES.join(', ')}` };
}

function* conflictsInCity(city, path) {
  yield* crossingSides(city.serviceArea, [...path, 'serviceArea']);
  const outside = (point) => !encloses(city.serviceArea, point);
  if (outside(city.center)) yield { path: [...path, 'center'], message: 'is outside the serviceArea' };
  for (const [index, { at }] of city.pickupPoints.entries()) {
    if (outside(at)) yield { path: [...path, 'pickupPoints', index, 'at'], message: 'is outside the serviceArea' };
  }

  const packagesPath = [...path, 'rentalPackages'];
  const kindAndHours = ({ kind, hours }) => `${kind} ${hours}`;
  yield* repeats(city.rentalPackages, packagesPath, kindAndHours, 'has the kind and hours of an earlier package');
  for (const [index, rental] of city.rentalPackages.entries()) yield* withoutPrices(rental, [...packagesPath, index]);
  for (const [tripType, prices] of Object.entries(city.fares))
    yield* withoutPrices(prices, [...path, 'fares', tripType]);
}

/** Yields {path, message} for each conflict in a file that has passed its schema. */
export function* conflictsIn({ company, cities, promos }) {
  for (const field of ['name', 'address'].filter((name) => company.gstin && !company[name])) {
    yield { path: ['company', field], message: 'is missing, and a tax invoice needs it beside the gstin' };
  }
  yield* repeats(cities, ['cities'], (city) => city.id, 'has the id of an earlier city');
  yield* repeats(promos, ['promos'], (promo) => promo.code, 'has the code of an earlier promo');
  for (const [index, city] of cities.entries()) yield* conflictsInCity(city, ['cities', index]);
  for (const [index, { cityIds = [] }] of promos.entries()) {
    for (const unknown of cityIds.filter((id) => !cities.some((city) => city.id === id))) {
      yield { path: ['promos', index, 'cityIds'], message: `names "${unknown}", which is not a city in this file` };
    }
  }
}
