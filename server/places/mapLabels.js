import { cityAt } from '../../core/geo.js';
import { metresFrom, spotOf } from './nearness.js';

const MOST_LABELS = 600;
// With this many gazetteer places, a city's map is better without the less certain packaged ones.
const ENOUGH_LABELS = 100;
const DAY_TRIP_M = 500_000;
const KINDS_FIRST_TO_LAST = ['airport', 'locality', 'station', 'landmark', 'business', 'bus'];

function placesWithin(places, city) {
  const inCity = places.filter((place) => KINDS_FIRST_TO_LAST.includes(place.kind) && cityAt([city], place));
  const localitySpots = new Set(inCity.filter((place) => place.kind === 'locality').map(spotOf));
  const distinct = inCity.filter((place) => place.kind === 'locality' || !localitySpots.has(spotOf(place)));
  const trusted = distinct.filter((place) => place.rank > 0);
  return (trusted.length >= ENOUGH_LABELS ? trusted : distinct)
    .sort((a, b) => b.rank - a.rank || KINDS_FIRST_TO_LAST.indexOf(a.kind) - KINDS_FIRST_TO_LAST.indexOf(b.kind))
    .slice(0, MOST_LABELS);
}

function townsAround(places, city) {
  const metresTo = metresFrom(city.center);
  return places
    .filter(
      (place) => place.kind === 'town' && place.rank > 0 && metresTo(place) < DAY_TRIP_M && !cityAt([city], place),
    )
    .sort((a, b) => b.rank - a.rank || metresTo(a) - metresTo(b));
}

/** The names to write on a map that has no tiles: the city's, most prominent first, then the known towns around it. */
export const mapLabels = (places, city) =>
  [...placesWithin(places, city), ...townsAround(places, city)].map(({ label, region, lat, lng, kind }) => ({
    label: label.replace(' Railway Station', ' Station').replace(/Terminal (\d)$/, 'T$1'),
    address: region ?? city.name,
    lat,
    lng,
    kind,
  }));
