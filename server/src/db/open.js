import path from 'node:path';
import { Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import { StartupError } from '../startupError.js';
import { migrate } from './migrate.js';

async function sqliteDialect(dataDir) {
  const { default: Database } = await import('better-sqlite3');
  const database = new Database(path.join(dataDir, 'workspace.db'));
  database.pragma('journal_mode = WAL');
  // FULL syncs each commit, so an acknowledged write survives a power cut.
  database.pragma('synchronous = FULL');
  return new SqliteDialect({ database });
}

async function postgresDialect(connectionString) {
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its own query and is replaced; unheard, it would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

/** Connects to PostgreSQL if it is configured, else to the embedded SQLite, and migrates. */
export async function openDatabase({ databaseUrl, dataDir }) {
  let db;
  try {
    const dialect = await (databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir));
    db = new Kysely({ dialect });
    await sql`select 1`.execute(db);
    await migrate(db, databaseUrl ? 'postgres' : 'sqlite');
    return db;
  } catch (error) {
    await db?.destroy();
    const where = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new StartupError(`Cannot use the database ${where}: ${error.message || error.code}`);
  }
}
