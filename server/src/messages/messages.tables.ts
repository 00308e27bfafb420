import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { instant } from '../platform/database/columns.ts';
import { currentCentreOnly } from '../platform/database/row-security.ts';

/** A trigger gives each new centre its general one. */
export const channels = pgTable(
  'channels',
  {
    ...ownedColumns,
    version: integer().notNull().default(1),
    name: text().notNull(),
    is_general: boolean().notNull().default(false),
  },
  table => [
    ...ownedByCentre(table),
    uniqueIndex('channels_name').on(table.centre_id, sql`lower(${table.name})`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    ...ownedColumns,
    channel_id: uuid().notNull(),
    seq: integer().notNull(),
    sender: uuid().notNull(),
    body: text().notNull(),
    sent_at: instant().notNull(),
  },
  table => [
    currentCentreOnly(table.centre_id),
    refersTo(table, table.channel_id, channels),
    refersToMember(table, table.sender),
    unique().on(table.centre_id, table.channel_id, table.seq),
    index().on(table.centre_id, table.sender, table.sent_at),
  ],
);

export const channelReads = pgTable(
  'channel_reads',
  {
    centre_id: ownedColumns.centre_id,
    user_id: uuid().notNull(),
    channel_id: uuid().notNull(),
    seq: integer().notNull(),
  },
  table => [
    currentCentreOnly(table.centre_id),
    primaryKey({ columns: [table.centre_id, table.user_id, table.channel_id] }),
    refersTo(table, table.channel_id, channels),
    refersToMember(table, table.user_id),
  ],
);
