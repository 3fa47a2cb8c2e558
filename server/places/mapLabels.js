import { cityAt } from '../../core/geo.js';

const MOST_LABELS = 600;
// With this many gazetteer places, a city's map is better without the less certain packaged ones.
const ENOUGH_LABELS = 100;
const KINDS_FIRST_TO_LAST = ['airport', 'locality', 'station', 'landmark', 'business', 'bus'];

const spotOf = ({ lat, lng }) => `${lat},${lng}`;

/** The places to write on a city's map when it has no tiles, most prominent first. */
export function mapLabels(places, city) {
  const inCity = places.filter((place) => KINDS_FIRST_TO_LAST.includes(place.kind) && cityAt([city], place));
  const localitySpots = new Set(inCity.filter((place) => place.kind === 'locality').map(spotOf));
  const distinct = inCity.filter((place) => place.kind === 'locality' || !localitySpots.has(spotOf(place)));
  const trusted = distinct.filter((place) => place.rank > 0);
  return (trusted.length >= ENOUGH_LABELS ? trusted : distinct)
    .sort((a, b) => b.rank - a.rank || KINDS_FIRST_TO_LAST.indexOf(a.kind) - KINDS_FIRST_TO_LAST.indexOf(b.kind))
    .slice(0, MOST_LABELS)
    .map(({ label, lat, lng, kind }) => ({
      label: label.replace(' Railway Station', ' Station').replace(/Terminal (\d)$/, 'T$1'),
      address: city.name,
      lat,
      lng,
      kind,
    }));
}
