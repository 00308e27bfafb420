import type { Page } from '@santun/domain/core';
import {
  is,
  sql,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { PgColumn, PgDialect } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { JsonText } from '../http/json-text.ts';
import { INSTANT_TYPE } from './columns.ts';

type Field = PgColumn | SQL;

/** A query that selects one `asJson` object as `item`. */
type Items<Item> = SQLWrapper & { _: { result: { item: Item }[] } };

const asWritten = (field: Field): Field =>
  is(field, PgColumn) && field.getSQLType() === INSTANT_TYPE
    ? sql`to_char(${field} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : field;

/** Drizzle would otherwise write each part out again for every query that holds it. */
function writtenOnce<Value>(expression: SQL<Value>): SQL<Value> {
  const { sql: text, params } = new PgDialect().sqlToQuery(expression);
  return params.length > 0 ? expression : (sql.raw(text) as SQL<Value>);
}

/**
 * Selects these fields as one object that the database builds. For a long list
 * that costs this process a fraction of reading and mapping each field.
 */
export function asJson<Fields extends Record<string, Field>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const named = Object.entries(fields).map(
    ([name, field]) => sql`${asWritten(field)} as ${sql.identifier(name)}`,
  );
  return writtenOnce(
    sql`(select row_to_json(fields) from (select ${sql.join(named, sql`, `)}) fields)`,
  );
}

/** As `toPage`, for a list that is sent on unread. The query is limited to one row more than `size`. */
export function asJsonPage<Item extends { id: string }>(
  query: Items<Item>,
  size: number | Placeholder,
): SQL<JsonText<Page<Item>>> {
  const last = sql`${size}::int`;
  // Without the offset, the query would run once for each mention of its items.
  return sql`(
    select json_build_object(
      'items', items[:${last}],
      'next', case when cardinality(items) > ${last} then items[${last}] -> 'id' end
    )::text
    from (select array${query} as items offset 0) page
  )`.mapWith((text: string) => new JsonText<Page<Item>>(text));
}
