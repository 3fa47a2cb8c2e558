import { readFile } from 'node:fs/promises';

const text = await readFile(new URL('riderQueries.txt', import.meta.url), 'utf8');

/** `[{cityId, queries: [{q, label}]}]`, where `label` is the start of the right place's label. */
export const riderQueries = text
  .split(/^\[/m)
  .slice(1)
  .map((section) => {
    const [heading, ...lines] = section.trim().split(/\r?\n/);
    const queries = lines.map((line) => line.split(' > ')).map(([q, label]) => ({ q, label }));
    return { cityId: heading.slice(0, -1), queries };
  });
