import type { HeldWrite } from '@santun/domain/sync';
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersToMember,
} from '../centres/centre-owned.ts';
import { staffRole } from '../centres/centres.tables.ts';
import { instant } from '../platform/database/columns.ts';

export const heldWrites = pgTable(
  'held_writes',
  {
    ...ownedColumns,
    author: uuid().notNull(),
    author_role: staffRole().notNull(),
    acted_at: instant().notNull(),
    title: text().notNull(),
    detail: text().notNull().default(''),
    url: text().notNull(),
    // Not jsonb, which refuses some text that an unchecked body may hold.
    body: json().$type<object>().notNull(),
    state: text().$type<HeldWrite['state']>().notNull().default('waiting'),
    reason: text().notNull().default(''),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.author),
    index().on(table.centre_id, table.state, table.acted_at),
  ],
);
