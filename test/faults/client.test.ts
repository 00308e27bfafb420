import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { simulatedPhone } from '../support/device.ts';

const server = await startServer();
const centre = await addCentre(server);
const { caregiver, nurse } = centre;

async function caregiversPhone() {
  const phone = simulatedPhone(server.url);
  await phone.signIn(caregiver);
  const { id: subject } = await addResident(centre);
  const url = `/residents/${subject}/notes`;
  return Object.assign(phone, {
    readMe: () =>
      phone.client.request({ url: '/me', caller: { userId: caregiver.id } }),
    note: (body: string, id = randomUUID()) =>
      phone.queue.add({
        id,
        subject,
        url,
        body: { type: 'clinical', body },
        author: caregiver,
        centre_id: centre.id,
      }),
    charted: async () =>
      (await ok(nurse.get(url))).items.map(({ body, author }) => [
        body,
        author,
      ]),
    states: () => phone.queue.writes.map(({ state }) => state),
  });
}

describe('an expired token', () => {
  test('met by six requests at once causes one refresh', async () => {
    const phone = await caregiversPhone();
    server.clock.advance(20);
    await Promise.all([1, 2, 3, 4, 5, 6].map(phone.readMe));
    expect(phone.requests.filter(url => url === '/auth/refresh')).toHaveLength(
      1,
    );
  });

  test('whose refresh reply is lost signs nobody out', async () => {
    const phone = await caregiversPhone();
    server.clock.advance(20);
    phone.fateOf = ({ url }) =>
      url === '/auth/refresh' ? 'reply lost' : 'delivered';
    await expect(phone.readMe()).rejects.toThrow('unreachable');
    phone.fateOf = () => 'delivered';
    expect(await phone.readMe()).toMatchObject({ id: caregiver.id });
  });

  test('whose refresh is refused ends the sign-in, and keeps the queue for the next one', async () => {
    const phone = await caregiversPhone();
    const ended = new Set();
    phone.client.signInEnded.listen(userId => ended.add(userId));
    server.clock.advance(31 * 24 * 60);
    await phone.note('Ate well.');
    await phone.queue.flush();
    expect([[...ended], phone.states()]).toEqual([[caregiver.id], ['waiting']]);

    await phone.signIn(caregiver);
    await phone.queue.flush();
    expect(await phone.charted()).toEqual([['Ate well.', caregiver.id]]);
  });
});

describe('a queued write', () => {
  test("is not confirmed by a Wi-Fi portal's 200", async () => {
    const phone = await caregiversPhone();
    phone.fateOf = () => 'portal';
    await phone.note('Ate well.');
    await phone.queue.flush();
    expect(phone.states()).toEqual(['waiting']);
  });

  test('keeps its place when its token expires and then its author signs out in mid-request', async () => {
    const phone = await caregiversPhone();
    server.clock.advance(20);
    const send = phone.client.http.defaults.adapter;
    phone.client.http.defaults.adapter = async config => {
      const signIn = await phone.credentials.signInOf(caregiver.id);
      if (signIn && phone.requests.includes('/auth/refresh')) {
        await phone.credentials.replaceSignIn(null);
        await ok(server.anonymous.post('/auth/logout', signIn));
      }
      return send(config);
    };
    const everStuck = [];
    phone.queue.changes.listen(writes =>
      everStuck.push(...writes.filter(write => write.needs_sign_in)),
    );
    await phone.note('Ate well.');
    await phone.queue.flush();
    expect([phone.states(), everStuck]).toEqual([['sent'], []]);
  });

  test('saved by three quick taps is one record', async () => {
    const phone = await caregiversPhone();
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => phone.note('Ate well.', id)));
    await phone.queue.flush();
    expect(await phone.charted()).toHaveLength(1);
  });

  test('that is rejected stays with its reason through a restart, and holds nothing up', async () => {
    const phone = await caregiversPhone();
    await phone.note('');
    await phone.note('Ate well.');
    await phone.queue.flush();
    await phone.restart();
    expect(phone.states()).toEqual(['rejected', 'sent']);
    expect(phone.queue.writes[0].failure.fields).toEqual({
      body: 'Fill this in.',
    });
  });

  test('that a firewall never lets through stops holding up the others', async () => {
    const [phone, other] = [await caregiversPhone(), await addResident(centre)];
    phone.fateOf = ({ data }) =>
      data?.includes('select') ? 'portal' : 'delivered';
    await phone.note('Could not select from the menu.');
    await phone.queue.add({
      ...phone.queue.writes[0],
      id: randomUUID(),
      subject: other.id,
      url: `/residents/${other.id}/notes`,
      body: { type: 'clinical', body: 'Ate well.' },
    });
    for (let pass = 0; pass < 15; pass++) await phone.queue.flush();
    expect(phone.states()).toEqual(['waiting', 'sent']);
    const [blocked] = phone.queue.writes;
    expect(phone.requests.filter(url => url === blocked.url)).toHaveLength(10);
  });

  test('can be discarded only once nothing on the phone can send it', async () => {
    const phone = await caregiversPhone();
    phone.fateOf = () => 'request lost';
    await phone.note('Ate well.');
    await phone.note('Slept well.');
    await phone.credentials.replaceSignIn(null);
    await phone.queue.flush();
    await phone.queue.remove(() => true);
    expect(phone.states()).toEqual(['waiting', 'waiting']);

    server.clock.advance(73 * 60);
    phone.fateOf = () => 'delivered';
    await phone.queue.flush();
    await phone.queue.remove(({ body }) => body.body === 'Ate well.');
    await phone.signIn(caregiver);
    await phone.queue.flush();
    expect(await phone.charted()).toEqual([['Slept well.', caregiver.id]]);
  });

  test('is delivered as its author after someone else has signed in', async () => {
    const phone = await caregiversPhone();
    phone.fateOf = ({ url }) =>
      url === '/auth/login' ? 'delivered' : 'request lost';
    await phone.note('Ate well.');
    await phone.signIn(nurse);
    phone.fateOf = () => 'delivered';
    await phone.queue.flush();
    expect(await phone.charted()).toEqual([['Ate well.', caregiver.id]]);
  });
});

test("an untick waits for the colleague's tick that it takes back", async () => {
  const { id: subject } = await addResident(centre);
  const goals = `/residents/${subject}/care-plans`;
  const { tasks } = await ok(
    nurse.post(goals, {
      goal: 'Keep walking',
      review_date: '2027-04-01',
      tasks: [{ title: 'Walk the corridor' }],
    }),
  );
  const phone = simulatedPhone(server.url);
  const tick = (author, body, id = randomUUID()) =>
    phone.queue.add({
      id,
      subject,
      url: `/care-tasks/${tasks[0].id}/ticks`,
      body,
      author,
      centre_id: centre.id,
    });
  const previous_id = randomUUID();
  // The phone holds no token of the caregiver's.
  await tick(caregiver, { done: true }, previous_id);
  await phone.signIn(nurse);
  await tick(nurse, { done: false, previous_id });
  await phone.queue.flush();
  await phone.signIn(caregiver);
  await phone.queue.flush();
  expect((await ok(nurse.get(goals))).items).toMatchObject([
    { tasks: [{ done: false, ticked_by: nurse.id }] },
  ]);
});
