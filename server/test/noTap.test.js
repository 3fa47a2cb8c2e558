import assert from 'node:assert/strict';
import { test } from 'node:test';
import { whyAmountDiffers } from '../../core/agreedAmount.js';
import { HOUR, MINUTE } from '../../test-support/movableClock.js';
import { claim, driveTo, rentalTrip, rideAt, schedule, walkUpTrip } from '../../test-support/rides.js';
import { has } from './support/checks.js';
import { chargesTo, pay, reload, riderWithWallet, whenPayment } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('what is charged without a tap', (server) => {
  const scaled = ({ distanceM, durationS }, factor) => ({
    distanceM: distanceM * factor,
    durationS: durationS * factor,
  });

  async function exact(fields, trip) {
    const { rider, choices } = await riderWithWallet(server);
    return rideAt(server, 'on_trip', { rider, trip, choices: { ...choices, ...fields } });
  }

  async function estimated() {
    const { rider, choices } = await riderWithWallet(server);
    const scheduledAt = server.clock.iso(30 * MINUTE);
    const booked = await schedule(server, rider, { ...choices, fareMode: 'estimate', scheduledAt });
    return { rider, booking: await claim(server, booked, await server.dispatch.addDriver()) };
  }

  async function tagged({ confirmed }) {
    const { rider } = await riderWithWallet(server);
    const { driver, booking } = await walkUpTrip(server);
    await rider.post('/tags', { plate: driver.plate });
    if (confirmed) await server.dispatch.post(`/dispatch/bookings/${booking.id}/tag`, { confirmed });
    return { rider, booking };
  }

  async function isCharged({ rider, booking }, meter, reasons = []) {
    await driveTo(server, booking, 'completed', meter);
    const trip = await whenPayment(rider, booking, 'paid');
    assert.deepEqual([chargesTo(server, rider)[0].amount, whyAmountDiffers(trip)], [trip.amountDue, reasons]);
    return trip;
  }

  async function waitsForTap({ rider, booking }, meter, reasons) {
    await driveTo(server, booking, 'completed', meter);
    await server.advance(HOUR);
    const trip = await reload(rider, booking);
    has(trip, { paymentStatus: 'unpaid', stillDue: trip.amountDue, payments: [] });
    assert.deepEqual([chargesTo(server, rider), whyAmountDiffers(trip)], [[], reasons]);
    has(await pay(rider, booking, 'wallet'), { status: 'success', amount: trip.amountDue });
  }

  test('an exact fare is, from a wallet or by pay-later', async () => {
    await isCharged(await exact({ promoCode: 'SAVE10' }));
    has(await isCharged(await exact({ paymentMethod: 'pay_later' })), { paymentMethod: 'pay_later' });
  });

  test('a changed route is if it costs less, and waits if it costs more', async () => {
    const [shorter, longer, onCredit] = [await exact(), await exact(), await exact({ paymentMethod: 'pay_later' })];
    await isCharged(shorter, { ...scaled(shorter.booking, 0.8), routeChanged: true }, ['route_changed']);
    for (const ride of [longer, onCredit]) {
      await waitsForTap(ride, { ...scaled(ride.booking, 2), routeChanged: true }, ['route_changed']);
    }
  });

  test('a trip that ends after 150 m is charged less than was agreed', async () => {
    const ride = await exact();
    const trip = await isCharged(ride, { distanceM: 150, durationS: 60 }, ['ended_short']);
    assert.ok(trip.amountDue < ride.booking.amountDue);
  });

  test('a toll on top of the agreed amount waits', async () => {
    await waitsForTap(await exact(), { extras: [{ kind: 'toll', amount: 85_00 }] }, ['extras']);
  });

  test('an estimate is, up to the top of its range', async () => {
    const [within, above] = [await estimated(), await estimated()];
    await isCharged(within, scaled(within.booking, 1.1));
    await waitsForTap(above, scaled(above.booking, 1.6), ['above_estimate']);
  });

  test('a rental is, up to its package price', async () => {
    const trip = await rentalTrip(server);
    await isCharged(await exact({}, trip), { distanceM: 40_000, durationS: 14_400 });
    await waitsForTap(await exact({}, trip), { distanceM: 52_000, durationS: 15_600 }, ['beyond_package']);
  });

  test('a tagged trip is once the driver has confirmed it, up to ₹2,000', async () => {
    await isCharged(await tagged({ confirmed: true }));
    await waitsForTap(await tagged({ confirmed: false }), {}, []);
    await waitsForTap(await tagged({ confirmed: true }), { distanceM: 150_000, durationS: 14_400 }, [
      'above_tag_limit',
    ]);
  });
});
