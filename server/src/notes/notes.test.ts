import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';

const server = await startServer();
const centre = await addCentre(server);
const { caregiver, nurse, admin, management } = centre;
const colleague = await addMember(server, centre.id, 'caregiver', 'Devi');
let resident;
let path;

beforeEach(async () => {
  server.clock.set('2027-03-01 08:00');
  resident = await addResident(centre);
  path = `/residents/${resident.id}/notes`;
});

const write = (fields = {}, person = caregiver) =>
  ok(
    person.post(path, {
      type: 'clinical',
      body: 'Bruise on left arm',
      ...fields,
    }),
  );
const amend = (person, { id, version }, fields = {}) =>
  person.post(`/notes/${id}/amend`, {
    type: 'clinical',
    body: `Correction ${version}`,
    reason: 'Wrong side',
    version,
    ...fields,
  });
const listed = async (query = '') => (await ok(admin.get(path + query))).items;

describe('notes', () => {
  test.each([
    ['clinical', [201, 201, 403, 403]],
    ['doctor', [403, 201, 403, 403]],
    ['discharge', [403, 201, 403, 403]],
  ])('who may write a %s note', async (type, statuses) => {
    const replies = await Promise.all(
      [caregiver, nurse, admin, management].map(person =>
        person.post(path, { type, body: 'Seen' }),
      ),
    );
    expect(replies.map(({ status }) => status)).toEqual(statuses);
  });

  test('a queued note arrives once, dated when it was written', async () => {
    const queued = { id: randomUUID(), acted_at: at('2027-03-01 06:15') };
    expect(await write(queued)).toEqual(await write(queued));
    expect(await listed()).toMatchObject([
      {
        author: caregiver.id,
        created_at: queued.acted_at,
        synced_at: at('2027-03-01 08:00'),
      },
    ]);
  });

  test("a note's id cannot be used again for another resident", async () => {
    const { id, type, body } = await write();
    const other = await addResident(centre);
    const reply = await caregiver.post(`/residents/${other.id}/notes`, {
      id,
      type,
      body,
    });
    expect([reply.status, reply.body.code]).toEqual([409, 'id_reused']);
  });

  test('the list is filtered by type and comes in pages', async () => {
    await write({ type: 'doctor', body: 'Reviewed' }, nurse);
    for (const number of range(31)) await write({ body: `Note ${number}` });
    expect(await listed('?type=doctor')).toMatchObject([{ body: 'Reviewed' }]);
    const { items, next } = await ok(admin.get(`${path}?type=clinical`));
    expect([items.length, items[0].body]).toEqual([30, 'Note 30']);
    expect(await listed(`?type=clinical&cursor=${next}`)).toMatchObject([
      { body: 'Note 0' },
    ]);
  });

  test('a resident who has left can still get a note', async () => {
    await ok(
      admin.patch(`/residents/${resident.id}`, {
        version: 1,
        status: 'inactive',
        left_reason: 'discharged',
      }),
    );
    expect(await write({ type: 'discharge' }, nurse)).toMatchObject({
      type: 'discharge',
    });
  });

  test.each([
    ['blank', ' \n'],
    ['too long', 'a'.repeat(10_001)],
  ])('a note that is %s is refused', async (_name, body) => {
    const reply = await caregiver.post(path, { type: 'clinical', body });
    expect([reply.status, Object.keys(reply.body.fields)]).toEqual([
      400,
      ['body'],
    ]);
  });
});

