import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUSINESS, PLACES } from '../../test-support/samples.js';
import { has, outcomesOf, refuses, times } from './support/checks.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('a rider’s own records', (server) => {
  test('a profile change touches only the fields that it names', async () => {
    const rider = await server.signIn({ name: 'Asha', email: ' asha@example.com ' });
    has(await rider.put('/me', { name: 'Asha Rao' }), { name: 'Asha Rao', email: 'asha@example.com' });
    has(await rider.put('/me', {}), { name: 'Asha Rao', email: 'asha@example.com' });
    for (const cleared of [null, '']) {
      await rider.put('/me', { email: 'asha@example.com' });
      has(await rider.put('/me', { email: cleared }), { name: 'Asha Rao', email: null });
    }
  });

  test('a name is kept as typed, up to 80 characters of any script', async () => {
    const rider = await server.signIn();
    for (const name of ['आशा राव 🚕', '<b>Asha</b>\nRao', "Robert'); --", '🚕'.repeat(80), '007']) {
      await rider.put('/me', { name });
      has(await rider.get('/me'), { name });
    }
  });

  test('a refused profile change names its field and saves nothing', async () => {
    const rider = await server.signIn({ name: 'Asha' });
    await refuses(rider.put('/me', { name: 'New', email: 'a@example.com,b@example.com' }), 'INVALID_EMAIL', 'email');
    for (const name of ['', '   ', 'a'.repeat(81)]) await refuses(rider.put('/me', { name }), 'INVALID_INPUT', 'name');
    await refuses(rider.put('/me', { defaultPayment: 'pay_later' }), 'INVALID_INPUT', 'defaultPayment');
    assert.deepEqual(await rider.get('/me'), rider.user);
  });

  test('a profile change cannot move the account to another phone or id', async () => {
    const [rider, other] = [await server.signIn(), await server.signIn()];
    await rider.request('PUT', '/me', { body: { id: other.user.id, phone: '+919876543210', name: 'Asha' } });
    has(await rider.get('/me'), { id: rider.user.id, phone: rider.phone });
    assert.deepEqual(await other.get('/me'), other.user);
  });

  test('two emergency contacts can be added, edited and removed', async () => {
    const rider = await server.signIn();
    const listed = async () => (await rider.get('/me/contacts')).map(({ slot, name, phone }) => [slot, name, phone]);
    assert.deepEqual(await listed(), []);
    has(await rider.put('/me/contacts/2', { name: 'माँ', phone: '098765 43210' }), { slot: 2, userId: rider.user.id });
    await rider.put('/me/contacts/1', { name: 'Ravi', phone: '9198765432' });
    await rider.put('/me/contacts/1', { name: 'Ravi K', phone: '9198765432' });
    assert.deepEqual(await listed(), [
      [1, 'Ravi K', '+919198765432'],
      [2, 'माँ', '+919876543210'],
    ]);
    await rider.delete('/me/contacts/1');
    assert.deepEqual(await listed(), [[2, 'माँ', '+919876543210']]);
  });

  test('a contact needs one of the two slots, a mobile number and a name of up to 40 characters', async () => {
    const rider = await server.signIn();
    const contact = { name: 'Ravi', phone: '9876543210' };
    for (const slot of [0, 3, 1.5, 'one']) await refuses(rider.put(`/me/contacts/${slot}`, contact), 'INVALID_INPUT');
    await refuses(rider.put('/me/contacts/1', { ...contact, phone: '011 2345 6789' }), 'INVALID_PHONE', 'phone');
    await refuses(rider.put('/me/contacts/1', { ...contact, name: 'a'.repeat(41) }), 'INVALID_INPUT', 'name');
    assert.deepEqual(await rider.get('/me/contacts'), []);
  });

  test('saving one contact or one business profile five times at once keeps one', async () => {
    const rider = await server.signIn();
    await Promise.all(times(5, () => rider.put('/me/contacts/1', { name: 'Ravi', phone: '9876543210' })));
    await Promise.all(times(5, () => rider.put('/me/business', BUSINESS)));
    assert.equal((await rider.get('/me/contacts')).length, 1);
    has(await rider.get('/me/business'), BUSINESS);
  });

  test('a business profile takes any GSTIN of 15 digits and letters, in any case and spacing', async () => {
    const rider = await server.signIn();
    await refuses(rider.get('/me/business'), 'NOT_FOUND');
    has(await rider.put('/me/business', { ...BUSINESS, gstin: '27 aaacz9999z 1zc' }), BUSINESS);
    for (const gstin of ['38AAACZ9999Z1Z9', '27AAACZ9999Z1ZD']) {
      has(await rider.put('/me/business', { ...BUSINESS, gstin }), { gstin, userId: rider.user.id });
    }
    await refuses(rider.put('/me/business', { ...BUSINESS, gstin: '27AAACZ9999Z1Z' }), 'INVALID_GSTIN', 'gstin');
    await refuses(rider.put('/me/business', { ...BUSINESS, billingEmail: 'desk' }), 'INVALID_EMAIL', 'billingEmail');
    has(await rider.get('/me/business'), { ...BUSINESS, gstin: '27AAACZ9999Z1ZD' });
  });

  test('a business profile keeps its address until that is changed, and can be removed', async () => {
    const rider = await server.signIn();
    const address = '12 Nariman Point, Mumbai 400021';
    has(await rider.put('/me/business', BUSINESS), { address: null });
    await rider.put('/me/business', { ...BUSINESS, address });
    has(await rider.put('/me/business', BUSINESS), { address });
    has(await rider.put('/me/business', { ...BUSINESS, gstin: '38AAACZ9999Z1Z9' }), { address: null });
    await rider.delete('/me/business');
    await refuses(rider.get('/me/business'), 'NOT_FOUND');
  });

  test('places are saved under a name in any case, listed with home and work first, and removed', async () => {
    const [rider, other] = [await server.signIn(), await server.signIn()];
    const save = (name, place) => rider.put(`/me/places/${encodeURIComponent(name)}`, place);
    await save('gym', PLACES.bandra);
    await save(' Gym ', PLACES.bandra);
    await save('माँ/पापा', PLACES.bandra);
    await save('WORK', PLACES.bandra);
    const home = await save('Home', { ...PLACES.bandra, kind: 'station' });
    has(home, { name: 'home', place: { ...PLACES.bandra, kind: 'station' } });
    await rider.delete('/me/places/GYM');
    const listed = await rider.get('/me/places');
    assert.deepEqual([listed[0], ...listed.slice(1).map(({ name }) => name)], [home, 'work', 'माँ/पापा']);
    assert.deepEqual(await other.get('/me/places'), []);
  });

  test('a rider has at most 20 saved places, even when saving them at once, and can still change one', async () => {
    const rider = await server.signIn();
    const save = (index) => rider.put(`/me/places/place${index}`, PLACES.bandra);
    await save(0);
    const outcomes = await outcomesOf(times(22, (index) => save(index + 1)));
    assert.deepEqual(outcomes, [...times(3, () => 'TOO_MANY_PLACES'), ...times(19, () => 'ok')]);
    await save(0);
  });

  test('text that looks empty, or holds a control character, is refused by its field', async () => {
    const rider = await server.signIn();
    for (const name of ['\u200b', ' \u2060\u3164\ufe0f ', 'a\0b', 'a\u001bb', 'a\ud83d']) {
      await refuses(rider.put('/me', { name }), 'INVALID_INPUT', 'name');
      await refuses(rider.put('/me/contacts/1', { name, phone: '9876543210' }), 'INVALID_INPUT', 'name');
      await refuses(rider.put('/me/business', { ...BUSINESS, company: name }), 'INVALID_INPUT', 'company');
    }
    await refuses(rider.put('/me/places/home', { ...PLACES.bandra, label: 'a\0' }), 'INVALID_INPUT', 'label');
    for (const name of ['क्\u200dष', '👩\u200d👧', '\u200eAsha']) has(await rider.put('/me', { name }), { name });
  });
});
