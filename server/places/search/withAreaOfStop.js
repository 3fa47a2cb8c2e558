import { isTrainStop, placeRecord } from '../placeRecord.js';
import { SHORTEST_NAME } from './words.js';

const STOP_SUFFIX = / (Railway|Metro) Station$/;

/** Whether the query names a lesser train stop in full, but not as a station and not by its code. */
export function isBareName(index, placeId, query) {
  const place = index.places[placeId];
  if (query.kind || !isTrainStop(place) || place.rank > 1 || !STOP_SUFFIX.test(place.label)) return false;
  return index.fullNameOf(placeId)?.length >= SHORTEST_NAME;
}

/**
 * A lesser stop is named after a village or a colony, which may be a mile from it, and which is what its bare name
 * means. Where search does not know that place, the stop's surroundings stand in for it, before the stop itself.
 */
export function withAreaOfStop(hits) {
  const [first] = hits;
  if (!first.isBare || first.match !== 'exact') return hits;
  const label = first.place.label.replace(STOP_SUFFIX, '');
  const known = hits.find(({ place }) => place.label === label);
  const { region, lat, lng } = first.place;
  const area = known ?? { place: placeRecord({ label, kind: 'locality', region, lat, lng }), match: 'area' };
  return [area, ...hits.filter((hit) => hit !== area)];
}
