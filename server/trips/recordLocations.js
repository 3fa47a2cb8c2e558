import { listDriversWithTrips } from '../bookings/queries.js';
import { reportedTime } from '../stamps.js';

function tripOf({ trip_id: id, user_id, places_hidden, left_at }) {
  if (id === null) return null;
  return { id, followerId: places_hidden || left_at !== null ? null : user_id };
}

export async function recordLocations({ db, bus, clock }, { body: { pings } }) {
  const rows = await listDriversWithTrips(db, { ids: pings.map(({ driverId }) => driverId) });
  const known = new Map(rows.map((row) => [row.id, row]));
  const now = clock.now();
  const heard = [];
  const unknownDriverIds = [];
  for (const { driverId: id, lat, lng, heading, at } of pings) {
    const row = known.get(id);
    if (!row) unknownDriverIds.push(id);
    else
      heard.push({
        id,
        carClass: row.car_class,
        lat,
        lng,
        heading: heading ?? 0,
        at: reportedTime(at, now),
        trip: tripOf(row),
      });
  }
  bus.publish('pings', heard);
  return { unknownDriverIds };
}
