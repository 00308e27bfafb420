import { randomUUID } from 'node:crypto';
import { ROLES } from '@santun/domain/access';
import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { Chance } from '../../dev/sample/chance.ts';
import { addSampleHomes } from '../../dev/sample/index.ts';
import { LOGINS, SAMPLE_PASSWORD } from '../../dev/sample/staff.ts';
import {
  addCentre,
  addMember,
  ok,
  signIn,
  startServer,
} from '../../server/test/index.ts';
import { watchRouter } from '../support/routes.ts';
import {
  recordsOfSampleHome,
  sampleRequests,
  UUIDS,
} from '../support/sample-requests.ts';

/** The app's own files, and the description of the API. */
const STATIC_FILES =
  /^GET \/(|app|app\/\*|openapi\.json|files\/viewer\/\w+\/{file})$/;

const listRoutes = watchRouter();
const server = await startServer();
await addSampleHomes(server);
const everyRoute = await listRoutes(server);
const routes = everyRoute.filter(({ access }) => access && access !== 'public');

const [{ id: centreId }] = (await recordsOfSampleHome(server)).centres;
const members = {};
for (const { role, email } of LOGINS)
  members[role] ??= await signIn(server.url, email, centreId, SAMPLE_PASSWORD);
const elsewhere = await addCentre(server, 'Pusat Jagaan Damai');
// Between them, a nurse and a manager hold every permission.
const deactivated = {};
for (const role of ['nurse', 'management']) {
  const person = (deactivated[role] = await addMember(server, centreId, role));
  await ok(person.get('/residents'));
  await ok(
    members.management.patch(`/staff/${person.id}`, {
      active: false,
      version: 1,
    }),
  );
}
const ablest = (people, { roles }) =>
  roles && !roles.includes('management') ? people.nurse : people.management;

const records = await recordsOfSampleHome(server);
const fine = sampleRequests(records, server.clock.now(), new Chance(20270301));
const calls = routes.flatMap(route =>
  fine.paths(route).map(path => ({
    ...route,
    url: `${path}?${new URLSearchParams(fine.query(route))}`,
    body: fine.body(route),
  })),
);
const make = (person, { method, url, body }, headers?) =>
  person.send(method, url, body, headers);

const ownIds = new Set(
  Object.values(records)
    .flat()
    .map(({ id }) => id),
);
/** What a reply shows of the home, beyond the ids that the caller sent. */
function leaksIn(reply, call) {
  const [text, sent] = [JSON.stringify(reply.body), JSON.stringify(call)];
  return [
    ...(text.match(UUIDS) ?? []).filter(
      id => ownIds.has(id) && !sent.includes(id),
    ),
    ...records.residents
      .flatMap(({ name, ic_no }) => [name, ic_no])
      .filter(secret => text.includes(secret)),
  ];
}

test('every route declares who may call it', () => {
  const undeclared = everyRoute.filter(
    ({ access, name }) => !access && !STATIC_FILES.test(name),
  );
  expect(undeclared).toEqual([]);
  expect(routes.map(({ name }) => name)).toContain('GET /residents/{id}');
});

test('only these are open to anyone', () => {
  const open = everyRoute.filter(({ access }) => access === 'public');
  expect(open.map(({ name }) => name).sort()).toEqual([
    'GET /files/content',
    'GET /files/viewer',
    'GET /health',
    'GET /info',
    'POST /auth/login',
    'POST /auth/logout',
    'POST /auth/refresh',
    'POST /auth/reset',
    'POST /auth/reset/complete',
    'POST /auth/reset/verify',
    'POST /invitations/accept',
    'POST /invitations/preview',
    'POST /setup',
  ]);
});

test('every other refuses a caller with no sign-in', async () => {
  for (const call of calls)
    expect
      .soft((await make(server.anonymous, call)).status, call.name)
      .toBe(401);
});

test.each(ROLES)(
  'the role %s is refused whatever the role table does not allow',
  async role => {
    for (const call of calls.filter(
      ({ roles }) => roles && !roles.includes(role),
    ))
      expect
        .soft((await make(members[role], call)).status, call.name)
        .toBe(403);
  },
);

test.each([
  ["another centre's member who names this one", elsewhere],
  ['a deactivated member', deactivated],
])('%s is refused, and shown nothing', async (_who, people) => {
  for (const call of calls) {
    const reply = await make(ablest(people, call), call, {
      'x-centre-id': centreId,
    });
    if (call.access === 'member')
      expect.soft(reply.body.code, call.name).toBe('not_a_member');
    else if (call.path.includes('{'))
      expect.soft(reply.status, call.name).toBeGreaterThanOrEqual(400);
    expect.soft(leaksIn(reply, call), call.name).toEqual([]);
  }
});

test("at their own centre, another's member finds this one's records as absent as ones that never were", async () => {
  for (const call of calls) {
    const person = ablest(elsewhere, call);
    const reply = await make(person, call);
    expect.soft(leaksIn(reply, call), call.name).toEqual([]);
    if (!call.path.includes('{')) continue;
    const url = call.url.replace(UUIDS, () => randomUUID());
    const { status, body } = await make(person, { ...call, url });
    expect.soft([reply.status, reply.body], call.name).toEqual([status, body]);
  }
});

test('none of those calls has changed a row of the home', async () => {
  expect(await recordsOfSampleHome(server)).toEqual(records);
});

test('the same reads do show the home to its members, without secrets, and without costs to those who give care', async () => {
  const reads = calls.filter(({ method }) => method === 'GET');
  const served = new Set();
  for (const call of reads) {
    for (const role of call.roles ?? ROLES) {
      const { status, body } = await make(members[role], call);
      if (status === 200) served.add(call.name);
      const hidden = ['admin', 'management'].includes(role)
        ? /_hash"/
        : /(_hash|unit_cost|margin|inventory_value)"/;
      expect
        .soft(
          JSON.stringify(body).match(hidden)?.[0],
          `${call.name} as ${role}`,
        )
        .toBeUndefined();
    }
  }
  const ofOneRecord = uniq(reads.map(({ name }) => name)).filter(name =>
    name.includes('{'),
  );
  const unserved = ofOneRecord.filter(name => !served.has(name));
  expect(unserved.length, unserved.join()).toBeLessThan(ofOneRecord.length / 4);
});
