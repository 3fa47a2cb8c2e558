import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import { REFUSALS } from '@citycab/core/refusals.js';
import en from '../src/i18n/en';
import hi from '../src/i18n/hi';

const SOURCE = path.join(require.resolve('../App'), '../src');

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string' ? [[prefix + name, text]] : flatten(text, `${prefix}${name}.`),
  );
const english = new Map(flatten(en));
const hindi = new Map(flatten(hi));

const withoutPlural = (key) => key.replace(/_(zero|one|other)$/, '');
const placeholdersOf = (text) => [...text.matchAll(/{{(\w+)}}/g)].map(([, name]) => name).sort();
const namesAnArea = (text) => /^\w+\.[\w.]*$/.test(text) && Object.hasOwn(en, text.split('.')[0]);
const isTranslationCall = (node) => (node.callee?.name ?? node.callee?.property?.name) === 't';

/** Each key in the code, as `{file, pattern, values}`. A part that is computed matches any one name. */
function keysInCode() {
  const files = readdirSync(SOURCE, { recursive: true }).filter((file) => /(?<!i18n.(en|hi).*)\.js$/.test(file));
  const uses = [];
  for (const file of files) {
    const note = (parts, { node, parent }) => {
      const isKeyOfCall = isTranslationCall(parent) && parent.arguments[0] === node;
      if (!isKeyOfCall && !namesAnArea(parts[0])) return;
      const pattern = new RegExp(`^${parts.map((part) => part.replaceAll('.', '\\.')).join('\\w+')}$`);
      const given = isKeyOfCall && (parent.arguments[1] ? parent.arguments[1].properties : []);
      const values = given && given.every(({ key }) => key) ? given.map(({ key }) => key.name) : null;
      uses.push({ file, pattern, values });
    };
    const options = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } };
    traverse(parseSync(readFileSync(path.join(SOURCE, file), 'utf8'), options), {
      StringLiteral: (found) => note([found.node.value], found),
      TemplateLiteral(found) {
        const parts = found.node.quasis.map(({ value }) => value.cooked);
        note(parts, found);
      },
    });
  }
  return uses;
}

const uses = keysInCode();
const keysFor = ({ pattern, values }) =>
  [...english]
    .filter(([key]) => pattern.test(withoutPlural(key)))
    .filter(([, text]) => !values || placeholdersOf(text).every((name) => values.includes(name)))
    .map(([key]) => key);

test('English and Hindi have the same keys', () => {
  expect([...hindi.keys()].sort()).toEqual([...english.keys()].sort());
});

test('English and Hindi have the same placeholders', () => {
  const placeholders = (texts) => Object.fromEntries([...texts].map(([key, text]) => [key, placeholdersOf(text)]));
  expect(placeholders(hindi)).toEqual(placeholders(english));
});

test('every key in the code exists, and is given its placeholders', () => {
  expect(uses.length).toBeGreaterThan(100);
  expect(uses.filter((use) => keysFor(use).length === 0).map(({ file, pattern }) => `${file}: ${pattern}`)).toEqual([]);
});

test('no key is unused', () => {
  const used = new Set(uses.flatMap(keysFor));
  expect([...english.keys()].filter((key) => !used.has(key))).toEqual([]);
});

test('every refusal code has Hindi', () => {
  const codes = [...Object.keys(REFUSALS), 'NO_ANSWER'];
  expect(codes.filter((code) => !/\p{Script=Devanagari}/u.test(hi.refusal[code] ?? ''))).toEqual([]);
});
