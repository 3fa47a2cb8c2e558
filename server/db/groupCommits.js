import { open } from 'node:fs/promises';
import { lendSession } from './lendSession.js';

const COMMANDS = [
  'begin',
  'begin immediate',
  'commit',
  'rollback',
  'savepoint write',
  'release write',
  'rollback to write',
];

/**
 * Schedules the work of one SQLite connection. Writes that arrive together share a commit, each in its own savepoint.
 *
 * Every commit is synced before anything that depends on it is answered, reads included. SQLite would do that sync
 * on the main thread and stall every socket for it, so the log is synced here, in the background, in its place.
 */
export async function groupCommits(connection, { run, translate, onFailedSync }) {
  const log = await open(`${connection.name}-wal`, 'r+');
  connection.pragma('synchronous = NORMAL');
  const [beginReading, beginWriting, commit, rollback, mark, keep, undo] = COMMANDS.map((text) =>
    connection.prepare(text),
  );
  const waiting = [];
  let turnEnd = null;
  let writing = null;
  let syncing = null;
  let abandonAction = null;
  let watchdog = null;

  const scheduleTurnEnd = () => (turnEnd ??= setImmediate(endTurn));

  // Queries answer at once, so an action that is still running at the next turn is waiting for something else.
  function watchForStrays() {
    watchdog = setImmediate(() => {
      abandonAction(new Error('A write awaited something other than its own queries'));
      watchForStrays();
    });
  }

  async function runInSavepoint(write) {
    const session = lendSession({ run, queue: run });
    mark.run();
    try {
      const result = await new Promise((resolve, reject) => {
        abandonAction = reject;
        Promise.resolve(write.work(session)).then(resolve, reject);
      });
      write.settle = () => write.resolve(result);
    } catch (error) {
      // A full disk can end the whole transaction, and with it the writes before this one.
      if (!connection.inTransaction) throw error;
      undo.run();
      write.settle = () => write.reject(error);
    } finally {
      session.end();
    }
    keep.run();
  }

  async function commitTogether(batch) {
    watchForStrays();
    try {
      beginWriting.run();
      for (const write of batch) await runInSavepoint(write);
      commit.run();
      syncing = log.datasync().then(() => acknowledge(batch), onFailedSync);
    } catch (error) {
      for (const write of batch) write.reject(translate(error));
      if (connection.inTransaction) rollback.run();
    } finally {
      clearImmediate(watchdog);
    }
  }

  function acknowledge(batch) {
    syncing = null;
    for (const write of batch) write.settle();
    if (waiting.length > 0) scheduleTurnEnd();
  }

  function endTurn() {
    turnEnd = null;
    if (writing) return;
    if (connection.inTransaction) commit.run();
    if (syncing || waiting.length === 0) return;
    writing = commitTogether(waiting.splice(0)).then(() => {
      writing = null;
      if (!syncing && waiting.length > 0) scheduleTurnEnd();
    });
  }

  // The reads of one turn of the event loop share a transaction, whose file locks cost more than a read does.
  function read(build, parameters) {
    if (writing) return writing.then(() => read(build, parameters));
    if (!connection.inTransaction) beginReading.run();
    scheduleTurnEnd();
    const rows = run(build, parameters);
    return syncing ? syncing.then(() => rows) : rows;
  }

  return {
    run: read,
    transact: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject, settle: null });
        scheduleTurnEnd();
      }),
    async close() {
      await log.close();
      clearImmediate(turnEnd);
      connection.close();
    },
  };
}
