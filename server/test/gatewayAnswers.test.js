import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, test } from 'node:test';
import { rideAt } from '../../test-support/rides.js';
import { startTestServer } from '../../test-support/testServer.js';
import { has } from './support/checks.js';
import { pay, reload } from './support/riders.js';

// An operator's own gateway may say anything. How it is read does not depend on the database.
let server;
let reply;
let authorization;
const gateway = createServer((request, response) => {
  authorization = request.headers.authorization;
  response.writeHead(reply.status ?? 200).end(reply.text);
}).unref();

before(async () => {
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const PAYMENT_URL = `http://operator:100%25sure%40@127.0.0.1:${gateway.address().port}`;
  server = await startTestServer({ env: { PAYMENT_URL, LOG_LEVEL: 'silent' } });
});

after(() => server.close());

async function paymentAnswered(answer) {
  const { rider, booking } = await rideAt(server, 'completed');
  reply = answer;
  return { payment: await pay(rider, booking, 'pay_later'), booking: await reload(rider, booking) };
}

for (const answer of [
  { text: '' },
  { text: 'null' },
  { text: '<html>OK</html>' },
  { text: '{"status":"processing"}' },
  { text: '{"status":"success"}', status: 500 },
  { text: '{"status":"failed"}', status: 504 },
]) {
  test(`a charge answered with ${JSON.stringify(answer)} is neither paid nor failed`, async () => {
    const { payment, booking } = await paymentAnswered(answer);
    has(payment, { status: 'pending' });
    has(booking, { paymentStatus: 'pending', stillDue: payment.amount });
  });
}

test('a success counts whether its reference is a number or missing', async () => {
  const paymentOf = async (text) => (await paymentAnswered({ text })).payment;
  has(await paymentOf('{"status":"success","providerRef":42}'), { status: 'success', providerRef: '42' });
  has(await paymentOf('{"status":"success"}'), { status: 'success', providerRef: null });
});

test('only a web or UPI address is passed on for the app to open', async () => {
  const opened = async (openUrl) =>
    (await paymentAnswered({ text: JSON.stringify({ status: 'pending', openUrl }) })).payment.openUrl;
  for (const url of ['upi://pay?pa=testcab@example&tr=1', 'https://pay.example/1'])
    assert.equal(await opened(url), url);
  for (const url of ['javascript:alert(1)', 'data:text/html,x', 7]) assert.equal(await opened(url), null);
});

test('a gateway that has no "link" action still has its wallets linked', async () => {
  reply = { status: 404, text: '' };
  has(await (await server.signIn()).post('/wallets', { provider: 'A' }), { linked: true });
});

test('the name and password in its address are sent as Basic credentials', async () => {
  await paymentAnswered({ text: '{"status":"failed"}' });
  assert.equal(authorization, `Basic ${btoa('operator:100%sure@')}`);
});

test('an account of the wrong shape shows no balance, and breaks nothing', async () => {
  const rider = await server.signIn();
  for (const text of [
    'ok',
    'null',
    '[]',
    '{"wallets":7}',
    '{"wallets":[null,{"provider":"A","balance":"9"}],"payLater":1}',
  ]) {
    reply = { text };
    has(await rider.post('/wallets', { provider: 'A' }), { linked: true, balance: null });
    assert.notEqual((await rider.get('/payment-account')).payLater?.active, true);
  }
});
