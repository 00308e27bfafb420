import { mapValues } from 'es-toolkit';
import {
  FALLBACKS,
  KEY_FIELDS,
  LIST_FIELDS,
  takesFallback,
  type Fallbacks,
  type ImportReport,
  type ListEntries,
  type ListField,
  type ListName,
} from '../imports/index.ts';
import { message } from '../text/index.ts';
import { damageTo, isFilled, unreadable } from './cells.ts';
import { fieldReader, wordsFor, type Setting } from './fields.ts';
import { judge, type Remark } from './judging.ts';
import { excerptOf, type Table } from './layout.ts';
import { gather, isRecord, isTotal, type GatheredRow } from './records.ts';
import { withResidentFacts, type RowReadings } from './resident-facts.ts';

export interface ReadRow<List extends ListName> {
  row: number;
  entry: ListEntries[List];
  /** How each of the row's filled cells begins. */
  written: Partial<Record<ListField, string>>;
}

export interface ReadList<List extends ListName> {
  rows: ReadRow<List>[];
  errors: Remark[];
  warnings: Remark[];
  assumed: ImportReport['assumed'];
}

export const keyOf = (list: ListName, record: object): string =>
  String((record as Record<string, string>)[KEY_FIELDS[list]]).toLowerCase();

/** Turns a table's rows into what the list's form would send, with all that is wrong or doubtful. */
export function readList<List extends ListName>(
  list: List,
  { layout: { columns, header_row }, rows }: Table,
  fallbacks: Fallbacks,
  setting: Setting,
): ReadList<List> {
  const read: ReadList<List> = {
    rows: [],
    errors: [],
    warnings: [],
    assumed: {},
  };
  const matched = new Set(columns.map(({ field }) => field));
  const fallbackOf = (field: ListField): string | undefined =>
    (takesFallback(field) && fallbacks[field]) || FALLBACKS[field];
  for (const field of LIST_FIELDS[list].filter(name => !matched.has(name))) {
    if (fallbackOf(field)) read.assumed[field] = fallbackOf(field);
    if (field === 'name' || field === KEY_FIELDS[list])
      read.errors.push({
        row: header_row ?? 1,
        field,
        reason: message('imports.noColumn'),
      });
  }
  if (read.errors.length > 0) return read;

  const records = rows
    .map(row => gather(row, columns))
    .filter(row => isRecord(row, columns));
  const readField = fieldReader(
    records.map(({ byField }) => byField),
    setting,
  );

  function readingsOf({ byField, clashes }: GatheredRow): RowReadings {
    const written = mapValues(byField, (cell = '', field) => {
      const fault = clashes.includes(field)
        ? message('imports.twoValues')
        : damageTo(cell);
      return fault ? unreadable(fault) : readField(field, cell, byField);
    });
    const readings = withResidentFacts(written, setting);
    for (const field of LIST_FIELDS[list]) {
      const value = fallbackOf(field) ?? '';
      readings[field] ??= {
        value,
        warning:
          value && matched.has(field)
            ? message('imports.blankSo', {
                value: wordsFor(field, value, setting.language),
              })
            : undefined,
      };
    }
    return readings;
  }

  const firstRows = new Map<string, number>();
  for (const record of records) {
    const row = record.number;
    if (isTotal(list, record)) {
      read.warnings.push({
        row,
        field: null,
        reason: message('imports.total'),
      });
      continue;
    }
    const { entry, errors, warnings } = judge(
      list,
      row,
      readingsOf(record),
      matched,
    );
    // A comma outside quotes has pushed the row's later cells along.
    if (record.cells.slice(columns.length).some(isFilled))
      errors.unshift({
        row,
        field: null,
        reason: message('imports.extraCells'),
      });
    const first = entry && firstRows.get(keyOf(list, entry));
    if (first)
      errors.push({
        row,
        field: KEY_FIELDS[list],
        reason: message('imports.repeated', { row: first }),
      });
    const written = mapValues(record.byField, excerptOf);
    const quoting = (remark: Remark): Remark =>
      remark.field ? { ...remark, value: written[remark.field] } : remark;
    read.errors.push(...errors.map(quoting));
    read.warnings.push(...warnings.map(quoting));
    if (!entry || errors.length > 0) continue;
    firstRows.set(keyOf(list, entry), row);
    read.rows.push({ row, entry, written });
  }
  return read;
}
