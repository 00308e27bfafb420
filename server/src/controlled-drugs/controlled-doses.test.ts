import { randomUUID } from 'node:crypto';
import { lastFinding, needOf } from '@santun/domain/controlled-drugs';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addCentre,
  addMember,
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
import { addOrder, AS_NEEDED, marOf } from '../../test/medication.ts';

const server = await startServer();
const centre = await addCentre(server);
const { caregiver, nurse } = centre;
const colleague = await addMember(server, centre.id, 'caregiver', 'Devi');

let order, dose;
async function prescribe(fields) {
  server.clock.set('2027-03-01 07:00');
  const resident = await addResident(centre, { allergies: 'NKDA' });
  order = await addOrder(nurse, resident, fields);
  [dose] = await marOf(nurse, resident);
  server.clock.set('2027-03-01 08:10');
}
beforeEach(() => prescribe(MORPHINE));

const monday = time => at(`2027-03-01 ${time}`);
const record = (body = {}, person = caregiver) =>
  person.post(`/mar/${dose.id}/records`, { status: 'given', ...body });
const amend = (version, body) =>
  ok(record({ version, reason: 'Wrong', ...body }));
const count = quantity =>
  ok(
    nurse.post(`/drug-registers/${order.id}/entries`, {
      kind: 'count',
      quantity,
    }),
  );
const sinceOpening = async () => (await ledgerOf(nurse, order)).slice(1);
const lastLine = async () => (await linesOf(nurse, order)).at(-1);

test('a dose given on the MAR is entered once, and awaits a witness', async () => {
  const id = randomUUID();
  await Promise.all([1, 2].map(() => ok(record({ id, quantity: 1.5 }))));
  expect(await sinceOpening()).toEqual(['dose 1.5 = 8.5']);
  const line = await lastLine();
  expect(line).toMatchObject({ id, by: caregiver.id, is_assumed: false });
  expect(needOf(line)).toBe('witness');
  expect(
    (await nurse.post(`/drug-entries/${id}/strike`, { note: 'No' })).status,
  ).toBe(403);
});

test('so is an as-needed dose, but not its follow-up', async () => {
  await prescribe({ ...AS_NEEDED, ...MORPHINE });
  const { id } = await ok(
    caregiver.post(`/medications/${order.id}/doses`, { quantity: 2 }),
  );
  await ok(caregiver.post(`/mar/${id}/effects`, { status: 'helped' }));
  expect(await sinceOpening()).toEqual(['dose 2 = 8']);
});

test('a dose that the register cannot cover is kept, as a discrepancy', async () => {
  await prescribe({ ...MORPHINE, opening_quantity: 0.5 });
  expect(await ok(record({ quantity: 2 }))).toMatchObject({ status: 'given' });
  expect(await sinceOpening()).toEqual(['dose 2 = -1.5']);
  expect(await discrepanciesAlerted(nurse, order)).toEqual([{ short: 1.5 }]);
});

describe('a dose that syncs after a count', () => {
  test('is seen to account for the shortfall, which still waits for a nurse', async () => {
    server.clock.set('2027-03-01 09:00');
    await count(9);
    const id = randomUUID();
    await ok(record({ id, quantity: 1, acted_at: monday('08:10') }));
    expect(await sinceOpening()).toEqual(['dose 1 = 9', 'count 9 = 9']);
    const line = await lastLine();
    expect(lastFinding(line)).toMatchObject({
      kind: 'reconciliation',
      cause_id: id,
    });
    expect(needOf(line)).toBe('explanation');
  });

  test('puts a count that had matched in question', async () => {
    server.clock.set('2027-03-01 09:00');
    await count(10);
    await ok(record({ quantity: 1, acted_at: monday('08:10') }));
    expect(await discrepanciesAlerted(nurse, order)).toEqual([
      { counted: 10, expected: 9 },
    ]);
  });

  test('is not put before it by a time that was typed to the minute', async () => {
    server.clock.advance(0.5);
    await count(10);
    await ok(record({ quantity: 1, given_at: monday('08:10') }));
    expect(await sinceOpening()).toEqual(['count 10 = 10', 'dose 1 = 9']);
  });
});

describe('from a phone that did not know of the register', () => {
  beforeEach(async () => {
    await prescribe({ ...MORPHINE, stock_unit: null });
    await ok(nurse.put(`/medications/${order.id}`, { ...order, ...MORPHINE }));
    server.clock.set('2027-03-01 10:00');
  });

  test('a dose takes the usual quantity, and says so', async () => {
    await ok(record({ order_version: 1, acted_at: monday('08:20') }));
    expect(await lastLine()).toMatchObject({ balance: 9, is_assumed: true });
  });

  test('a dose from before the opening stock was counted takes nothing', async () => {
    await ok(record({ order_version: 1, acted_at: monday('08:05') }));
    expect(await sinceOpening()).toEqual([]);
  });
});

test('two reports of one dose both take stock, until one is struck on the MAR', async () => {
  const rival = randomUUID();
  await ok(record({ quantity: 1 }));
  expect((await record({ id: rival, quantity: 1 }, nurse)).status).toBe(409);
  expect(await sinceOpening()).toEqual(['dose 1 = 9', 'dose 1 = 8']);
  const strike = { status: 'entered_in_error', reason: 'Same tablet' };
  await ok(record({ ...strike, amends: rival }, nurse));
  expect(await sinceOpening()).toEqual(['dose 1 = 9', '(dose 1)']);
});

test.each([
  [caregiver, { quantity: 2 }, ['(dose 1)', 'dose 2 = 7']],
  [caregiver, { status: 'refused' }, ['(dose 1)']],
  [colleague, { quantity: 1 }, ['dose 1 = 8', 'dose 1 = 7']],
])(
  'a report that lost is replaced only by someone who may amend it (%#)',
  async (person, amendment, lines) => {
    const rival = randomUUID();
    await ok(record({ quantity: 1 }, nurse));
    await record({ id: rival, quantity: 1 });
    await record({ ...amendment, amends: rival, reason: 'Slip' }, person);
    expect(await sinceOpening()).toEqual(['dose 1 = 9', ...lines]);
  },
);

test.each([
  [{ quantity: 1, given_at: monday('08:10') }, ['dose 1 = 9']],
  [{ given_at: monday('08:10') }, ['dose 1 = 9']],
  [{ quantity: 1, given_at: monday('07:50') }, ['dose 1 = 9', '(dose 1)']],
  [{ quantity: 2, given_at: monday('08:10') }, ['(dose 1)', 'dose 2 = 8']],
  [{ status: 'refused', quantity: 1 }, ['(dose 1)', 'waste 1 = 9']],
  [{ status: 'held' }, ['(dose 1)']],
  [{ status: 'entered_in_error', quantity: 1 }, ['(dose 1)']],
])('a given dose amended with %o leaves %o', async (amendment, lines) => {
  await ok(record({ quantity: 1 }));
  server.clock.advance(20);
  await amend(1, amendment);
  expect(await sinceOpening()).toEqual(lines);
});

test('a refusal takes stock only when it was drawn, and that stays gone', async () => {
  await ok(record({ status: 'refused', reason: 'Asleep' }));
  expect(await sinceOpening()).toEqual([]);
  await amend(1, { status: 'refused', quantity: 1 });
  await amend(2, { quantity: 1 });
  expect(await sinceOpening()).toEqual(['waste 1 = 9', 'dose 1 = 8']);
});
