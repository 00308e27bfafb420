import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { PNG, upload } from '../../test/files.ts';
import { addCentre, addMember, ok, startServer } from '../../test/index.ts';
import { approvedClaimTotals } from './claim-totals.ts';
import { RequestsService } from './requests.service.ts';

const server = await startServer();
const centre = await addCentre(server);
const { caregiver, nurse, admin, management } = centre;

const claimOf = (amount_myr, more = {}) => ({
  kind: 'claim',
  payload: { amount_myr, category: 'transport', date: '2027-02-26', ...more },
});
const claim = (person, amount, more?) =>
  ok(person.post('/requests', claimOf(amount, more)));
const act = (person, action, { id }, body?) =>
  person.post(`/requests/${id}/${action}`, body);
const statusOf = async ({ id }) =>
  (await ok(admin.get(`/requests/${id}`))).status;
const statuses = replies => replies.map(({ status }) => status).sort();
const alertsAbout = async (person, { id }) =>
  (await ok(person.get('/alerts'))).items
    .filter(({ link }) => link === `requests/${id}`)
    .map(({ kind }) => kind);

describe('a claim', () => {
  test('of RM 500.00 is decided by an admin, and both sides are told', async () => {
    const request = await claim(caregiver, 500);
    expect(await alertsAbout(admin, request)).toEqual(['request_submitted']);
    expect(
      await ok(act(admin, 'approve', request, { comment: 'With March pay' })),
    ).toMatchObject({
      status: 'approved',
      requester: caregiver.id,
      approver: admin.id,
      comment: 'With March pay',
    });
    expect(await alertsAbout(caregiver, request)).toEqual(['request_decided']);
    expect(await alertsAbout(nurse, request)).toEqual([]);
  });

  test("that is decided or cancelled leaves nobody's alert unread", async () => {
    await ok(act(admin, 'reject', await claim(caregiver, 10)));
    await ok(act(caregiver, 'cancel', await claim(caregiver, 20)));
    const waiting = await claim(caregiver, 30);
    const { items } = await ok(management.get('/alerts'));
    expect(items.filter(({ read_at }) => !read_at)).toMatchObject([
      { link: `requests/${waiting.id}` },
    ]);
  });

  test('of RM 500.01 waits for management', async () => {
    const request = await claim(caregiver, 500.01);
    for (const action of ['approve', 'reject'])
      expect((await act(admin, action, request)).status).toBe(403);
    expect(await alertsAbout(admin, request)).toEqual([]);
    expect(await alertsAbout(management, request)).toEqual([
      'request_submitted',
    ]);
    expect((await ok(act(management, 'approve', request))).status).toBe(
      'approved',
    );
  });

  test('sent three times at once is stored and announced once', async () => {
    const body = { id: randomUUID(), ...claimOf(12.5) };
    const [first, ...repeats] = await Promise.all(
      [1, 2, 3].map(() => ok(caregiver.post('/requests', body))),
    );
    expect(repeats).toEqual([first, first]);
    expect(await alertsAbout(admin, first)).toHaveLength(1);
    expect((await nurse.post('/requests', body)).body.code).toBe('id_reused');
  });

  test.each([
    [claimOf(0), 'payload.amount_myr'],
    [claimOf(-5), 'payload.amount_myr'],
    [claimOf(500.001), 'payload.amount_myr'],
    [claimOf(5, { category: 'gifts' }), 'payload.category'],
    [claimOf(5, { date: '2027-03-02' }), 'payload.date'],
    [claimOf(5, { receipt_path: randomUUID() }), 'payload.receipt_path'],
    [{ kind: 'claim' }, 'payload.amount_myr'],
    [{ kind: 'claim', payload: null }, 'payload'],
    [{ kind: 'leave', payload: 'tomorrow' }, 'payload'],
    [{ kind: 'constructor', payload: {} }, 'kind'],
  ])('%j is refused at %s', async (request, field) => {
    const { status, body } = await caregiver.post('/requests', request);
    expect(status).toBe(400);
    expect(Object.keys(body.fields)).toContain(field);
  });
});

describe('a decision', () => {
  test('is never made by the requester, nor by a carer', async () => {
    const request = await claim(admin, 20);
    for (const person of [admin, nurse])
      expect((await act(person, 'approve', request)).status).toBe(403);
    expect(await statusOf(request)).toBe('pending');
  });

  test('that nobody may make is marked, until somebody may', async () => {
    const small = await addCentre(server);
    const request = await claim(small.management, 650);
    expect(request.lacks_approver).toBe(true);
    const second = await addMember(server, small.id, 'management', 'Aisha');
    expect(
      (await ok(second.get(`/requests/${request.id}`))).lacks_approver,
    ).toBe(false);
  });

  test('has exactly one winner among simultaneous ones, and the rest are told of it', async () => {
    const request = await claim(caregiver, 80);
    const replies = await Promise.all([
      act(admin, 'approve', request),
      act(management, 'reject', request),
      act(management, 'approve', request),
      act(caregiver, 'cancel', request),
    ]);
    expect(statuses(replies)).toEqual([200, 409, 409, 409]);
    const outcomes = replies.map(({ body }) => (body.current ?? body).status);
    expect(new Set(outcomes)).toEqual(new Set([await statusOf(request)]));
  });

  test('cannot follow a cancellation, which only the requester makes', async () => {
    const request = await claim(caregiver, 80);
    expect((await act(admin, 'cancel', request)).status).toBe(403);
    await ok(act(caregiver, 'cancel', request));
    expect((await act(admin, 'approve', request)).status).toBe(409);
    expect(await statusOf(request)).toBe('cancelled');
  });
});

