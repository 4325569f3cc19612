// The seed writes on many connections, so no transaction can hold it. This table stands for one.
export const markUnfinished = (pool) =>
  pool.query('CREATE TABLE dev_seed AS SELECT false AS finished');

export const markFinished = (pool) => pool.query('UPDATE dev_seed SET finished = true');

/** A database is `blank`, `unfinished`, `seeded`, or `foreign` if something else filled it. */
export async function seedState(pool) {
  const tables = await pool.query('SELECT relname FROM pg_stat_user_tables');
  if (tables.rowCount === 0) return 'blank';
  if (!tables.rows.some(({ relname }) => relname === 'dev_seed')) return 'foreign';

  const { rowCount } = await pool.query('SELECT FROM dev_seed WHERE finished');
  return rowCount > 0 ? 'seeded' : 'unfinished';
}
