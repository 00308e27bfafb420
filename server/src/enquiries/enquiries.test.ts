import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  residentFields,
  startServer,
} from '../../test/index.ts';
import {
  addEnquiry,
  addTenEnquiries,
  enquiryFields,
} from '../../test/office.ts';

const server = await startServer();
const other = await addCentre(server, 'Pusat Jagaan Damai');
let centre;
beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
});

const read = (path = '') => ok(centre.admin.get(`/enquiries${path}`));
const edit = ({ id, version }, changes) =>
  centre.admin.patch(`/enquiries/${id}`, { version, ...changes });

describe('an enquiry', () => {
  test('needs only a name, a number and a source, and is made once however often it is sent', async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => addEnquiry(centre, { id })));
    expect((await read()).items).toMatchObject([
      {
        id,
        stage: 'new',
        phone: '012-345 6789',
        phone_e164: '+60123456789',
        resident_id: null,
      },
    ]);
    expect((await read(`/${id}/history`)).items).toHaveLength(1);
  });

  test('names each faulty field', async () => {
    const faults = {
      contact_name: ' ',
      phone: 'later',
      source: 'fax',
      prospect_age: 200,
      next_follow_up: '2027-02-30',
    };
    const { status, body } = await centre.admin.post('/enquiries', faults);
    expect([status, Object.keys(body.fields).sort()]).toEqual([
      400,
      Object.keys(faults).sort(),
    ]);
  });

  test('keeps each step in its history, and loses its follow-up when it closes', async () => {
    let enquiry = await addEnquiry(centre, { next_follow_up: '2027-03-02' });
    server.clock.set('2027-03-02 10:00');
    enquiry = await ok(edit(enquiry, { comment: 'No answer' }));
    enquiry = await ok(edit(enquiry, { phone: '019-876 5432' }));
    expect(enquiry).toMatchObject({
      phone_e164: '+60198765432',
      next_follow_up: '2027-03-02',
      stage_changed_at: at('2027-03-01 07:00'),
    });
    enquiry = await ok(edit(enquiry, { stage: 'lost', lost_reason: 'cost' }));
    expect(enquiry).toMatchObject({
      next_follow_up: null,
      stage_changed_at: at('2027-03-02 10:00'),
    });
    enquiry = await ok(edit(enquiry, { stage: 'visit' }));
    expect(await ok(edit(enquiry, { stage: 'visit' }))).toEqual(enquiry);

    expect((await read(`/${enquiry.id}/history`)).items).toMatchObject([
      { kind: 'moved', stage: 'visit', lost_reason: null },
      { kind: 'moved', stage: 'lost', lost_reason: 'cost' },
      { kind: 'edited' },
      { kind: 'followed_up', comment: 'No answer' },
      { kind: 'created', by_name: centre.admin.full_name },
    ]);
  });

  test('moved by two people at once stays where the first put it', async () => {
    const enquiry = await addEnquiry(centre);
    const replies = await Promise.all(
      ['visit', 'lost'].map(stage => edit(enquiry, { stage })),
    );
    const [won, lost] = replies.sort(
      (one, another) => one.status - another.status,
    );
    expect(lost).toMatchObject({ status: 409, body: { current: won.body } });
  });

  test('creates at most one resident, links to them and stays admitted', async () => {
    const enquiry = await addEnquiry(centre, { stages: ['admitted'] });
    const tries = await Promise.allSettled(
      [1, 2].map(() => addResident(centre, { enquiry_id: enquiry.id })),
    );
    const made = tries.flatMap(({ value }) => value?.id ?? []);
    expect(made).toEqual([(await read(`/${enquiry.id}`)).resident_id]);
    expect((await edit(enquiry, { stage: 'lost' })).body.code).toBe(
      'has_resident',
    );
    await ok(edit(enquiry, { comment: 'Moved in' }));
  });

  test.each(['visit', 'lost'])(
    'at %s is admitted by creating its resident',
    async stage => {
      const { id } = await addEnquiry(centre, {
        stage,
        lost_reason: 'cost',
        next_follow_up: '2027-02-28',
      });
      const resident = await addResident(centre, { enquiry_id: id });
      expect(await read(`/${id}`)).toMatchObject({
        stage: 'admitted',
        resident_id: resident.id,
        next_follow_up: null,
        lost_reason: null,
      });
      expect((await read(`/${id}/history`)).items).toMatchObject([
        { kind: 'moved', stage: 'admitted' },
        { kind: 'created', stage },
      ]);
    },
  );

  test("belongs to its own centre's office", async () => {
    const theirs = await addEnquiry(other);
    const replies = [
      await edit(theirs, { stage: 'lost' }),
      await centre.admin.get(`/enquiries/${theirs.id}/history`),
      await centre.admin.post(
        '/residents',
        residentFields({ enquiry_id: theirs.id }),
      ),
      await other.nurse.get('/enquiries'),
      await other.caregiver.post('/enquiries', enquiryFields()),
    ];
    expect(replies.map(({ status }) => status)).toEqual([
      404, 404, 404, 403, 403,
    ]);
  });
});

