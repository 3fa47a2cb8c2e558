import { setImmediate as nextTurn } from 'node:timers/promises';
import { NEWEST } from '../stamps.js';

/**
 * Gives a function that visits the next few pages of a list, newest first, and starts again after its last.
 * So a sweep costs the same however long the list is; a longer list only takes more sweeps to go round.
 */
export function createRota({ pageSize, pagesPerSweep, listPage, visit }) {
  let before = NEWEST;
  return async function sweep() {
    for (let pages = 0; pages < pagesPerSweep; pages++) {
      const page = await listPage({ before, limit: pageSize });
      before = page.length === pageSize ? page.at(-1).id : NEWEST;
      await visit(page);
      if (page.length < pageSize) return;
      await nextTurn();
    }
  };
}
