import type {
  EntryKind,
  MarkKind,
  Need,
} from '@santun/domain/controlled-drugs';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  index,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bedsideColumns,
  ownedByCentre,
  ownedColumns,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { medications, STOCK } from '../medication/medication.tables.ts';
import { instant } from '../platform/database/columns.ts';

/** A register has its order's id. */
export const drugRegisters = pgTable(
  'drug_registers',
  {
    ...ownedColumns,
    opened_at: instant().notNull(),
    is_clear: boolean().notNull().default(true),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.id, medications),
    index().on(table.centre_id, table.opened_at, table.id),
  ],
);

export const drugEntries = pgTable(
  'drug_entries',
  {
    ...ownedColumns,
    ...bedsideColumns,
    sequence: bigserial({ mode: 'number' }),
    register_id: uuid().notNull(),
    kind: text().$type<EntryKind>().notNull(),
    quantity: numeric(STOCK).notNull(),
    at: instant().notNull(),
    note: text().notNull(),
    dose_id: uuid(),
    is_assumed: boolean().notNull(),
    by: uuid().notNull(),
    // These three follow from the other rows, and are all that can be updated.
    expected: numeric(STOCK).notNull(),
    balance: numeric(STOCK).notNull(),
    needs: text().$type<Need>(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.register_id, drugRegisters),
    refersToMember(table, table.by),
    check('drug_entries_quantity_check', sql`${table.quantity} >= 0`),
    index().on(table.centre_id, table.register_id, table.at, table.sequence),
    index('drug_entries_needs_index')
      .on(table.centre_id, table.register_id, table.needs, table.at)
      .where(sql`${table.needs} is not null`),
  ],
);

export const drugMarks = pgTable(
  'drug_marks',
  {
    ...ownedColumns,
    ...bedsideColumns,
    sequence: bigserial({ mode: 'number' }),
    entry_id: uuid().notNull(),
    kind: text().$type<MarkKind>().notNull(),
    note: text().notNull(),
    difference: numeric(STOCK),
    cause_id: uuid(),
    by: uuid(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.entry_id, drugEntries),
    refersTo(table, table.cause_id, drugEntries),
    refersToMember(table, table.by),
    index().on(table.centre_id, table.entry_id),
  ],
);
