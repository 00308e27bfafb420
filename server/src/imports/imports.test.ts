import { lastWorkEvent, PROGRESS_TYPE } from '@santun/domain/core';
import { LIST_FIELDS } from '@santun/domain/imports';
import { omit, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  HOME_LIST,
  preview,
  sendList,
  STOCK_LIST,
} from '../../test/imports.ts';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';
import { addProduct, COSTS } from '../../test/office.ts';
import { auditEvents } from '../audit/audit.tables.ts';

const server = await startServer();

const listed = async (person, list) => (await ok(person.get(`/${list}`))).items;
const audited = async ({ id }, action) =>
  (await server.asSystem(id, ({ db }) => db.select().from(auditEvents))).filter(
    event => event.action === action,
  );

test("a home's six columns are previewed, imported and audited", async () => {
  const centre = await addCentre(server);
  const { admin } = centre;
  const residents = [
    { name: 'Tan Ah Kow', dob: '1941-04-03', gender: 'male', allergies: '' },
    { name: '陈美玲', dob: '1941-04-15', gender: 'female', room: '102' },
  ];
  expect(await preview(admin, 'residents', HOME_LIST)).toMatchObject({
    rows: residents,
    errors: [],
    warnings: [],
    assumed: { status: 'active', care_status: 'assisted' },
  });
  expect(await listed(admin, 'residents')).toEqual([]);

  await ok(
    sendList(admin, 'residents', HOME_LIST, { care_status: 'palliative' }),
  );
  expect(await listed(admin, 'residents')).toMatchObject(
    residents.map(resident => ({ ...resident, care_status: 'palliative' })),
  );
  expect(await audited(centre, 'resident.create')).toHaveLength(2);
  expect(await audited(centre, 'residents.import')).toMatchObject([
    { actor: admin.id, detail: { added: 2 } },
  ]);
});

test('one bad row stops them all, and is named as the spreadsheet numbers it', async () => {
  const { admin } = await addCentre(server);
  const file = `Senarai Penghuni\n\n${HOME_LIST}\n\n"Lim\nAh Moi",A1234567,01/01/2030,P,Wad A,103\nAli,4.10403E+11,,,Wad A,104`;
  const { status, body } = await sendList(admin, 'residents', file);
  expect([status, body.code]).toEqual([400, 'invalid_rows']);
  expect(body.detail.errors).toEqual([
    {
      row: 7,
      field: 'dob',
      column: 'C',
      value: '01/01/2030',
      message: 'This cannot be in the future.',
    },
    {
      row: 8,
      field: 'ic_no',
      column: 'B',
      value: '4.10403E+11',
      message: expect.stringContaining('scientific notation'),
    },
  ]);
  expect(await listed(admin, 'residents')).toEqual([]);
});

test.each([
  ['residents', HOME_LIST],
  ['products', STOCK_LIST],
])('%s sent three times at once are added once', async (list, file) => {
  const { admin, management } = await addCentre(server);
  const reports = await Promise.all(
    [admin, admin, management].map(person => ok(sendList(person, list, file))),
  );
  expect(reports.map(({ counts }) => counts.new).sort()).toEqual([0, 0, 2]);
  expect(reports.flatMap(({ warnings }) => warnings)).toEqual([]);
  expect(await listed(admin, list)).toHaveLength(2);
});

test("an existing record is never changed, and its ward's spelling is kept", async () => {
  const centre = await addCentre(server);
  const tan = await addResident(centre, {
    ic_no: '410403105123',
    ward: 'WAD A',
    room: '7',
  });
  const report = await ok(sendList(centre.admin, 'residents', HOME_LIST));
  expect(report.counts).toMatchObject({ new: 1, existing: 1 });
  expect(report.warnings).toMatchObject([
    { row: 2, field: 'room', value: '101' },
  ]);
  expect(await listed(centre.admin, 'residents')).toMatchObject([
    tan,
    { ward: 'WAD A' },
  ]);
});

test('a former resident comes in as inactive, with their absence', async () => {
  const { admin } = await addCentre(server);
  const file =
    'Nama;IC;Sebab keluar;Tarikh keluar\nTan;410403105123;Meninggal;2/1/2027';
  await ok(sendList(admin, 'residents', file));
  const [tan] = await listed(admin, 'residents');
  expect(tan).toMatchObject({ status: 'inactive', left_reason: 'deceased' });
  expect(await listed(admin, `residents/${tan.id}/absences`)).toMatchObject([
    { kind: 'inactive', starts_at: at('2027-01-02 00:00') },
  ]);
});

