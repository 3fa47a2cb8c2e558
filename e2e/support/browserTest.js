import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movableClock } from '../../test-support/movableClock.js';
import { startTestServer } from '../../test-support/testServer.js';
import { CHROMIUM_PATH, launchChromium, NO_CHROMIUM, WEB_ROOT } from './chromium.js';
import { openApp } from './openApp.js';
import { saveScreenshot } from './saveScreenshot.js';

const skip = !CHROMIUM_PATH && process.env.CI !== 'true' && NO_CHROMIUM;

/**
 * A test with a browser and a real server of its own: `run({server, open, t})`, where `open(options)` is `openApp`.
 * `server` holds options for `startTestServer`, or is a function that starts another kind, with `url` and `close()`.
 */
export function browserTest(name, run, { server: wanted, browserArgs } = {}) {
  test(name, { skip, timeout: 300_000 }, async (t) => {
    const browser = await launchChromium(browserArgs);
    t.after(() => browser.close());
    const server = await (typeof wanted === 'function'
      ? wanted()
      : startTestServer({ webRoot: WEB_ROOT, clock: movableClock({ running: true }), ...wanted }));
    t.after(() => server.close());

    const faults = [];
    const open = (options) => openApp(browser, { url: server.url, onFault: (fault) => faults.push(fault), ...options });
    try {
      await run({ server, open, t });
    } catch (error) {
      faults.forEach((fault) => t.diagnostic(fault));
      const page = browser.contexts().at(-1)?.pages()[0];
      if (page) await saveScreenshot(page, `failed ${name}`);
      throw error;
    }
    assert.deepEqual(faults, []);
  });
}
