export const replaces = {};

export async function up({ run }) {
  await run('alter table answers add column user_id text');
  await run('create index answers_of_rider on answers (user_id) where user_id is not null');

  await run('alter table jobs add column expires_at bigint');
  await run('create index abandoned_jobs on jobs (expires_at) where expires_at is not null');
  await run("update jobs set data = '{}', expires_at = 0 where due_at is null");
}
