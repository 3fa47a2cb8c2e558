import { CAR_CLASSES } from '../core/carClasses.js';
import { fareOfClass } from '../core/fares.js';
import { HOUR } from './movableClock.js';
import { LOCAL_TRIP, PLACES } from './samples.js';

const DRIVER_STEPS = ['driver_assigned', 'arriving', 'on_trip', 'completed'];

export const METER = { distanceM: 9000, durationS: 1800 };

export async function rentalTrip(server, kind = 'half_day') {
  const packages = await server.visitor.get('/rental-packages', { cityId: 'mumbai' });
  return { tripType: 'rental', pickup: PLACES.bandra, packageId: packages.find((sold) => sold.kind === kind).id };
}

export const search = (rider, { trip = LOCAL_TRIP, carClasses = CAR_CLASSES } = {}) =>
  rider.post('/bookings', { ...trip, mode: 'now', carClasses });

/** Books an exact fare an hour ahead, unless `fields` say otherwise. */
export const schedule = (server, rider, { trip = LOCAL_TRIP, ...fields } = {}) =>
  rider.post('/bookings', {
    ...trip,
    mode: 'later',
    carClass: 'sedan',
    fareMode: 'exact',
    scheduledAt: new Date((server.clock ?? Date).now() + HOUR).toISOString(),
    ...fields,
  });

/** The driver bids their class's estimate, unless `fields` say otherwise. */
export const bid = (server, booking, driver, fields) =>
  server.dispatch.post('/dispatch/offers', {
    rideRequestId: booking.id,
    driverId: driver.id,
    fare: fareOfClass(booking, driver.carClass)?.estimate,
    etaMin: 5,
    ...fields,
  });

export const accept = (rider, offer, choices) =>
  rider.post(`/bookings/${offer.rideRequestId}/accept`, { offerId: offer.id, ...choices });

export const claim = (server, booking, driver) =>
  server.dispatch.post(`/dispatch/bookings/${booking.id}/claim`, { driverId: driver.id });

export const promise = (server, booking, driver) =>
  server.dispatch.post(`/dispatch/bookings/${booking.id}/reserve`, { driverId: driver.id });

export const withdrawPromise = (server, booking, driver) =>
  server.dispatch.delete(`/dispatch/bookings/${booking.id}/reserve`, { driverId: driver.id });

/** The booking's driver reports one status. */
export const report = (server, booking, status, fields) =>
  server.dispatch.post(`/dispatch/bookings/${booking.id}/status`, {
    driverId: booking.driverId,
    status,
    ...(status === 'completed' && METER),
    ...fields,
  });

/** Reports each step from the booking's status up to `status`, and gives dispatch's view of the booking. */
export async function driveTo(server, booking, status, meter) {
  let current = booking;
  for (const step of DRIVER_STEPS.slice(DRIVER_STEPS.indexOf(booking.status) + 1, DRIVER_STEPS.indexOf(status) + 1)) {
    current = await report(server, booking, step, step === 'completed' ? meter : undefined);
  }
  return current;
}

/** An instant ride with a new driver, taken to `status`: "offered", or any from driver_assigned to completed. */
export async function rideAt(server, status, { trip, carClass = 'sedan', fare, choices, meter, ...given } = {}) {
  const rider = given.rider ?? (await server.signIn());
  const driver = given.driver ?? (await server.dispatch.addDriver({ carClass }));
  const searching = await search(rider, { trip });
  const offer = await bid(server, searching, driver, fare && { fare });
  if (status !== 'offered') await driveTo(server, await accept(rider, offer, choices), status, meter);
  return { rider, driver, offer, booking: await rider.get(`/bookings/${searching.id}`) };
}

/** A trip that a new driver started without the app: a street hail, unless `fields` say otherwise. */
export async function walkUpTrip(server, { carClass, ...fields } = {}) {
  const driver = await server.dispatch.addDriver({ carClass });
  const { pickup, drop } = LOCAL_TRIP;
  const trip = { driverId: driver.id, origin: 'street', pickup, drop, ...fields };
  return { driver, booking: await server.dispatch.post('/dispatch/trips', trip) };
}