describe('amendments', () => {
  test('the history says who, when, why and what it said before', async () => {
    const note = await write();
    server.clock.set('2027-03-01 08:20');
    const correction = { id: randomUUID(), body: 'Bruise on right arm' };
    await ok(amend(nurse, note, correction));
    await ok(amend(nurse, note, correction));
    expect(await listed()).toMatchObject([
      {
        body: 'Bruise on right arm',
        version: 2,
        author: caregiver.id,
        created_at: at('2027-03-01 08:00'),
        amendments: [
          {
            kind: 'correction',
            author_name: 'Kavitha Raman',
            acted_at: at('2027-03-01 08:20'),
            reason: 'Wrong side',
            before: { body: 'Bruise on left arm' },
          },
        ],
      },
    ]);
  });

  test("the author's two hours never restart, and a nurse has no limit", async () => {
    const note = await write();
    expect((await amend(colleague, note)).status).toBe(403);
    expect((await amend(admin, note)).status).toBe(403);
    server.clock.set('2027-03-01 10:00');
    const amended = await ok(amend(caregiver, note));
    server.clock.set('2027-03-01 10:01');
    expect((await amend(caregiver, amended)).status).toBe(403);
    server.clock.set('2027-06-01 10:00');
    expect((await amend(nurse, amended)).status).toBe(201);
  });

  test('the window is judged by when people acted, not by when they synced', async () => {
    server.clock.set('2027-03-01 14:00');
    const note = await write({ acted_at: at('2027-03-01 08:00') });
    expect((await amend(caregiver, note)).status).toBe(403);
    expect(
      (await amend(caregiver, note, { acted_at: at('2027-03-01 09:30') }))
        .status,
    ).toBe(201);
  });

  test('a time before the last change, or over 48 hours before its sync, does not reopen the window', async () => {
    const note = await write();
    server.clock.set('2027-03-01 14:00');
    const amended = await ok(amend(nurse, note, { body: 'Left leg' }));
    const inTime = { acted_at: at('2027-03-01 09:30') };
    expect((await amend(caregiver, amended, inTime)).status).toBe(403);
    expect((await amend(caregiver, note, inTime)).status).toBe(409);

    const [first, second] = [await write(inTime), await write(inTime)];
    server.clock.set('2027-03-03 09:30');
    expect((await amend(caregiver, first, inTime)).status).toBe(201);
    server.clock.advance(1);
    expect((await amend(caregiver, second, inTime)).status).toBe(403);
  });

  test('of two amendments at once one stands, and the other is shown it', async () => {
    const note = await write();
    const replies = await Promise.all([
      amend(caregiver, note, { body: 'Right arm' }),
      amend(nurse, note, { body: 'Left leg' }),
    ]);
    const [won, lost] = replies.toSorted((a, b) => a.status - b.status);
    expect([won.status, lost.status]).toEqual([201, 409]);
    expect(lost.body.current).toEqual(won.body);
  });

  test("a phone's second amendment cannot overwrite the one that beat its first", async () => {
    const note = await write();
    await ok(amend(nurse, note, { body: 'Left leg' }));
    const id = randomUUID();
    const first = await amend(caregiver, note, { id });
    const second = await amend(
      caregiver,
      { ...note, version: 2 },
      { previous_id: id },
    );
    expect([first.status, second.status]).toEqual([409, 409]);
    expect(await listed()).toMatchObject([{ body: 'Left leg' }]);
  });

  test('an amendment needs a reason and a change, and a type that its author may write', async () => {
    const note = await write();
    expect(
      (await amend(caregiver, note, { reason: '' })).body.fields,
    ).toHaveProperty('reason');
    expect(
      (await amend(caregiver, note, { body: note.body })).body.message,
    ).toBe('Nothing has been changed.');
    expect((await amend(caregiver, note, { type: 'doctor' })).status).toBe(403);
  });

  test('a struck note stays readable and can no longer change', async () => {
    const note = await write();
    const struck = await ok(
      caregiver.post(`/notes/${note.id}/strike`, {
        version: 1,
        reason: 'Wrong resident',
      }),
    );
    expect(await listed()).toMatchObject([
      {
        struck: true,
        body: note.body,
        amendments: [{ kind: 'strike', reason: 'Wrong resident' }],
      },
    ]);
    expect((await amend(nurse, struck)).body.code).toBe('struck');
  });

  test.each([
    'delete from notes',
    'delete from vital_readings',
    'delete from amendments',
    'delete from care_tasks',
    'truncate notes',
    "update amendments set reason = ''",
    'update notes set author = author',
    'update notes set acted_at = now()',
    'update vital_readings set resident_id = resident_id',
  ])('the database refuses to %s', async statement => {
    await expect(
      server.asSystem(centre.id, ({ db }) => db.execute(sql.raw(statement))),
    ).rejects.toMatchObject({
      cause: { message: expect.stringContaining('permission denied') },
    });
  });
});
