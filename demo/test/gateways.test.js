import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTransport } from 'nodemailer';
import { apiClient } from '../../test-support/apiClient.js';
import { writeText } from '../../server/texts/templates.js';
import { startMailServer, startPaymentGateway, startSmsGateway } from '../gateways/index.js';

const phone = '+919876543210';
const charge = (reference, fields) => ({
  action: 'charge',
  reference,
  method: 'wallet',
  provider: 'Pocket Wallet',
  phone,
  amount: 400_00,
  ...fields,
});

async function open(t, start, options) {
  const gateway = await start(options);
  t.after(() => gateway.close());
  return { gateway, send: (call) => apiClient(gateway.url).post('/', call) };
}

test('a reference is charged once, and a wallet declines what it cannot cover', async (t) => {
  const { gateway, send } = await open(t, startPaymentGateway);
  const answers = [];
  for (const reference of ['a', 'a', 'b', 'c']) answers.push(await send(charge(reference)));

  assert.deepEqual(
    answers.map(({ status }) => status),
    ['success', 'success', 'success', 'failed'],
  );
  assert.deepEqual(answers[1], answers[0]);
  assert.equal(gateway.balanceOf(phone, 'Pocket Wallet'), 200_00);
  assert.equal((await send(charge('d', { provider: 'Empty Wallet', amount: 1 }))).status, 'failed');
});

test('pay-later has a limit, and a company that lists the rider leaves their money alone', async (t) => {
  const { send } = await open(t, startPaymentGateway, { companiesOf: () => ['27AAACZ9999Z1ZC'] });
  assert.equal((await send(charge('a', { method: 'pay_later', amount: 10_000_00 }))).status, 'success');
  assert.equal((await send(charge('b', { method: 'pay_later', amount: 1 }))).status, 'failed');
  assert.equal((await send(charge('c', { gstin: '27AAACZ9999Z1ZC' }))).status, 'success');

  const { wallets, payLater } = await send({ action: 'account', phone });
  assert.equal(wallets.find(({ provider }) => provider === 'Pocket Wallet').balance, 1_000_00);
  assert.equal(payLater.used, 10_000_00);
});

test('what a real gateway would refuse is refused', async (t) => {
  const { send } = await open(t, startPaymentGateway, { asksRider: true });
  await send(charge('paid'));
  await send({ action: 'cancel', reference: 'cancelled' });
  await send({ action: 'unlink', phone, provider: 'Play Wallet' });
  for (const call of [
    charge('cancelled'),
    charge('a', { gstin: '27AAACZ9999Z1ZC' }),
    charge('b', { provider: 'Play Wallet' }),
    charge('c', { provider: 'No Such Wallet' }),
    charge('d', { method: 'pay_later' }),
    { action: 'refund', reference: 'e', chargeReference: 'paid', amount: 400_01 },
    { action: 'refund', reference: 'f', chargeReference: 'a', amount: 1 },
  ]) {
    assert.equal((await send(call)).status, 'failed', call.reference);
  }
  assert.deepEqual(await send({ action: 'link', phone, provider: 'No Such Wallet' }), { linked: false });
  assert.deepEqual(await send({ action: 'confirm', phone, provider: 'Play Wallet' }), { linked: false });
});

test('a gateway that is down does not act, one that drops its answer does, and reopening forgets nothing', async (t) => {
  const { gateway, send } = await open(t, startPaymentGateway, { fault: 'down' });
  await assert.rejects(send(charge('a')), { status: 503 });
  assert.equal(gateway.charges.length, 0);

  gateway.fault = async () => 'drop';
  await assert.rejects(send(charge('a')), TypeError);
  gateway.fault = undefined;
  await gateway.close();
  await gateway.reopen();
  assert.equal((await send(charge('a'))).providerRef, gateway.charges[0].providerRef);
});

const signInText = (code) => writeText({ template: 'sign_in_code', to: phone, values: { code } });

test('only the latest messages are kept', async (t) => {
  const { gateway, send } = await open(t, startSmsGateway, { keep: 2 });
  for (const code of ['111111', '222222', '333333']) await send(signInText(code));
  assert.deepEqual([gateway.messages.length, gateway.codeFor(phone)], [2, '333333']);
});

test('a text whose wording is not registered is not taken', async (t) => {
  const { gateway, send } = await open(t, startSmsGateway);
  await assert.rejects(send({ ...signInText('111111'), text: '111111 is your code' }), { status: 400 });
  assert.deepEqual(gateway.messages, []);
});

test('the mail server decodes what it takes, and can refuse or hang up', async (t) => {
  const { gateway } = await open(t, startMailServer);
  const mail = { from: 'cabs@example.com', to: 'asha@example.com', subject: 'रसीद', text: '₹250' };
  const sendWith = (fault) => createTransport(Object.assign(gateway, { fault }).url).sendMail(mail);

  await assert.rejects(sendWith('down'), { responseCode: 451 });
  await assert.rejects(sendWith('drop'), { code: 'ECONNECTION' });
  assert.deepEqual(
    gateway.mails.map(({ to, subject, text }) => [to, subject, text.trim()]),
    [[['asha@example.com'], 'रसीद', '₹250']],
  );
});
