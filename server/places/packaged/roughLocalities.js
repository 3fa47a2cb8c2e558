import { metresBetween } from '../../../core/geo.js';
import { CITY_SIZED_M } from '../search/namedAreas.js';

const AGREEING_M = 1_000;
const NAMESAKE_FROM_M = 4_000;
const SAME_CITY_M = 50_000;
/** A locality is small if this many others lie within `NEIGHBOUR_M` of it. */
const NEIGHBOURS = 3;
const NEIGHBOUR_M = 2_000;
/** All that lies on one side of a station, for miles. */
const SIDE_OF_SUBURB = / (East|West)$/;

/**
 * The gazetteer's localities whose point cannot stand for the name. The less known a locality is, the more evidence it
 * needs. `witnessesOf(name)` gives the stations, post offices and GeoNames places of that name. A name that
 * `isRecurring` across India is likely to recur within a city too, though no source lists the namesake.
 */
export function roughLocalities(gazetteer, { witnessesOf, isRecurring }) {
  const localities = gazetteer.filter((place) => place.kind === 'locality');

  function isPoint(place) {
    if (place.rank === 1 || place.radiusM > CITY_SIZED_M) return false;
    const isNeighbour = (other) => other !== place && metresBetween(place, other) <= NEIGHBOUR_M;
    const isSmall = localities.filter(isNeighbour).length >= NEIGHBOURS;
    const gaps = witnessesOf(place.label).map((witness) => metresBetween(place, witness));
    if (place.rank === 3) return isSmall || gaps.some((metres) => metres <= AGREEING_M);
    if (SIDE_OF_SUBURB.test(place.label)) return false;
    const hasNamesake =
      isRecurring(place.label) || gaps.some((metres) => metres > NAMESAKE_FROM_M && metres < SAME_CITY_M);
    return isSmall && !hasNamesake;
  }

  return localities.filter((place) => !isPoint(place));
}
