const DRAIN_LIMIT_MS = 25_000;

/** Lets calls under way finish on SIGTERM or SIGINT. A repeat is ignored, since npm passes Ctrl+C on a second time. */
export function closeOnSignal(close) {
  let closing = false;

  async function drain() {
    if (closing) return;
    closing = true;
    setTimeout(() => {
      console.error(`citycab: stopped with work still open after ${DRAIN_LIMIT_MS / 1000} s.`);
      process.exit(1);
    }, DRAIN_LIMIT_MS);
    await close();
    process.exit();
  }

  process.on('SIGTERM', drain).on('SIGINT', drain);
}
