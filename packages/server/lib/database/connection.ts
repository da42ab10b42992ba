import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** The database, or a transaction in it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;
export type Database = Queries & { $client: pg.Pool };

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/**
 * A lost connection fails its query and leaves the pool. It also emits an
 * event, which would end the process if nothing listened.
 */
function surviveLostConnection(): void {}

export function openDatabase(url: string, maxConnections: number): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: maxConnections,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    query_timeout: 30_000,
    // Frees the locks of an instance that vanished in a transaction.
    idle_in_transaction_session_timeout: 30_000,
  });
  pool.on('error', surviveLostConnection);
  pool.on('connect', client => client.on('error', surviveLostConnection));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Use this, not `database.transaction`, which never gives its connection back
 * to the pool when BEGIN fails.
 */
export async function inTransaction<Result>(
  database: Database,
  work: (transaction: Queries) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch(error => {
    throw new DrizzleQueryError('begin', [], error);
  });
  let isBroken = false;
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(work);
  } catch (error) {
    isBroken = error instanceof DrizzleQueryError;
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** For a query that always gives a row. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query gave no row');
  return row;
}
