import {
  observationFields,
  type Observations,
  type ReadingFields,
} from '@santun/domain/vitals';
import { mapValues } from 'es-toolkit';

export type Draft = Record<keyof Observations, string | boolean> & {
  taken_at: string;
  reason: string;
};

export function draftOf(
  start: Partial<ReadingFields & { reason: string }> = {},
): Draft {
  return {
    ...mapValues(observationFields, (_field, name) => {
      const value = start[name] ?? '';
      return typeof value === 'number' ? String(value) : value;
    }),
    taken_at: start.taken_at ?? '',
    reason: start.reason ?? '',
  };
}

/** What a half-filled form says so far. A value that would be refused counts as missing. */
export function observationsIn(draft: Partial<Draft>): Observations {
  return mapValues(observationFields, (field, name) =>
    field.isValidSync(draft[name]) ? field.cast(draft[name]) : null,
  ) as Observations;
}
