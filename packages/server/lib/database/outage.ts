import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Prefixes of the SQLSTATE codes that are about the server, not the query. */
const OUTAGE_CODES = [
  '08', // The connection failed.
  '25006', // The server is read-only, as during a failover.
  '25P03', // The transaction was idle for too long.
  '28', // The login was refused.
  '3D', // The database does not exist.
  '53', // The server is out of disk, memory or connections.
  '55000', // The database accepts no connections.
  '57', // The server is shutting down, or the statement timed out.
  '58', // The server had an I/O error.
];

/** Tells an outage, which a retry may outlast, from a bug in a query. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { cause } = error;
  if (cause instanceof pg.DatabaseError) {
    return OUTAGE_CODES.some(prefix => cause.code?.startsWith(prefix));
  }
  // PostgreSQL never answered: the network failed, unless pg rejected a value.
  return !(cause instanceof TypeError || cause instanceof RangeError);
}
