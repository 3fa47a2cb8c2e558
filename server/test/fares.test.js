import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAR_CLASSES } from '../../core/carClasses.js';
import { estimateFare, fareOfClass, totalOf } from '../../core/fares.js';
import { DAY, MINUTE } from '../../test-support/movableClock.js';
import { claim, driveTo, rentalTrip, rideAt, schedule } from '../../test-support/rides.js';
import { LOCAL_TRIP, OUTSTATION_TRIP, PLACES } from '../../test-support/samples.js';
import { has } from './support/checks.js';
import { pay, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

// 52 km in 4 h 20 min: on a half day, 12 km and one started hour over.
const meter = { distanceM: 52_000, durationS: 15_600 };
const meterFor = ({ tripType }) => (tripType === 'outstation' ? { ...meter, distanceM: 260_000 } : meter);
const withOverage = ({ price, extraKm, extraHour }) => price + 12 * extraKm + extraHour;

serverSuite('the fare, from quote to payment', (server) => {
  const TRIPS = {
    local: () => LOCAL_TRIP,
    'one-way': () => OUTSTATION_TRIP,
    return: () => ({ ...OUTSTATION_TRIP, outstationKind: 'return', returnAt: server.clock.iso(DAY) }),
    rental: async () => ({ ...(await rentalTrip(server)), stops: [PLACES.colaba, PLACES.andheri] }),
  };

  async function paysInCash(rider, booking, carClass, finalFare) {
    const ended = await reload(rider, booking);
    has(ended, {
      status: 'completed',
      carClass,
      meter: meterFor(booking),
      finalFare,
      stillDue: finalFare,
      paymentStatus: 'unpaid',
    });
    assert.equal(totalOf(ended.fareLines), finalFare);
    has(await pay(rider, booking, 'cash'), { amount: finalFare, status: 'success' });
    has(await reload(rider, booking), { amountDue: finalFare, stillDue: 0, paymentStatus: 'paid' });
  }

  for (const [name, tripOf] of Object.entries(TRIPS)) {
    for (const carClass of CAR_CLASSES) {
      async function quoted() {
        const [rider, trip] = [await server.signIn(), await tripOf()];
        return { rider, trip, ...fareOfClass(await rider.post('/quotes', trip), carClass) };
      }

      test(`${name} trip by ${carClass}, now`, async () => {
        const { rider, trip, high, tariff } = await quoted();
        const { booking } = await rideAt(server, 'completed', {
          rider,
          trip,
          carClass,
          fare: high,
          meter: meterFor(trip),
        });
        has(booking, { ...trip, packageId: tariff.id ?? null, quotedFare: high });
        await paysInCash(rider, booking, carClass, name === 'rental' ? withOverage(tariff) : high);
      });

      for (const fareMode of ['exact', 'estimate']) {
        test(`${name} trip by ${carClass}, later, at an ${fareMode} fare`, async () => {
          const { rider, trip, estimate, tariff } = await quoted();
          const scheduledAt = server.clock.iso(30 * MINUTE);
          const fields = { trip, carClass, fareMode, scheduledAt, expectedFare: estimate };
          const booking = await schedule(server, rider, fields);
          const claimed = await claim(server, booking, await server.dispatch.addDriver({ carClass }));
          await driveTo(server, claimed, 'completed', meterFor(trip));
          const unlessRental = fareMode === 'exact' ? estimate : estimateFare(tariff, meterFor(trip));
          await paysInCash(rider, booking, carClass, name === 'rental' ? withOverage(tariff) : unlessRental);
        });
      }
    }
  }

  test('a changed route is metered, keeping the driver’s factor, and the promo applies to the new fare', async () => {
    const ride = { fare: 20_001, choices: { promoCode: 'SAVE10' }, meter: { ...meter, routeChanged: true } };
    const { booking } = await rideAt(server, 'completed', ride);
    const { estimate, tariff } = fareOfClass(booking, 'sedan');
    const finalFare = Math.round((estimateFare(tariff, meter) * 20_001) / estimate);
    const discount = Math.floor(finalFare / 10);
    has(booking, { quotedFare: 20_001, finalFare, discount, amountDue: finalFare - discount });
    assert.equal(totalOf(booking.fareLines), finalFare);
  });

  test('a rental costs its package up to 40.9 km and 4 hours, whatever its route', async () => {
    const trip = await rentalTrip(server);
    const endedAfter = async (durationS) => {
      const ride = { trip, meter: { distanceM: 40_900, durationS, routeChanged: true } };
      return (await rideAt(server, 'completed', ride)).booking;
    };
    const onTime = await endedAfter(14_400);
    const { price, extraHour } = fareOfClass(onTime, 'sedan').tariff;
    has(onTime, { finalFare: price });
    has(await endedAfter(14_401), { finalFare: price + extraHour });
  });
});
