import { open } from 'node:fs/promises';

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
export async function groupCommits(connection, { run, translate, checkpoints }) {
  const log = await open(`${connection.name}-wal`, 'r+');
  connection.pragma('synchronous = NORMAL');
  const [beginReading, beginWriting, commit, rollback, mark, keep, undo] = COMMANDS.map((text) =>
    connection.prepare(text),
  );
  const session = { run, queue: run };
  const waiting = [];
  let turnEnd = null;
  let syncing = null;

  const scheduleTurnEnd = () => (turnEnd ??= setImmediate(endTurn));

  async function runInSavepoint(write) {
    mark.run();
    try {
      const result = await write.work(session);
      write.settle = () => write.resolve(result);
    } catch (error) {
      // A full disk can end the whole transaction, and with it the writes before this one.
      if (!connection.inTransaction) throw error;
      undo.run();
      write.settle = () => write.reject(error);
    }
    keep.run();
  }

  // Work may await only its own queries, so the whole batch runs before any other callback.
  async function commitTogether(batch) {
    try {
      beginWriting.run();
      for (const write of batch) await runInSavepoint(write);
      commit.run();
    } catch (error) {
      for (const write of batch) write.reject(translate(error));
      if (connection.inTransaction) rollback.run();
      return;
    }
    // Left to end the process if it fails: what is on disk is then unknown, and only a restart reads it again.
    await (syncing = log.datasync());
    syncing = null;
    checkpoints.afterWrites(batch.length);
    for (const write of batch) write.settle();
    if (waiting.length > 0) scheduleTurnEnd();
  }

  function endTurn() {
    turnEnd = null;
    if (connection.inTransaction) commit.run();
    if (!syncing && waiting.length > 0) commitTogether(waiting.splice(0));
  }

  return {
    // The reads of one turn of the event loop share a transaction, whose file locks cost more than a read does.
    run(build, parameters) {
      if (!connection.inTransaction) beginReading.run();
      scheduleTurnEnd();
      const rows = run(build, parameters);
      return syncing ? syncing.then(() => rows) : rows;
    },
    transact: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject, settle: null });
        scheduleTurnEnd();
      }),
    async close() {
      await log.close();
      clearImmediate(turnEnd);
      connection.close();
      await checkpoints.close();
    },
  };
}
