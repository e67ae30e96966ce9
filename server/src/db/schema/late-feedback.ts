import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { userIdColumn } from './accounts';
import { timestampColumn } from './columns';

/** One row for each scorecard that waits for the language model. */
export const lateFeedbackJobs = pgTable(
  'late_feedback_jobs',
  {
    userId: userIdColumn(),
    scorecardId: uuid().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.scorecardId] }),
    index('late_feedback_jobs_next_attempt_at_index').on(table.nextAttemptAt),
  ],
);
