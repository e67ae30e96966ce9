import type { Timestamp } from '@caplamp/domain/common';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read in the domain's format, whatever the connection's time zone. */
export const timestampColumn = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
