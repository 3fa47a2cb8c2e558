import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import yaml from 'js-yaml';
import { safeParse } from 'valibot';
import { SetupError } from '../SetupError.js';
import { conflictsIn } from './conflicts.js';
import { fileSchema } from './fileSchema.js';
import { textsCutShort } from './textsCutShort.js';
import { toRecords } from './toRecords.js';

export const BUILT_IN_FILE = fileURLToPath(new URL('operator.yaml', import.meta.url));

const MISTAKES_SHOWN = 10;
// Numbers and dates stay as typed: YAML's own reading would drop a leading zero and round a price.
const AS_TYPED = yaml.FAILSAFE_SCHEMA.extend({ implicit: [yaml.types.null, yaml.types.merge] });

async function readTree(file) {
  try {
    // A no-break space, pasted from a web page, looks like a space and is not one to YAML.
    const source = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)).replaceAll('\u00a0', ' ');
    return { source, tree: yaml.load(source, { schema: AS_TYPED }) };
  } catch (error) {
    const cause = error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? 'save it as UTF-8 text' : error.message;
    throw new SetupError(`OPERATOR_FILE ${file} cannot be read: ${cause}`);
  }
}

/** "cities[mumbai].fares.local": an entry goes by its id or code, or else by its position from 1. */
function describe({ path, message, typed }, tree) {
  let name = '';
  let node = tree;
  for (const key of path) {
    node = node?.[key];
    const label = node?.id ?? node?.code;
    name += typeof key === 'number' ? `[${typeof label === 'string' ? label : key + 1}]` : `.${key}`;
  }
  return `${name.slice(1) || 'the file'} ${message}${typed ? `, not ${JSON.stringify(typed.slice(0, 60))}` : ''}`;
}

function asMistake({ path: steps = [], message, input, type }) {
  const path = steps.map(({ key }) => key);
  if (type !== 'never') return { path, message, typed: typeof input === 'string' ? input : null };
  // Between braces, YAML reads "price: 1,400" as a price of 1 and a field named 400.
  return { path, message: /^\d/.test(path.at(-1)) ? 'is not a field: write numbers without commas' : message };
}

/** The operator's company, cities, fare rules, rental packages and promos, with money in paise. */
export async function loadOperator(file) {
  const { source, tree } = await readTree(file ?? BUILT_IN_FILE);
  const { issues, output } = safeParse(fileSchema, tree);
  const mistakes = [...textsCutShort(tree, source), ...(issues?.map(asMistake) ?? conflictsIn(output))];
  if (mistakes.length === 0) return toRecords(output);

  const lines = mistakes.slice(0, MISTAKES_SHOWN).map((mistake) => describe(mistake, tree));
  if (mistakes.length > MISTAKES_SHOWN) lines.push(`and ${mistakes.length - MISTAKES_SHOWN} more`);
  throw new SetupError([`OPERATOR_FILE ${file} needs mending:`, ...lines].join('\n  '));
}
