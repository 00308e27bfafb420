import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { HOME_LIST, preview, sendList, workbook } from '../../test/imports.ts';
import { addCentre, PDF, PNG, startServer } from '../../test/index.ts';

const server = await startServer();
const { admin } = await addCentre(server);

const grid = HOME_LIST.split('\n').map(line => line.split(','));
const joined = (rows, delimiter = ',') =>
  rows.map(row => row.join(delimiter)).join('\n');
const { rows } = await preview(admin, 'residents', HOME_LIST);

test.each(
  Object.entries({
    'a byte-order mark and Windows line ends': `\ufeff${HOME_LIST.replaceAll('\n', '\r\n')}\r\n`,
    'Unicode text': Buffer.from(`\ufeff${joined(grid, '\t')}`, 'utf16le'),
    'semicolons under a title with commas': `Senarai Penghuni, Wad A, Mac 2027\n\n${joined(grid, ';')}`,
    'a line that names the delimiter': `sep=;\n${joined(grid, ';')}`,
    'quotes after spaces': joined(
      grid.map(row => row.map(cell => `"${cell}"`)),
      ', ',
    ),
    'columns in reverse, in capitals': joined(
      [grid[0].map(cell => cell.toUpperCase()), ...grid.slice(1)].map(row =>
        row.toReversed(),
      ),
    ),
    'running numbers and empty rows': joined([
      ['Bil', ...grid[0]],
      [1, ...grid[1]],
      [],
      [' '],
      [2, ...grid[2]],
      [3],
      ['', '', ''],
    ]),
    'the headings again on a second page': joined([
      grid[0],
      grid[1],
      grid[0],
      grid[2],
    ]),
    'a total': `${HOME_LIST}\nJumlah,,,,,2`,
    'a workbook of text': await workbook({ Penghuni: grid }),
    'a workbook of numbers and dates': await workbook({
      Nota: [['Sulit']],
      Penghuni: [
        ['Senarai Penghuni'],
        [],
        grid[0],
        ['Tan Ah Kow', 410403105123, new Date('1941-04-03'), 'L', 'Wad A', 101],
        ['陈美玲', 410415105124, new Date('1941-04-15'), 'P', 'Wad A', 102],
      ],
    }),
  }),
)('the list reads the same with %s', async (_change, file) => {
  expect(await preview(admin, 'residents', file)).toMatchObject({
    rows,
    errors: [],
  });
});

const OLD_OFFICE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const sound = await workbook({ Penghuni: grid });
const withSheet = (xml: Uint8Array) =>
  Buffer.from(
    zipSync(
      { ...unzipSync(sound), 'xl/worksheets/sheet1.xml': xml },
      { level: 1 },
    ),
  );
const VAST = 70_000_000;
const vast = withSheet(new Uint8Array(VAST));
const sizeOf = (bytes: number) =>
  Buffer.from(Uint32Array.of(bytes).buffer).toString('latin1');

test.each([
  ['nothing', '', 400, 'is empty'],
  ['only headings', grid[0].join(), 400, 'no rows'],
  ['a PDF', PDF, 400, 'is a PDF'],
  ['a photo', PNG, 400, 'not a spreadsheet'],
  ['an old workbook', OLD_OFFICE, 400, 'such as .xls'],
  [
    'a locked workbook',
    Buffer.concat([OLD_OFFICE, Buffer.from('EncryptedPackage', 'utf16le')]),
    400,
    'password',
  ],
  ['half a workbook', sound.subarray(0, 900), 400, 'damaged'],
  ['an open quotation', `${HOME_LIST}\n\n"Lim,A1234567`, 400, 'in row 5'],
  ['a vast archive', vast, 413, 'once it is opened'],
  [
    'a vast archive that states a small size',
    Buffer.from(
      vast.toString('latin1').replaceAll(sizeOf(VAST), sizeOf(900)),
      'latin1',
    ),
    413,
    'once it is opened',
  ],
  [
    'a cell in the farthest corner',
    withSheet(
      strToU8(
        '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>',
      ),
    ),
    413,
    'once it is opened',
  ],
  [
    '20,001 rows',
    `Nama,KP${'\nTan,A1234567'.repeat(20_001)}`,
    413,
    '20,000 rows',
  ],
  ['over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), 413, '10 MB'],
])('%s is refused with the cause', async (_kind, file, status, cause) => {
  expect(await sendList(admin, 'residents', file)).toMatchObject({
    status,
    body: { message: expect.stringContaining(cause) },
  });
});

test("a workbook's failed formula is an error in a record, and nothing in a spare row", async () => {
  const parts = unzipSync(
    await workbook({
      List: [
        [...grid[0], 'Alahan'],
        [...grid[1], 777],
        grid[2],
        [null, null, 777],
      ],
    }),
  );
  const name = 'xl/worksheets/sheet1.xml';
  const failed = strFromU8(parts[name]).replaceAll(
    '><v>777<',
    ' t="e"><v>#REF!<',
  );
  const report = await preview(
    admin,
    'residents',
    zipSync({ ...parts, [name]: strToU8(failed) }),
  );
  expect(report.errors).toMatchObject([
    { row: 2, field: 'allergies', value: '#REF!' },
  ]);
  expect(report.rows).toMatchObject([{ name: '陈美玲' }]);
});

test('of several sheets that could be the list, the caller chooses', async () => {
  const file = await workbook({
    Lelaki: [grid[0], grid[1]],
    Perempuan: [grid[0], grid[2]],
  });
  expect((await sendList(admin, 'residents', file)).body).toMatchObject({
    code: 'choose_sheet',
    detail: { sheets: ['Lelaki', 'Perempuan'] },
  });
  expect((await preview(admin, 'residents', file, { sheet: 2 })).rows).toEqual([
    rows[1],
  ]);
});

test.each([
  ['unknown', [['Siapa', 'Kad', 'Bila', 'L/P', 'Mana', 'Katil']], 1],
  ['no', [], null],
])(
  'columns with %s headings are matched by hand',
  async (_kind, top, header_row) => {
    const file = joined([...top, ...grid.slice(1)]);
    expect(await preview(admin, 'residents', file)).toMatchObject({
      header_row,
      errors: [{ field: 'name' }, { field: 'ic_no' }],
    });
    const columns = 'name,ic_no,,,ward,room';
    expect((await preview(admin, 'residents', file, { columns })).rows).toEqual(
      rows,
    );
  },
);

test('a row keeps its number after empty lines and a cell of two lines', async () => {
  const file = `\n${HOME_LIST.replace('Tan Ah Kow', '"Tan\nAh Kow"')}${'\n'.repeat(90_000)}Lim,?,03/04/1941,L,A,1`;
  expect((await preview(admin, 'residents', file)).errors).toMatchObject([
    { row: 90_004, column: 'B' },
  ]);
});
