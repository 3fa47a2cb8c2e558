import { LIMITS } from '../../core/limits.js';
import { savedPlaceKey, savedPlaceName, sortSavedPlaces } from '../../core/savedPlaces.js';
import { defineQuery, defineWrite } from '../db/defineQuery.js';
import { defineTable, group, plain } from '../db/defineTable.js';
import { refuse } from '../Refusal.js';
import { lockRider } from './users.js';

const savedPlaces = defineTable(
  'saved_places',
  {
    userId: plain,
    name: plain,
    place: group({ label: plain, address: plain, lat: plain, lng: plain, kind: plain, note: plain }, ''),
  },
  ['user_id', 'name'],
);

const withoutNulls = (saved) => ({
  ...saved,
  place: Object.fromEntries(Object.entries(saved.place).filter(([, value]) => value !== null)),
});

export const listSavedPlaces = defineQuery(
  (db, p) => db.selectFrom('saved_places').select(savedPlaces.columns).where('user_id', '=', p.userId),
  (rows) => sortSavedPlaces(savedPlaces.all(rows).map(withoutNulls)),
);

const deletePlace = defineWrite((db, p) =>
  db.deleteFrom('saved_places').where('user_id', '=', p.userId).where('name', '=', p.name),
);

/** Removes the place of that name, however it is spelt, and resolves to the others. */
async function vacate(tx, rider, name) {
  const [, places] = await Promise.all([lockRider(tx, rider), listSavedPlaces(tx, { userId: rider.id })]);
  const named = places.find((saved) => savedPlaceKey(saved.name) === savedPlaceKey(name));
  if (named) deletePlace(tx, named);
  return places.filter((saved) => saved !== named);
}

export const savePlace = (_, { rider, params, body, write }) =>
  write(async (tx) => {
    const others = await vacate(tx, rider, params.name);
    if (others.length >= LIMITS.savedPlaces) refuse('TOO_MANY_PLACES', { field: 'name' });
    const { label, address, lat, lng, kind, note } = body;
    const place = { label, address, lat, lng, kind, note };
    const saved = { userId: rider.id, name: savedPlaceName(params.name), place };
    savedPlaces.insert(tx, saved);
    return saved;
  });

export const removePlace = (_, { rider, params, write }) =>
  write((tx) => vacate(tx, rider, params.name).then(() => ({})));
