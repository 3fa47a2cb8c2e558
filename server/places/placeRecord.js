const LOCALITY_RADIUS_M = 3_500;
const TOWN_RADIUS_M = 12_000;
const CITY_RADIUS_M = 50_000;
const NO_ALIASES = [];

export const isTrainStop = ({ kind }) => kind === 'station' || kind === 'metro';
export const isLandmark = ({ kind }) => kind === 'landmark' || kind === 'business';

function radiusOf({ kind, label, region, rank }) {
  if (kind === 'town') return rank === 3 ? CITY_RADIUS_M : TOWN_RADIUS_M;
  if (kind !== 'locality') return 0;
  // A suburb that is a city of its own, such as Thane or Noida.
  return label === region ? TOWN_RADIUS_M : LOCALITY_RADIUS_M;
}

/**
 * A place as search and pin naming hold it, whatever its source. `rank` is its prominence, from 0 (only a data set
 * knows it) to 3 (everyone does). `radiusM` is how far an area's name reaches, and 0 for a single spot.
 * A place `isRough` if it is too wide, or its point too uncertain, to send a cab to.
 */
export function placeRecord(fields) {
  const { label, aliases = NO_ALIASES, kind, region = null, lat, lng, rank = 0, address = null } = fields;
  const { isRough = false } = fields;
  const radiusM = radiusOf(fields);
  // `city`, and `address` where the source has none, are worked out when they are first needed.
  return { label, aliases, kind, region, lat, lng, rank, radiusM, isRough, address, city: undefined };
}
