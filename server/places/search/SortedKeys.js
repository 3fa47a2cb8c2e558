// Edits are counted in half steps, so that the slips of spelling by ear can cost less than a wrong letter.
const SLIP = 1;
const TYPO = 2;
const NEVER = 50;
const LONGEST_KEY = 40;

const ALIKE = ['aiu', 'ck', 'cs', 'js', 'bv', 'gj', 'gk', 'dt', 'bp', 'uv', 'jl'];
const HARD_C = [...'ck'].map((letter) => letter.charCodeAt(0));
const isDigit = (code) => code >= 48 && code <= 57;
const GAP_COST = Uint8Array.from({ length: 128 }, (_, code) => {
  if (isDigit(code)) return NEVER;
  return 'aiuh'.includes(String.fromCharCode(code)) ? SLIP : TYPO;
});
const SWAP_COST = new Uint8Array(128 * 128).fill(TYPO);
for (let a = 0; a < 128; a++) {
  for (let digit = 48; digit <= 57; digit++) SWAP_COST[a * 128 + digit] = SWAP_COST[digit * 128 + a] = NEVER;
}
for (const group of ALIKE) {
  for (const a of group) for (const b of group) SWAP_COST[a.charCodeAt(0) * 128 + b.charCodeAt(0)] = SLIP;
}
for (let a = 0; a < 128; a++) SWAP_COST[a * 129] = 0;

const WIDTH = LONGEST_KEY + 1;
const table = new Uint16Array(WIDTH * WIDTH);

/** Fills row `depth` of the edit-distance table between `typed` and `key`, and gives the row's least cost. */
function fillRow(typed, key, depth, budget) {
  const row = depth * WIDTH;
  const above = row - WIDTH;
  const letter = key.charCodeAt(depth - 1);
  const letterBefore = depth > 1 ? key.charCodeAt(depth - 2) : 0;
  const gap = GAP_COST[letter];
  // People rarely get the first letter wrong, and assuming so prunes most of the walk.
  const firstLetter = depth === 1 && !(HARD_C.includes(letter) && HARD_C.includes(typed[0])) ? SLIP : 0;
  let least = (table[row] = table[above] + gap + firstLetter);
  for (let at = 1; at <= typed.length; at++) {
    // Each letter that one is ahead of the other costs at least a slip.
    if (Math.abs(at - depth) * SLIP > budget) {
      table[row + at] = NEVER;
      continue;
    }
    const swap = SWAP_COST[typed[at - 1] * 128 + letter];
    let cost = Math.min(
      table[above + at - 1] + (swap && swap + firstLetter),
      table[above + at] + gap,
      table[row + at - 1] + GAP_COST[typed[at - 1]],
    );
    if (at > 1 && typed[at - 1] === letterBefore && typed[at - 2] === letter && swap !== NEVER) {
      cost = Math.min(cost, table[above - WIDTH + at - 2] + TYPO);
    }
    table[row + at] = cost;
    if (cost < least) least = cost;
  }
  return least;
}

/** What SortedKeys searches. A key is known by its index in `keys`. */
export function keyTables(keys) {
  const ids = keys.map((_, id) => id).sort((a, b) => (keys[a] < keys[b] ? -1 : keys[a] > keys[b] ? 1 : 0));
  const sorted = ids.map((id) => keys[id]);
  const shared = sorted.map((key, at) => {
    let length = 0;
    while (at > 0 && length < key.length && key[length] === sorted[at - 1][length]) length++;
    return length;
  });
  return { sorted, ids, shared };
}

/** ASCII keys, searched by exact or misspelt prefix. Sorted, they are walked as a trie in a fraction of its memory. */
export class SortedKeys {
  #keys;
  #ids;
  /** How many letters each key shares with the one before it. */
  #shared;
  /** The next key that shares fewer, by which a walk leaves a branch. */
  #nextBranch;

  constructor({ sorted, ids, shared }) {
    this.#keys = sorted;
    this.#ids = new Int32Array(ids);
    this.#shared = new Uint16Array(sorted.length + 1);
    this.#shared.set(shared);
    this.#nextBranch = new Int32Array(sorted.length);
    for (let at = sorted.length - 1; at >= 0; at--) {
      let next = at + 1;
      while (next < sorted.length && shared[next] >= shared[at]) next = this.#nextBranch[next];
      this.#nextBranch[at] = next;
    }
  }

  /** Those keys alone whose id `isWanted`. */
  only(isWanted) {
    const ids = this.#ids.filter(isWanted);
    const tables = keyTables(this.#keys.filter((_, at) => isWanted(this.#ids[at])));
    return new SortedKeys({ ...tables, ids: tables.ids.map((at) => ids[at]) });
  }

  #endOfBranch(start, depth) {
    let end = start + 1;
    while (this.#shared[end] >= depth) end = this.#nextBranch[end];
    return end;
  }

  /** The ids of the keys that start with `prefix`. */
  startingWith(prefix) {
    const keys = this.#keys;
    let low = 0;
    let high = keys.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (keys[middle] < prefix) low = middle + 1;
      else high = middle;
    }
    return this.#ids.subarray(low, keys[low]?.startsWith(prefix) ? this.#endOfBranch(low, prefix.length) : low);
  }

  /** Calls `found(id, length, cost)` for each key whose first `length` letters are within `budget` of `text`. */
  forEachAlike(text, budget, found) {
    if (text.length > LONGEST_KEY) return;
    const keys = this.#keys;
    const typed = Array.from(text, (letter) => letter.charCodeAt(0));
    for (let at = 1; at <= typed.length; at++)
      table[at] = table[at - 1] + GAP_COST[typed[at - 1]] + (at === 1 ? SLIP : 0);

    for (let at = 0; at < keys.length;) {
      const key = keys[at];
      const lastDepth = Math.min(key.length, LONGEST_KEY);
      let next = at + 1;
      for (let depth = this.#shared[at] + 1; depth <= lastDepth; depth++) {
        if (fillRow(typed, key, depth, budget) > budget) {
          next = this.#endOfBranch(at, depth);
          break;
        }
        const cost = table[depth * WIDTH + typed.length];
        if (cost > budget) continue;
        const end = this.#endOfBranch(at, depth);
        for (let match = at; match < end; match++) found(this.#ids[match], depth, cost);
      }
      at = next;
    }
  }
}
