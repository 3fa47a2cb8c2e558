import { cityAt } from '../../core/geo.js';
import { nearestOf } from './nearness.js';
import { readPlacesFile } from './packaged/placesFile.js';
import { placeRecord } from './placeRecord.js';

const CITY_CENTRE_M = 20_000;

/** Fits a place to the operator's cities: a small "town" inside one is a suburb, and its airport is well known. */
function fitted(fields, cities) {
  const isAirport = fields.kind === 'airport' || (fields.kind === 'town' && fields.label.endsWith(' Airport'));
  const city = (fields.rank === 0 || (fields.kind === 'town' && fields.rank === 1)) && cityAt(cities, fields);
  if (!city) return fields;
  if (isAirport) return { ...fields, kind: 'airport', rank: 3, region: city.name };
  return fields.label === city.name ? { ...fields, rank: 3 } : { ...fields, kind: 'locality', region: null };
}

// Of the localities that only a data set knows, about one in three is over a kilometre out.
function builtInRecord(fields) {
  const place = placeRecord(fields);
  place.isRough ||= place.kind === 'locality' && place.rank === 0;
  return place;
}

/** The operator's own cities and pickup points, where nothing else names them. */
function operatorPlaces(city, known) {
  const named = known.filter((place) => place.label === city.name);
  const spots = known.filter((place) => place.radiusM === 0 && place.rank > 0);
  const points = city.pickupPoints
    .filter((point) => !nearestOf(spots, point, () => point.radiusM))
    .map(({ name, lat, lng }) => ({ label: name, kind: 'landmark', lat, lng }));
  const centre = nearestOf(named, city.center, () => CITY_CENTRE_M)
    ? []
    : [{ label: city.name, kind: 'town', ...city.center }];
  return [...points, ...centre].map((fields) => placeRecord({ ...fields, region: city.name, rank: 3 }));
}

/** Every place that is known without a map: `builtIn`, with the `tables` that index them, and the operator's `own`. */
export async function loadPlaces(cities) {
  const { places, tables, pinCodes } = await readPlacesFile();
  const builtIn = places.map((fields) => builtInRecord(fitted(fields, cities)));
  return {
    builtIn,
    tables,
    own: cities.flatMap((city) => operatorPlaces(city, builtIn)),
    localitiesOfPinCode: (pinCode) => pinCodes[pinCode]?.map((placeId) => builtIn[placeId]) ?? [],
  };
}
