import { is, sql, type SQL } from 'drizzle-orm';
import { PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { INSTANT_TYPE } from './columns.ts';

type Field = PgColumn | SQL;

const asWritten = (field: Field): Field =>
  is(field, PgColumn) && field.getSQLType() === INSTANT_TYPE
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : field;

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
  return sql`(select row_to_json(fields) from (select ${sql.join(named, sql`, `)}) fields)`;
}
