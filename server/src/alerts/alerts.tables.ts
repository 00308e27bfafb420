import type {
  AlertGroup,
  AlertKind,
  AlertWording,
} from '@santun/domain/alerts';
import { isNotNull, isNull } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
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
    /** Set for as long as a clinical alert is unacknowledged. */
    answer_due_at: instant(),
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
      .on(table.centre_id, table.answer_due_at)
      .where(isNotNull(table.answer_due_at)),
  ],
);
export type StoredAlert = typeof alerts.$inferSelect;

export const alertRecipients = pgTable(
  'alert_recipients',
  {
    centre_id: ownedColumns.centre_id,
    alert_id: uuid().notNull(),
    user_id: uuid().notNull(),
    /** The alert's own time, so that one index serves an inbox. */
    raised_at: instant().notNull(),
    /** Orders the alerts of one instant. */
    position: bigserial({ mode: 'number' }),
    read_at: instant(),
  },
  table => [
    currentCentreOnly(table.centre_id),
    primaryKey({ columns: [table.centre_id, table.alert_id, table.user_id] }),
    refersTo(table, table.alert_id, alerts),
    refersToMember(table, table.user_id),
    index('alert_recipients_inbox').on(
      table.centre_id,
      table.user_id,
      table.raised_at,
      table.position,
    ),
    index('alert_recipients_unread')
      .on(table.centre_id, table.user_id)
      .where(isNull(table.read_at)),
  ],
);

export const alertPreferences = pgTable(
  'alert_preferences',
  {
    centre_id: ownedColumns.centre_id,
    user_id: uuid().notNull(),
    group: text().$type<AlertGroup>().notNull(),
    muted: boolean().notNull(),
  },
  table => [
    currentCentreOnly(table.centre_id),
    primaryKey({ columns: [table.centre_id, table.user_id, table.group] }),
    refersToMember(table, table.user_id),
  ],
);

/** Which of a centre's nurses each replica has a socket to. */
export const nursePresence = pgTable(
  'nurse_presence',
  {
    centre_id: ownedColumns.centre_id,
    replica_id: uuid().notNull(),
    nurse_ids: uuid().array().notNull(),
    expires_at: instant().notNull(),
  },
  table => [
    currentCentreOnly(table.centre_id),
    primaryKey({ columns: [table.centre_id, table.replica_id] }),
  ],
);
