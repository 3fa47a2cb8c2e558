import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { readSettings } from '../server/settings.js';
import { queryPostgres } from './postgres.js';

const FOLDER = new URL('../server/test/releases/', import.meta.url);
const read = (name) => readFileSync(new URL(name, FOLDER), 'utf8');

export const RELEASES = readdirSync(FOLDER).flatMap((name) => /^(.*)\.sql$/.exec(name)?.[1] ?? []);

/** Runs statements on a deployment's database, with no server up. */
export async function runStatements(deployment, statements) {
  const { databaseUrl, dataDir, databaseFile } = readSettings(deployment.envWith());
  if (databaseUrl) return queryPostgres(databaseUrl, statements);
  mkdirSync(dataDir, { recursive: true });
  new Sqlite(databaseFile).exec(`begin; ${statements} commit;`).close();
}

/** Gives a deployment the database recorded with a release, and resolves to what was noted with it. */
export async function loadRelease(deployment, version) {
  await runStatements(deployment, read(`${version}.sql`));
  return JSON.parse(read(`${version}.json`));
}

const numbered = (prefix, number) => `('${prefix}-0000-7000-8000-' || (100000000000 + ${number}))`;
const serial = (count) =>
  `with recursive serial(n) as (select 0 union all select n + 1 from serial where n + 1 < ${count})`;

/**
 * Adds copies of the paid trip to release 0.1.0's database, with its rating and payments. The recorded rider has one
 * in `riders`, and copies of that rider have the rest.
 */
export async function addFirstReleaseTrips(deployment, count, riders = 1) {
  const [{ id, user_id: userId }] = await deployment.query(
    "select id, user_id from bookings where status = 'completed' and phase is null",
  );
  const [user] = await deployment.query(`select data from users where id = '${userId}'`);
  const plainUser = { ...JSON.parse(user.data), name: 'Other', email: null, contacts: [], wallets: [], business: null };
  const [tripId, otherId] = [numbered('00000000', 'n'), numbered('00000001', `n % ${riders}`)];
  const ownerId = `(case when n % ${riders} = 0 then '${userId}' else ${otherId} end)`;
  const paymentId = `(status || ${numbered('', 'n')})`;
  const phone = "('+91' || (7000000000 + n))";
  await runStatements(
    deployment,
    `${serial(riders)} insert into users
      select ${otherId}, ${phone}, replace(replace('${JSON.stringify(plainUser)}', '${userId}', ${otherId}), '${plainUser.phone}', ${phone})
      from serial where n > 0;
    ${serial(count)} insert into bookings
      select ${tripId}, ${ownerId}, driver_id, mode, status, phase, due_at,
        replace(replace(data, '${id}', ${tripId}), '${userId}', ${ownerId})
      from serial, (select * from bookings where id = '${id}' limit 1) as paid;
    ${serial(count)} insert into payments
      select ${paymentId}, ${tripId}, status, replace(replace(data, id, ${paymentId}), '${id}', ${tripId})
      from serial, (select * from payments where booking_id = '${id}' limit 2) as made;`,
  );
}
