import type { Page } from '@santun/domain/core';
import { addMinutes, type Instant } from '@santun/domain/time';
import { gt, lte, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { notFound } from '../http/problem.ts';
import type { Db } from './driver.ts';
import type { Transaction } from './scope.ts';

/** Raw rows, for calls to the database's own functions. */
export async function rowsOf<Row>(
  { db }: { db: Db },
  query: SQL,
): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** The row asked for. Another centre's row is as absent as one that never was. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}

export interface Statement<Row> {
  execute(values?: Record<string, unknown>): Promise<Row[]>;
}

/** A query that can be run as it is, or given to `prepared`. */
export interface Select<Row> extends Statement<Row> {
  prepare(name: string): Statement<Row>;
}

let statementCount = 0;

/** Builds and plans a busy query once for each connection. */
export function prepared<Query>(
  build: (db: Db) => { prepare(name: string): Query },
): (transaction: Transaction) => Query {
  const name = `statement_${++statementCount}`;
  const queries = new WeakMap<Db, Query>();
  return ({ db }) => {
    const query = queries.get(db) ?? build(db).prepare(name);
    queries.set(db, query);
    return query;
  };
}

/** As `inArray`, with one parameter however many ids there are. */
export function isAmong(column: PgColumn, ids: string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** A time far beyond the longest wait was set before the clock was put back, so it is over too. */
export function waitIsOver(
  until: PgColumn,
  now: Instant,
  longestMinutes: number,
): SQL {
  // Twice, since another replica's clock may be a little ahead.
  return sql`(${lte(until, now)} or ${gt(until, addMinutes(now, 2 * longestMinutes))})`;
}

/**
 * As `Promise.all`, for steps of more than one query. Their first queries share a round trip
 * and run in this order. A failure waits for the other steps, so that none outlives the transaction.
 */
export async function together<Results extends unknown[]>(
  ...steps: {
    [Index in keyof Results]: Promise<Results[Index]>;
  }
): Promise<Results> {
  return (await Promise.allSettled(steps)).map(outcome => {
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  }) as Results;
}

/** The database's code for why it refused a query. */
export function sqlStateOf(error: unknown): string | undefined {
  return (error as { cause?: { code?: string } }).cause?.code;
}

/** True when the database refused a write because of this constraint. */
export function violates(error: unknown, constraint: string): boolean {
  return (
    (error as { cause?: { constraint?: string } }).cause?.constraint ===
    constraint
  );
}

/** The rows after a cursor, in a list ordered by `column` and then by id. */
export function afterCursor(
  table: PgTable & { id: PgColumn },
  column: PgColumn,
  order: 'asc' | 'desc',
  cursor: string | Placeholder | undefined,
): SQL | undefined {
  if (!cursor) return undefined;
  const last = sql`select seen.${sql.identifier(column.name)}, seen.id from ${table} seen where seen.id = ${cursor}`;
  return sql`(${column}, ${table.id}) ${sql.raw(order === 'asc' ? '>' : '<')} (${last})`;
}

/** Makes a page from a query that was limited to one row more than `size`. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  size: number,
): Page<Row> {
  const items = rows.slice(0, size);
  return {
    items,
    next: rows.length > size ? (items.at(-1)?.id ?? null) : null,
  };
}

/** Waits until no other transaction holds this name, and holds it to the end. */
export async function takeTurn(
  { db }: Transaction,
  name: string,
): Promise<void> {
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
}
