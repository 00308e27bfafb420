import { randomUUID } from 'node:crypto';
import { tableNames } from '@santun/server/backups/format';
import { rowsOf } from '@santun/server/platform/database/queries';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { Chance } from '../../dev/sample/chance.ts';
import { addSampleHomes } from '../../dev/sample/index.ts';
import { emailOf, SAMPLE_PASSWORD } from '../../dev/sample/staff.ts';
import { apiClient, ok, startServer } from '../../server/test/index.ts';

const TRIES_PER_ROUTE = Number(process.env.BAD_INPUT_TRIES ?? 25);

const ODD_VALUES = [
  ...[
    null,
    true,
    0,
    -1,
    0.001,
    2 ** 31,
    1e308,
    [],
    [null],
    [[]],
    {},
    { toString: 1 },
  ],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%_\\',
    "'; --",
    '{{name}} $t(core)',
    '__proto__',
    '陈'.repeat(300),
    'x'.repeat(3000),
  ],
  ...[
    '1900-01-01',
    '2199-12-31',
    '2027-02-30',
    '1900-01-01T00:00+14:00',
    '2199-12-31T23:59-12:00',
    '24:00',
    randomUUID(),
  ],
];

const server = await startServer();
await addSampleHomes(server);
const chance = new Chance(20270301);

async function signedIn(login: string) {
  const { access_token } = await ok(
    server.anonymous.post('/auth/login', {
      email: emailOf(login),
      password: SAMPLE_PASSWORD,
    }),
  );
  const headers = { authorization: `Bearer ${access_token}` };
  const api = apiClient(server.url, async () => headers);
  headers['x-centre-id'] = (await ok(api.get('/me'))).memberships.find(
    ({ state }) => state === 'SGR',
  ).centre_id;
  return { ...api, centreId: headers['x-centre-id'] };
}
const [nurse, manager] = [await signedIn('nurse'), await signedIn('manager')];

/** The centre's ids, by the table or the column that they are found in. */
const ids = await server.asSystem(nurse.centreId, async scope => {
  const found = {};
  for (const table of await tableNames(scope)) {
    for (const row of await rowsOf(
      scope,
      sql`select * from ${sql.identifier(table)} limit 8`,
    )) {
      for (const [column, value] of Object.entries(row)) {
        if (value && /(^|_)id$/.test(column))
          (found[column === 'id' ? table : column] ??= []).push(value);
      }
    }
  }
  return found;
});

/** A value that is likely to pass its field's checks, so that a request gets deep before its one oddity tells. */
function plausible(
  name: string,
  { type, enum: options, format, properties, items, minimum = 1 },
) {
  if (options) return chance.pick(options);
  if (properties)
    return Object.fromEntries(
      Object.entries(properties).map(([key, field]) => [
        key,
        plausible(key, field),
      ]),
    );
  if (items) return [plausible(name, items)];
  if (format === 'date')
    return chance.pick(['2027-03-01', '2027-02-01', '2027-03-08']);
  if (format === 'date-time') return server.clock.now();
  if (/(^|_)id$/.test(name)) return chance.pick(ids[name] ?? [randomUUID()]);
  if (/^(times|start|end)$/.test(name)) return '08:00';
  if (/number|integer/.test(type)) return Math.max(minimum, 1);
  return /boolean/.test(type)
    ? true
    : name === 'email'
      ? 'someone@example.com'
      : 'A12345';
}

function spoiled(value) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 || chance.happens(0.1)) return chance.pick(ODD_VALUES);
  const key = chance.pick(keys);
  return Object.assign(value, {
    [key]: chance.happens(0.15) ? undefined : spoiled(value[key]),
  });
}

function oddQuery(parameters) {
  const oddText = () =>
    chance.pick(ODD_VALUES.filter(value => typeof value !== 'object'));
  const asked = parameters.filter(parameter => parameter.in === 'query');
  return new URLSearchParams(
    asked.map(({ name, schema }) => [
      name,
      chance.happens(0.4)
        ? oddText()
        : name === 'cursor'
          ? ''
          : plausible(name, schema),
    ]),
  );
}

function idsFor(path: string) {
  const noun = path.split('/{')[0].split('/').at(-1).replace('-', '_');
  const tables = Object.keys(ids).filter(name =>
    name.includes(noun === 'mar' ? 'dose_id' : noun),
  );
  return (
    ids[noun] ??
    (tables.length > 0 ? tables : ['user_id']).flatMap(table => ids[table])
  );
}

test(
  'no route answers odd input with a server fault',
  { timeout: 600_000 },
  async () => {
    const { paths } = await ok(server.anonymous.get('/openapi.json'));
    const [faults, statuses] = [[], []];
    for (const [path, operations] of Object.entries(paths)) {
      for (const [
        method,
        { parameters = [], requestBody, 'x-roles': roles },
      ] of Object.entries(operations)) {
        // These would end the sign-ins and roles that the other routes are tried with.
        if (method === 'patch' && path.startsWith('/staff/')) continue;
        const bodySchema = requestBody?.content['application/json']?.schema;
        for (let tries = 0; tries < TRIES_PER_ROUTE; tries++) {
          const url = `${path.replace(/{\w+}/g, () => chance.pick(idsFor(path)))}?${oddQuery(parameters)}`;
          const body = bodySchema && spoiled(plausible('', bodySchema));
          const { status } = await (
            roles?.includes('management') ? manager : nurse
          ).send(method.toUpperCase(), url, body);
          statuses.push(status);
          if (status >= 500)
            faults.push(
              `${method} ${url} ${JSON.stringify(body)}`.slice(0, 400),
            );
        }
      }
    }
    expect(faults).toEqual([]);
    // Were nearly all refused at the door, the test would prove little.
    expect(statuses.filter(status => status < 300).length).toBeGreaterThan(
      statuses.length / 5,
    );
  },
);
