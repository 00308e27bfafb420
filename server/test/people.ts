import { randomUUID } from 'node:crypto';
import { on } from 'node:events';
import { ROLES } from '@santun/domain/access';
import { credentials, users } from '../src/accounts/accounts.tables.ts';
import { hashPassword } from '../src/accounts/secrets.ts';
import { SessionsService } from '../src/accounts/sessions.service.ts';
import { CentresService } from '../src/centres/centres.service.ts';
import { memberships } from '../src/centres/centres.tables.ts';
import { Database } from '../src/platform/database/database.ts';
import { apiClient, ok, openSocket } from './api.ts';
import type { TestServer } from './test-server.ts';

export const PASSWORD = 'teh tarik kurang manis';
const passwordHash = hashPassword(PASSWORD);

const NAMES = {
  caregiver: 'Siti Aminah',
  nurse: 'Kavitha Raman',
  admin: 'Lim Mei Ling',
  management: 'Farid Hassan',
};
let serial = 0;

async function addAccount(server: TestServer, full_name: string) {
  const password_hash = await passwordHash;
  return server.get(Database).transaction(async ({ db }) => {
    const [user] = await db
      .insert(users)
      .values({ full_name, email: `person${++serial}@example.com` })
      .returning();
    await db.insert(credentials).values({ user_id: user.id, password_hash });
    return user;
  });
}

/** On PostgreSQL a signal comes back some time after its commit, and could reach a socket opened since. */
async function hearEarlierSignals(server: TestServer) {
  const database = server.get(Database);
  const heard = on(database, 'signal');
  const userId = randomUUID();
  await database.transaction(async ({ signals }) =>
    signals.push({ kind: 'accessChanged', userId }),
  );
  for await (const [signal] of heard) if (signal.userId === userId) return;
}

/** A person at one centre, whose calls stay signed in however the clock moves. */
function actingAt(
  server: TestServer,
  centreId: string,
  { id, full_name, email },
) {
  let signIn;
  async function token() {
    if (signIn?.at !== server.clock.now()) {
      const tokens = server
        .get(Database)
        .transaction(transaction =>
          server.get(SessionsService).start(transaction, id),
        );
      signIn = { at: server.clock.now(), tokens };
    }
    return (await signIn.tokens).access_token;
  }
  const api = apiClient(server.url, async () => ({
    authorization: `Bearer ${await token()}`,
    'x-centre-id': centreId,
  }));
  return {
    id,
    full_name,
    email,
    centreId,
    token,
    ...api,
    async socket(replica = server) {
      await hearEarlierSignals(replica);
      return openSocket(replica.url, await token());
    },
  };
}

/** Signs in as an app does, on any replica or on a server in another process. */
export async function signIn(
  url: string,
  email: string,
  centreId: string,
  password = PASSWORD,
) {
  const tokens = await ok(
    apiClient(url).post('/auth/login', { email, password }),
  );
  const headers = {
    authorization: `Bearer ${tokens.access_token}`,
    'x-centre-id': centreId,
  };
  return {
    tokens,
    headers,
    ...apiClient(url, async () => headers),
    socket: () => openSocket(url, tokens.access_token),
  };
}

/** Adds a new person by name, or one who already works at another centre. */
export async function addMember(
  server: TestServer,
  centreId: string,
  role,
  person = NAMES[role],
  membership = {},
) {
  const user =
    typeof person === 'string' ? await addAccount(server, person) : person;
  await server.asSystem(centreId, ({ db }) =>
    db.insert(memberships).values({
      centre_id: centreId,
      user_id: user.id,
      role,
      joined_on: '2026-01-05',
      ...membership,
    }),
  );
  return actingAt(server, centreId, user);
}

/** A centre with one person in each role: `{ id, caregiver, nurse, admin, management }`. */
export async function addCentre(
  server: TestServer,
  name = 'Rumah Seri Kenanga',
  state = 'SGR',
) {
  const manager = await addAccount(server, NAMES.management);
  const { id } = await server
    .get(Database)
    .transaction(transaction =>
      server
        .get(CentresService)
        .open({ ...transaction, userId: manager.id }, { name, state }),
    );
  const centre = { id, name, management: actingAt(server, id, manager) };
  for (const role of ROLES) centre[role] ??= await addMember(server, id, role);
  return centre;
}

export function residentFields(overrides = {}) {
  return {
    name: 'Tan Ah Kow',
    ic_no: `410403-10-${1001 + 2 * ++serial}`,
    dob: '1941-04-03',
    gender: 'male',
    ward: 'Ward A',
    floor: '1',
    room: '101',
    status: 'active',
    care_status: 'assisted',
    ...overrides,
  };
}

export function addResident(centre, overrides = {}) {
  return ok(centre.admin.post('/residents', residentFields(overrides)));
}
