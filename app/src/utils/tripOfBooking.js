/** What to send to make a booking's search again. */
export function tripOfBooking({ tripType, pickup, drop, stops, packageId, outstationKind, returnAt, carClasses }) {
  const trip = { tripType, pickup, drop, stops, packageId, outstationKind, returnAt, carClasses };
  return Object.fromEntries(Object.entries(trip).filter(([, value]) => value !== null));
}