describe('the board', () => {
  test('is filtered and counted by stage and source', async () => {
    await addTenEnquiries(centre);
    expect((await read('?stage=admitted&source=referral')).items).toHaveLength(
      2,
    );
    expect(await read('/counts')).toEqual({
      new: 2,
      follow_up: 3,
      visit: 0,
      overdue: 0,
    });
    expect(await read('/counts?source=phone')).toMatchObject({
      new: 1,
      follow_up: 0,
    });
  });

  test("has a follow-up overdue from the centre's midnight, the longest waiting first", async () => {
    for (const next_follow_up of ['2027-03-02', '2027-03-01', null])
      await addEnquiry(centre, { next_follow_up });
    await addEnquiry(centre, {
      next_follow_up: '2027-03-01',
      stages: ['admitted'],
    });
    server.clock.set('2027-03-02 23:59');
    expect((await read('/counts')).overdue).toBe(1);
    server.clock.set('2027-03-03 00:00');
    expect((await read('?overdue=true')).items).toMatchObject([
      { next_follow_up: '2027-03-01' },
      { next_follow_up: '2027-03-02' },
    ]);
  });

  test('gives a long column in pages, each enquiry once', async () => {
    await Promise.all(
      Array.from({ length: 53 }, () => addEnquiry(centre, { stage: 'lost' })),
    );
    const first = await read('?stage=lost');
    const rest = await read(`?stage=lost&cursor=${first.next}`);
    expect([first.items.length, rest.items.length, rest.next]).toEqual([
      50,
      3,
      null,
    ]);
    expect(
      new Set([...first.items, ...rest.items].map(({ id }) => id)).size,
    ).toBe(53);
  });
});

test('a number is recognised however it is typed, at its own centre only', async () => {
  await addEnquiry(other);
  const { id } = await addEnquiry(centre);
  await addEnquiry(centre, { phone: '012-345' });
  const lookUp = phone =>
    ok(centre.admin.post('/enquiries/phone-lookup', { phone }));
  expect(await lookUp('+6012 3456789')).toMatchObject({ enquiries: [{ id }] });
  expect(await lookUp('019-876')).toEqual({ phone_e164: null, enquiries: [] });
});

test('either of two numbers is recognised, but not one that only ends alike', async () => {
  const { id } = await addEnquiry(centre, {
    phone: '012-345 6789 / (03) 7955 1234',
  });
  const earlier = async phone =>
    (await ok(centre.admin.post('/enquiries/phone-lookup', { phone })))
      .enquiries;
  for (const phone of ['+60379551234', '019-876 5432 or 0123456789'])
    expect(await earlier(phone), phone).toMatchObject([{ id }]);
  expect(await earlier('013-345 6789')).toEqual([]);
});

test('search finds part of either name or of the number', async () => {
  await addEnquiry(centre, { prospect_name: '陈亚九 Ah Kow' });
  const finds = async text =>
    (await ok(centre.admin.post('/enquiries/search', { text }))).items.length;
  for (const text of [
    'wen TAN',
    'kow',
    '亚九',
    '0123456789',
    '+60 12-345',
    '6789',
  ])
    expect(await finds(text), text).toBe(1);
  for (const text of ['%', "tan' or 1=1", '999'])
    expect(await finds(text), text).toBe(0);
});

test('search finds the second of two numbers', async () => {
  const { id } = await addEnquiry(centre, {
    phone: '012-345 6789 / (03) 7955 1234',
  });
  expect(
    await ok(centre.admin.post('/enquiries/search', { text: '0379551234' })),
  ).toMatchObject({ items: [{ id }] });
});
