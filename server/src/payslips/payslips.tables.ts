import { isNotNull, sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { files } from '../files/files.tables.ts';
import { instant } from '../platform/database/columns.ts';

export const payslips = pgTable(
  'payslips',
  {
    ...ownedColumns,
    version: integer().notNull().default(1),
    user_id: uuid(),
    month: date().notNull(),
    file_path: uuid().notNull(),
    file_name: text().notNull(),
    published_at: instant(),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.user_id),
    refersTo(table, table.file_path, files),
    check(
      'payslips_published_to_someone',
      sql`${table.published_at} is null or ${table.user_id} is not null`,
    ),
    uniqueIndex()
      .on(table.centre_id, table.user_id, table.month)
      .where(isNotNull(table.published_at)),
    index().on(table.centre_id, table.month),
    index().on(table.centre_id, table.file_path),
  ],
);
