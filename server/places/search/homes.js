import { cityAt } from '../../../core/geo.js';
import { metresFrom, nearestOf } from '../nearness.js';

export const REACH_M = 60_000;

/** cityAt, trying only the cities whose box holds the point: every imported place that is ranked asks for its city. */
function cityFinder(cities) {
  const boxes = cities.map((city) => {
    const [lats, lngs] = ['lat', 'lng'].map((axis) => city.serviceArea.map((corner) => corner[axis]));
    return {
      city,
      south: Math.min(...lats),
      north: Math.max(...lats),
      west: Math.min(...lngs),
      east: Math.max(...lngs),
    };
  });
  return ({ lat, lng }) => {
    const around = boxes.filter((box) => lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east);
    return cityAt(
      around.map(({ city }) => city),
      { lat, lng },
    );
  };
}

/**
 * A function that gives the surroundings of a rider `near` a point. Their `city` is the one that they are in or just
 * outside; a place `isAway` if it is in another one, or far from theirs. Without a city, nothing is away.
 */
export function homesIn(cities) {
  const findCity = cityFinder(cities);
  const cityOf = (place) => (place.city === undefined ? (place.city = findCity(place)) : place.city);
  const centres = cities.filter(({ active }) => active).map((city) => ({ ...city.center, city }));

  return (near) => {
    const city = near && (findCity(near) ?? nearestOf(centres, near, () => REACH_M)?.city);
    const metresTo = near ? metresFrom(near) : () => 0;
    if (!city) return { near, metresTo, isAway: () => false, isInCity: () => true };

    const fromCentre = metresFrom(city.center);
    return {
      near,
      city,
      metresTo,
      isAway: (place) => (cityOf(place) ? place.city !== city : fromCentre(place) > REACH_M),
      isInCity: (place) => cityOf(place) === city,
    };
  };
}