test('opening stock is a movement, and money is exact', async () => {
  const centre = await addCentre(server);
  const { admin } = centre;
  await ok(sendList(admin, 'products', STOCK_LIST));
  const [chair, milk] = await listed(admin, 'products');
  expect(chair).toMatchObject({
    category: 'equipment',
    qty: 3,
    unit_cost: 1250,
    unit_price: 1500,
  });
  expect(milk).toMatchObject({
    sku: '0012',
    reorder_level: 0.75,
    unit_cost: 8.2,
  });
  expect(await listed(admin, `products/${chair.id}/movements`)).toMatchObject([
    { reason: 'receive', delta: 3, qty_after: 3, by: admin.id },
  ]);
  expect(await listed(admin, `products/${milk.id}/movements`)).toEqual([]);
  expect(await audited(centre, 'stock.move')).toHaveLength(1);
});

test('a SKU that has lost its zeros does not make a second product', async () => {
  const { admin } = await addCentre(server);
  await ok(sendList(admin, 'products', STOCK_LIST));
  expect(
    await preview(admin, 'products', STOCK_LIST.replace('0012', '12')),
  ).toMatchObject({
    counts: { new: 0 },
    warnings: [{ row: 3, field: 'sku' }],
  });
});

test('a long import reports how many rows it has stored', async () => {
  const { admin } = await addCentre(server);
  const form = new FormData();
  const lines = range(600).map(index => `S${index},Item ${index},box`);
  form.append('file', new Blob([['SKU,Name,Unit', ...lines].join('\n')]));
  const { body } = await admin.send('POST', '/imports/products?limit=0', form, {
    accept: PROGRESS_TYPE,
  });
  expect(body).toContain('{"done":250,"total":600}');
  expect(lastWorkEvent(body).reply).toMatchObject({
    rows: [],
    counts: { new: 600 },
  });
});

test.each(['en', 'ms', 'zh'])(
  'an export in %s imports back unchanged',
  async language => {
    const [from, to] = [await addCentre(server), await addCentre(server)];
    await addResident(from, {
      name: '=HYPERLINK("x")',
      room: '007',
      allergies: 'Penicillin; "rash",\nudang',
      emergency_contact: '+60 12-345 6789',
      admitted_on: '2026-02-03',
    });
    await addResident(from, {
      name: "'=முருகன்",
      ic_no: '010203-10-0123',
      dob: '2001-02-03',
      status: 'homecare',
      address: '@ 3, Jalan Ros',
    });
    await addResident(from, {
      ic_no: 'A1234567',
      status: 'inactive',
      left_reason: 'transferred',
      left_at: at('2027-02-03 14:30'),
    });
    await addProduct(from, { sku: '-0012', qty: 1.125, reorder_level: 1250 });
    await addProduct(from, { name: '="1"', discontinued: true });

    for (const list of ['residents', 'products']) {
      const csv = await ok(
        from.admin.send('GET', `/exports/${list}`, undefined, {
          'accept-language': language,
        }),
      );
      expect(csv).not.toMatch(/(^|,)"?[=+@-]/m);
      await ok(sendList(to.admin, list, csv));
      const [before, after] = await Promise.all(
        [from, to].map(async ({ admin }) =>
          (await listed(admin, list)).map(row =>
            omit(row, ['id', 'centre_id']),
          ),
        ),
      );
      expect(after).toEqual(before);
      expect(await audited(from, `${list}.export`)).toMatchObject([
        { actor: from.admin.id, detail: { rows: before.length } },
      ]);
    }
  },
);

test('a template is the headings alone, each of which is matched', async () => {
  const centre = await addCentre(server);
  await addResident(centre);
  const template = await ok(
    centre.admin.get('/exports/residents?template=true'),
  );
  expect(template.trim().split('\n')).toHaveLength(1);
  const { columns } = await preview(
    centre.admin,
    'residents',
    `${template}Tan`,
  );
  expect(columns.map(({ field }) => field)).toEqual(LIST_FIELDS.residents);
});

test('carers import nothing, and export stock without its costs', async () => {
  const centre = await addCentre(server);
  await addProduct(centre);
  const { nurse } = centre;
  expect((await sendList(nurse, 'residents', HOME_LIST)).status).toBe(403);
  expect((await sendList(nurse, 'products', STOCK_LIST)).status).toBe(403);
  expect((await nurse.get('/exports/residents')).status).toBe(403);
  const csv = await ok(nurse.get('/exports/products'));
  expect(csv).toContain('Adult diapers');
  expect(csv).not.toMatch(COSTS);
});
