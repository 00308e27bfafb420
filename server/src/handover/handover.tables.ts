import type { ShiftKey, Signature } from '@santun/domain/handover';
import {
  bigserial,
  date,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bedsideColumns,
  ownedByCentre,
  ownedColumns,
  refersToMember,
} from '../centres/centre-owned.ts';

export const handoverSignatures = pgTable(
  'handover_signatures',
  {
    ...ownedColumns,
    ...bedsideColumns,
    sequence: bigserial({ mode: 'number' }),
    day: date().notNull(),
    shift: text().$type<ShiftKey['shift']>().notNull(),
    ward: text().notNull(),
    kind: text().$type<Signature['kind']>().notNull(),
    body: text().notNull().default(''),
    seen: text().array().notNull(),
    author: uuid().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.author),
    index().on(table.centre_id, table.day, table.shift),
  ],
);