test("one carer cannot reach another's request or receipt, nor can another centre", async () => {
  const { id: receipt_path } = await ok(upload(caregiver, PNG));
  const request = await claim(caregiver, 35, { receipt_path });
  const path = `/requests/${request.id}`;
  for (const person of [caregiver, admin]) {
    const { url } = await ok(person.get(`${path}/attachment`));
    expect((await server.anonymous.get(url)).status).toBe(200);
  }
  for (const person of [nurse, (await addCentre(server)).admin]) {
    const replies = [
      await person.get(path),
      await person.get(`${path}/attachment`),
      await act(person, 'cancel', request),
    ];
    expect(statuses(replies)).toEqual([404, 404, 404]);
    for (const list of ['/requests', `/requests?requester=${caregiver.id}`])
      expect((await ok(person.get(list))).items).toEqual([]);
    expect(
      (await person.post('/requests', claimOf(1, { receipt_path }))).status,
    ).toBe(400);
  }
});

describe('a stock request', () => {
  const addGloves = () =>
    ok(
      admin.post('/products', {
        sku: randomUUID(),
        name: 'Gloves',
        category: 'consumable',
        unit: 'box',
        qty: 5,
        reorder_level: 1,
        unit_cost: 18,
        unit_price: 25,
      }),
    );
  const ask = ({ id }, qty, person = caregiver) =>
    person.post('/requests', {
      kind: 'stock',
      payload: { product_id: id, qty },
    });
  const usesOf = async ({ id }) =>
    (await ok(admin.get(`/products/${id}/movements`))).items
      .filter(({ reason }) => reason === 'use')
      .map(({ delta }) => delta);

  test('approved twice at once adds one use, and a rejected one adds none', async () => {
    const gloves = await addGloves();
    const request = await ok(ask(gloves, 2));
    expect(request.product).toEqual({ name: 'Gloves', unit: 'box', qty: 5 });
    const replies = await Promise.all(
      [admin, management].map(person => act(person, 'approve', request)),
    );
    expect(statuses(replies)).toEqual([200, 409]);
    await ok(act(admin, 'reject', await ok(ask(gloves, 1))));
    expect(await usesOf(gloves)).toEqual([-2]);
    expect(await alertsAbout(caregiver, request)).toEqual(['request_decided']);
  });

  test('that would go below zero fails whole and stays pending', async () => {
    const gloves = await addGloves();
    const request = await ok(ask(gloves, 6));
    expect((await act(admin, 'approve', request)).body.code).toBe(
      'insufficient_stock',
    );
    expect(await statusOf(request)).toBe('pending');
    expect(await usesOf(gloves)).toEqual([]);
    expect(await alertsAbout(caregiver, request)).toEqual([]);
  });

  test("cannot name another centre's product", async () => {
    const outsider = (await addCentre(server)).caregiver;
    expect((await ask(await addGloves(), 1, outsider)).status).toBe(404);
  });
});

test('the queue is oldest first, pages without gaps, and counts what each person may decide', async () => {
  const busy = await addCentre(server);
  const sent = [];
  for (const amount of [900, ...Array(51).fill(10)]) {
    server.clock.advance(1);
    sent.push((await claim(busy.caregiver, amount)).id);
  }
  server.clock.advance(1);
  sent.push((await claim(busy.admin, 10)).id);
  const first = await ok(busy.admin.get('/requests?status=pending'));
  const second = await ok(
    busy.admin.get(`/requests?status=pending&cursor=${first.next}`),
  );
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(sent);

  const waitingFor = async role => {
    const { count, oldest } = await server.asSystem(busy.id, scope =>
      server
        .get(RequestsService)
        .pendingApprovals({ ...scope, userId: busy[role].id, role }),
    );
    return [count, oldest.map(({ id }) => id)];
  };
  expect(await waitingFor('admin')).toEqual([51, sent.slice(1, 4)]);
  expect(await waitingFor('management')).toEqual([53, sent.slice(0, 3)]);
  expect(await waitingFor('nurse')).toEqual([0, []]);
});

test("approved claims add up exactly, in the centre's month of their approval", async () => {
  server.clock.set('2027-04-01 00:10');
  for (const amount of [0.1, 0.2])
    await ok(act(admin, 'approve', await claim(nurse, amount)));
  await ok(act(admin, 'reject', await claim(nurse, 7)));
  const totalIn = async month =>
    (
      await server.asSystem(centre.id, scope =>
        approvedClaimTotals(scope, month),
      )
    ).get(nurse.id);
  expect(await totalIn('2027-04-01')).toBe(0.3);
  expect(await totalIn('2027-03-01')).toBeUndefined();
});
