import {
  RECENT_LINES,
  type DrugLine,
  type LinedRegister,
  type Register,
} from '@santun/domain/controlled-drugs';
import { dayOf } from '@santun/domain/time';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  isNull,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import {
  medications,
  medicationVersions as versions,
} from '../medication/medication.tables.ts';
import { isCurrentVersion } from '../medication/read-orders.ts';
import { found, isAmong } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { residents } from '../residents/residents.tables.ts';
import {
  drugEntries as entries,
  drugMarks as marks,
  drugRegisters as registers,
} from './controlled-drugs.tables.ts';

// Older ones come into view as these are dealt with.
const WAITING_LINES = 50;

export type StoredLine = DrugLine & { register_id: string };

const idsOf = (rows: readonly { id: string }[]): string[] =>
  rows.map(({ id }) => id);

const isInUse = ({ now, timezone }: CentreScope): SQL<boolean> =>
  sql`${and(
    isNull(medications.stopped_at),
    or(isNull(versions.end), gte(versions.end, dayOf(now, timezone))),
    ne(residents.status, 'inactive'),
  )}`;

/** A register outlives its order for as long as anything is left to account for. */
export const isClosed = (scope: CentreScope): SQL =>
  sql`(${registers.is_clear} and not ${isInUse(scope)})`;

/** Newest first. */
export function readRegisters(
  scope: CentreScope,
  which: SQL | undefined,
  limit: number = Number.MAX_SAFE_INTEGER,
): Promise<Register[]> {
  return scope.db
    .select({
      ...omit(getTableColumns(registers), ['centre_id']),
      resident_id: residents.id,
      resident_name: residents.name,
      drug: versions.drug,
      dose: versions.dose,
      unit: sql<Register['unit']>`${versions.stock_unit}`,
      dose_quantity: sql`${versions.dose_quantity}`.mapWith(Number),
      is_in_use: isInUse(scope),
    })
    .from(registers)
    .innerJoin(medications, eq(medications.id, registers.id))
    .innerJoin(versions, isCurrentVersion)
    .innerJoin(residents, eq(residents.id, medications.resident_id))
    .where(and(isNotNull(versions.stock_unit), which))
    .orderBy(desc(registers.opened_at), desc(registers.id))
    .limit(limit);
}

export async function readRegister(
  scope: CentreScope,
  id: string,
): Promise<Register> {
  return found(await readRegisters(scope, eq(registers.id, id)));
}

/** Oldest first. */
export async function readLines(
  { db }: CentreScope,
  which: SQL | undefined,
): Promise<StoredLine[]> {
  const rows = await db
    .select({
      ...omit(getTableColumns(entries), ['centre_id', 'sequence', 'needs']),
      by_name: nameOf<string>(entries.by),
    })
    .from(entries)
    .where(which)
    .orderBy(entries.at, entries.sequence);
  if (rows.length === 0) return [];
  const marksOf = groupBy(
    await db
      .select({
        ...omit(getTableColumns(marks), ['centre_id', 'sequence']),
        by_name: nameOf<string | null>(marks.by),
      })
      .from(marks)
      .where(isAmong(marks.entry_id, idsOf(rows)))
      .orderBy(marks.sequence),
    ({ entry_id }) => entry_id,
  );
  return rows.map(row => ({ ...row, marks: marksOf[row.id] ?? [] }));
}

async function withLines(
  scope: CentreScope,
  chosen: Register[],
  which: SQL,
): Promise<LinedRegister[]> {
  if (chosen.length === 0) return [];
  const linesOf = groupBy(
    await readLines(scope, which),
    ({ register_id }) => register_id,
  );
  return chosen.map(one => ({ ...one, lines: linesOf[one.id] ?? [] }));
}

/** Adds what a phone holds of each register: its latest lines, and those that wait for someone. */
export function withCurrentLines(
  scope: CentreScope,
  chosen: Register[],
): Promise<LinedRegister[]> {
  const latest = (which: SQL, count: number): SQL =>
    sql`(select id from ${entries} where register_id = chosen.id and ${which}
      order by at desc, sequence desc limit ${count})`;
  const isCurrent = sql`${entries.id} = any(array(
    select line.id from unnest(${sql.param(idsOf(chosen))}::uuid[]) chosen (id), lateral (
      ${latest(sql`true`, RECENT_LINES)}
      union ${latest(sql`needs = 'witness'`, WAITING_LINES)}
      union ${latest(sql`needs = 'explanation'`, WAITING_LINES)}
    ) line))`;
  return withLines(scope, chosen, isCurrent);
}

/** Every register that a resident has had, whole. */
export async function readResidentRegisters(
  scope: CentreScope,
  residentId: string,
): Promise<LinedRegister[]> {
  const theirs = await readRegisters(scope, eq(residents.id, residentId));
  const isTheirs = isAmong(entries.register_id, idsOf(theirs));
  return withLines(scope, theirs, isTheirs);
}
