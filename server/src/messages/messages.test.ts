import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { addCentre, addMember, ok, startServer } from '../../test/index.ts';

const server = await startServer();
const replica = server.variables.DATABASE_URL
  ? await startServer(server.variables)
  : server;
replica.clock.now = server.clock.now;

let centre, channelId;
beforeEach(async () => {
  centre = await addCentre(server);
  channelId = (await channelsOf(centre.nurse))[0].id;
});

const channelsOf = async person => (await ok(person.get('/channels'))).items;
const read = (query = '') =>
  centre.nurse.get(`/channels/${channelId}/messages${query}`);
const bodiesOf = messages => messages.map(({ body }) => body);

async function awaitFrames(socket, event, count = 1) {
  await expect.poll(() => socket.received(event).length).toBe(count);
  return socket.received(event);
}

async function joined(person, through = server) {
  const socket = await person.socket(through);
  socket.send('join', { channelId });
  await awaitFrames(socket, 'joined');
  return socket;
}

async function say(person, ...bodies) {
  const socket = await person.socket();
  for (const body of bodies) socket.send('message', { channelId, body });
  const sent = await awaitFrames(socket, 'message', bodies.length);
  socket.close();
  return sent;
}

describe('channels', () => {
  test('a centre starts with a general one, and an admin adds and renames more', async () => {
    const fields = { id: randomUUID(), name: 'Ward A' };
    await ok(centre.admin.post('/channels', fields));
    await ok(centre.admin.post('/channels', fields));
    const rename = (id, name) =>
      centre.admin.patch(`/channels/${id}`, { name, version: 1 });
    expect((await rename(fields.id, 'GENERAL')).body.code).toBe('name_taken');
    await ok(rename(fields.id, 'East wing'));
    expect((await rename(fields.id, 'West')).body.code).toBe('stale_version');
    expect((await rename(channelId, 'All')).body.code).toBe('general_channel');

    expect(await channelsOf(centre.caregiver)).toMatchObject([
      { name: 'General', is_general: true, last_message: null, unread: 0 },
      { name: 'East wing', is_general: false },
    ]);
  });

  test("unread counts leave out one's own messages, and never go back", async () => {
    await say(centre.nurse, 'one', 'two', 'three');
    await say(centre.caregiver, 'four');
    const unreadAfter = async seq => {
      await ok(centre.caregiver.put(`/channels/${channelId}/read`, { seq }));
      return (await channelsOf(centre.caregiver))[0].unread;
    };
    expect(await unreadAfter(0)).toBe(3);
    expect(await unreadAfter(2)).toBe(1);
    expect(await unreadAfter(1)).toBe(1);
    expect(await unreadAfter(999)).toBe(0);

    await say(centre.nurse, 'five');
    expect((await channelsOf(centre.caregiver))[0]).toMatchObject({
      unread: 1,
      last_message: { body: 'five', sender_name: 'Kavitha Raman' },
    });
  });
});

