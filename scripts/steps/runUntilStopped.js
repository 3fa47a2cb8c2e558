import { succeeds } from './runStep.js';

/**
 * Runs servers, each given as `[command, options]`, until one ends or this process is told to stop, and then stops
 * the rest. Gives whether none of them failed.
 */
export async function runUntilStopped(...servers) {
  const stop = new AbortController();
  process.on('SIGTERM', () => stop.abort()).on('SIGINT', () => stop.abort());

  async function run([command, options]) {
    try {
      return await succeeds(command, { ...options, signal: stop.signal });
    } catch (error) {
      if (!stop.signal.aborted) throw error;
      return true;
    } finally {
      stop.abort();
    }
  }
  return (await Promise.all(servers.map(run))).every(Boolean);
}
