import { cityAt } from '@citycab/core/geo.js';
import { useCities } from './useCities';

/** The served city that holds the point, or null. */
export function useCityAt(point) {
  const cities = useCities().data;
  return cities && point ? cityAt(cities, point) : null;
}
