import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  residentFields,
  startServer,
} from '../../test/index.ts';
import { auditEvents } from '../audit/audit.tables.ts';
import { residents } from './residents.tables.ts';

const server = await startServer();
const [centre, other] = [
  await addCentre(server),
  await addCentre(server, 'Pusat Jagaan Damai'),
];
const { admin, nurse, management } = centre;

const edit = (person, { id, version }, changes) =>
  person.patch(`/residents/${id}`, { version, ...changes });

describe('a create', () => {
  test('sent three times at once makes one resident', async () => {
    const body = residentFields({ id: randomUUID() });
    const [first, ...repeats] = await Promise.all(
      [1, 2, 3].map(() => ok(admin.post('/residents', body))),
    );
    expect(repeats).toEqual([first, first]);
  });

  test('whose id is reused with another body, author or centre is refused without the record', async () => {
    const body = residentFields({ id: randomUUID() });
    await ok(admin.post('/residents', body));
    for (const reply of [
      await admin.post('/residents', { ...body, room: '9' }),
      await management.post('/residents', body),
      await other.admin.post('/residents', body),
    ]) {
      expect([reply.status, Object.keys(reply.body)]).toEqual([
        409,
        ['code', 'message'],
      ]);
    }
  });

  test('with a number already in the centre points to its holder, however it is typed', async () => {
    const holder = await addResident(centre, { ic_no: '380912-02-5566' });
    const { status, body } = await admin.post(
      '/residents',
      residentFields({ ic_no: '380912025566' }),
    );
    expect([status, body.detail]).toEqual([409, { resident_id: holder.id }]);
    expect((await addResident(other, { ic_no: '380912025566' })).ic_no).toBe(
      '380912-02-5566',
    );
  });

  test('needs a room in the house, and none for homecare', async () => {
    const unhoused = { ward: '', floor: '', room: '' };
    expect(
      Object.keys(
        (await admin.post('/residents', residentFields(unhoused))).body.fields,
      ).sort(),
    ).toEqual(['room', 'ward']);
    expect(
      await addResident(centre, {
        ...unhoused,
        status: 'homecare',
        address: '12 Jalan SS2/4',
      }),
    ).toMatchObject({ address: '12 Jalan SS2/4' });
  });

  test('refuses a birth date in the future', async () => {
    expect(
      (await admin.post('/residents', residentFields({ dob: '2027-03-02' })))
        .body.fields,
    ).toEqual({ dob: 'This cannot be in the future.' });
  });
});

describe('an edit', () => {
  test("on a stale version loses to the server's record", async () => {
    const resident = await addResident(centre);
    const replies = await Promise.all(
      ['201', '202'].map(room => edit(admin, resident, { room })),
    );
    const [winner, loser] = replies.sort(
      (one, another) => one.status - another.status,
    );
    expect([winner.status, loser.status, loser.body.current]).toEqual([
      200,
      409,
      winner.body,
    ]);
  });

  test('leaves the other fields alone, and is audited', async () => {
    const resident = await addResident(centre, { allergies: 'Penicillin' });
    expect(await ok(edit(admin, resident, { room: '7' }))).toEqual({
      ...resident,
      room: '7',
      version: 2,
    });
    const events = await server.asSystem(centre.id, ({ db }) =>
      db
        .select()
        .from(auditEvents)
        .where(eq(auditEvents.subject_id, resident.id)),
    );
    expect(
      events.find(({ action }) => action === 'resident.edit'),
    ).toMatchObject({
      actor: admin.id,
      detail: { before: { room: '101' }, after: { room: '7' } },
    });
  });

  test('by a nurse reaches allergies and the SpO2 scale only', async () => {
    const resident = await addResident(centre);
    expect((await edit(nurse, resident, { room: '7' })).status).toBe(403);
    expect((await edit(admin, resident, { spo2_scale: 2 })).status).toBe(403);
    expect(
      await ok(edit(nurse, resident, { allergies: 'Aspirin', spo2_scale: 2 })),
    ).toMatchObject({ allergies: 'Aspirin', spo2_scale: 2 });
  });

  test('deactivates with a reason and a time, and readmits', async () => {
    const leaving = {
      status: 'inactive',
      left_reason: 'discharged',
      left_at: at('2027-02-28 15:00'),
    };
    const inactive = await ok(edit(admin, await addResident(centre), leaving));
    expect(inactive).toMatchObject(leaving);
    expect(await ok(edit(admin, inactive, { status: 'active' }))).toMatchObject(
      { status: 'active', left_reason: null, left_at: null },
    );
  });
});

test("another centre's resident is absent", async () => {
  const stranger = await addResident(other);
  expect([
    (await admin.get(`/residents/${stranger.id}`)).status,
    (await edit(admin, stranger, { room: '1' })).status,
  ]).toEqual([404, 404]);
});

test('a long list comes in pages that miss nobody, namesakes included', async () => {
  const large = await addCentre(server, 'Large home');
  const rows = Array.from({ length: 520 }, () => ({
    ...residentFields(),
    centre_id: large.id,
  }));
  await server.asSystem(large.id, ({ db }) =>
    db.insert(residents).values(rows),
  );
  const first = await ok(large.nurse.get('/residents'));
  const second = await ok(large.nurse.get(`/residents?cursor=${first.next}`));
  expect([
    new Set([...first.items, ...second.items].map(({ id }) => id)).size,
    second.next,
  ]).toEqual([520, null]);
});
