import { setTimeout as pause } from 'node:timers/promises';

/** A finger on the glass. Unlike Playwright's clicks it waits for nothing, and hits whatever is there. */
export async function fingerOn(page) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const tap = (spot) => Promise.all([touch('touchStart', spot), touch('touchEnd')]);

  return {
    down: (spot) => touch('touchStart', spot),
    moveTo: (spot) => touch('touchMove', spot),
    up: () => touch('touchEnd'),
    tap,
    doubleTap: (spot, gapMs) => Promise.all([tap(spot), pause(gapMs).then(() => tap(spot))]),
  };
}
