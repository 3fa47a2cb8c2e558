import { positionAlong } from './paths.js';

const place = (label, { lat, lng }, city) => ({ label, address: city.name, lat, lng });

/** A street trip and an airport trip for riders to tag, each with the `source` that its booking will have. */
export function walkUpTrips(city) {
  const centre = place(`Central ${city.name}`, city.center, city);
  const [pickupPoint] = city.pickupPoints;
  const farEnd = pickupPoint
    ? place(pickupPoint.name, pickupPoint, city)
    : place(`Outer ${city.name}`, positionAlong([city.center, city.serviceArea[0]], 0.3), city);
  const sold = (usual) => (city.carClasses.local.includes(usual) ? usual : city.carClasses.local[0]);
  return [
    { source: 'tagged_street', carClass: sold('hatchback'), trip: { origin: 'street', pickup: centre, drop: farEnd } },
    { source: 'tagged_airport', carClass: sold('sedan'), trip: { origin: 'airport', pickup: farEnd, drop: centre } },
  ];
}
