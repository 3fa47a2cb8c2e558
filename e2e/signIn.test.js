import assert from 'node:assert/strict';
import { startDemo } from '../cli/demo.js';
import { scratchFolder } from '../test-support/scratchFolder.js';
import { browserTest } from './support/browserTest.js';
import { WEB_ROOT } from './support/chromium.js';
import { button, field, heading } from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';

browserTest(
  'acceptance check 1: a fresh install, a phone and its code lead to Profile setup, then Home shows the city',
  async ({ server, open }) => {
    const page = await open();
    await field(page, 'Mobile number').fill('098765 43210');
    await page.keyboard.press('Enter');
    await heading(page, 'Enter your code').waitFor();
    await page.keyboard.type(server.gateways.sms.codeFor('+919876543210'));

    await heading(page, 'Profile setup').waitFor();
    await field(page, 'Name').fill('Asha Rao');
    await field(page, 'E-mail (optional)').fill('asha@example.com');
    await button(page, 'Continue').click();
    await heading(page, 'Mumbai').waitFor();
    await page.reload();
    await heading(page, 'Mumbai').waitFor();

    const { user } = await server.signIn({ phone: '+919876543210' });
    assert.deepEqual([user.name, user.email], ['Asha Rao', 'asha@example.com']);
  },
);

browserTest('a returning rider goes straight Home, and a revoked session back to Sign-in', async ({ server, open }) => {
  const { phone, user } = await server.signIn({ name: 'Asha Rao' });
  const page = await open();
  await field(page, 'Mobile number').fill(phone);
  await button(page, 'Continue').click();
  await heading(page, 'Enter your code').waitFor();
  await field(page, '6-digit code').fill(server.gateways.sms.codeFor(phone));
  await heading(page, 'Mumbai').waitFor();

  const token = await page.evaluate(() => localStorage.getItem('session.v1'));
  await server.riderFor({ token, user }).post('/auth/sign-out');
  await field(page, 'Mobile number').waitFor();
});

browserTest(
  'the brand shows before any script, and Sign-in works while the other screens cannot be fetched',
  async ({ server, open }) => {
    const { phone } = await server.signIn({ name: 'Asha Rao' });
    const bare = await open({ javaScriptEnabled: false });
    await bare.locator('#splash', { hasText: 'City Cab' }).waitFor();
    await saveScreenshot(bare, 'splash');

    const page = await open({ before: (blank) => blank.route('**/ridingStage-*', (route) => route.abort()) });
    await field(page, 'Mobile number').fill(phone);
    await button(page, 'Continue').click();
    await field(page, '6-digit code').waitFor();
    await field(page, '6-digit code').fill(server.gateways.sms.codeFor(phone));
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await page.unrouteAll();
    await heading(page, 'Mumbai').waitFor();
  },
);

async function startFreshDemo() {
  const folder = await scratchFolder();
  const { url, close } = await startDemo({ PORT: '0', DATA_DIR: folder.path, WEB_ROOT, LOG_LEVEL: 'error' });
  return { url, close: () => close().finally(folder.remove) };
}

browserTest(
  'the demo says that it is one, and shows its code',
  async ({ open }) => {
    const page = await open();
    await page.getByText(/^Demo: /).waitFor();
    await saveScreenshot(page, 'demo sign-in');
    await field(page, 'Mobile number').fill('9876543210');
    await button(page, 'Continue').click();
    await page.getByText(/Your code is \d{6}/).waitFor();
    await saveScreenshot(page, 'demo code');
    await button(page, 'Fill it in').click();
    await heading(page, 'Profile setup').waitFor();
  },
  { server: startFreshDemo },
);
