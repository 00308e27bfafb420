import {
  KEY_FIELDS,
  type FileColumn,
  type ListField,
  type ListName,
} from '../imports/index.ts';
import { allergyState, isOnlyAboutFood } from '../residents/index.ts';
import { message, type Message } from '../text/index.ts';
import { isFailedFormula, isFilled, textOf, type SheetRow } from './cells.ts';
import { AMOUNT_FIELDS, type RowCells } from './fields.ts';
import { excerptOf } from './layout.ts';

// Several columns can feed one of these, as drug and food allergies do.
const JOINED_FIELDS: ListField[] = [
  'allergies',
  'diagnoses',
  'emergency_contact',
  'address',
];
const TOTAL = /^((grand |sub-?)?total\b|jumlah\b|[总合]计)/i;
const DASH = /^[-–—]+$/;
// Here a dash is a value, since the form would not take a blank.
const DASH_FIELDS: ListField[] = ['ward', 'room', 'unit', ...AMOUNT_FIELDS];

export interface GatheredRow extends SheetRow {
  byField: RowCells;
  /** Fields whose columns disagree. */
  clashes: ListField[];
  /** Stands in for a blank ward. */
  wardAbove?: string;
}

/** "None" under drug allergies says nothing once the next column names a food. */
function joined(field: ListField, earlier: string, later: string): string {
  const parts = [earlier, later].filter(
    part => field !== 'allergies' || allergyState(part) === 'allergic',
  );
  return parts.join('; ') || earlier;
}

/** Alone it would read as no allergy at all, where the one to drugs was left blank. */
const rulesOutOnlyFood = (heading: string, text: string): boolean =>
  isOnlyAboutFood(heading) && allergyState(text) === 'none_known';

export function gather(row: SheetRow, columns: FileColumn[]): GatheredRow {
  const byField: RowCells = {};
  const clashes: ListField[] = [];
  columns.forEach(({ field, heading }, index) => {
    const cell = row.cells[index] ?? '';
    const text = textOf(cell);
    if (!field || !text || (DASH.test(text) && !DASH_FIELDS.includes(field)))
      return;
    if (field === 'allergies' && rulesOutOnlyFood(heading, text)) return;
    const earlier = textOf(byField[field]);
    if (!earlier || earlier === text) byField[field] = cell;
    else if (JOINED_FIELDS.includes(field))
      byField[field] = joined(field, earlier, text);
    else clashes.push(field);
  });
  return { ...row, byField, clashes };
}

const firstTextOf = ({ cells }: SheetRow): string =>
  textOf(cells.find(isFilled));

const hasIdentity = (list: ListName, byField: RowCells): boolean =>
  'name' in byField || KEY_FIELDS[list] in byField;

/** Words in no matched column, such as "Former residents" across the page. */
const isNote = (row: GatheredRow): boolean =>
  Object.keys(row.byField).length === 0 && /\p{L}/u.test(firstTextOf(row));

/** Formulas that are filled down past the last record fail, for want of a name or a number. */
const saysAnything = (list: ListName, { byField }: GatheredRow): boolean =>
  hasIdentity(list, byField) || !Object.values(byField).every(isFailedFormula);

/** Not so a row with only a running number, or the headings again atop a printed page. */
export const isRecord = (
  list: ListName,
  row: GatheredRow,
  columns: FileColumn[],
): boolean =>
  (saysAnything(list, row) || isNote(row)) &&
  columns.some(({ heading }, index) => heading !== excerptOf(row.cells[index]));

/** Why a row is passed over, for a person to check. */
export function whyLeftOut(
  list: ListName,
  row: GatheredRow,
): Message | undefined {
  const isNamed = row.byField.name && row.byField[KEY_FIELDS[list]];
  if (TOTAL.test(firstTextOf(row)) && !isNamed) return message('imports.total');
  return isNote(row) ? message('imports.note') : undefined;
}

/** What is wrong with a row as a whole, in which case its cells mean little. */
export function faultOf(
  list: ListName,
  { cells, byField }: GatheredRow,
  columns: FileColumn[],
): Message | undefined {
  // A comma outside quotes has pushed the row's later cells along.
  if (cells.slice(columns.length).some(isFilled))
    return message('imports.extraCells');
  if (!hasIdentity(list, byField)) return message('imports.notRecord');
  if (cells.filter(isFilled).length === 1) return message('imports.oneCell');
  return undefined;
}
