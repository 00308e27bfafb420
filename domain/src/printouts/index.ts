import { boolean, type InferType, type StringSchema } from 'yup';
import { choice, day, record, text, uuid } from '../core/index.ts';
import type { FileLink } from '../files/index.ts';

export const PRINTOUT_KINDS = [
  'transfer_sheet',
  'mar_chart',
  'rounds',
  'register',
  'whole_record',
  'incident',
] as const;
export type PrintoutKind = (typeof PRINTOUT_KINDS)[number];

/** Those that are always of one resident. */
export const RESIDENT_KINDS: PrintoutKind[] = [
  'transfer_sheet',
  'whole_record',
];

/** A larger centre prints its charts ward by ward. */
export const MOST_CHARTS = 200;

const neededFor = (
  ...kinds: PrintoutKind[]
): StringSchema<string | undefined> =>
  uuid().when('kind', ([kind], schema) =>
    kinds.includes(kind as PrintoutKind) ? schema.required() : schema,
  );

export const printoutSchema = record({
  kind: choice(PRINTOUT_KINDS).required(),
  /** A MAR chart takes a resident, a ward or neither. */
  resident_id: neededFor(...RESIDENT_KINDS),
  incident_id: neededFor('incident'),
  ward: text(40),
  /** The day of the rounds, or any day of a MAR chart's month. */
  date: day(),
  /** Adds those who have left to the register. */
  with_former: boolean(),
});
export type PrintoutRequest = InferType<typeof printoutSchema>;

export interface Printout extends FileLink {
  id: string;
  /** It names nobody, as it shows in links and download lists. */
  file_name: string;
  pages: number;
}
