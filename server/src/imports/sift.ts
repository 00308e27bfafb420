import type {
  ImportReport,
  ListEntries,
  ListField,
  ListName,
  RowRemark,
} from '@santun/domain/imports';
import {
  keyOf,
  type ListRecord,
  type Remark,
} from '@santun/domain/spreadsheets';
import {
  message,
  translate,
  type Language,
  type Message,
} from '@santun/domain/text';
import { identity, sortBy } from 'es-toolkit';
import type { MemberScope } from '../platform/database/scope.ts';
import { Problem } from '../platform/http/problem.ts';
import type { ReadFile } from './read-file.worker.ts';
import { STORES } from './stores.ts';

type Sifted<List extends ListName> = Omit<ReadFile<List>, 'rows'> & {
  rows: { entry: ListEntries[List]; exists: boolean }[];
};

/** A spreadsheet makes 12 of the SKU 0012, so with the same name those are one record. */
function finderIn(
  list: ListName,
  records: ListRecord[],
): (entry: ListRecord) => ListRecord | undefined {
  const looseKeyOf = (record: ListRecord): string =>
    `${keyOf(list, record).replace(/^0+/, '')} ${record.name}`;
  const exact = new Map(records.map(record => [keyOf(list, record), record]));
  const loose = new Map(records.map(record => [looseKeyOf(record), record]));
  return entry => exact.get(keyOf(list, entry)) ?? loose.get(looseKeyOf(entry));
}

/** Holds a file's rows against what the centre already has. */
export async function sift<List extends ListName>(
  scope: MemberScope,
  list: List,
  file: ReadFile<List>,
): Promise<Sifted<List>> {
  const store = STORES[list];
  const find = finderIn(list, await store.all(scope));
  const fit = (await store.fitter?.(scope)) ?? identity;
  const rows: Sifted<List>['rows'] = [];
  const errors = [...file.errors];
  const warnings = [...file.warnings];

  for (const { row, entry, written } of file.rows) {
    const at = (field: ListField): Omit<Remark, 'reason'> => ({
      row,
      field,
      value: written[field],
    });
    try {
      const fitted = fit(entry);
      const record = find(entry);
      rows.push({ entry: fitted, exists: Boolean(record) });
      if (!record) continue;
      const reason = message('imports.differs', { name: String(record.name) });
      for (const [field, value] of fieldsOf<unknown>(fitted))
        if (field in written && value !== record[field])
          warnings.push({ ...at(field), reason });
    } catch (error) {
      if (!(error instanceof Problem && error.extras.fields)) throw error;
      for (const [field, reason] of fieldsOf<Message>(error.extras.fields))
        errors.push({ ...at(field), reason });
    }
  }
  return { ...file, rows, errors, warnings };
}

const fieldsOf = <Value>(
  values: Partial<Record<ListField, Value>>,
): [ListField, Value][] => Object.entries(values) as [ListField, Value][];

export function reportOn<List extends ListName>(
  { layout, rows, errors, warnings, assumed }: Sifted<List>,
  language: Language,
  limit?: number,
): ImportReport<List> {
  const worded = (remarks: Remark[]): RowRemark[] =>
    sortBy(remarks, ['row'])
      .slice(0, limit)
      .map(({ row, field, value = '', reason }) => ({
        row,
        field,
        column:
          layout.columns.find(column => field && column.field === field)
            ?.letter ?? null,
        value,
        message: translate(reason, language),
      }));
  const existing = rows.filter(({ exists }) => exists).length;
  return {
    ...layout,
    rows: rows
      .slice(0, limit)
      .map(({ entry, exists }) => ({ ...entry, exists })),
    errors: worded(errors),
    warnings: worded(warnings),
    assumed,
    counts: {
      new: rows.length - existing,
      existing,
      errors: errors.length,
      warnings: warnings.length,
    },
  };
}
