// Records a database of this release, for every later one to open: node server/test/releases/recordRelease.js
// It writes VERSION.sql, which either database can load, and VERSION.json, what the server answered on it.
import { readFile, writeFile } from 'node:fs/promises';
import { bid, promise, rentalTrip, rideAt, schedule, search, walkUpTrip } from '../../../test-support/rides.js';
import {
  BUSINESS,
  LOCAL_TRIP,
  newPhone,
  OUTSTATION_TRIP,
  PLACES,
  withSamplePromos,
} from '../../../test-support/samples.js';
import { startTestServer } from '../../../test-support/testServer.js';
import { cancel, pay, refund, riderWithWallet, whenPayment } from '../support/riders.js';
import { dumpOf } from './dumpOf.js';

const RIDER_PATHS = ['/me', '/me/contacts', '/me/business', '/me/places', '/sos', '/wallets'];

async function leaveEachKindOfRow(server) {
  const { gateways } = server;
  const { rider, choices } = await riderWithWallet(server, { name: 'आशा D’Souza 🚕', email: 'asha@example.com' });
  await rider.put('/me/contacts/1', { name: "Ravi's phone", phone: '9876543210' });
  await rider.put('/me/business', BUSINESS);
  await rider.put('/me/places/home', PLACES.bandra);
  gateways.payment.asksRider = true;
  await rider.post('/wallets', { provider: 'Empty Wallet' });
  gateways.payment.asksRider = false;
  await cancel(rider, await search(rider));

  const rental = { trip: await rentalTrip(server), carClass: 'suv', choices: { isBusiness: true, promoCode: 'HALF' } };
  const { booking: rated } = await rideAt(server, 'completed', { rider, ...rental });
  await rider.post(`/bookings/${rated.id}/rating`, { stars: 5, tags: ['polite'], comment: 'Two\nlines' });
  gateways.payment.declines = () => true;
  await pay(rider, rated, 'pay_later');
  gateways.mail.fault = 'down';
  await refund(server, await pay(rider, rated, 'cash'), { amount: 1000 });
  await rider.post(`/bookings/${rated.id}/problems`, { kind: 'lost_item', text: 'An umbrella' });

  gateways.payment.fault = ({ action }) => action === 'charge' && 'down';
  const { booking: charging } = await rideAt(server, 'completed', { rider, choices, carClass: 'hatchback' });
  await whenPayment(rider, charging, 'pending');

  const upcoming = await schedule(server, rider, { trip: OUTSTATION_TRIP, fareMode: 'estimate' });
  await promise(server, upcoming, await server.dispatch.addDriver());
  await rider.post(`/bookings/${upcoming.id}/share`);
  const keyed = { key: 'a-key', body: { ...LOCAL_TRIP, mode: 'now', carClasses: ['sedan'] } };
  const searching = await rider.post('/bookings', keyed.body, keyed);
  const offer = await bid(server, searching, await server.dispatch.addDriver());
  await rider.post('/sos', { bookingId: searching.id, lat: 19.07, lng: 72.85, sentTo: ['9876543210'] });

  const hailed = await walkUpTrip(server);
  const phone = newPhone();
  await server.visitor.post('/auth/otp', { phone });
  const signingIn = { phone, code: gateways.sms.codeFor(phone) };

  const answers = {};
  for (const path of [...RIDER_PATHS, ...(await rider.get('/bookings')).map(({ id }) => `/bookings/${id}`)]) {
    answers[path] = await rider.get(path);
  }
  const unfinished = {
    keyed,
    offer,
    signingIn,
    sticker: hailed.driver.tagQr,
    charging: charging.id,
    upcoming: upcoming.id,
  };
  return { now: server.clock.now(), session: { token: rider.token, user: rider.user }, unfinished, answers };
}

const { version } = JSON.parse(await readFile(new URL('../../../package.json', import.meta.url)));
const company = { name: 'Test Cabs Ltd', address: '1 Test Road, Mumbai', gstin: '27AAACT0000T1Z5' };
const server = await startTestServer({
  env: { LOG_LEVEL: 'silent', PUBLIC_URL: 'https://cabs.example.com' },
  editOperator: (operator) => ({ ...withSamplePromos(operator), company: { ...operator.company, ...company } }),
});
try {
  const recorded = await leaveEachKindOfRow(server);
  await server.stop();
  await writeFile(new URL(`${version}.sql`, import.meta.url), await dumpOf(server.deployment));
  await writeFile(new URL(`${version}.json`, import.meta.url), `${JSON.stringify(recorded)}\n`);
} finally {
  await server.close();
}
