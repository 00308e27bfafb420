import type { Instant } from '@santun/domain/time';
import { customType } from 'drizzle-orm/pg-core';

/** A timestamp that reads as the API writes it, so that a row is its own reply. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: text => new Date(text).toISOString(),
});
