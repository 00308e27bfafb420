import { randomUUID } from 'node:crypto';
import { needOf } from '@santun/domain/controlled-drugs';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';
import {
  discrepanciesAlerted,
  ledgerOf,
  linesOf,
  MORPHINE,
} from '../../test/controlled-drugs.ts';
import { addOrder, alertsAbout } from '../../test/medication.ts';
import { readResidentRegisters } from './read-registers.ts';

const server = await startServer();
const centre = await addCentre(server);
const { caregiver, nurse, admin, management } = centre;

let resident, order;
beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  resident = await addResident(centre, { allergies: 'NKDA' });
  order = await addOrder(nurse, resident, MORPHINE);
  server.clock.set('2027-03-01 08:10');
});

const monday = time => at(`2027-03-01 ${time}`);
const send = (kind, quantity, more = {}, person = caregiver) =>
  person.post(`/drug-registers/${order.id}/entries`, {
    kind,
    quantity,
    note: 'Farmasi Sentosa',
    ...more,
  });
const enter = (...fields) => ok(send(...fields));
const mark = (person, verb, { id }, body = {}) =>
  person.post(`/drug-entries/${id}/${verb}`, { note: 'Checked', ...body });
const change = fields =>
  nurse.put(`/medications/${order.id}`, { ...order, ...fields });
const ledger = () => ledgerOf(admin, order);
const lineOf = async ({ id }) =>
  (await linesOf(admin, order)).find(line => line.id === id);
const listed = async (query = '') =>
  (await ok(admin.get(`/drug-registers${query}`))).items.find(
    ({ id }) => id === order.id,
  );

describe('the balance', () => {
  test('is exact, and a repeated write moves it once', async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => enter('receipt', 0.1, { id })));
    await enter('receipt', '0,2');
    await enter('waste', 10.175);
    await enter('return', 0.125);
    expect(await ledger()).toEqual([
      'opening 10 = 10',
      'receipt 0.1 = 10.1',
      'receipt 0.2 = 10.3',
      'waste 10.175 = 0.125',
      'return 0.125 = 0',
    ]);
  });

  test('loses none of several simultaneous entries', async () => {
    await Promise.all([1, 2, 3, 4].map(quantity => enter('receipt', quantity)));
    expect((await listed()).lines.at(-1).balance).toBe(20);
  });

  test('is carried across versions, which cannot change what it counts', async () => {
    for (const fields of [
      { stock_unit: null },
      { stock_unit: 'ml' },
      { drug: 'Oxycodone' },
    ])
      expect((await change(fields)).body.code).toBe('on_register');
    await ok(
      change({
        drug: 'MST Continus',
        dose: '20 mg',
        dose_quantity: 2,
        opening_quantity: 99,
      }),
    );
    expect(await listed()).toMatchObject({
      drug: 'MST Continus',
      dose_quantity: 2,
      lines: [{ balance: 10 }],
    });
  });

  test('outlives its order until the rest has gone back, with a witness', async () => {
    await ok(
      nurse.post(`/medications/${order.id}/stop`, {
        version: 1,
        reason: 'No pain',
      }),
    );
    expect(await listed()).toMatchObject({ is_in_use: false });
    await enter('return', 10);
    expect(await listed()).toBeDefined();
    for (const line of await linesOf(admin, order))
      await ok(mark(management, 'witness', line));
    expect(await listed()).toBeUndefined();
    expect(await listed('?closed=true')).toMatchObject({ is_clear: true });
  });

  test('pages through a long register, while a phone holds its end and what waits', async () => {
    for (let count = 0; count < 52; count++)
      await ok(mark(nurse, 'witness', await enter('receipt', 1)));
    const balances = lines => lines.map(({ balance }) => balance);
    expect(balances((await listed()).lines)).toEqual([10, 58, 59, 60, 61, 62]);
    const path = `/drug-registers/${order.id}/entries`;
    const { next } = await ok(admin.get(path));
    const { items } = await ok(admin.get(`${path}?cursor=${next}`));
    expect(balances(items)).toEqual([12, 11, 10]);
    const [whole] = await server.asSystem(centre.id, scope =>
      readResidentRegisters(scope, resident.id),
    );
    expect(whole.lines).toHaveLength(53);
  });
});

test.each([
  ['receipt', 0, {}, 'quantity'],
  ['count', -1, {}, 'quantity'],
  ['count', 1.0005, {}, 'quantity'],
  ['waste', 1, { note: '' }, 'note'],
  ['dose', 1, {}, 'kind'],
  ['receipt', 1, { at: monday('09:00') }, 'at'],
])('a %s of %s with %o is refused', async (kind, quantity, more, field) => {
  const { body } = await send(kind, quantity, more);
  expect(Object.keys(body.fields)).toEqual([field]);
});

