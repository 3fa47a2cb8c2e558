const TICK_MS = 250;

const listeners = new Set();
let timer = null;

/** One timer for every countdown, running only while someone listens. Returns how to stop. */
export function onTick(listener) {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((each) => each()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}
