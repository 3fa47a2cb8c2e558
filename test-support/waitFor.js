import { setTimeout as pause } from 'node:timers/promises';

/** Long, because a loaded machine is slow and a passing test never waits this out. */
export const PATIENCE_MS = 30_000;

/** The first truthy result of `check`. `what` finishes the sentence "Gave up waiting for". */
export async function waitFor(check, what = check.toString(), timeoutMs = PATIENCE_MS) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await pause(15);
  }
}
