import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../test-support/movableClock.js';
import { accept, rideAt, schedule } from '../../test-support/rides.js';
import { PROMOS } from '../../test-support/samples.js';
import { has, outcomesOf, times } from './support/checks.js';
import { cancel } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

const SORRY = { ...PROMOS.free, code: 'SORRY', listed: false, usesPerRider: 2 };
const editOperator = (operator) => ({ ...operator, promos: [...Object.values(PROMOS), SORRY] });

serverSuite(
  'promo codes',
  (server) => {
    const check = (rider, code) => rider.get(`/promos/${code}`, { cityId: 'mumbai' });
    const book = (rider, promoCode = 'SORRY') => schedule(server, rider, { promoCode });
    const isRefused = (call, reason) =>
      assert.rejects(call, ({ body }) => !has(body, { code: 'PROMO_INVALID', field: 'promoCode', reason }));

    test('an unlisted code works, and is in no list', async () => {
      assert.ok((await server.visitor.get('/promos')).every(({ code }) => code !== 'SORRY'));
      has(await book(await server.signIn(), 'sorry'), { promoCode: 'SORRY', amountDue: 0 });
    });

    test('the check, a booking and an accept give the same reason', async () => {
      const { rider, offer } = await rideAt(server, 'offered');
      await Promise.all(times(2, () => book(rider)));
      const reasons = { NOSUCH: 'unknown', OLD20: 'expired', DELHI20: 'other_city', SORRY: 'used_up' };
      for (const [promoCode, reason] of Object.entries(reasons)) {
        await isRefused(check(rider, promoCode), reason);
        await isRefused(book(rider, promoCode), reason);
        await isRefused(accept(rider, offer, { promoCode }), reason);
      }
      has(await check(await server.signIn(), 'SORRY'), { code: 'SORRY', usesPerRider: 2 });
    });

    test('of bookings made at once, exactly as many get the code as it allows', async () => {
      const { rider, offer } = await rideAt(server, 'offered');
      const outcomes = await outcomesOf([
        accept(rider, offer, { promoCode: 'SORRY' }),
        ...times(24, () => book(rider)),
      ]);
      assert.deepEqual(outcomes, [...times(23, () => 'PROMO_INVALID'), 'ok', 'ok']);
    });

    test('a ride that is cancelled or finds no driver gives its use back, and a completed one does not', async () => {
      const { rider } = await rideAt(server, 'completed', { choices: { promoCode: 'SORRY' } });
      await cancel(rider, await book(rider));
      await book(rider);
      await isRefused(book(rider), 'used_up');
      await server.advance(HOUR / 2);
      await server.advance(HOUR);
      await book(rider);
      await isRefused(book(rider), 'used_up');
    });
  },
  { editOperator },
);
