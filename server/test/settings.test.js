import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { freePort } from '../../test-support/freePort.js';
import { scratchFolder } from '../../test-support/scratchFolder.js';
import { runCommand } from '../../test-support/serverProcess.js';
import { readSettings } from '../settings.js';
import { SetupError } from '../SetupError.js';
import { has } from './support/checks.js';

// Nothing here is ever called.
const ENOUGH = { DISPATCH_KEY: 'sixteen-letters!', SMS_URL: 'http://127.0.0.1:1/sms' };

test('the defaults are loopback, the embedded database, and no gateway or proxy', () => {
  has(readSettings({ ...ENOUGH, PORT: '', PAYMENT_URL: ' ' }), {
    host: '127.0.0.1',
    port: 3000,
    dataDir: resolve('data'),
    offerTtlS: 30,
    searchTtlS: 120,
    databaseUrl: null,
    paymentUrl: null,
    smtpUrl: null,
    trustProxy: null,
  });
});

test('a value is read without the spaces and line end that an editor leaves', () => {
  has(readSettings({ ...ENOUGH, PORT: ' 8080\r', DISPATCH_KEY: `${ENOUGH.DISPATCH_KEY}\r` }), {
    port: 8080,
    dispatchKey: ENOUGH.DISPATCH_KEY,
  });
});

test('commands that do not serve need no key and no SMS gateway', () => {
  has(readSettings({}, { serving: false }), { dispatchKey: null, smsUrl: null });
});

for (const [name, values] of Object.entries({
  DISPATCH_KEY: [undefined, 'fifteen-letters', 'sixteen or more, with spaces'],
  SMS_URL: [undefined, 'localhost:9000', 'ftp://127.0.0.1', 'http://', 'http://user:100%sure@127.0.0.1'],
  PAYMENT_URL: ['127.0.0.1:9000', 'http://user:100%sure@127.0.0.1'],
  SMTP_URL: ['http://127.0.0.1'],
  DATABASE_URL: ['mysql://user:secret@127.0.0.1/cab'],
  PORT: ['eighty', '80a', '-1', '65536', '1e3'],
  OFFER_TTL_S: ['0', '2.5', '30s'],
  SEARCH_TTL_S: ['0', '99999999999999999999'],
  RATE_LIMIT_PER_MIN: ['0', 'none'],
  TRUST_PROXY: ['true', '*', '10.0.0.0/99', '0.0.0.0/0'],
  LOG_LEVEL: ['loud'],
})) {
  for (const value of values) {
    test(`${name}=${value ?? ''} is refused by name, without being echoed`, () => {
      const isNamed = (error) => error instanceof SetupError && error.message.startsWith(name);
      const keepsSecrets = ({ message }) => !/secret|sure|letters/.test(message);
      assert.throws(
        () => readSettings({ ...ENOUGH, MAIL_FROM: 'receipts@example.com', [name]: value }),
        (error) => isNamed(error) && keepsSecrets(error),
      );
    });
  }
}

test('a mail server needs a sender', () => {
  assert.throws(() => readSettings({ ...ENOUGH, SMTP_URL: 'smtp://127.0.0.1:1' }), /MAIL_FROM/);
});

test('serve stops at a wrong setting, names it, and shows neither a stack nor a password', async (t) => {
  const folder = await scratchFolder();
  t.after(folder.remove);
  await writeFile(join(folder.path, 'citycab.sqlite'), 'This is not a database.'.repeat(100));
  const nobodyListening = `postgres://citycab:secret@127.0.0.1:${await freePort()}/citycab`;

  for (const [env, named] of [
    [{}, /DISPATCH_KEY[^]*SMS_URL/],
    [{ ...ENOUGH, DATABASE_URL: nobodyListening }, /DATABASE_URL/],
    [{ ...ENOUGH, DATA_DIR: folder.path }, /DATA_DIR/],
  ]) {
    const { ended, output } = runCommand(['serve'], { env: { ...env, PORT: '0' }, cwd: folder.path });
    has(await ended, { code: 1 });
    assert.match(output(), named);
    assert.doesNotMatch(output(), /^\s+at |secret/m);
  }
});
