import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 5000;

/** Runs `callback` on a connection of its own, outside any pool. */
export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
