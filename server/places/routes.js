import { LIMITS } from '../../core/limits.js';
import * as t from '../http/schemaTypes.js';
import { FoundPlace, Place } from './schemas.js';

const point = { lat: t.latitude, lng: t.longitude };
const Places = t.listOf(Place);

export const placeRoutes = [
  {
    call: 'GET /places',
    door: 'rider',
    summary: 'Search by name, PIN code, coordinates, plus code or map link: best first, near a point if one is given',
    query: t.object({ q: t.text(LIMITS.placeQuery) }, { ...point, prefer: t.oneOf(['towns']) }),
    answer: t.listOf(FoundPlace),
    act: ({ geography }, { query: { q, lat, lng, prefer } }) =>
      geography.search({
        q,
        near: lat === undefined || lng === undefined ? undefined : { lat, lng },
        preferTowns: prefer === 'towns',
      }),
  },
  {
    call: 'GET /places/reverse',
    door: 'rider',
    summary: 'A name for a point',
    query: t.object(point),
    answer: Place,
    act: ({ geography }, { query: { lat, lng } }) => geography.reverse({ lat, lng }),
  },
  {
    call: 'GET /places/labels',
    door: 'rider',
    summary: 'A city’s places, most prominent first, to label a map that has no tiles',
    query: t.object({ cityId: t.id }),
    answer: Places,
    act: ({ geography }, { query }) => geography.labels(query.cityId),
  },
];
