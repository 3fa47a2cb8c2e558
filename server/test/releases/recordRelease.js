// Records a database of this release, for every later one to open: node server/test/releases/recordRelease.js
// It writes VERSION.sql, which either database can load, and VERSION.json, what the server answered on it.
import { readFile, writeFile } from 'node:fs/promises';
import { bid, rentalTrip, rideAt, schedule, search, walkUpTrip } from '../../../test-support/rides.js';
import { BUSINESS, LOCAL_TRIP, newPhone, OUTSTATION_TRIP } from '../../../test-support/samples.js';
import { startTestServer } from '../../../test-support/testServer.js';
import { cancel, pay, riderWithWallet, whenPayment } from '../support/riders.js';

const RIDER_PATHS = ['/me', '/me/contacts', '/me/business', '/sos', '/wallets'];

async function leaveEachKindOfRow(server) {
  const { gateways } = server;
  const { rider, choices } = await riderWithWallet(server, { name: 'आशा D’Souza 🚕', email: 'asha@example.com' });
  await rider.put('/me/contacts/1', { name: "Ravi's phone", phone: '9876543210' });
  await rider.put('/me/business', BUSINESS);
  await cancel(rider, await search(rider));

  const rental = { trip: await rentalTrip(server), carClass: 'suv', choices: { isBusiness: true, promoCode: 'HALF' } };
  const { booking: rated } = await rideAt(server, 'completed', { rider, ...rental });
  await rider.post(`/bookings/${rated.id}/rating`, { stars: 5, tags: ['polite'], comment: 'Two\nlines' });
  gateways.payment.declines = () => true;
  await pay(rider, rated, 'pay_later');
  gateways.mail.fault = 'down';
  await pay(rider, rated, 'cash');

  gateways.payment.fault = ({ action }) => action === 'charge' && 'down';
  const { booking: charging } = await rideAt(server, 'completed', { rider, choices, carClass: 'hatchback' });
  await whenPayment(rider, charging, 'pending');

  const upcoming = await schedule(server, rider, { trip: OUTSTATION_TRIP, fareMode: 'estimate' });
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

const literal = (value) => (typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value));

async function dumpOf({ query }) {
  const statements = [];
  for (const { type, name, sql } of await query('select * from sqlite_master where sql is not null')) {
    statements.push(sql);
    if (type !== 'table') continue;
    const rows = await query(`select * from "${name}"`);
    if (rows.length === 0) throw new Error(`Nothing was left in the table ${name}`);
    statements.push(
      ...rows.map((row) => `insert into "${name}" values (${Object.values(row).map(literal).join(', ')})`),
    );
  }
  return statements.map((statement) => `${statement};\n`).join('');
}

const { version } = JSON.parse(await readFile(new URL('../../../package.json', import.meta.url)));
const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
try {
  const recorded = await leaveEachKindOfRow(server);
  await server.stop();
  await writeFile(new URL(`${version}.sql`, import.meta.url), await dumpOf(server.deployment));
  await writeFile(new URL(`${version}.json`, import.meta.url), `${JSON.stringify(recorded)}\n`);
} finally {
  await server.close();
}
