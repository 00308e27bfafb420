import { headingOf, isCost, type ListField } from '../imports/index.ts';
import { translate } from '../text/index.ts';
import { dayOf, timeOf } from '../time/index.ts';
import { keepApostrophe } from './cells.ts';
import { wordsFor, type Setting } from './fields.ts';

export type ListRecord = Partial<
  Record<ListField, string | number | boolean | null>
>;

/** A stored value as an export writes it, which is a spelling that an import reads back. */
function cellFor(
  field: ListField,
  record: ListRecord,
  { timezone, language }: Omit<Setting, 'today'>,
): string {
  const value = String(record[field] ?? '');
  if (!value) return '';
  if (field === 'left_at')
    return `${dayOf(value, timezone)} ${timeOf(value, timezone)}`;
  if (isCost(field)) return Number(value).toFixed(2);
  return keepApostrophe(wordsFor(field, value, language));
}

/** The headings, and a row for each record. */
export function listRows(
  fields: readonly ListField[],
  records: ListRecord[],
  setting: Omit<Setting, 'today'>,
): string[][] {
  return [
    fields.map(field => translate(headingOf(field), setting.language)),
    ...records.map(record =>
      fields.map(field => cellFor(field, record, setting)),
    ),
  ];
}
