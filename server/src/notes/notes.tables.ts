import { NOTE_TYPES } from '@santun/domain/notes';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { amendableColumns } from '../amendments/amendments.tables.ts';
import {
  ownedByCentre,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { residents } from '../residents/residents.tables.ts';

export const noteType = pgEnum('note_type', NOTE_TYPES);

export const notes = pgTable(
  'notes',
  {
    ...amendableColumns,
    type: noteType().notNull(),
    body: text().notNull(),
    for_handover: boolean().notNull().default(false),
    author: uuid().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.resident_id, residents),
    refersToMember(table, table.author),
    index().on(
      table.centre_id,
      table.resident_id,
      table.acted_at,
      table.sequence,
    ),
    index().on(table.centre_id, table.resident_id, table.type, table.acted_at),
    index().on(table.centre_id, table.synced_at),
  ],
);
