import { toInstant, type Instant } from '@santun/domain/time';
import { sql } from 'drizzle-orm';
import { bigint, customType } from 'drizzle-orm/pg-core';

export const INSTANT_TYPE = 'timestamp with time zone';

const TO_THE_SECOND = '2027-03-01 08:00:00'.length;

/** Connections write UTC, so the text needs only rearranging, which is far quicker than a Date. */
function readInstant(text: string): Instant {
  if (!text.endsWith('+00') || text[10] !== ' ') return toInstant(text);
  const milliseconds = text
    .slice(TO_THE_SECOND + 1, -3)
    .padEnd(3, '0')
    .slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, TO_THE_SECOND)}.${milliseconds}Z`;
}

/** A timestamp that reads as the API writes it, so that a row is its own reply. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  fromDriver: readInstant,
});

export const THIS_TRANSACTION = sql`pg_current_xact_id()::text::bigint`;

/** The last transaction that wrote to a row, by which `catchUp` finds what a phone lacks. */
export const changedIn = bigint({ mode: 'number' })
  .notNull()
  .$onUpdate(() => THIS_TRANSACTION);
