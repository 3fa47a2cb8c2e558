import { readFileSync } from 'node:fs';

/** `[{cityId, queries: [{q, label}]}]`, where `label` is the start of the right place's label. */
const readQueries = (file) =>
  readFileSync(new URL(file, import.meta.url), 'utf8')
    .split(/^\[/m)
    .slice(1)
    .map((section) => {
      const [heading, ...lines] = section.trim().split(/\r?\n/);
      const queries = lines.map((line) => line.split(' > ')).map(([q, label]) => ({ q, label }));
      return { cityId: heading.slice(0, -1), queries };
    });

export const riderQueries = readQueries('riderQueries.txt');
export const unseenQueries = readQueries('unseenQueries.txt');
