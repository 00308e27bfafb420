import {
  REQUEST_KINDS,
  REQUEST_STATUSES,
  type RequestContent,
} from '@santun/domain/requests';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersToMember,
} from '../centres/centre-owned.ts';
import { instant } from '../platform/database/columns.ts';

export const requestKind = pgEnum('request_kind', REQUEST_KINDS);
export const requestStatus = pgEnum('request_status', REQUEST_STATUSES);

export const requests = pgTable(
  'requests',
  {
    ...ownedColumns,
    kind: requestKind().notNull(),
    requester: uuid().notNull(),
    status: requestStatus().notNull().default('pending'),
    payload: jsonb().$type<RequestContent['payload']>().notNull(),
    created_at: instant().notNull(),
    approver: uuid(),
    comment: text(),
    decided_at: instant(),
    // Leave's dates again, as columns, for the constraint against overlaps.
    leave_from: date(),
    leave_to: date(),
    /** The days that make up `payload.days`. */
    counted_days: jsonb().$type<string[]>().notNull().default([]),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.requester),
    refersToMember(table, table.approver),
    check(
      'requests_not_self_decided',
      sql`${table.approver} <> ${table.requester}`,
    ),
    index().on(table.centre_id, table.status, table.created_at, table.id),
    index().on(table.centre_id, table.requester, table.created_at, table.id),
    index().on(table.centre_id, table.decided_at, table.id),
    index().on(table.centre_id, table.leave_to),
  ],
);
