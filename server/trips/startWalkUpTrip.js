import { requirePhone, userWithPhone } from '../accounts/users.js';
import { addBooking, draftBooking } from '../bookings/records.js';
import { dispatchView } from '../bookings/views.js';
import { takeDriver, withDriver } from '../offers/takeDriver.js';
import { isInside, servingCity, tripFrom } from '../pricing/checkTrip.js';
import { faresOfClasses, quoteTrip } from '../pricing/quoteTrip.js';
import { isoTime } from '../stamps.js';

export const SOURCE_BY_ORIGIN = { street: 'tagged_street', airport: 'tagged_airport', counter: 'counter' };

/** A metered trip that began without the app. It is never charged to a wallet on the strength of a typed phone. */
export async function startWalkUpTrip(services, { body, write }) {
  const { driverId, origin, pickup, drop } = body;
  const phone = body.phone ? requirePhone(body.phone) : null;
  const city = servingCity(services.operator, pickup);
  const tripType = drop && !isInside(city, drop) ? 'outstation' : 'local';
  const trip = tripFrom({ tripType, pickup, drop, outstationKind: 'one_way' });
  const quote = await quoteTrip(services, city, trip);

  return write(async (tx) => {
    const now = services.clock.now();
    const rider = phone && (await userWithPhone(tx, phone, now));
    const { driver } = await takeDriver(tx, driverId, null);
    const fares = faresOfClasses(quote, [driver.carClass], tripType);
    const draft = draftBooking({ rider, city, trip, quote, fares, now });
    const booking = addBooking(tx, {
      ...draft,
      ...withDriver(draft.internal, driver, now),
      status: 'on_trip',
      source: SOURCE_BY_ORIGIN[origin],
      fareMode: 'estimate',
      startedAt: isoTime(now),
    });
    if (rider) tx.publish('bookedForRider', { userId: rider.id, bookingId: booking.id });
    return dispatchView(booking);
  });
}
