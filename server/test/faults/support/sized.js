/** The short size that every test run uses, or the full one with SOAK=1. */
export const sized = (short, full) => (process.env.SOAK === '1' ? full : short);

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Runs `task(index)` `count` times, at most `lanes` at once. */
export async function inLanes(count, lanes, task) {
  let next = 0;
  async function lane() {
    while (next < count) await task(next++);
  }
  await Promise.all(times(lanes, lane));
}
