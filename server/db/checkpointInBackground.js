import { Worker } from 'node:worker_threads';

const WRITES_BETWEEN = 100;
// 32 MB. SQLite's own checkpoint then finds little left to copy, and lets the log start again.
const LOG_PAGES = 8000;

/**
 * Copies SQLite's log into its database on another thread, since on the main one each copy holds up every bid.
 * The thread is started by the first need of it. This takes SQLite 3.51.3 or later, where two connections may
 * safely checkpoint and write at once.
 */
export function checkpointInBackground(connection, log) {
  connection.pragma(`wal_autocheckpoint = ${LOG_PAGES}`);
  let worker = null;
  let isCopying = false;
  let uncopied = 0;

  function startWorker() {
    return new Worker(new URL('checkpointWorker.js', import.meta.url), { workerData: connection.name })
      .on('message', () => (isCopying = false))
      .on('error', (err) => log.warn({ err }, 'a checkpoint failed; its changes stay in the log'))
      .on('exit', () => ([worker, isCopying] = [null, false]));
  }

  return {
    afterWrites(count) {
      uncopied += count;
      if (uncopied < WRITES_BETWEEN || isCopying) return;
      [uncopied, isCopying] = [0, true];
      (worker ??= startWorker()).postMessage('copy');
    },
    async close() {
      if (worker) await new Promise((resolve) => worker.once('exit', resolve).postMessage('close'));
    },
  };
}
