import assert from 'node:assert/strict';
import { REFUSALS } from '../../../core/refusals.js';

/** Asserts that the call is refused with this code, its status, a message, and the name of the field at fault. */
export const refuses = (call, code, field) =>
  assert.rejects(call, (error) => {
    assert.deepEqual([error.status, error.code], [REFUSALS[code][0], code], error.message);
    assert.match(error.body.message, /\w+ \w+/);
    if (field) assert.equal(error.field, field);
    return true;
  });

/** Asserts these fields of a record, and ignores its others. */
export function has(record, fields) {
  assert.deepEqual(Object.fromEntries(Object.keys(fields).map((name) => [name, record[name]])), fields);
}

export function mentions(text, parts) {
  for (const part of parts) assert.ok(text.includes(part), `"${part}" is not in:\n${text}`);
}

/** For calls made at once: the sorted list of "ok" or the refusal code of each. */
export async function outcomesOf(calls) {
  const settled = await Promise.allSettled(calls);
  return settled.map(({ reason }) => (reason ? (reason.code ?? reason.message) : 'ok')).sort();
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
export const idsOf = (records) => records.map(({ id }) => id);
