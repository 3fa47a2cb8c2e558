import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { Linter } from 'eslint';
import { CAR_CLASSES } from '../carClasses.js';

const ROOT = join(import.meta.dirname, '../..');
// A migration keeps the classes of its own release.
const IS_PRODUCT = /^(?!.*\/(test|migrations)\/).*\.js$/;

/** Every object of the product that is keyed by car class, and every list that names several: `{file, kind, classes}`. */
function tablesInCode() {
  const tables = [];
  const files = ['app/src', 'cli', 'core', 'demo', 'server']
    .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => IS_PRODUCT.test(file));

  for (const file of files) {
    const source = readFileSync(join(ROOT, file), 'utf8');
    if (!CAR_CLASSES.some((carClass) => source.includes(carClass))) continue;
    const note = (kind, names, least) => {
      const classes = CAR_CLASSES.filter((carClass) => names.includes(carClass));
      if (classes.length >= least) tables.push({ file, kind, classes });
    };
    const create = () => ({
      ObjectExpression: ({ properties }) =>
        note(
          'table',
          properties.map(({ key }) => key?.name ?? key?.value),
          1,
        ),
      ArrayExpression: ({ elements }) =>
        note(
          'list',
          elements.map((element) => element?.value),
          2,
        ),
    });
    const problems = new Linter().verify(source, {
      plugins: { own: { rules: { tables: { create } } } },
      rules: { 'own/tables': 'error' },
      linterOptions: { noInlineConfig: true },
      languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    });
    assert.deepEqual(
      problems.filter(({ fatal }) => fatal),
      [],
      file,
    );
  }
  return tables;
}

const tables = tablesInCode();

test('every table by car class has every class', () => {
  assert.ok(tables.some(({ file }) => file.endsWith('carShapes.js')));
  assert.deepEqual(
    tables.filter(({ classes }) => classes.length < CAR_CLASSES.length),
    [],
  );
});

test('the classes are listed once', () => {
  assert.deepEqual(
    tables.filter(({ kind }) => kind === 'list').map(({ file }) => file),
    ['core/carClasses.js'],
  );
});
