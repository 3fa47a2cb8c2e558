import fc from 'fast-check';
import { fits } from './openApi.js';

const AWKWARD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '🚕',
    'आशा',
    '\r\n',
    '\u202e',
    '%',
    '%00',
    '\\',
    '{}',
    '[]',
    'null',
    'undefined',
  ],
  ...['__proto__', 'constructor', 'toString', "' or ''='", '<b>', '../x', '-1', '1e999', '0x10', '1.5', 'NaN'],
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2030-02-30T10:00:00Z', '2030-06-30T23:59:60Z'],
  ...['2030-01-01', '2030-01-01 10:00:00Z', '2030-01-01T10:00:00+0530', '2030-01-01T24:00:00Z'],
  ...['upi://pay?', 'upi://pay?pa=%', '00020126-1', '0002016304'],
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 1e-300, 2 ** 31, 2 ** 53, 1e308, -1e308];

export const awkwardValue = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS),
  fc.constantFrom(...AWKWARD_NUMBERS, null, undefined, true, [], {}, [[]], [null], { toString: 1, length: -1 }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

/** Values at, and just past, the limits that a schema sets. */
function edgesOf({ minimum, maximum, maxLength, maxItems, enum: choices = [] }, valid) {
  return [
    ...choices.flatMap((choice) => [choice, choice?.toUpperCase()]),
    ...(minimum === undefined ? [] : [minimum, minimum - 1, maximum, maximum + 1]),
    ...(maxLength === undefined
      ? []
      : ['a', '🚕', '9'].flatMap((unit) => [maxLength, maxLength + 1].map((n) => unit.repeat(n)))),
    ...(maxItems === undefined ? [] : [maxItems, maxItems + 1].map((length) => Array(length).fill(valid?.[0]))),
  ];
}

/** The valid value with one part, at any depth of its schema, replaced. */
function spoiled(schema, valid) {
  const parts = Object.entries(schema.properties ?? {}).map(([name, part]) =>
    spoiled(part, valid?.[name]).map((value) => ({ ...valid, [name]: value })),
  );
  if (schema.items) parts.push(spoiled(schema.items, valid?.[0]).map((item) => [item]));
  const edges = edgesOf(schema, valid);
  return fc.oneof(awkwardValue, ...(edges.length > 0 ? [fc.constantFrom(...edges)] : []), ...parts, ...parts);
}

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? 'undefined')).toWellFormed();
const asSent = (body) => JSON.parse(JSON.stringify(body) ?? 'null') ?? {};
// Unknown fields are ignored, so they alone do not make a body malformed.
const ignoringUnknown = (schema) =>
  JSON.parse(JSON.stringify(schema, (name, value) => (name === 'additionalProperties' ? undefined : value)));

function spoiledParameter(call, { name, in: place, schema }) {
  const takesNumber = [schema.type].flat().some((type) => ['integer', 'number'].includes(type));
  const texts = spoiled(schema).map(asText);
  const isMalformed = (text) => !fits(schema, takesNumber ? Number(text) : text);
  if (place === 'header') {
    const sendable = texts.map((text) => text.replace(/[^!-~\xa0-\xff]/g, '?'));
    return sendable.map((text) => ({ call: { ...call, headers: { [name]: text } }, isMalformed: isMalformed(text) }));
  }
  const part = place === 'path' ? 'params' : 'query';
  // These would change which route is called.
  const usable = place === 'path' ? texts.filter((text) => !/^\.{0,2}$/.test(text)) : texts;
  return usable.map((text) => ({
    call: { ...call, [part]: { ...call[part], [name]: text } },
    isMalformed: isMalformed(text),
  }));
}

/**
 * Generates `{call, isMalformed}` from a valid call to an operation, or is null if that takes no input.
 * A malformed call breaks the operation's schemas. The others are merely odd, and may succeed.
 */
export function spoilCall(operation, call) {
  const ways = operation.parameters.map((parameter) => spoiledParameter(call, parameter));
  if (operation.body) {
    const schema = ignoringUnknown(operation.body);
    const bodies = spoiled(schema, call.body).map((body) => ({
      call: { ...call, body },
      isMalformed: !fits(schema, asSent(body)),
    }));
    const text = JSON.stringify(call.body);
    const cutShort = fc
      .integer({ min: 1, max: text.length - 1 })
      .map((length) => ({ call: { ...call, text: text.slice(0, length) }, isMalformed: true }));
    ways.push({ arbitrary: bodies, weight: 8 }, cutShort);
  }
  return ways.length > 0 ? fc.oneof(...ways) : null;
}
