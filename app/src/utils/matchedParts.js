const WORD = /[^\s,.()/-]+/g;

/** `text` in pieces, with `matched` on those that begin a word the way a word of `query` does. */
export function matchedParts(text, query) {
  const typed = (query.toLowerCase().match(WORD) ?? []).sort((a, b) => b.length - a.length);
  const parts = [];
  let done = 0;
  for (const { 0: word, index } of text.matchAll(WORD)) {
    const prefix = typed.find((start) => word.toLowerCase().startsWith(start));
    if (!prefix) continue;
    parts.push({ text: text.slice(done, index), matched: false });
    done = index + prefix.length;
    parts.push({ text: text.slice(index, done), matched: true });
  }
  parts.push({ text: text.slice(done), matched: false });
  return parts.filter((part) => part.text);
}
