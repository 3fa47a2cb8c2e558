import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../test-support/apiClient.js';
import { DAY, MINUTE } from '../../test-support/movableClock.js';
import { newPhone } from '../../test-support/samples.js';
import { waitFor } from '../../test-support/waitFor.js';
import { has, outcomesOf, refuses, times } from './support/checks.js';
import { serverSuite } from './support/serverSuite.js';

const otherThan = (code, step = 1) => String((Number(code) + step) % 1_000_000).padStart(6, '0');

serverSuite('signing in', (server) => {
  const askForCode = (phone) => server.visitor.post('/auth/otp', { phone });
  const verify = (phone, code) => server.visitor.post('/auth/verify', { phone, code });
  const textsTo = (phone) => server.gateways.sms.messages.filter(({ to }) => to === phone);

  async function newCode(phone = newPhone()) {
    await askForCode(phone);
    return { phone, code: server.gateways.sms.codeFor(phone) };
  }

  async function failToSend(phone, fault, count) {
    server.gateways.sms.fault = fault;
    for (let tries = 0; tries < count; tries++) await refuses(askForCode(phone), 'SMS_UNAVAILABLE');
    server.gateways.sms.fault = null;
  }

  test('the code goes by SMS, as the only 6-digit run of its text, and is not in the answer', async () => {
    const phone = newPhone();
    const answer = await askForCode(phone);
    const [{ text }] = textsTo(phone);
    assert.deepEqual(
      text.match(/\d{6,}/g).map(({ length }) => length),
      [6],
    );
    assert.doesNotMatch(JSON.stringify(answer), /demoCode|\b\d{6}\b/);
  });

  test('a first sign-in makes an account, and a second finds it', async () => {
    const { phone, code } = await newCode();
    const first = await verify(phone, code);
    assert.equal(first.isNew, true);
    has(first.user, { phone, name: null, email: null, defaultPayment: 'cash', defaultWalletId: null });
    assert.deepEqual(await apiClient(server.url, first.token).get('/me'), first.user);

    const second = await verify(phone, (await newCode(phone)).code);
    has(second, { isNew: false, user: first.user });
    assert.notEqual(second.token, first.token);
  });

  test('a phone and a code are read as people type them', async () => {
    await askForCode('098765 43210');
    const code = server.gateways.sms.codeFor('+919876543210');
    const inDevanagari = code.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]);
    const { user } = await verify('९८७६५४३२१०', `${inDevanagari.slice(0, 3)} ${inDevanagari.slice(3)}`);
    assert.equal(user.phone, '+919876543210');
  });

  test('what is not an Indian mobile number is refused, and gets no SMS', async () => {
    const sent = server.gateways.sms.messages.length;
    for (const phone of ['987654321', '1234567890', '011 2345 6789', '+447911123456', '']) {
      await refuses(askForCode(phone), 'INVALID_PHONE');
    }
    assert.equal(server.gateways.sms.messages.length, sent);
  });

  test('a code works once, even when it is sent five times at once', async () => {
    const { phone, code } = await newCode();
    assert.deepEqual(await outcomesOf(times(5, () => verify(phone, code))), [...times(4, () => 'WRONG_CODE'), 'ok']);
    await refuses(verify(phone, code), 'WRONG_CODE');
  });

  test('a code works only for its own phone', async () => {
    await refuses(verify(newPhone(), (await newCode()).code), 'WRONG_CODE');
  });

  test('a code lasts 5 minutes', async () => {
    const [early, late] = [await newCode(), await newCode()];
    server.clock.advance(5 * MINUTE - 1);
    await verify(early.phone, early.code);
    server.clock.advance(2);
    await refuses(verify(late.phone, late.code), 'WRONG_CODE');
  });

  test('the fifth try may be right, and a sixth may not', async () => {
    const afterWrongTries = async (count) => {
      const { phone, code } = await newCode();
      for (let step = 1; step <= count; step++) await refuses(verify(phone, otherThan(code, step)), 'WRONG_CODE');
      return verify(phone, code);
    };
    assert.ok((await afterWrongTries(4)).token);
    await refuses(afterWrongTries(5), 'WRONG_CODE');
  });

  test('tries made at the same moment are all counted', async () => {
    const { phone, code } = await newCode();
    await outcomesOf(times(5, (index) => verify(phone, otherThan(code, index + 1))));
    await refuses(verify(phone, code), 'WRONG_CODE');
  });

  test('a phone gets 5 codes in 10 minutes, however it is spelt and however fast it asks', async () => {
    const phone = newPhone();
    const spellings = [phone, phone.slice(1), phone.slice(3), `0${phone.slice(3)}`];
    const outcomes = await outcomesOf(times(12, (index) => askForCode(spellings[index % 4])));
    assert.deepEqual(outcomes, [...times(7, () => 'RATE_LIMITED'), ...times(5, () => 'ok')]);
    assert.equal(textsTo(phone).length, 5);

    await server.restart();
    server.clock.advance(4 * MINUTE);
    const { body } = await server.visitor.request('POST', '/auth/otp', { body: { phone } });
    has(body, { code: 'RATE_LIMITED', retryAfterS: 6 * 60 });
    await server.advance(6 * MINUTE + 1);
    await askForCode(phone);
  });

  test('a phone gets 20 codes a day, and signing in does not reset the count', async () => {
    const phone = newPhone();
    for (let count = 0; count < 20; count++) {
      await server.signIn({ phone });
      await server.advance(11 * MINUTE);
    }
    await refuses(askForCode(phone), 'RATE_LIMITED');
    await server.advance(DAY);
    await askForCode(phone);
  });

  test('a code that could not be sent is not reported as sent, and does not lock the rider out', async () => {
    for (const fault of ['down', 'drop']) {
      const phone = newPhone();
      await failToSend(phone, fault, 7);
      assert.ok((await server.signIn({ phone })).token);
    }
  });

  test('a resend that fails leaves the code that arrived working, and one that is sent replaces it', async () => {
    for (const fault of ['down', 'drop']) {
      const { phone, code } = await newCode();
      await failToSend(phone, fault, 1);
      assert.ok((await verify(phone, code)).token);
    }
    const { phone, code } = await newCode();
    await askForCode(phone);
    await refuses(verify(phone, code), 'WRONG_CODE');
  });

  async function assertEndedBy(rider, action) {
    const { socket } = await rider.connect();
    await action();
    await refuses(rider.get('/me'), 'UNAUTHORIZED');
    await waitFor(() => socket.disconnected);
  }

  test('signing out ends that token and its sockets', async () => {
    const rider = await server.signIn();
    await assertEndedBy(rider, () => rider.post('/auth/sign-out'));
  });

  test('signing in on another phone ends the old phone’s token and sockets, and nobody else’s', async () => {
    const [oldPhone, neighbour] = [await server.signIn(), await server.signIn()];
    await assertEndedBy(oldPhone, () => server.signIn({ phone: oldPhone.phone }));
    assert.deepEqual(await neighbour.get('/me'), neighbour.user);
  });

  test('a session ends after 180 days unused, and not while it is used', async () => {
    const [used, unused] = [await server.signIn(), await server.signIn()];
    server.clock.advance(179 * DAY);
    await used.get('/me');
    server.clock.advance(DAY);
    await refuses(unused.get('/me'), 'UNAUTHORIZED');
    await server.advance(178 * DAY);
    assert.deepEqual(await used.get('/me'), used.user);
  });

  test('a store’s reviewer has a fixed code and no text, for one number, until its last day', async () => {
    const [phone, code] = [newPhone(), '480213'];
    const restartWith = (chosen) =>
      server.restart({ env: { REVIEW_SIGN_IN: `${phone},${chosen},${server.clock.iso(DAY).slice(0, 10)}` } });
    await assert.rejects(restartWith('123456'), /REVIEW_SIGN_IN must be/);
    await restartWith(code);
    await askForCode(phone);
    assert.ok((await verify(phone, code)).token);
    assert.deepEqual(textsTo(phone), []);
    await refuses(verify((await newCode()).phone, code), 'WRONG_CODE');

    await server.advance(2 * DAY);
    await askForCode(phone);
    await refuses(verify(phone, code), 'WRONG_CODE');
    assert.equal(textsTo(phone).length, 1);
  });

  test('a session outlasts a restart', async () => {
    const rider = await server.signIn();
    await server.restart();
    assert.deepEqual(await rider.get('/me'), rider.user);
  });
});
