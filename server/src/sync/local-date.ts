import { getLocalDate, type LocalDate } from '@caplamp/domain/common';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { profiles } from '../db/schema/learner-records';

export async function loadCurrentLocalDate(
  database: Queryable,
  userId: string,
): Promise<LocalDate> {
  const [profile] = await database.select().from(profiles).where(eq(profiles.userId, userId));
  try {
    return getLocalDate(new Date(), profile?.timezone ?? 'UTC');
  } catch {
    // A phone can name a time zone that the server's ICU data lacks.
    return getLocalDate(new Date(), 'UTC');
  }
}
