import type { Logger } from 'pino';

import type { Database } from '../../db/database';
import { publishChanges } from './publish-changes';
import { readHead } from './read-revisions';

/** Returns a function that publishes pending changes, if any, and reads the latest cursor. */
export function createCursorReader(database: Database, logger: Logger) {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  // Concurrent requests share one connection. They join the next run and not the current one,
  // whose snapshot may predate the change that they saw.
  function queuePublishing(): Promise<void> {
    if (isRunQueued) return lastRun;
    isRunQueued = true;
    lastRun = lastRun
      .then(() => {
        isRunQueued = false;
        return publishChanges(database);
      })
      .catch((error: unknown) => {
        logger.error({ err: error }, 'Publishing failed; serving the previous catalogue revision');
      });
    return lastRun;
  }

  return async function readLatestCursor(): Promise<string> {
    const head = await readHead(database);
    if (!head.hasPendingChanges) return head.cursor;
    await queuePublishing();
    return (await readHead(database)).cursor;
  };
}
