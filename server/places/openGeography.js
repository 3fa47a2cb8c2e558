import { cityAt, metresBetween } from '../../core/geo.js';
import { drivingSeconds, modelledRoadM } from './distanceModel.js';
import { readGazetteer } from './readGazetteer.js';

/** Place search, pin names, map labels and road distances for the operator's cities. */
export async function openGeography({ cities }) {
  const records = (await readGazetteer('mumbai')).sort((a, b) => b.rank - a.rank);
  const placeOf = ({ name, region, lat, lng, kind }) => ({ label: name, address: region, lat, lng, kind });
  return {
    search: ({ q }) =>
      records
        .filter(({ name, aliases }) => [name, ...aliases].join().toLowerCase().includes(q.trim().toLowerCase()))
        .slice(0, 8)
        .map(placeOf),
    reverse(point) {
      const nearest = records.reduce((a, b) => (metresBetween(a, point) <= metresBetween(b, point) ? a : b));
      return { label: `Near ${nearest.name}`, address: nearest.region, lat: point.lat, lng: point.lng, kind: 'pin' };
    },
    labels: (cityId) => records.filter((record) => cityAt(cities, record)?.id === cityId).map(placeOf),
    route(points, trip) {
      const legs = points.slice(1).map((to, index) => modelledRoadM(points[index], to, trip));
      return {
        distanceM: Math.round(legs.reduce((sum, leg) => sum + leg, 0)),
        durationS: Math.round(legs.reduce((sum, leg) => sum + drivingSeconds(leg, trip), 0)),
        routeLine: null,
      };
    },
    credits: [],
    close() {},
  };
}
