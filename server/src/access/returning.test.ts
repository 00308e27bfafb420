import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  ok,
  startServer,
} from '../../test/index.ts';
import { sessions } from '../accounts/accounts.tables.ts';
import { centres, memberships } from '../centres/centres.tables.ts';
import { residents } from '../residents/residents.tables.ts';
import { Gate } from './gate.ts';

const server = await startServer();
const centre = await addCentre(server);
const gate = server.get(Gate);

// Written straight to the database, so that this replica hears nothing of it.
const change = (table, person, values) =>
  server.asSystem(centre.id, ({ db }) =>
    db.update(table).set(values).where(eq(table.user_id, person.id)),
  );

async function returningNurse() {
  const nurse = await addMember(server, centre.id, 'nurse');
  await ok(nurse.get('/residents'));
  return nurse;
}

async function asReturning(nurse, work) {
  const bearer = await gate.identify(await nurse.token());
  return gate.asReturningMember(bearer, centre.id, 'residents.read', work);
}

test.each([
  ['not_signed_in', sessions, { state: 'revoked' }],
  ['password_change_required', sessions, { state: 'needs_password' }],
  ['not_a_member', memberships, { active: false }],
  ['forbidden', memberships, { role: 'admin' }],
])('the very next write is refused as %s', async (code, table, values) => {
  const notes = `/residents/${(await addResident(centre)).id}/notes`;
  const nurse = await returningNurse();
  await change(table, nurse, values);
  const { body } = await nurse.post(notes, { type: 'clinical', body: 'Well.' });
  expect(body.code).toBe(code);
  expect((await ok(centre.nurse.get(notes))).items).toEqual([]);
});

test('work that starts for a revoked sign-in is shown no row', async () => {
  const nurse = await returningNurse();
  await change(sessions, nurse, { state: 'revoked' });
  const steps = [];
  const reading = asReturning(nurse, async ({ db }) => {
    steps.push('started');
    steps.push(await db.select().from(residents));
  });
  await expect(reading).rejects.toMatchObject({ status: 401 });
  expect(steps).toEqual(['started']);
});

test('work that makes no query is still done again after a change of role or time zone', async () => {
  const nurse = await returningNurse();
  const standing = () =>
    asReturning(nurse, async ({ role, timezone }) => [role, timezone]);
  await change(memberships, nurse, { role: 'caregiver' });
  expect(await standing()).toEqual(['caregiver', 'Asia/Kuala_Lumpur']);
  await server.asSystem(centre.id, ({ db }) =>
    db.update(centres).set({ timezone: 'Asia/Kuching' }),
  );
  expect(await standing()).toEqual(['caregiver', 'Asia/Kuching']);
});
