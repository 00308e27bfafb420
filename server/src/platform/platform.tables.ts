import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './database/columns.ts';
import type { Delivery } from './outbox/senders.ts';

export const signingKeys = pgTable('signing_keys', {
  name: text().primaryKey(),
  secret: text().notNull(),
});

export const outbox = pgTable(
  'outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    delivery: jsonb().$type<Delivery>().notNull(),
    tries: integer().notNull().default(0),
    due_at: instant().notNull(),
    expires_at: instant().notNull(),
  },
  table => [index().on(table.due_at)],
);
