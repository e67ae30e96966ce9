import { memoizeByObject } from '@caplamp/domain/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import { getRootCause } from '../root-cause';
import { CONNECTION_TIMEOUT_MS } from './client';
import * as schema from './relational-schema';

const DRIZZLE_OPTIONS = { schema, casing: 'snake_case' } as const;

/** Socket errors, SQLSTATE class 08 (connection exception) and 57P (server shutdown or start-up). */
const CONNECTION_ERROR_CODE = /^(ECONN|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08|57P)/;
/** The connection errors that pg raises without a code. */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|connection error|when trying to connect/;

/** The pool, or one connection inside a transaction. */
export type Queryable = NodePgDatabase<typeof schema>;
export type Database = Queryable & { $client: pg.Pool };

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits `error` on the pool when idle and on the client when checked out.
  // Either event would end the process without a listener. The pool reconnects on demand.
  const logLostConnection = (error: Error) => {
    logger.warn({ err: error }, 'Database connection lost');
  };
  pool.on('error', logLostConnection);
  pool.on('acquire', (client) => client.on('error', logLostConnection));
  pool.on('release', (_error, client) => client.off('error', logLostConnection));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

const getConnection = memoizeByObject((client: pg.PoolClient) => drizzle(client, DRIZZLE_OPTIONS));

/**
 * Unlike `database.transaction`, this returns the connection to the pool when BEGIN fails, and
 * passes the same object for the same connection, so that prepared queries are built once.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const connection = getConnection(client);
    return await connection.transaction(() => callback(connection));
  } finally {
    client.release();
  }
}

export function isConnectionError(error: Error): boolean {
  const { code, message } = getRootCause(error);
  return CONNECTION_ERROR_CODE.test(String(code)) || CONNECTION_ERROR_MESSAGE.test(message);
}
