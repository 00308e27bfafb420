import { array, boolean, type InferType } from 'yup';
import { choice, integer, record, text } from '../core/index.ts';
import { PRODUCT_CATEGORIES, type NewProduct } from '../inventory/index.ts';
import {
  CARE_STATUSES,
  RESIDENT_STATUSES,
  type NewResident,
} from '../residents/index.ts';
import { MAX_IMPORT_ROWS, type ListField, type ListName } from './lists.ts';

const fallbacksSchema = record({
  status: choice(RESIDENT_STATUSES),
  care_status: choice(CARE_STATUSES),
  ward: text(40),
  category: choice(PRODUCT_CATEGORIES),
  unit: text(20),
});

/** The caller's own values for the rows that do not say. */
export type Fallbacks = InferType<typeof fallbacksSchema>;

export const takesFallback = (field: ListField): field is keyof Fallbacks =>
  field in fallbacksSchema.fields;

/** The form on which a person matches columns to fields. */
export const matchesSchema = fallbacksSchema.shape({
  fields: array(text(40).defined()).required(),
});

export const importQuerySchema = fallbacksSchema.shape({
  dry_run: boolean(),
  /** A worksheet's place in the report's `sheets`, from 1. */
  sheet: integer(1, 1000),
  /** Each column's field, from the left and with commas between. A blank leaves its column out. */
  columns: text(2000),
  /** The most rows, errors and warnings to send back. */
  limit: integer(0, MAX_IMPORT_ROWS),
});
export type ImportQuery = InferType<typeof importQuerySchema>;

export const exportQuerySchema = record({
  /** The headings alone, to fill in and import. */
  template: boolean(),
});
export type ExportQuery = InferType<typeof exportQuerySchema>;

export interface ListEntries {
  residents: Omit<NewResident, 'id' | 'enquiry_id'> & { diagnoses?: string };
  products: Omit<NewProduct, 'id'>;
}

export interface FileColumn {
  letter: string;
  heading: string;
  /** Its first value, by which a person knows it. */
  example: string;
  field: ListField | null;
}

/** How a file was understood. */
export interface FileLayout {
  /** A workbook's sheets that hold anything, and which was read. A CSV file has one, with no name. */
  sheets: string[];
  sheet: number;
  header_row: number | null;
  columns: FileColumn[];
}

export interface RowRemark {
  /** As the spreadsheet numbers it. */
  row: number;
  field: ListField | null;
  column: string | null;
  /** What the cell holds. */
  value: string;
  message: string;
}

export interface ImportReport<
  List extends ListName = ListName,
> extends FileLayout {
  /** The rows without errors. One that the centre already has is left as it is. */
  rows: (ListEntries[List] & { exists: boolean })[];
  /** Any one of these stops the whole import. */
  errors: RowRemark[];
  warnings: RowRemark[];
  /** What every row gets for a field that has no column. */
  assumed: Partial<Record<ListField, string>>;
  counts: { new: number; existing: number; errors: number; warnings: number };
}
