import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

const LINUX_SOCKETS = '/var/run/postgresql';

/** Linux packages let a user in without a password only through the socket. */
function localServerUrl(): string {
  const hasSocket = existsSync(`${LINUX_SOCKETS}/.s.PGSQL.5432`);
  const host = encodeURIComponent(hasSocket ? LINUX_SOCKETS : 'localhost');
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return `postgres://${user}@${host}/postgres`;
}

const serverUrl = process.env.DATABASE_URL || localServerUrl();

/** Runs a statement on a connection of its own. */
export async function runSql(
  statement: string,
  databaseUrl: string = serverUrl,
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  try {
    const [exists] = await runSql(
      `select 1 from pg_database where datname = ${pg.escapeLiteral(name)}`,
    );
    if (!exists) {
      await runSql(
        `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
      );
    }
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL=postgres://user:password@localhost/postgres for a user who may create databases.`,
    );
    process.exit(1);
  }
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export type ScratchDatabase = {
  url: string;
  cutConnections: () => Promise<void>;
  allowConnections: (isAllowed: boolean) => Promise<void>;
  drop: () => Promise<void>;
};

/** An empty database for one test file, stress test or benchmark. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `tapeko_scratch_${randomUUID().slice(0, 8)}`;
  return {
    url: await ensureDatabase(name),
    async cutConnections() {
      await runSql(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where datname = '${name}' and usename = current_user`,
      );
    },
    async allowConnections(isAllowed) {
      await runSql(`alter database ${name} allow_connections ${isAllowed}`);
    },
    async drop() {
      await runSql(`drop database ${name}`);
    },
  };
}

/** Drops the database afterwards, even if a failure left a server using it. */
export async function withScratchDatabase(
  work: (database: ScratchDatabase) => Promise<void>,
): Promise<void> {
  const database = await createScratchDatabase();
  try {
    await work(database);
  } finally {
    await database.allowConnections(false);
    await database.cutConnections();
    await database.drop();
  }
}
