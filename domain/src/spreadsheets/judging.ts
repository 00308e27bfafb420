import { mapValues } from 'es-toolkit';
import type { Schema } from 'yup';
import { validate } from '../core/index.ts';
import {
  LIST_FIELDS,
  type ListEntries,
  type ListField,
  type ListName,
} from '../imports/index.ts';
import { newProductSchema } from '../inventory/index.ts';
import { medicalDetailsSchema, newResidentSchema } from '../residents/index.ts';
import { message, type Message } from '../text/index.ts';
import type { RowReadings } from './resident-facts.ts';

const SCHEMAS: { [List in ListName]: Schema<ListEntries[List]> } = {
  residents: newResidentSchema
    .omit(['id', 'enquiry_id'])
    .concat(medicalDetailsSchema.pick(['diagnoses'])),
  products: newProductSchema.omit(['id']),
};

export interface Remark {
  row: number;
  field: ListField | null;
  /** What the cell holds. */
  value?: string;
  reason: Message;
}

interface Verdict<List extends ListName> {
  entry?: ListEntries[List];
  errors: Remark[];
  warnings: Remark[];
}

/** Puts a row through its form's schema. A cell's own error comes first, as it names the cause. */
export function judge<List extends ListName>(
  list: List,
  row: number,
  readings: RowReadings,
  matched: Set<ListField | null>,
): Verdict<List> {
  const draft = mapValues(readings, reading => reading?.value);
  const result = validate(SCHEMAS[list], {
    ...draft,
    discontinued: draft.discontinued === 'true',
  });

  function errorIn(field: ListField): Message | undefined {
    const problem = result.ok ? undefined : result.problems[field];
    const reading = readings[field];
    if (reading?.error || reading?.value || !problem)
      return reading?.error ?? problem;
    // Once it is put right, the number may supply these.
    if (readings.ic_no?.error && (field === 'dob' || field === 'gender'))
      return undefined;
    return matched.has(field) ? problem : message('imports.noColumn');
  }

  const remarks = (about: typeof errorIn): Remark[] =>
    LIST_FIELDS[list].flatMap(field => {
      const reason = about(field);
      return reason ? { row, field, reason } : [];
    });
  return {
    entry: result.ok ? result.value : undefined,
    errors: remarks(errorIn),
    warnings: remarks(field => readings[field]?.warning),
  };
}
