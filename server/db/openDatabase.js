import { Refusal } from '../Refusal.js';
import { SetupError } from '../SetupError.js';

const MAX_GATHERED = 200;

async function openEngine({ databaseUrl, databaseFile }, log) {
  try {
    if (databaseUrl) return await (await import('./postgres.js')).openPostgres(databaseUrl, log);
    return await (await import('./sqlite.js')).openSqlite(databaseFile, log);
  } catch (error) {
    if (error instanceof SetupError) throw error;
    const place = databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${databaseFile})`;
    throw new SetupError(`Cannot open the database ${place}: ${error.message || error.code}`, { cause: error });
  }
}

export async function openDatabase({ settings, bus, log }) {
  const engine = await openEngine(settings, log);

  /**
   * The one way to change anything. `action(tx)` runs in a transaction, perhaps more than once, and awaits
   * only its queries. What it publishes or leaves for `afterCommit` happens once the change is on disk.
   * A Refusal that it throws undoes its work; one that it returns keeps it, as a counted wrong guess must.
   */
  async function write(action) {
    let effects;
    const result = await engine.transact(({ run, queue }) => {
      effects = [];
      const afterCommit = (effect) => effects.push(effect);
      const publish = (topic, message) => afterCommit(() => bus.publish(topic, message));
      return action({ run, queue, afterCommit, publish });
    });
    for (const effect of effects) effect();
    if (result instanceof Refusal) throw result;
    return result;
  }

  /**
   * Gives `item => result`, where the items that arrive before a transaction starts share it.
   * `action(tx, items)` gives a result or a Refusal for each.
   */
  function gathered(action) {
    let open = null;
    return async (item) => {
      if (!open || open.items.length === MAX_GATHERED) {
        const batch = { items: [] };
        const seal = () => open === batch && (open = null);
        batch.results = write((tx) => (seal(), action(tx, batch.items))).finally(seal);
        open = batch;
      }
      const index = open.items.push(item) - 1;
      const result = (await open.results)[index];
      if (result instanceof Refusal) throw result;
      return result;
    };
  }

  return { run: engine.run, write, gathered, close: engine.close };
}
