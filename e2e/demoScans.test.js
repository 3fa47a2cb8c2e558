import { signInToDemo, startTestDemo } from '../demo/test/startTestDemo.js';
import { browserTest } from './support/browserTest.js';
import { WEB_ROOT } from './support/chromium.js';
import { expectAccessible } from './support/expectAccessible.js';
import { button } from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';
import { openFromMenu, sees } from './support/tripPages.js';

browserTest(
  'in the demo, both scans can be tried with no cab in front of the camera',
  async ({ server, open }) => {
    const rider = await signInToDemo(server.url);
    const user = await rider.put('/me', { name: 'Asha Rao' });
    const page = await open({ rider: { token: rider.token, user }, permissions: ['camera'] });
    async function useShownCode(name) {
      await page.locator('video').waitFor();
      await page.waitForFunction(() => document.querySelector('img[src*="/demo/qr"]')?.naturalWidth > 0);
      await expectAccessible(page);
      await saveScreenshot(page, name);
      await button(page, 'Use this code').click();
    }

    await openFromMenu(page, 'Tag ride');
    await sees(page, /Demo: cab .* is waiting to be tagged/);
    await saveScreenshot(page, 'demo tag ride');
    await button(page, 'Scan the sticker').click();
    await useShownCode('demo sticker');
    await button(page, 'View ride').click();

    await button(page, /^Payment mode/).click();
    await page.getByRole('radio', { name: /^Bharat QR/ }).click();
    await button(page, /^Scan to pay/).click();
    await useShownCode('demo payment code');
    const [bank] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Open UPI app').click()]);
    await button(bank, 'Approve').waitFor();
    await expectAccessible(bank);
    await saveScreenshot(bank, 'demo bank');
    await button(bank, 'Approve').click();
    await sees(bank, 'Approved');
    await bank.close();
    await sees(page, 'paid by Bharat QR');
  },
  { server: () => startTestDemo({ WEB_ROOT }), browserArgs: ['--use-fake-device-for-media-stream'] },
);
