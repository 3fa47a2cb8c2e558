import { Refusal } from '../Refusal.js';
import { SetupError } from '../SetupError.js';
import { isUpToDate } from './migrate.js';

const MAX_GATHERED = 200;

/** Runs `use` with the module of the engine that the settings name, and names the setting if that fails. */
async function withEngine({ databaseUrl, databaseFile }, use) {
  try {
    return await use(await import(databaseUrl ? './postgres.js' : './sqlite.js'), databaseUrl ?? databaseFile);
  } catch (error) {
    if (error instanceof SetupError) throw error;
    const place = databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${databaseFile})`;
    const { message, code } = error instanceof Refusal && error.cause ? error.cause : error;
    throw new SetupError(`Cannot open the database ${place}: ${message || code}`, { cause: error });
  }
}

/**
 * Opens the database for queries alone, beside any running server, and changes nothing in it.
 * Unless `isUpToDate`, it has an earlier release's tables.
 */
export const readDatabase = (settings, log) =>
  withEngine(settings, async (engine, place) => {
    const { run, close } = engine.openForReading(place, log);
    try {
      return { run, close, isUpToDate: await isUpToDate({ run }) };
    } catch (error) {
      await close();
      throw error;
    }
  });

export async function openDatabase({ settings, bus, log }) {
  const engine = await withEngine(settings, ({ open }, place) => open(place, log));

  /**
   * The one way to change anything. `action(tx)` runs in a transaction, perhaps more than once, and awaits
   * only its queries: on SQLite anything else fails it. What it publishes or leaves for `afterCommit` happens once the change is on disk.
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
