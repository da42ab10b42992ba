import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

const LOCK_ID = "hashtext('migrations')";

const migrationsFolder = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Holds a lock until it disconnects, so that only one instance migrates at a time. */
export async function migrateDatabase(url: string, log: Logger): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error('DATABASE_URL: Cannot connect to PostgreSQL', { cause });
  }

  try {
    const { rows } = await client.query(
      `select pg_try_advisory_lock(${LOCK_ID}) as locked`,
    );
    if (!rows[0].locked) {
      log.warn(
        'waiting for the migration lock; if no other instance is migrating, check that DATABASE_URL is not a pooler such as PgBouncer',
      );
      log.flush();
      await client.query(`select pg_advisory_lock(${LOCK_ID})`);
    }
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
