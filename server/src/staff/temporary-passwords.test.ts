import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  apiClient,
  ok,
  PASSWORD,
  startServer,
} from '../../test/index.ts';
import { auditEvents } from '../audit/audit.tables.ts';

const server = await startServer();
const [ours, theirs] = [
  await addCentre(server),
  await addCentre(server, 'Pusat Jagaan Damai'),
];
const managerOfBoth = await addMember(
  server,
  theirs.id,
  'management',
  ours.management,
);
const TEMPORARY = 'sementara 123';
const SECOND = 'sementara 456';

const newcomer = (overrides = {}) => ({
  full_name: 'Aina Sofea',
  email: `${randomUUID()}@example.com`,
  role: 'nurse',
  temporary_password: TEMPORARY,
  ...overrides,
});
async function add(giver = ours.admin) {
  const person = newcomer();
  return { ...person, id: (await ok(giver.post('/staff', person))).user_id };
}
const share = (manager, { email }) =>
  manager.post('/staff', newcomer({ email, temporary_password: undefined }));
const renew = (giver, { id }) =>
  giver.put(`/staff/${id}/temporary-password`, { temporary_password: SECOND });

async function signIn({ email }, password) {
  const { status, body } = await server.anonymous.post('/auth/login', {
    email,
    password,
  });
  const api = apiClient(server.url, async () => ({
    authorization: `Bearer ${body.access_token}`,
    'x-centre-id': ours.id,
  }));
  const chooseOwn = () =>
    api.post('/auth/password', {
      current_password: password,
      new_password: PASSWORD,
    });
  return { ...api, status, chooseOwn };
}

test('a temporary password works only for choosing a new one, and is not audited', async () => {
  const person = await add();
  const session = await signIn(person, TEMPORARY);
  expect((await session.get('/residents')).body.code).toBe(
    'password_change_required',
  );
  await ok(session.chooseOwn());
  await ok(session.get('/residents'));
  expect((await signIn(person, TEMPORARY)).status).toBe(401);
  const trail = JSON.stringify(
    await server.asSystem(ours.id, ({ db }) => db.select().from(auditEvents)),
  );
  expect(trail).toContain(person.email);
  expect(trail).not.toContain(TEMPORARY);
});

test('three quick requests make one account, and a later one is told who has the address', async () => {
  const person = newcomer({ id: randomUUID() });
  const added = await Promise.all(
    [1, 2, 3].map(() => ok(ours.admin.post('/staff', person))),
  );
  expect(added).toEqual(
    Array(3).fill({ user_id: person.id, joins_by: 'temporary_password' }),
  );
  const { body } = await ours.admin.post(
    '/staff',
    newcomer({ email: person.email.toUpperCase() }),
  );
  expect(body.fields.email).toContain('Aina Sofea already works here');
});

test('it lapses after 72 hours, and the admin gives another', async () => {
  const person = await add();
  server.clock.advance(72 * 60 - 1);
  const lastMinute = await signIn(person, TEMPORARY);
  server.clock.advance(1);
  expect([lastMinute.status, (await lastMinute.chooseOwn()).status]).toEqual([
    200, 400,
  ]);
  expect((await signIn(person, TEMPORARY)).status).toBe(401);
  await ok(renew(ours.admin, person));
  await ok((await signIn(person, SECOND)).chooseOwn());
});

test('nobody sets the password of an account that is in use', async () => {
  const { email } = ours.nurse;
  const replies = [
    await renew(ours.management, ours.nurse),
    await renew(theirs.admin, ours.nurse),
    await theirs.admin.post('/staff', newcomer({ email })),
    await theirs.admin.post('/staff', newcomer({ id: ours.nurse.id })),
  ];
  expect(replies.map(({ status }) => status)).toEqual([403, 404, 409, 409]);
  expect((await signIn(ours.nurse, PASSWORD)).status).toBe(200);
  expect((await ok(ours.nurse.get('/me'))).memberships).toHaveLength(1);
});

test('an admin cannot renew the password of a senior, or of someone who also works elsewhere', async () => {
  const [senior, shared] = [
    await add(ours.management),
    await add(ours.management),
  ];
  await ok(
    ours.management.patch(`/staff/${senior.id}`, {
      role: 'management',
      version: 1,
    }),
  );
  await ok(share(managerOfBoth, shared));
  await ok(
    managerOfBoth.patch(`/staff/${shared.id}`, { active: false, version: 1 }),
  );
  for (const person of [senior, shared]) {
    expect((await renew(ours.admin, person)).status).toBe(403);
    await ok(renew(ours.management, person));
  }
});

test('only a manager of both centres adds an existing account, and others learn nothing', async () => {
  const person = await addMember(server, ours.id, 'caregiver');
  const offeredTo = async manager =>
    (await ok(manager.get('/staff/elsewhere'))).items.map(({ email }) => email);
  expect(await offeredTo(theirs.management)).toEqual([]);
  const [known, unknown] = [
    await share(theirs.management, person),
    await share(theirs.management, newcomer()),
  ];
  expect([known.status, known.body]).toEqual([400, unknown.body]);

  expect(await offeredTo(managerOfBoth)).toContain(person.email);
  expect(await ok(share(managerOfBoth, person))).toEqual({
    user_id: person.id,
    joins_by: 'existing_password',
  });
  expect(await offeredTo(managerOfBoth)).not.toContain(person.email);
  const me = await ok(person.get('/me'));
  expect([me.full_name, ...me.memberships.map(({ role }) => role)]).toEqual([
    'Siti Aminah',
    'nurse',
    'caregiver',
  ]);
});

test('a password offered for an account that the manager made earlier is left unused', async () => {
  const person = await add(ours.management);
  const added = await ok(
    managerOfBoth.post(
      '/staff',
      newcomer({ email: person.email, temporary_password: SECOND }),
    ),
  );
  expect(added).toEqual({ user_id: person.id, joins_by: 'existing_password' });
  expect((await signIn(person, SECOND)).status).toBe(401);
});

test("an admin who makes an account under a newcomer's address does not get the newcomer's centre", async () => {
  const decoy = await add();
  const session = await signIn(decoy, TEMPORARY);
  await ok(session.chooseOwn());
  const reply = await managerOfBoth.post(
    '/staff',
    newcomer({ email: decoy.email }),
  );
  expect(reply.body.code).toBe('address_refused');
  expect((await ok(session.get('/me'))).memberships).toHaveLength(1);
});

test('an account gains no centre or senior role while an admin knows its password', async () => {
  const person = await add();
  const promote = () =>
    ours.management.patch(`/staff/${person.id}`, {
      role: 'management',
      version: 1,
    });
  for (const { body } of [await share(managerOfBoth, person), await promote()])
    expect(body.code).toBe('password_not_chosen');
  await ok(renew(ours.management, person));
  await ok(share(managerOfBoth, person));
  await ok(promote());
  expect((await signIn(person, TEMPORARY)).status).toBe(401);
});

test('the passwords that an admin gave lapse with their role', async () => {
  const admin = await addMember(server, ours.id, 'admin');
  const [given, other] = [await add(admin), await add()];
  await ok(
    ours.management.patch(`/staff/${admin.id}`, {
      role: 'caregiver',
      version: 1,
    }),
  );
  expect([
    (await signIn(given, TEMPORARY)).status,
    (await signIn(other, TEMPORARY)).status,
  ]).toEqual([401, 200]);
});
