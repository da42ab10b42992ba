import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { logError } from '../log';

/** The database, or a transaction in it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;
export type Database = Queryable & { $client: pg.Pool };

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

// Each pool's statement_timeout makes PostgreSQL end a blocked statement, which
// would otherwise keep its connection after we gave up. The slightly longer
// query_timeout runs in this process, for a database that does not answer.

/** Fails within 5 seconds, because the app stops waiting after 8. */
export const READ_POOL: pg.PoolConfig = {
  max: 6,
  // In a burst, most of the time goes to waiting for a free connection.
  connectionTimeoutMillis: 3000,
  statement_timeout: 1500,
  query_timeout: 1800,
};

export const MAIN_POOL: pg.PoolConfig = {
  max: 6,
  connectionTimeoutMillis: 10_000,
  statement_timeout: 29_000,
  query_timeout: 30_000,
};

export const AUDIO_POOL: pg.PoolConfig = { ...MAIN_POOL, max: 3 };

export function openDatabase(
  url: string,
  log: Logger,
  limits: pg.PoolConfig,
): Database {
  const pool = new pg.Pool({
    ...limits,
    connectionString: url,
    keepAlive: true,
    // Frees the locks of an instance that crashed during a transaction.
    idle_in_transaction_session_timeout: 30_000,
  });

  // A lost connection emits 'error', which would end the process if unhandled.
  function logLostConnection(error: Error): void {
    logError(log, error, 'database connection lost');
  }
  pool.on('error', logLostConnection);
  pool.on('connect', client => client.on('error', logLostConnection));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Use this, not `database.transaction`, which never gives its connection back
 * to the pool when BEGIN fails.
 */
export async function inTransaction<Result>(
  database: Database,
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  let client: pg.PoolClient;
  try {
    client = await database.$client.connect();
  } catch (cause) {
    // Wrap it as Drizzle wraps a failure to connect for any other query.
    throw new DrizzleQueryError('begin', [], cause as Error);
  }

  let discardConnection = false;
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(work);
  } catch (error) {
    discardConnection = error instanceof DrizzleQueryError;
    throw error;
  } finally {
    client.release(discardConnection);
  }
}

/** Returns the row of a query that always has exactly one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query gave no row');
  return row;
}
