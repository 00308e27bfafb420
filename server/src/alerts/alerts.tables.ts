import type { AlertKind, AlertWording } from '@santun/domain/alerts';
import { isNotNull, isNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { instant } from '../platform/database/columns.ts';

export const alerts = pgTable(
  'alerts',
  {
    ...ownedColumns,
    kind: text().$type<AlertKind>().notNull(),
    wording: jsonb().$type<AlertWording>().notNull(),
    link: text().notNull(),
    subject_id: uuid(),
    once_key: text(),
    created_at: instant().notNull(),
    /** Set while a clinical alert waits for an acknowledgement. */
    escalates_at: instant(),
    escalated_at: instant(),
    acknowledged_by: uuid(),
    acknowledged_at: instant(),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.acknowledged_by),
    unique().on(table.centre_id, table.kind, table.once_key),
    index().on(table.centre_id, table.subject_id),
    index()
      .on(table.centre_id, table.escalates_at)
      .where(isNotNull(table.escalates_at)),
  ],
);

export const alertRecipients = pgTable(
  'alert_recipients',
  {
    ...ownedColumns,
    alert_id: uuid().notNull(),
    user_id: uuid().notNull(),
    received_at: instant().notNull(),
    read_at: instant(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.alert_id, alerts),
    refersToMember(table, table.user_id),
    unique().on(table.centre_id, table.alert_id, table.user_id),
    index().on(table.centre_id, table.user_id, table.received_at),
    index().on(table.centre_id, table.user_id).where(isNull(table.read_at)),
  ],
);
