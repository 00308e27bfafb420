import type { Language } from '@santun/domain/text';
import { date, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersToMember,
} from '../centres/centre-owned.ts';
import { staffRole } from '../centres/centres.tables.ts';
import { instant } from '../platform/database/columns.ts';

/** Only those still open. The audit trail keeps the accepted and the withdrawn. */
export const invitations = pgTable(
  'invitations',
  {
    ...ownedColumns,
    full_name: text().notNull(),
    email: text().notNull(),
    role: staffRole().notNull(),
    staff_no: text().notNull().default(''),
    joined_on: date(),
    language: text().$type<Language>().notNull().default('en'),
    code_hash: text().notNull().unique(),
    sent_by: uuid().notNull(),
    sent_at: instant().notNull(),
    expires_at: instant().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.sent_by),
    unique().on(table.centre_id, table.email),
  ],
);

export type InvitationRow = typeof invitations.$inferSelect;
