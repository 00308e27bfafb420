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
import {
  damageTo,
  doubtAbout,
  isFilled,
  unreadable,
  type CellReading,
} from './cells.ts';
import { fieldReader, wordsFor, type Setting } from './fields.ts';
import { withoutDittos, withWardsCarriedDown } from './from-above.ts';
import { judge, type Remark } from './judging.ts';
import { excerptOf, type Table } from './layout.ts';
import {
  faultOf,
  gather,
  isRecord,
  whyLeftOut,
  type GatheredRow,
} from './records.ts';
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

// A blank among stock counts or costs is likelier an oversight, or a failed formula, than a 0.
const NEVER_BLANK: ListField[] = ['qty', 'unit_cost'];

const fallbackOf = (field: ListField, fallbacks: Fallbacks): string =>
  (takesFallback(field) && fallbacks[field]) || (FALLBACKS[field] ?? '');

const forBlank = (value: string, words = value): CellReading => ({
  value,
  warning: message('imports.blankSo', { value: words }),
});

/** What stands in for each field in a row that does not give it. */
function standIns(
  list: ListName,
  matched: Set<ListField | null>,
  fallbacks: Fallbacks,
  { language }: Setting,
): RowReadings {
  function standIn(field: ListField): CellReading {
    const value = fallbackOf(field, fallbacks);
    if (!matched.has(field)) return { value };
    if (!value || NEVER_BLANK.includes(field)) return { value: '' };
    return forBlank(value, wordsFor(field, value, language));
  }
  return Object.fromEntries(
    LIST_FIELDS[list].map(field => [field, standIn(field)]),
  );
}

function readingsOf(
  { byField, clashes }: GatheredRow,
  readField: ReturnType<typeof fieldReader>,
): RowReadings {
  return mapValues(byField, (cell = '', field) => {
    const fault = clashes.includes(field)
      ? message('imports.twoValues')
      : damageTo(cell);
    return fault
      ? unreadable(fault)
      : { warning: doubtAbout(cell), ...readField(field, cell, byField) };
  });
}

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
  const keyField = KEY_FIELDS[list];
  const matched = new Set(columns.map(({ field }) => field));
  const blanks = standIns(list, matched, fallbacks, setting);
  for (const field of LIST_FIELDS[list].filter(name => !matched.has(name))) {
    const value = fallbackOf(field, fallbacks);
    if (value) read.assumed[field] = value;
    if (field === 'name' || field === keyField)
      read.errors.push({
        row: header_row ?? 1,
        field,
        reason: message('imports.noColumn'),
      });
  }
  if (read.errors.length > 0) return read;

  const records = withWardsCarriedDown(
    withoutDittos(rows)
      .map(row => gather(row, columns))
      .filter(row => isRecord(list, row, columns)),
  );
  const readField = fieldReader(
    records.map(({ byField }) => byField),
    setting,
  );
  const firstRows = new Map<string, number>();

  function readRecord(record: GatheredRow): void {
    const { number: row, wardAbove } = record;
    const readings = withResidentFacts(readingsOf(record, readField), setting);
    const { entry, errors, warnings } = judge(
      list,
      row,
      {
        ...blanks,
        ...(wardAbove && { ward: forBlank(wardAbove) }),
        ...readings,
      },
      matched,
    );
    const first = entry && firstRows.get(keyOf(list, entry));
    if (first)
      errors.push({
        row,
        field: keyField,
        reason: message('imports.repeated', { row: first }),
      });
    const written = mapValues(record.byField, excerptOf);
    const quoting = (remark: Remark): Remark =>
      remark.field ? { ...remark, value: written[remark.field] } : remark;
    read.errors.push(...errors.map(quoting));
    read.warnings.push(...warnings.map(quoting));
    if (!entry || errors.length > 0) return;
    firstRows.set(keyOf(list, entry), row);
    read.rows.push({ row, entry, written });
  }

  for (const record of records) {
    const value = excerptOf(record.cells.find(isFilled));
    const whole = { row: record.number, field: null, value };
    const leftOut = whyLeftOut(list, record);
    const fault = faultOf(list, record, columns);
    if (leftOut) read.warnings.push({ ...whole, reason: leftOut });
    else if (fault) read.errors.push({ ...whole, reason: fault });
    else readRecord(record);
  }
  return read;
}
