import { setTimeout as pause } from 'node:timers/promises';
import { busy } from '../support/badNetwork.js';

const DELAY_MS = 1500;

/** What can befall the next call. After the last two kinds the network stays down until it is mended. */
export const FAULTS = ['delay', 'lateAnswer', 'busy', 'lostAnswer', 'lostAnswerThenDown', 'lostAnswerThenDown', 'down'];

// A phone has the app's own files installed.
const isCall = ({ pathname }) => pathname !== '/' && !/\.\w+$/.test(pathname);
// A fault is kept for a call that the rider is waiting on.
const matters = (request) =>
  !request.headers()['idempotency-probe'] && (request.method() !== 'GET' || request.url().includes('/promos/'));

/** Stands between a page and its server. `arm(fault)` spoils the next call that matters; `mend()` ends all trouble. */
export async function faultyNetwork(page) {
  const sockets = new Set();
  const underWay = new Set();
  let armed = null;
  let isDown = false;

  function cut() {
    isDown = true;
    for (const socket of sockets) socket.close();
    sockets.clear();
  }

  async function carry(route, fault) {
    if (fault === 'down') cut();
    if (isDown) return route.abort('internetdisconnected');
    if (fault === 'busy') return busy(route);
    if (fault === 'delay') await pause(DELAY_MS);
    if (!fault || fault === 'delay') return route.continue();

    if (fault === 'lostAnswerThenDown') cut();
    const response = await route.fetch();
    if (fault !== 'lateAnswer') return route.abort('connectionreset');
    await pause(DELAY_MS);
    return route.fulfill({ response });
  }

  await page.route(isCall, async (route) => {
    const fault = matters(route.request()) ? armed : null;
    if (fault) armed = null;
    const carried = carry(route, fault);
    underWay.add(carried);
    await carried.finally(() => underWay.delete(carried));
  });
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isDown) socket.close();
    else sockets.add(socket).add(socket.connectToServer());
  });

  return {
    cut,
    isDown: () => isDown,
    arm: (fault) => (armed = fault),
    async mend() {
      armed = null;
      await Promise.all(underWay);
      isDown = false;
    },
  };
}
