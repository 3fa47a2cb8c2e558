export const replaces = {};

/** A stored answer names its rider, their booking, or the address that their receipt went to. */
async function findOwnersOfAnswers(db) {
  const addresses = await db
    .selectFrom('users')
    .select(['email', 'id'])
    .where('email', 'is not', null)
    .unionAll(db.selectFrom('business_profiles').select(['billing_email as email', 'user_id as id']))
    .execute();
  const ownerByAddress = new Map(addresses.map(({ email, id }) => [email, id]));

  for (const { key, data } of await db.selectFrom('answers').selectAll().where('data', 'like', '{%').execute()) {
    const { userId, bookingId = '', sentTo } = JSON.parse(data);
    const owner =
      userId ?? ownerByAddress.get(sentTo) ?? db.selectFrom('bookings').select('user_id').where('id', '=', bookingId);
    await db.updateTable('answers').set({ user_id: owner }).where('key', '=', key).execute();
  }
}

export async function up({ db, run }) {
  await run('alter table answers add column user_id text');
  await findOwnersOfAnswers(db);
  await run('create index answers_of_rider on answers (user_id) where user_id is not null');

  await run('alter table jobs add column expires_at bigint');
  await run('create index abandoned_jobs on jobs (expires_at) where expires_at is not null');
  await run("update jobs set data = '{}', expires_at = 0 where due_at is null");

  // On PostgreSQL, large events passed through this, and the last of them are still there.
  await run('drop table if exists socket_io_attachments');
}