describe('the socket', () => {
  test('a message reaches those who joined, on any replica', async () => {
    const listener = await joined(centre.caregiver, replica);
    const bystander = await centre.admin.socket();
    await say(centre.nurse, ' Handover at 3 ');
    expect(await awaitFrames(listener, 'message')).toMatchObject([
      {
        id: expect.any(String),
        channelId,
        sender: centre.nurse.id,
        body: 'Handover at 3',
        sent_at: server.clock.now(),
      },
    ]);
    await awaitFrames(bystander, 'changed');
    expect(bystander.received('message')).toEqual([]);
  });

  test('a retry is confirmed to its sender and stored once', async () => {
    const [sender, listener] = [
      await joined(centre.nurse),
      await joined(centre.caregiver),
    ];
    const message = { id: randomUUID(), channelId, body: 'Once' };
    sender.send('message', message);
    sender.send('message', message);
    sender.send('message', { ...message, body: 'Changed' });
    await awaitFrames(sender, 'message', 2);
    listener.send('message', message);

    for (const socket of [sender, listener])
      expect(await awaitFrames(socket, 'error')).toMatchObject([
        { id: message.id, code: 'id_reused' },
      ]);
    expect(bodiesOf(listener.received('message'))).toEqual(['Once']);
    expect(bodiesOf((await ok(read())).items)).toEqual(['Once']);
  });

  test("another centre's member can neither join, send nor read", async () => {
    const outsider = (await addCentre(server, 'Pusat Jagaan Damai')).nurse;
    const socket = await outsider.socket();
    socket.send('join', { channelId });
    socket.send('message', { channelId, body: 'Hello' });
    expect(await awaitFrames(socket, 'error', 2)).toMatchObject([
      { code: 'not_found' },
      { code: 'not_found' },
    ]);
    await say(centre.nurse, 'Private');
    const { status } = await outsider.get(`/channels/${channelId}/messages`);
    expect([status, socket.received('message')]).toEqual([404, []]);
  });

  test("it ends with a person's access, and comes back without that centre", async () => {
    const other = await addCentre(server, 'Pusat Jagaan Damai');
    await addMember(server, other.id, 'caregiver', centre.caregiver);
    const socket = await joined(centre.caregiver, replica);
    await ok(
      centre.admin.patch(`/staff/${centre.caregiver.id}`, {
        active: false,
        version: 1,
      }),
    );
    await socket.closed;

    const again = await centre.caregiver.socket();
    again.send('join', { channelId });
    again.send('join', { channelId: (await channelsOf(other.nurse))[0].id });
    await awaitFrames(again, 'joined');
    expect(again.received('error')).toMatchObject([{ code: 'not_found' }]);
  });

  test('a bad frame is refused, and the longest message still gets through', async () => {
    const socket = await centre.nurse.socket();
    const bad = [
      undefined,
      null,
      'hello',
      { channelId: 'general', body: 'x' },
      ...['  ', {}, 'a\0b', 'x'.repeat(2001)].map(body => ({
        channelId,
        body,
      })),
    ];
    for (const data of bad) socket.send('message', data);
    const refusals = await awaitFrames(socket, 'error', bad.length);
    expect(refusals).toMatchObject(bad.map(() => ({ code: 'invalid' })));

    const named = await addMember(server, centre.id, 'nurse', '陈'.repeat(200));
    const longest = '药'.repeat(2000);
    expect(bodiesOf(await say(named, longest))).toEqual([longest]);
  });

  test('one person sends 300 messages a minute at most', async () => {
    for (const hundreds of range(3))
      await say(centre.nurse, ...range(100).map(() => `${hundreds}`));
    const socket = await centre.nurse.socket();
    socket.send('message', { channelId, body: 'More' });
    expect(await awaitFrames(socket, 'error')).toMatchObject([
      { code: 'too_often' },
    ]);
    server.clock.advance(1);
    expect(await say(centre.nurse, 'More')).toMatchObject([{ seq: 301 }]);
  });
});

describe('reading', () => {
  test('catching up during simultaneous sends skips nothing, and pages go both ways', async () => {
    const senders = [
      await joined(centre.nurse),
      await joined(centre.admin),
      await joined(centre.caregiver, replica),
    ];
    for (const index of range(210))
      senders[index % 3].send('message', { channelId, body: `${index}` });
    const held = [];
    while (held.at(-1)?.seq !== 210)
      held.push(...(await ok(read(`?after=${held.at(-1)?.seq ?? 0}`))).items);
    expect(held.map(({ seq }) => seq)).toEqual(range(1, 211));
    expect(new Set(bodiesOf(held)).size).toBe(210);

    const { next } = await ok(read('?after=0'));
    expect(await ok(read(`?after=0&cursor=${next}`))).toEqual({
      items: held.slice(200),
      next: null,
    });
    const newest = await ok(read());
    const older = await ok(read(`?cursor=${newest.next}`));
    expect([...older.items, ...newest.items]).toEqual(held.slice(110));
  });

  test("`after` also takes a message's id or time", async () => {
    const [first] = await say(centre.nurse, 'one');
    server.clock.advance(1);
    await say(centre.nurse, 'two');
    for (const after of [first.id, first.sent_at])
      expect(bodiesOf((await ok(read(`?after=${after}`))).items)).toEqual([
        'two',
      ]);
    for (const query of ['?after=soon', '?after=99999999999', '?cursor=-1'])
      expect((await read(query)).status).toBe(400);
  });
});
