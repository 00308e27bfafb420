import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mapValues, range, withTimeout } from 'es-toolkit';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { Chance } from '../../dev/sample/chance.ts';
import { addSampleHomes } from '../../dev/sample/index.ts';
import { emailOf, SAMPLE_PASSWORD } from '../../dev/sample/staff.ts';
import { HOME_LIST, STOCK_LIST, workbook } from '../../server/test/imports.ts';
import { ok, PDF, PNG, signIn, startServer } from '../../server/test/index.ts';
import { serveAt } from '../support/command.ts';
import { mischief } from '../support/mischief.ts';
import { secretsIn } from '../support/privacy.ts';
import { watchRouter } from '../support/routes.ts';
import {
  recordsOfSampleHome,
  sampleRequests,
} from '../support/sample-requests.ts';
import { PROOF_TIMEOUT, report, sized } from '../support/size.ts';

const REQUESTS = sized(1500, 10_000);
const HEAP_MEGABYTES = 256;
const HANG_MS = 60_000;
const REQUESTS_PER_SIGN_IN = 1000;

const listRoutes = watchRouter();
const preparing = await startServer();
// On the real clock, each run would meet other records.
const now = preparing.clock.set('2027-03-15 08:10');
await addSampleHomes(preparing);
const routes = await listRoutes(preparing);
const records = await recordsOfSampleHome(preparing);
await preparing.stop();

const chance = new Chance(20270301);
const spoil = mischief(chance);
// Only caregivers are edited, so that the two who send everything keep their roles.
const memberships = records.memberships.filter(
  ({ role }) => role === 'caregiver',
);
const fine = sampleRequests({ ...records, memberships }, now, chance);

async function oddFile({ path }) {
  const list = path.endsWith('products') ? STOCK_LIST : HOME_LIST;
  const sheets = () =>
    workbook({ List: list.split('\n').map(line => line.split(',')) });
  const content = await chance.pick([
    () => spoil.document(list),
    () => spoil.document(list),
    async () => spoil.archive(await sheets()),
    async () => spoil.bytes(chance.pick([PDF, PNG, await sheets()])),
  ])();
  const form = new FormData();
  form.append(
    chance.happens(0.95) ? 'file' : spoil.text(),
    new Blob([content]),
    spoil.text(),
  );
  return form;
}

/** Fine but for one part, so that it gets deep before that tells. */
async function oddRequest(route) {
  const json = fine.body(route);
  const request = {
    path: chance.pick(fine.paths(route)),
    query: fine.query(route),
    body: json && JSON.stringify(json),
  };
  const oddPath = () =>
    route.path.replace(/{\w+}|\*/g, () => escape(spoil.text()));
  const oddQuery = () => ({
    ...request.query,
    [chance.pick(route.query).name]: spoil.text(),
  });

  if (chance.happens(0.08)) return { ...request, headers: spoil.headers() };
  if (route.takesFile) return { ...request, body: await oddFile(route) };
  if (route.method !== 'GET' && chance.happens(0.1))
    return { ...request, body: spoil.json(json ?? {}) };
  if (json && chance.happens(0.95))
    return { ...request, body: JSON.stringify(spoil.value(json)) };
  if (route.query.length > 0 && chance.happens(0.9))
    return { ...request, query: oddQuery() };
  return /[{*]/.test(route.path)
    ? { ...request, path: oddPath() }
    : { ...request, headers: spoil.headers() };
}

async function sendRequest(
  url,
  sender,
  { method, path, query, headers, body },
) {
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(`${url}${path}?${new URLSearchParams(query)}`, {
    method,
    body,
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...sender.headers,
      ...headers,
    },
  });
  await response.arrayBuffer();
  return response.status;
}

function oddFrame() {
  const event = chance.pick(['join', 'message', 'message', 'in_view']);
  const data = {
    id: randomUUID(),
    channelId: chance.pick(records.channels).id,
    body: 'Hello',
  };
  const frame = chance.happens(0.2)
    ? spoil.json({ event, data })
    : JSON.stringify(spoil.value({ event, data }));
  return { body: frame, binary: chance.happens(0.1) };
}

/** A good frame follows the odd one, and has to be answered unless the socket is closed with a reason. */
async function sendFrame(url, { tokens }, { body, binary }) {
  const socket = new WebSocket(`${url}/ws?token=${tokens.access_token}`);
  await once(socket, 'open');
  const id = randomUUID();
  const outcome = await new Promise(resolve => {
    socket.on('close', code => resolve(`closed ${code}`));
    socket.on('message', text => {
      const { data } = JSON.parse(text);
      if (data?.code === 'server_fault') resolve(500);
      if (data?.id === id) resolve('survived');
    });
    socket.send(body, { binary });
    socket.send(JSON.stringify({ event: 'message', data: { id } }));
  });
  socket.close();
  return outcome;
}

test(
  `${REQUESTS} malformed requests, frames and files cause no fault, hang or crash in a ${HEAP_MEGABYTES} MB heap`,
  PROOF_TIMEOUT,
  async () => {
    const server = await serveAt(now, {
      ...preparing.variables,
      NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}`,
    });
    const as = login =>
      signIn(
        server.url,
        emailOf(login),
        records.centres[0].id,
        SAMPLE_PASSWORD,
      );
    const fileRoutes = routes.filter(({ takesFile }) => takesFile);
    const targets = [
      ...routes,
      ...range(6).flatMap(() => [...fileRoutes, 'socket', 'socket', 'socket']),
    ];

    const outcomes = {};
    let nurse, manager;
    for (const count of range(REQUESTS)) {
      if (count % REQUESTS_PER_SIGN_IN === 0)
        [nurse, manager] = [await as('nurse'), await as('manager')];
      const target = targets[count % targets.length];
      const sender = target.roles?.includes('management') ? manager : nurse;
      const [send, input] =
        target === 'socket'
          ? [sendFrame, oddFrame()]
          : [
              sendRequest,
              { method: target.method, ...(await oddRequest(target)) },
            ];
      const outcome = await withTimeout(
        () => send(server.url, sender, input),
        HANG_MS,
      ).catch(error => error.cause?.code ?? error.message);
      (outcomes[outcome] ??= []).push(
        JSON.stringify({ ...input, body: String(input.body) }).slice(0, 600),
      );
    }

    const isClean = outcome =>
      /^([234]\d\d|survived|closed 100[79])$/.test(outcome);
    const faultsLogged = server.output.stderr
      .split('\n')
      .filter(line => line.includes('"error":'));
    expect
      .soft(Object.entries(outcomes).filter(([outcome]) => !isClean(outcome)))
      .toEqual([]);
    expect.soft(faultsLogged).toEqual([]);
    expect(secretsIn(server.output.stderr, records.residents)).toEqual([]);
    await ok(nurse.get('/home'));
    // Were nearly all refused at the door, the test would prove little.
    expect(outcomes[200].length + outcomes[201].length).toBeGreaterThan(
      REQUESTS / 10,
    );
    report('Malformed', {
      routes: routes.length,
      ...mapValues(outcomes, ({ length }) => length),
    });
  },
);
