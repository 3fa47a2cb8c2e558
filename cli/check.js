import { existsSync } from 'node:fs';
import { readDatabase } from '../server/db/openDatabase.js';
import { createLogger } from '../server/http/createLogger.js';
import { loadOperator } from '../server/operator/loadOperator.js';
import { openGeography } from '../server/places/openGeography.js';
import { compareWithMeters, TRIPS_TO_FIT } from '../server/reports/compareWithMeters.js';
import { launchGaps } from '../server/reports/launchGaps.js';
import { readSettings } from '../server/settings.js';

const row = (...cells) => cells.map((cell) => String(cell).padStart(10)).join('');
const asPercent = (ratio) => (ratio - 1).toLocaleString('en', { style: 'percent', signDisplay: 'exceptZero' });
const figuresRow = (name, { trips, distance, time }) => row(name, trips, asPercent(distance), asPercent(time));

const describeCity = ({ city, whole, hours, paceByHour, detourFactor }) =>
  [
    `\n${city.name}: how much longer the meter was than the plan, at the median`,
    row('hour', 'trips', 'distance', 'time'),
    ...hours.map((figures) => figuresRow(`${String(figures.hour).padStart(2, '0')}:00`, figures)),
    figuresRow('all', whole),
    `To fit, put these under "id: ${city.id}" in the operator's file. A figure with under ${TRIPS_TO_FIT} trips is left as it is.`,
    `    paceByHour: [${paceByHour.map((pace) => pace.toFixed(2)).join(', ')}]`,
    `    detourFactor: ${detourFactor.toFixed(2)}`,
  ].join('\n');

async function describeLaunch(settings, operator, log) {
  const geography = await openGeography({ cities: operator.cities, mapDir: settings.mapDir, log });
  const gaps = [...launchGaps({ settings, operator, citiesWithoutMap: geography.citiesWithoutMap() })];
  geography.close();
  return gaps.length === 0
    ? 'A launch lacks nothing that can be checked from here.'
    : ['A launch still lacks:', ...gaps].join('\n- ');
}

async function describeTrips(settings, { cities }, log) {
  if (!settings.databaseUrl && !existsSync(settings.databaseFile)) {
    return `There is no database in ${settings.dataDir} yet. citycab serve makes one.`;
  }
  const db = await readDatabase(settings, log);
  try {
    if (!db.isUpToDate) return 'The database opens. citycab serve will bring its tables up to date: back it up first.';
    const compared = await compareWithMeters(db, cities);
    if (compared.length === 0)
      return 'The database opens. It has no completed local trips to compare with their plans.';
    return ['The database opens.', ...compared.map(describeCity)].join('\n');
  } finally {
    await db.close();
  }
}

export async function run() {
  const settings = readSettings(process.env, { serving: false });
  const operator = await loadOperator(settings.operatorFile);
  const log = createLogger(settings.logLevel);
  console.log(await describeLaunch(settings, operator, log));
  console.log(`\n${await describeTrips(settings, operator, log)}`);
}
