import type { Page } from '@santun/domain/core';
import { and, asc, desc, type SQL } from 'drizzle-orm';
import type { PgColumn, PgSelect, PgTable } from 'drizzle-orm/pg-core';
import { afterCursor, toPage } from './queries.ts';

interface Listing {
  where?: SQL;
  /** Ties go by id. */
  by: PgColumn;
  order: 'asc' | 'desc';
  cursor: string | undefined;
  size: number;
}

/** One page of a select, whose order and cursor then cannot disagree. */
export async function readPage<Row extends { id: string }>(
  select: { $dynamic: () => PgSelect } & PromiseLike<Row[]>,
  { where, by, order, cursor, size }: Listing,
): Promise<Page<Row>> {
  const table = by.table as PgTable & { id: PgColumn };
  const rows = await select
    .$dynamic()
    .where(and(where, afterCursor(table, by, order, cursor)))
    .orderBy(...[by, table.id].map({ asc, desc }[order]))
    .limit(size + 1);
  return toPage(rows as Row[], size);
}
