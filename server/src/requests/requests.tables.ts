import {
  REQUEST_KINDS,
  REQUEST_STATUSES,
  type RequestContent,
} from '@santun/domain/requests';
import type { Day } from '@santun/domain/time';
import { sql } from 'drizzle-orm';
import {
  boolean,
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
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { files } from '../files/files.tables.ts';
import { products } from '../inventory/inventory.tables.ts';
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
    is_absence: boolean().notNull().default(false),
    approver: uuid(),
    comment: text(),
    decided_at: instant(),
    withdrawn_by: uuid(),
    withdrawn_at: instant(),
    withdrawal_reason: text(),
    // Parts of the payload again, as columns that constraints can hold.
    product_id: uuid(),
    file_id: uuid(),
    leave_from: date(),
    leave_to: date(),
    /** The days that make up `payload.days`. */
    counted_days: jsonb().$type<Day[]>().notNull().default([]),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.requester),
    refersToMember(table, table.approver),
    refersToMember(table, table.withdrawn_by),
    refersTo(table, table.product_id, products),
    refersTo(table, table.file_id, files),
    check(
      'requests_not_self_decided',
      sql`${table.approver} <> ${table.requester}`,
    ),
    index().on(table.centre_id, table.created_at, table.id),
    index().on(table.centre_id, table.status, table.created_at, table.id),
    index().on(table.centre_id, table.requester, table.created_at, table.id),
    index().on(table.centre_id, table.decided_at, table.id),
    index().on(table.centre_id, table.leave_to),
  ],
);
