#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { program } from 'commander';
import { describeFailure } from './describeFailure.js';

const { version, description } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));

// Each command is loaded only when it runs, so that none starts slower for what another needs.
const COMMANDS = [
  ['demo', 'try everything with a simulated fleet and play money', () => import('./demo.js')],
  ['serve', 'run production; needs DISPATCH_KEY and SMS_URL', () => import('./serve.js')],
  ['check', 'list what a launch lacks, and compare planned trips with the meters', () => import('./check.js')],
  ['import-map <file>', 'load places and roads from an OpenStreetMap .osm.pbf extract', () => import('./importMap.js')],
  [
    'import-places <file>',
    'load your own places from a CSV file of names, latitudes and longitudes',
    () => import('./importPlaces.js'),
  ],
  ['backup <file>', 'copy the embedded database to a new file, even while it serves', () => import('./backup.js')],
  [
    'restore <file>',
    'put a backup in the embedded database’s place, keeping what was there',
    () => import('./restore.js'),
  ],
  ['init-operator <file>', 'write out the built-in cities and tariffs, to edit', () => import('./initOperator.js')],
  [
    'export-trips',
    'write the trips completed on some days, in India’s time, as CSV',
    () => import('./exportTrips.js'),
    { '--from <day>': 'the first day, such as 2030-03-01', '--to <day>': 'the last day' },
  ],
];

program
  .name('citycab')
  .description(description)
  .version(version)
  .showHelpAfterError()
  .addHelpText('after', '\nSettings are environment variables, listed in docs/operating.md.');

for (const [usage, summary, load, options = {}] of COMMANDS) {
  const command = program.command(usage).description(summary);
  for (const option of Object.entries(options)) command.requiredOption(...option);
  command.action(async (given) => (await load()).run(given));
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(`citycab: ${describeFailure(error)}`);
  process.exit(1);
}
