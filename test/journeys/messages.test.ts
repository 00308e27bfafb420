import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { addCentre, ok, startServer } from '../../server/test/index.ts';
import { DESKTOP, startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

let centre, channelId;
beforeEach(async () => {
  centre = await addCentre(server);
  channelId = (await ok(centre.nurse.get('/channels'))).items[0].id;
});

const stored = async () =>
  (await ok(centre.nurse.get(`/channels/${channelId}/messages`))).items.map(
    ({ body }) => body,
  );

async function send(person, body: string) {
  await person.type('Message', body);
  await person.tap('Send');
  await expect.poll(() => person.field('Message').inputValue()).toBe('');
}

async function sendNumbered(member, count: number) {
  const socket = await member.socket();
  for (const number of range(count))
    socket.send('message', { channelId, body: `Number ${number}.` });
  await expect.poll(() => socket.received('message').length).toBe(count);
}

/** Scrolls back to the first numbered message, and returns all that passed, oldest first. */
async function readBack({ page }) {
  const log = page.getByRole('log');
  let seen = [];
  await expect
    .poll(async () => {
      // It goes no further than what is drawn, so it cannot outrun the list.
      const texts = await log.getByText(/^Number \d+\.$/).evaluateAll(rows => {
        rows.at(-1).scrollIntoView();
        return rows.map(row => row.textContent);
      });
      const drawn = texts.map(text => parseInt(text.slice('Number'.length)));
      // Repeats within one look are kept, so that a doubled message would show.
      seen = [...seen, ...drawn.filter(number => !seen.includes(number))];
      return seen.at(-1);
    })
    .toBe(0);
  return seen.reverse();
}

test('of two people chatting, one misses 200 messages and then holds each once, in order', async () => {
  const nurse = await browser.signedInAs(centre.nurse, 'messages', {
    viewport: DESKTOP,
  });
  const carer = await browser.signedInAs(centre.caregiver);
  await nurse.type('Message', 'Is room 101 ready?');
  await nurse.page.keyboard.press('Enter');
  await carer.tap('Messages, 1');
  await carer.tap(/^General/);
  await carer.sees('New messages');
  await send(carer, 'Sudah siap');
  await nurse.sees(/^Sudah siap$/);

  await carer.setOffline(true);
  await carer.sees('Offline');
  await sendNumbered(centre.nurse, 200);
  await nurse.sees(/^Number 199\.$/);
  await carer.seesNo(/Number/);
  await carer.setOffline(false);
  await carer.sees(/^Number 199\.$/);

  expect(await readBack(carer)).toEqual(range(200));
  expect(await readBack(nurse)).toEqual(range(200));
  await expect
    .poll(async () => (await ok(centre.caregiver.get('/channels'))).items)
    .toMatchObject([{ unread: 0 }]);
});

test('older pages load as a thread is scrolled back', async () => {
  await sendNumbered(centre.nurse, 120);
  const carer = await browser.signedInAs(
    centre.caregiver,
    `messages/${channelId}`,
  );
  await carer.sees(/^Number 119\.$/);
  expect(await readBack(carer)).toEqual(range(120));
});

test('a message typed offline is unsent through a restart, and goes once however it is retried', async () => {
  const carer = await browser.signedInAs(
    centre.caregiver,
    `messages/${channelId}`,
  );
  await send(carer, 'Before');
  await expect.poll(stored).toEqual(['Before']);
  await carer.seesNo('Sending');
  await carer.setOffline(true);
  await carer.sees('Offline');
  await send(carer, 'Need help in room 5');
  await carer.page.reload();
  await carer.sees('Before');
  await carer.sees('Unsent');
  await carer.tap('Retry');
  await carer.tap('Retry');

  await carer.setOffline(false);
  await carer.seesNo(/Unsent|Sending/);
  await carer.settle();
  expect(await stored()).toEqual(['Before', 'Need help in room 5']);
  expect(await carer.text('Need help in room 5').count()).toBe(1);
});

test("an unsent message is its author's alone, and hours later waits for their retry", async () => {
  const phone = await browser.signedInAs(centre.caregiver);
  let losesFrames = true;
  await phone.page.routeWebSocket(/\/ws/, socket => {
    const upstream = socket.connectToServer();
    socket.onMessage(frame => losesFrames || upstream.send(frame));
  });
  const openThread = () => phone.goTo(`messages/${channelId}`);
  async function handOverTo({ email }) {
    await phone.goTo('settings');
    await phone.tap('Sign out');
    await phone.sees('Sign out?');
    await phone.tap('Sign out');
    await phone.field('E-mail').waitFor();
    losesFrames = false;
    await phone.signIn(email);
    await phone.control('link', 'Home').waitFor();
    await openThread();
  }

  await openThread();
  await send(phone, 'Leaving early today');
  await handOverTo(centre.nurse);
  await send(phone, 'Hello');
  await expect.poll(stored).toEqual(['Hello']);
  await phone.seesNo('Leaving early today');

  server.clock.advance(120);
  await handOverTo(centre.caregiver);
  await send(phone, 'Back again');
  await expect.poll(stored).toEqual(['Hello', 'Back again']);
  await phone.tap('Retry');
  await expect
    .poll(stored)
    .toEqual(['Hello', 'Back again', 'Leaving early today']);
});

test("an admin adds a channel, which appears on a carer's open list", async () => {
  const carer = await browser.signedInAs(centre.caregiver, 'messages');
  const admin = await browser.signedInAs(centre.admin, 'messages');
  await admin.tap('Add channel');
  await admin.type('Channel name', 'Night shift');
  await admin.tap('Save');
  await carer.tap(/^Night shift/);
  await send(carer, 'Selamat malam');
  await admin.sees('Siti Aminah: Selamat malam');
});
