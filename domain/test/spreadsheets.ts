import { filledRows, readList, tableIn } from '../src/spreadsheets/index.ts';

const setting = {
  today: '2027-03-01',
  timezone: 'Asia/Kuala_Lumpur',
  language: 'en',
};

/** Reads records that are given by heading. A remark is its row, field and message. */
export function read(list, records) {
  const grid = [Object.keys(records[0]), ...records.map(Object.values)];
  const table = tableIn(list, [{ name: '', rows: filledRows(grid) }], {});
  const { rows, errors, warnings } = readList(list, table, {}, setting);
  const brief = ({ row, field, reason }) => `${row} ${field} ${reason.key}`;
  return {
    entries: rows.map(({ entry }) => entry),
    errors: errors.map(brief),
    warnings: warnings.map(brief),
  };
}

export const residents = (...records) =>
  read(
    'residents',
    records.map((record, index) => ({
      name: 'Tan',
      ic: `A123456${index}`,
      dob: '1941-04-03',
      sex: 'L',
      ward: 'A',
      room: '1',
      ...record,
    })),
  );
export const products = (...records) =>
  read(
    'products',
    records.map((record, index) => ({
      sku: `S${index}`,
      name: 'Milk',
      unit: 'kg',
      ...record,
    })),
  );
export const birthDates = ({ entries }) => entries.map(({ dob }) => dob);
