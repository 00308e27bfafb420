import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { addFall } from '../../test/incidents.ts';
import {
  addCentre,
  addMember,
  addResident,
  apiClient,
  at,
  ok,
  PASSWORD,
  PNG,
  startServer,
} from '../../test/index.ts';
import { memberships } from '../centres/centres.tables.ts';

const server = await startServer();
const centre = await addCentre(server);
const acted_at = at('2027-03-01 06:30');

const former = await addMember(
  server,
  centre.id,
  'caregiver',
  'Devi Subramaniam',
);
await server.asSystem(centre.id, ({ db }) =>
  db
    .update(memberships)
    .set({ active: false })
    .where(eq(memberships.user_id, former.id)),
);

async function heldNote(fields = {}, url?: string) {
  const id = randomUUID();
  const notes = `/residents/${(await addResident(centre)).id}/notes`;
  const body = {
    id,
    acted_at,
    type: 'clinical',
    body: 'Slept well.',
    ...fields,
  };
  return {
    id,
    write: {
      id,
      acted_at,
      centre_id: centre.id,
      url: url ?? notes,
      body,
      summary: { title: 'Note', detail: 'Slept well.' },
    },
    charted: async () => (await ok(centre.nurse.get(notes))).items,
  };
}

describe("a deactivated author's write", () => {
  test('waits for a nurse, and is then charted once, as theirs, at its own time', async () => {
    const { id, write, charted } = await heldNote();
    expect((await former.post(write.url, write.body)).body.code).toBe(
      'not_a_member',
    );
    for (let tries = 0; tries < 2; tries++)
      await ok(former.post('/held-writes', write));
    expect(await charted()).toEqual([]);
    expect((await ok(centre.nurse.get('/alerts'))).items).toMatchObject([
      { kind: 'write_held' },
    ]);
    expect((await ok(centre.nurse.get('/held-writes'))).items).toMatchObject([
      { id, author_name: 'Devi Subramaniam' },
    ]);

    await Promise.all(
      [1, 2].map(() => ok(centre.nurse.post(`/held-writes/${id}/accept`))),
    );
    expect(await charted()).toMatchObject([
      { id, author: former.id, acted_at },
    ]);
  });

  test('stays off the chart once it is declined', async () => {
    const { id, write, charted } = await heldNote();
    await ok(former.post('/held-writes', write));
    await ok(
      centre.nurse.post(`/held-writes/${id}/decline`, {
        reason: 'Was not on duty.',
      }),
    );
    expect(
      (await ok(centre.nurse.post(`/held-writes/${id}/accept`))).state,
    ).toBe('declined');
    expect(await charted()).toEqual([]);
  });

  test.each([
    ["needs more than its author's role", { type: 'doctor' }, undefined],
    ['cannot be stored', { body: 'a\0b' }, undefined],
    ['names a route that no queue uses', {}, '/residents'],
    [
      'names a public route',
      { email: 'a@example.com', password: 'guess' },
      '/auth/login',
    ],
  ])('is refused when it %s', async (_case, fields, url) => {
    const { id, write, charted } = await heldNote(fields, url);
    await ok(former.post('/held-writes', write));
    expect(
      (await ok(centre.nurse.post(`/held-writes/${id}/accept`))).state,
    ).toBe('refused');
    expect(await charted()).toEqual([]);
  });
});

test('a write by a caregiver who has since been made an admin is reviewed too', async () => {
  const promoted = await addMember(server, centre.id, 'caregiver', 'Wong Li');
  const { id, write, charted } = await heldNote();
  expect((await promoted.post('/held-writes', write)).status).toBe(403);
  await ok(
    centre.management.patch(`/staff/${promoted.id}`, {
      version: 1,
      role: 'admin',
    }),
  );
  expect((await promoted.post(write.url, write.body)).status).toBe(403);
  await ok(promoted.post('/held-writes', write));
  await ok(centre.nurse.post(`/held-writes/${id}/accept`));
  expect(await charted()).toMatchObject([{ id, author: promoted.id }]);
});

test.each([
  ['caregiver', [{ role: 'nurse' }, { active: false }]],
  ['nurse', [{ role: 'caregiver' }, { role: 'admin' }]],
])(
  "a nurse's note is charted when its author began as a %s, and then came %j",
  async (role, changes) => {
    const author = await addMember(server, centre.id, role, 'Siti Aminah');
    for (const [index, change] of changes.entries())
      await ok(
        centre.management.patch(`/staff/${author.id}`, {
          ...change,
          version: index + 1,
        }),
      );
    const { id, write, charted } = await heldNote({ type: 'doctor' });
    await ok(author.post('/held-writes', write));
    await ok(centre.nurse.post(`/held-writes/${id}/accept`));
    expect(await charted()).toMatchObject([{ id, author: author.id }]);
  },
);

test('a write whose reply was lost before its author left is already charted, and is not put up for review', async () => {
  const author = await addMember(server, centre.id, 'caregiver', 'Lee Mei');
  const { id, write } = await heldNote();
  await ok(author.post(write.url, write.body));
  await ok(
    centre.admin.patch(`/staff/${author.id}`, { version: 1, active: false }),
  );
  await ok(author.post('/held-writes', write));
  const { items } = await ok(centre.nurse.get('/held-writes'));
  expect(items.map(held => held.id)).not.toContain(id);
});

test('someone who never worked at the centre cannot leave a write there', async () => {
  const { nurse: stranger } = await addCentre(server, 'Elsewhere');
  expect(
    (await stranger.post('/held-writes', (await heldNote()).write)).status,
  ).toBe(403);
});

test('after sign-out, a delivery token brings only earlier writes, for 72 hours, and reads nothing back', async () => {
  const signIn = await ok(
    server.anonymous.post('/auth/login', {
      email: centre.caregiver.email,
      password: PASSWORD,
    }),
  );
  await ok(server.anonymous.post('/auth/logout', signIn));
  const courier = apiClient(server.url, async () => ({
    authorization: `Bearer ${signIn.delivery_token}`,
    'x-centre-id': centre.id,
  }));
  const deliver = async fields => {
    const { write } = await heldNote(fields);
    return courier.post(write.url, write.body);
  };

  server.clock.advance(60);
  expect(await deliver({})).toMatchObject({
    status: 201,
    body: expect.toSatisfy(body => Object.keys(body).length === 0),
  });
  expect((await deliver({ acted_at: server.clock.now() })).status).toBe(401);
  server.clock.advance(72 * 60);
  expect((await deliver({})).status).toBe(401);
});

test("a deactivated author's largest photo reaches its report", async () => {
  const fall = await addFall(centre.nurse, await addResident(centre), acted_at);
  const attachment = Buffer.concat([PNG], 2 * 2 ** 20).toString('base64');
  const { id, write } = await heldNote({}, `/incidents/${fall.id}/photos`);
  await ok(former.post('/held-writes', { ...write, body: { id, attachment } }));
  await ok(centre.nurse.post(`/held-writes/${id}/accept`));
  const { photos } = await ok(centre.nurse.get(`/incidents/${fall.id}`));
  expect(photos).toMatchObject([{ id }]);
});
