import { sql, type SQL } from 'drizzle-orm';
import {
  index,
  jsonb,
  pgTable,
  text,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { ownedColumns, refersToMember } from '../centres/centre-owned.ts';
import { instant } from '../platform/database/columns.ts';
import { currentCentreOnly } from '../platform/database/row-security.ts';

/** Admissions, edits and absences. Handovers and printouts read these few rows, through their own index. */
export function isOfProfile({ action }: { action: PgColumn }): SQL {
  return sql`${action} like 'resident.%'`;
}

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
    index('audit_events_profiles_index')
      .on(table.centre_id, table.at)
      .where(isOfProfile(table)),
  ],
);
