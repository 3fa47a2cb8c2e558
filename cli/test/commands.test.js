import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { signInToDemo } from '../../demo/test/startTestDemo.js';
import { apiClient } from '../../test-support/apiClient.js';
import { createDeployment } from '../../test-support/deployment.js';
import { LOCAL_TRIP, newPhone } from '../../test-support/samples.js';
import { waitFor } from '../../test-support/waitFor.js';
import { runToEnd, startCommand } from './startCommand.js';

async function deploy(t) {
  const deployment = await createDeployment();
  t.after(deployment.close);
  return { ...deployment, options: (changes) => ({ cwd: deployment.folder, env: deployment.envWith(changes) }) };
}

test('--version and --help need no settings', async () => {
  const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
  assert.deepEqual(await runToEnd(['--version']), { code: 0, output: `${version}\n` });
  assert.match((await runToEnd(['--help'])).output, /demo[^]*serve[^]*import-map[^]*backup[^]*init-operator/);
});

describe('a mistake is named, with no stack', () => {
  const MISTAKES = [
    [['serve'], () => ({ DISPATCH_KEY: undefined, SMS_URL: undefined }), /DISPATCH_KEY is not set[^]*SMS_URL is not/],
    [['serve'], ({ gateways }) => ({ PORT: new URL(gateways.sms.url).port }), /PORT \d+ is already in use/],
    [['demo'], ({ gateways }) => ({ PORT: new URL(gateways.sms.url).port }), /PORT \d+ is already in use/],
    [['serve'], () => ({ DATA_DIR: 'a-file/data' }), /DATA_DIR/],
    [['demo'], () => ({ DATA_DIR: 'a-file/data' }), /DATA_DIR/],
    [['serve'], () => ({ OPERATOR_FILE: 'a-file' }), /OPERATOR_FILE a-file[^]*cities must be a list/],
    [['serve'], () => ({ WEB_ROOT: 'nowhere' }), /WEB_ROOT nowhere/],
    [['backup', 'copy.sqlite'], () => ({}), /no database at .*Check DATA_DIR/],
    [['backup', 'copy.sqlite'], () => ({ DATABASE_URL: 'postgres://127.0.0.1/cabs' }), /pg_dump/],
    [['init-operator', 'a-file'], () => ({}), /a-file already exists/],
    [['import-map', 'none.osm.pbf'], () => ({}), /none\.osm\.pbf/],
  ];
  for (const [words, settingsFor, message] of MISTAKES) {
    test(`${words[0]}: ${message.source}`, async (t) => {
      const deployment = await deploy(t);
      writeFileSync(join(deployment.folder, 'a-file'), 'cities: none');
      const { code, output } = await runToEnd(words, deployment.options(settingsFor(deployment)));

      assert.equal(code, 1);
      assert.match(output, message);
      assert.doesNotMatch(output, /^\s+at /m);
      assert.equal(readFileSync(join(deployment.folder, 'a-file'), 'utf8'), 'cities: none');
    });
  }
});

test('serve has the web app and an edited operator’s file, and nothing of the demo', async (t) => {
  const { folder, options } = await deploy(t);
  mkdirSync(join(folder, 'web'));
  writeFileSync(join(folder, 'web/index.html'), '<title>The app</title>');
  await runToEnd(['init-operator', 'mine.yaml'], options());
  const file = join(folder, 'mine.yaml');
  writeFileSync(file, readFileSync(file, 'utf8').replace('name: Mumbai\n', 'name: Greater Mumbai\n'));
  const visitor = apiClient((await startCommand(t, 'serve', options({ WEB_ROOT: 'web', OPERATOR_FILE: file }))).url);

  assert.equal(await visitor.get('/'), '<title>The app</title>');
  assert.equal((await visitor.get('/cities'))[0].name, 'Greater Mumbai');
  assert.deepEqual(await visitor.get('/promos'), []);
  assert.equal((await visitor.get('/config')).demo, undefined);
  assert.equal((await visitor.post('/auth/otp', { phone: newPhone() })).demoCode, undefined);
  await assert.rejects(visitor.get('/demo/cabs'), { status: 404 });
});

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`serve finishes the call under way on ${signal}, sent twice`, async (t) => {
    const { gateways, options } = await deploy(t);
    const { url, child, ended } = await startCommand(t, 'serve', options());
    const isRefusing = () =>
      fetch(`${url}/health`).then(
        () => false,
        () => true,
      );
    gateways.sms.fault = async () => {
      child.kill(signal);
      await waitFor(isRefusing);
      child.kill(signal);
    };

    assert.equal((await apiClient(url).request('POST', '/auth/otp', { body: { phone: newPhone() } })).status, 200);
    assert.deepEqual(await ended, { code: 0, signal: null });
  });
}

test('the demo, given production’s settings, touches neither its data nor its gateways', async (t) => {
  const { folder, gateways, options, envWith } = await deploy(t);
  const settings = { DATABASE_URL: `postgres://127.0.0.1:${new URL(gateways.sms.url).port}/cabs`, SEARCH_TTL_S: '77' };
  const { url, child, ended } = await startCommand(t, 'demo', options(settings));
  const rider = await signInToDemo(url);
  await rider.post('/wallets', { provider: 'Play Wallet' });
  const booking = await rider.post('/bookings', { ...LOCAL_TRIP, mode: 'now', carClasses: ['sedan'] });

  assert.equal((await rider.get('/config')).demo, true);
  assert.equal(Date.parse(booking.searchExpiresAt) - Date.parse(booking.createdAt), 77_000);
  assert.equal((await apiClient(url, envWith().DISPATCH_KEY).get('/dispatch/requests')).length, 1);
  assert.deepEqual([gateways.sms.messages, gateways.payment.calls], [[], []]);
  assert.deepEqual(readdirSync(join(folder, 'data')), ['demo']);
  assert.ok(existsSync(join(folder, 'data/demo/citycab.sqlite')));
  child.kill('SIGINT');
  assert.equal((await ended).code, 0);
});
