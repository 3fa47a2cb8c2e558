import { cityAt } from '../../core/geo.js';
import { nearestOf } from './nearness.js';
import { readPackagedFile } from './packaged/packagedFile.js';
import { placeRecord } from './placeRecord.js';
import { readGazetteer } from './readGazetteer.js';
import { keyOf } from './search/words.js';

/** The operator's own cities and pickup points, where nothing else names them. */
function operatorPlaces(cities, known) {
  const spots = known.filter((place) => place.radiusM === 0);
  return cities.flatMap((city) => {
    const points = city.pickupPoints
      .filter((point) => !nearestOf(spots, point, () => point.radiusM))
      .map(({ name, lat, lng }) =>
        placeRecord({ label: name, kind: 'landmark', region: city.name, lat, lng, rank: 3 }),
      );
    const isListed = known.some((place) => place.rank > 0 && place.radiusM > 0 && place.label === city.name);
    return isListed ? points : [...points, placeRecord({ label: city.name, kind: 'town', ...city.center, rank: 3 })];
  });
}

/** Every place that is known without a map: the gazetteer's, the operator's and the packaged ones. */
export async function loadPlaces(cities) {
  const [gazetteer, packaged] = await Promise.all([readGazetteer(), readPackagedFile()]);
  const places = [...gazetteer, ...operatorPlaces(cities, gazetteer)];

  for (const [label, lat, lng, region, ...aliases] of packaged.airports) {
    const city = cityAt(cities, { lat, lng });
    places.push(
      placeRecord({ label, aliases, kind: 'airport', region: city?.name ?? region, lat, lng, rank: city ? 3 : 1 }),
    );
  }
  for (const kind of ['town', 'locality']) {
    for (const [label, lat, lng, region] of kind === 'town' ? packaged.towns : packaged.localities) {
      const city = cityAt(cities, { lat, lng });
      if (city && keyOf(label) !== keyOf(city.name)) {
        places.push(placeRecord({ label, kind: 'locality', lat, lng }));
      } else if (!city && kind === 'town') {
        places.push(placeRecord({ label, kind, region, lat, lng }));
      }
    }
  }
  return places;
}
