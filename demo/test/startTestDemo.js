import { startDemo } from '../../cli/demo.js';
import { apiClient } from '../../test-support/apiClient.js';
import { freePort } from '../../test-support/freePort.js';
import { newPhone } from '../../test-support/samples.js';
import { scratchFolder } from '../../test-support/scratchFolder.js';
import { waitFor } from '../../test-support/waitFor.js';

/** A new rider of the demo at `url`, signed in with the code that it shows. */
export async function signInToDemo(url) {
  const phone = newPhone();
  const { demoCode } = await apiClient(url).post('/auth/otp', { phone });
  const { token } = await apiClient(url).post('/auth/verify', { phone, code: demoCode });
  const rider = apiClient(url, token);

  /** The booking, once `check` holds for it. */
  const until = ({ id }, check) =>
    waitFor(async () => {
      const booking = await rider.get(`/bookings/${id}`);
      return check(booking) && booking;
    }, `a booking where ${check}`);

  return { ...rider, token, until };
}

/** The demo in this process, with a fleet so quick that a trip takes a few seconds. */
export async function startTestDemo(settings = {}) {
  const folder = await scratchFolder();
  const PORT = String(await freePort());
  const env = { PORT, DATA_DIR: folder.path, RATE_LIMIT_PER_MIN: '1000000', ...settings };
  let running = await startDemo(env, { tickMs: 40 });
  const { url } = running;

  return {
    url,
    visitor: apiClient(url),
    signIn: () => signInToDemo(url),
    async restart() {
      await running.close();
      running = await startDemo(env, { tickMs: 40 });
    },
    async close() {
      await running.close();
      await folder.remove();
    },
  };
}
