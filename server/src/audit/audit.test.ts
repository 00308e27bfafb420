import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';
import { addProduct } from '../../test/office.ts';

const server = await startServer();
const centre = await addCentre(server);
const { management, admin, nurse, caregiver } = centre;
const later = () => server.clock.advance(1);

const tan = await addResident(centre);
later();
const devi = await addResident(centre, { name: 'Devi Nair' });
later();
await ok(
  nurse.post(`/residents/${tan.id}/medications`, {
    drug: 'Metformin',
    dose: '500 mg',
    route: 'oral',
    times: ['08:00'],
    start: '2027-03-01',
  }),
);
later();
await addProduct(centre, { name: 'Gloves 100%' });
server.clock.set('2027-03-01 08:05');
const [dose] = (await ok(nurse.get(`/residents/${tan.id}/mar?date=2027-03-01`)))
  .items;
await ok(
  caregiver.post(`/mar/${dose.id}/records`, {
    status: 'refused',
    reason: 'Loya',
  }),
);
server.clock.set('2027-03-02 00:00');
const reading = await ok(
  caregiver.post(`/residents/${devi.id}/vitals`, { pulse: 72, spo2: 97 }),
);
later();
await ok(
  nurse.post(`/vitals/${reading.id}/amend`, {
    version: 1,
    pulse: 82,
    spo2: 97,
    taken_at: reading.taken_at,
    reason: 'Mistyped',
  }),
);
later();
await ok(
  admin.patch(`/residents/${tan.id}`, { version: tan.version, room: '205' }),
);

const search = (filter = {}, person = management) =>
  ok(person.post('/audit/search', filter));

test('an entry names its people, with each value before and after', async () => {
  const [edit, amendment, , refusal] = (await search()).items;
  expect(edit).toMatchObject({
    action: 'resident.edit',
    at: at('2027-03-02 00:02'),
    actor_name: admin.full_name,
    resident_name: 'Tan Ah Kow',
    facts: [{ field: 'room', before: '101', value: '205' }],
  });
  expect(amendment.resident_name).toBe('Devi Nair');
  expect(amendment.facts.filter(fact => 'before' in fact)).toEqual([
    { field: 'pulse', before: 72, value: 82 },
  ]);
  expect(refusal).toMatchObject({ resident_id: tan.id, item: 'Metformin' });
});

test.each([
  [{ from: '2027-03-02' }, 'resident.edit vitals.amend vitals.record'],
  [{ to: '2027-03-01', user_id: caregiver.id }, 'dose.record'],
  [{ kind: 'medication' }, 'dose.record medication.create'],
  [
    { resident_id: tan.id },
    'resident.edit dose.record medication.create resident.create',
  ],
  [{ words: 'METFORMIN' }, 'dose.record medication.create'],
  [{ words: 'siti devi' }, 'vitals.record'],
  [{ words: 'loya' }, 'dose.record'],
  [{ words: reading.taken_at.slice(-4) }, ''],
  [{ words: 'meminda' }, 'vitals.amend'],
  [{ words: '% added' }, 'product.create'],
  [{ words: "'; _" }, ''],
])('search %# finds only what fits', async (filter, actions) => {
  const { items, next } = await search(filter);
  expect(items.map(({ action }) => action).join(' ')).toBe(actions);
  expect(next).toBeNull();
});

test('only management reads it, and only for its own centre, with no password or id among the facts', async () => {
  expect((await admin.post('/audit/search', {})).status).toBe(403);
  const other = await addCentre(server);
  expect(
    (await search({ resident_id: tan.id }, other.management)).items,
  ).toEqual([]);

  await ok(
    other.admin.post('/staff', {
      full_name: 'Aina',
      email: 'aina@example.com',
      role: 'nurse',
      temporary_password: 'kopi o kosong ais',
    }),
  );
  await ok(
    other.admin.post('/shifts', {
      user_id: other.nurse.id,
      kind: 'night',
      day: '2027-03-09',
    }),
  );
  const facts = JSON.stringify(
    (await search({}, other.management)).items.map(entry => entry.facts),
  );
  expect(facts).toMatch(/aina@example.com/);
  expect(facts).toMatch(other.nurse.full_name);
  expect(facts).not.toMatch(/kopi|[0-9a-f]{8}-/);
});

test('a long trail is searched in stretches that miss and repeat nothing', async () => {
  const { id, management: manager } = await addCentre(server);
  // Two events to each second, so that a stretch can end between equal times.
  await server.asSystem(id, ({ db }) =>
    db.execute(sql`
      insert into audit_events (centre_id, at, action, subject_id, detail)
      select ${id}, timestamptz '2027-02-01' - n / 2 * interval '1 second',
        case when n % 500 = 0 then 'residents.export' else 'roster.copy' end, ${id}, jsonb_build_object('rows', n)
      from generate_series(1, 41000) n`),
  );
  for (const filter of [
    { kind: 'transfers' },
    { words: 'exported' },
    { kind: 'stock' },
  ]) {
    const pages = [await search(filter, manager)];
    while (pages.at(-1).next)
      pages.push(
        await search({ ...filter, cursor: pages.at(-1).next }, manager),
      );
    const found = pages
      .flatMap(({ items }) => items)
      .map(({ facts }) => facts[0].value);
    expect(found).toEqual(
      filter.kind === 'stock' ? [] : range(500, 41_001, 500),
    );
    expect(pages.length).toBeGreaterThan(2);
  }
});

test('a decision says what was asked for', async () => {
  const other = await addCentre(server);
  const { id } = await ok(
    other.nurse.post('/requests', {
      kind: 'claim',
      payload: { amount_myr: 40, category: 'transport', date: '2027-02-26' },
    }),
  );
  await ok(other.admin.post(`/requests/${id}/approve`, {}));
  const { items } = await search({ user_id: other.admin.id }, other.management);
  expect(items[0].facts).toEqual(
    expect.arrayContaining([
      { field: 'status', before: 'pending', value: 'approved' },
      { field: 'amount_myr', value: 40 },
    ]),
  );
});
