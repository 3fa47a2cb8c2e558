import { pipeline } from 'node:stream/promises';
import { readDatabase } from '../server/db/openDatabase.js';
import { createLogger } from '../server/http/createLogger.js';
import { endOfIndianDay, startOfIndianDay } from '../server/indiaTime.js';
import { tripsAsCsv } from '../server/reports/tripsAsCsv.js';
import { readSettings } from '../server/settings.js';
import { SetupError } from '../server/SetupError.js';

export async function run(days) {
  const period = { from: startOfIndianDay(days.from), to: endOfIndianDay(days.to) };
  const wrong = Object.keys(period).find((name) => Number.isNaN(period[name]));
  if (wrong)
    throw new SetupError(`--${wrong} must be a day as year-month-day, such as 2030-03-31, not "${days[wrong]}".`);
  if (period.from >= period.to) throw new SetupError(`--from ${days.from} is after --to ${days.to}.`);

  // Standard output is the file, so nothing is logged to it. A failure ends the command with its cause.
  const db = await readDatabase(readSettings(process.env, { serving: false }), createLogger('silent'));
  try {
    if (!db.isUpToDate)
      throw new SetupError('The database is an earlier release’s. Start citycab serve to upgrade it.');
    await pipeline(tripsAsCsv(db, period), process.stdout);
  } finally {
    await db.close();
  }
}
