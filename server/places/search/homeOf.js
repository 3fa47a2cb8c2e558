import { cityAt } from '../../../core/geo.js';
import { metresFrom, nearestOf } from '../nearness.js';

export const REACH_M = 60_000;

/**
 * The rider's surroundings. Their `city` is the one that they are in or just outside; a place `isAway` if it is in
 * another one, or far from theirs. Without a city, nothing is away.
 */
export function homeOf(cities, near) {
  const centres = () => cities.filter(({ active }) => active).map((city) => ({ ...city.center, city }));
  const city = near && (cityAt(cities, near) ?? nearestOf(centres(), near, () => REACH_M)?.city);
  const metresTo = near ? metresFrom(near) : () => 0;
  if (!city) return { near, metresTo, isAway: () => false, isInCity: () => true };

  const fromCentre = metresFrom(city.center);
  const cityOf = (place) => (place.city === undefined ? (place.city = cityAt(cities, place)) : place.city);
  return {
    near,
    city,
    metresTo,
    isAway: (place) => (cityOf(place) ? place.city !== city : fromCentre(place) > REACH_M),
    isInCity: (place) => cityOf(place) === city,
  };
}
