import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedColumns, refersToMember } from '../centres/centre-owned.ts';
import { instant } from '../platform/database/columns.ts';
import { currentCentreOnly } from '../platform/database/row-security.ts';

export const auditEvents = pgTable(
  'audit_events',
  {
    ...ownedColumns,
    at: instant().notNull(),
    /** Null when the system acted. */
    actor: uuid(),
    action: text().notNull(),
    subject_id: uuid().notNull(),
    detail: jsonb().$type<object>().notNull(),
  },
  table => [
    currentCentreOnly(table.centre_id),
    refersToMember(table, table.actor),
    index().on(table.centre_id, table.at, table.id),
  ],
);
