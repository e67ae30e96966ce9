import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { readChangesSince } from '../../catalogue/published/read-revisions';
import type { Database } from '../../db/database';

/** In order of preference. */
export const SNAPSHOT_ENCODINGS = ['br', 'gzip'] as const;

async function compressSnapshot(database: Database, cursor: string) {
  const json = JSON.stringify({ ...(await readChangesSince(database, null)), cursor });
  const [brotliBody, gzipBody] = await Promise.all([
    promisify(brotliCompress)(json),
    promisify(gzip)(json),
  ]);
  return { br: brotliBody, gzip: gzipBody };
}

/** Serialises and compresses the whole catalogue once for each revision. */
export function createSnapshotCache(database: Database) {
  let entry: { cursor: string; bodies: ReturnType<typeof compressSnapshot> } | null = null;

  return async function getSnapshotBodies(cursor: string) {
    if (entry?.cursor !== cursor) entry = { cursor, bodies: compressSnapshot(database, cursor) };
    try {
      return await entry.bodies;
    } catch (error) {
      entry = null;
      throw error;
    }
  };
}
