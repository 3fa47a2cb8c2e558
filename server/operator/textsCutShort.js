// YAML takes the end of "Wait at pillar #5", and all of "#12, MG Road", for a comment, and drops it without a word.

const TEXT_FIELDS = new Set([
  'name',
  'address',
  'grievanceOfficer',
  'title',
  'terms',
  'note',
  'airport',
  'station',
  'en',
  'hi',
]);

function* textsIn(node, path = []) {
  if (node && typeof node === 'object') {
    for (const [key, value] of Object.entries(node))
      yield* textsIn(value, [...path, Array.isArray(node) ? Number(key) : key]);
  } else if (TEXT_FIELDS.has(path.at(-1))) {
    yield { path, text: node ?? '' };
  }
}

const inOneLine = (text) => text.replace(/\s+/g, ' ');

/** "# Words" is a remark where the text is plainly whole: after a name, a full stop, or no text at all. */
const isRemark = ({ path, text }, dropped) =>
  /^ \p{L}[\p{L}\p{M}]/u.test(dropped) && (path.at(-1) === 'name' || /(^|[.!?।])$/.test(text));

/** Yields {path, message} for each text of the parsed `tree` that a # ended in the `source`. */
export function* textsCutShort(tree, source) {
  const written = inOneLine(source.replace(/^[ \t]*#.*/gm, ''));
  for (const field of textsIn(tree)) {
    const [, ...endings] = written.split(inOneLine(`${field.path.at(-1)}: ${field.text} #`));
    if (endings.some((dropped) => !isRemark(field, dropped))) {
      yield { path: field.path, message: 'has a # in it or after it, so it needs "double quotes" around it' };
    }
  }
}