describe('a witness', () => {
  test('is never the author', async () => {
    const entry = await enter('receipt', 5);
    expect(needOf(entry)).toBe('witness');
    for (const verb of ['witness', 'dispute'])
      expect((await mark(caregiver, verb, entry)).body.code).toBe('own_entry');
    expect(needOf(await ok(mark(nurse, 'witness', entry)))).toBeNull();
  });

  test('who disputes an entry raises a discrepancy', async () => {
    const entry = await ok(mark(nurse, 'dispute', await enter('waste', 2)));
    expect(needOf(entry)).toBe('explanation');
    expect(await discrepanciesAlerted(management, order)).toEqual([
      { name: nurse.full_name },
    ]);
  });

  test('is needed again when a witnessed entry is struck, whichever arrives first', async () => {
    const entry = await enter('receipt', 5);
    server.clock.advance(30);
    expect(needOf(await ok(mark(caregiver, 'strike', entry)))).toBeNull();
    const offline = { acted_at: monday('08:15') };
    expect(needOf(await ok(mark(nurse, 'witness', entry, offline)))).toBe(
      'witness',
    );
    expect((await mark(caregiver, 'witness', entry)).status).toBe(409);
    expect(needOf(await ok(mark(nurse, 'witness', entry)))).toBeNull();
  });
});

describe('a mistake', () => {
  test('is corrected in its place, so that later lines never go short', async () => {
    const receipt = await enter('receipt', 82);
    server.clock.advance(10);
    await enter('waste', 20);
    await ok(mark(caregiver, 'strike', receipt, { quantity: 28 }));
    expect(await ledger()).toEqual([
      'opening 10 = 10',
      '(receipt 82)',
      'receipt 28 = 38',
      'waste 20 = 18',
    ]);
    expect(await discrepanciesAlerted(nurse, order)).toEqual([]);
    expect((await mark(nurse, 'strike', receipt)).body.code).toBe('struck');
  });

  test('needs a reason, and after two hours a nurse', async () => {
    const entry = await enter('receipt', 5);
    server.clock.advance(121);
    expect((await mark(caregiver, 'strike', entry)).status).toBe(403);
    server.clock.advance(48 * 60);
    const backdated = { note: 'Slip', acted_at: entry.acted_at };
    expect((await mark(caregiver, 'strike', entry, backdated)).status).toBe(
      403,
    );
    expect((await mark(nurse, 'strike', entry, { note: '' })).status).toBe(400);
    await ok(mark(nurse, 'strike', entry));
    expect((await lineOf(entry)).balance).toBe(10);
  });

  test.each([
    'update drug_entries set quantity = 1',
    'update drug_entries set at = now()',
    'delete from drug_entries',
    "update drug_marks set note = ''",
    'delete from drug_marks',
  ])('cannot be hidden by: %s', async statement => {
    await expect(
      server.asSystem(centre.id, ({ db }) => db.execute(sql.raw(statement))),
    ).rejects.toMatchObject({ cause: { code: '42501' } });
  });
});

describe('a count that differs', () => {
  test('alerts once, and stays until a nurse or manager explains it', async () => {
    const count = await enter('count', 9);
    await enter('count', 9);
    expect(await discrepanciesAlerted(management, order)).toEqual([
      { counted: 9, expected: 10 },
    ]);
    expect((await mark(caregiver, 'explain', count)).status).toBe(403);
    expect(needOf(await ok(mark(management, 'explain', count)))).toBe(
      'witness',
    );
    expect((await mark(nurse, 'explain', count)).body.code).toBe('explained');
    expect(await alertsAbout(nurse, order.id)).toMatchObject([
      { acknowledged_at: server.clock.now() },
    ]);
  });

  test('is not closed by whoever made or struck it', async () => {
    const own = await enter('count', 9, {}, nurse);
    const struck = await ok(mark(nurse, 'strike', await enter('count', 8)));
    for (const count of [own, struck]) {
      const line = await ok(mark(nurse, 'explain', count));
      expect([line.marks.at(-1).kind, needOf(line)]).toEqual([
        'statement',
        'explanation',
      ]);
    }
    expect(await alertsAbout(management, order.id)).toMatchObject([
      { acknowledged_at: null },
      { acknowledged_at: null },
    ]);
    expect(needOf(await ok(mark(management, 'explain', own)))).toBe('witness');
  });

  test('stays unread for management when a nurse explains it', async () => {
    await ok(mark(nurse, 'explain', await enter('count', 9)));
    expect(await alertsAbout(management, order.id)).toMatchObject([
      { acknowledged_at: server.clock.now(), read_at: null },
    ]);
  });

  test('is not cleared by striking it through', async () => {
    const count = await ok(mark(caregiver, 'strike', await enter('count', 9)));
    expect([needOf(count), count.balance]).toEqual(['explanation', 10]);
  });

  test('is queried afresh when a late entry changes what was explained', async () => {
    const count = await ok(mark(nurse, 'explain', await enter('count', 9)));
    await enter('receipt', 5, { acted_at: monday('07:30') });
    expect(needOf(await lineOf(count))).toBe('explanation');
    expect(await discrepanciesAlerted(nurse, order)).toContainEqual({
      counted: 9,
      expected: 15,
    });
  });
});
