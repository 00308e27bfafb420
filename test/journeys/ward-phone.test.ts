import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  ok,
  PASSWORD,
  startServer,
} from '../../server/test/index.ts';
import { addOrder, marOf } from '../../server/test/medication.ts';
import { seesCentre } from '../support/accounts.ts';
import { personAt, startBrowser } from '../support/browser.ts';
import { setPin, startSharing } from '../support/ward-phone.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

const PINS = { nurse: '482916', caregiver: '700351' };
let centre, resident;

beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  resident = await addResident(centre, { allergies: 'NKDA' });
  for (const drug of ['Amlodipine', 'Metformin'])
    await addOrder(centre.nurse, resident, { drug });
  server.clock.set('2027-03-01 08:10');
});

const nameOf = async role => (await ok(centre[role].get('/me'))).full_name;
const keychainOf = ({ page }) =>
  page.evaluate(() => localStorage.getItem('santun.credentials'));

async function nursesPhone() {
  const phone = await browser.open();
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.signIn(centre.nurse.email);
  await startSharing(phone, PINS.nurse);
  return phone;
}

/** Both have a PIN on it, and the caregiver is using it. */
async function wardPhone() {
  const phone = await nursesPhone();
  await phone.tap(/Lock, or change user/);
  await phone.tap('Sign in as someone else');
  await phone.signIn(centre.caregiver.email);
  await setPin(phone, PINS.caregiver);
  return phone;
}

async function changeTo(phone, role) {
  await phone.tap(/Lock, or change user/);
  await phone.tap(new RegExp(await nameOf(role)));
  await phone.type('Your PIN', PINS[role]);
  await phone.seesNo('Santun is locked');
}

test('two people share a round offline, and each dose arrives under its giver', async () => {
  const phone = await wardPhone();
  // Only the caregiver's sign-in ever reads this order.
  await addOrder(centre.nurse, resident, {
    drug: 'Lactulose',
    times: ['08:30'],
  });
  await phone.sees('0 of 3 recorded');
  await phone.setOffline(true);
  await phone.openTab('Round');
  await phone.tap(/Amlodipine/);
  await phone.tap('Record as given');

  await changeTo(phone, 'nurse');
  await phone.openTab('Round');
  await phone.sees('1 of 3 recorded');
  await phone.tap(/Metformin/);
  await phone.tap('Record as given');
  await phone.sees('2 of 3 recorded');

  await phone.page.reload();
  await phone.sees('Santun is locked');
  await phone.setOffline(false);
  await expect
    .poll(async () =>
      (await marOf(centre.nurse, resident))
        .filter(({ status }) => status === 'given')
        .map(({ drug, by }) => [drug, by])
        .sort(),
    )
    .toEqual([
      ['Amlodipine', centre.caregiver.id],
      ['Metformin', centre.nurse.id],
    ]);
});

test('a member of two centres sets a PIN, and it opens the centre that they were in', async () => {
  const other = await addCentre(server, 'Pusat Jagaan Damai');
  await addMember(server, other.id, 'nurse', centre.nurse);
  const phone = await browser.open();
  await phone.signIn(centre.nurse.email);
  await phone.tap(new RegExp(other.name));
  await startSharing(phone, PINS.nurse);

  await phone.tap(/Lock, or change user/);
  await phone.type('Your PIN', PINS.nurse);
  await seesCentre(phone, other.name);
});

test('an idle phone hides an open sheet from eyes, screen readers and keys, and keeps what was typed', async () => {
  const phone = await nursesPhone();
  await phone.openTab('Round');
  await phone.tap(/Amlodipine/);
  await phone.tap('Change the time or add a reason');
  await phone.type('Reason', 'Asked for warm water');

  await phone.page.clock.fastForward('03:01');
  await phone.sees(/has a form open that is not saved/);
  for (const key of ['Escape', ...Array(8).fill('Tab'), 'x'])
    await phone.page.keyboard.press(key);
  await phone.seesNo(/Tan Ah Kow|Amlodipine/);
  expect(await phone.page.locator('body').ariaSnapshot()).not.toMatch(
    /Tan Ah Kow|Amlodipine|warm water/,
  );

  await phone.type('Your PIN', PINS.nurse);
  expect(await phone.field('Reason').inputValue()).toBe('Asked for warm water');

  await phone.page.clock.setSystemTime(Date.now() - 3_600_000);
  await phone.sees('Santun is locked');
  await phone.page.goBack();
  await phone.sees('Santun is locked');
  await phone.goTo(`residents/${resident.id}`);
  await phone.sees('Santun is locked');
  await phone.seesNo('Tan Ah Kow');
});

test('a minute in the background locks it, and a device with no PIN never locks', async () => {
  const phone = await nursesPhone();
  const becomes = state =>
    phone.page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await becomes('hidden');
  await phone.page.clock.fastForward('01:01');
  await becomes('visible');
  await phone.type('Your PIN', PINS.nurse);

  await phone.openTab('More');
  await phone.tap('PIN and shared device');
  await phone.tap('Sign out');
  await phone.sees('Your PIN is removed too');
  await phone.tap('Sign out');
  await phone.signIn(centre.nurse.email);
  await phone.sees('0 of 2 recorded');
  await phone.page.clock.fastForward('11:00');
  await phone.openTab('Residents');
  await phone.seesNo('Santun is locked');
});

test('wrong PINs are counted across restarts, and after five only the password will do', async () => {
  const phone = await nursesPhone();
  expect(await keychainOf(phone)).not.toContain(PINS.nurse);
  for (const left of [
    '4 tries',
    '3 tries',
    '2 tries',
    'One try',
    'No PIN tries',
  ]) {
    await phone.page.reload();
    await phone.type('Your PIN', PINS.caregiver);
    await phone.sees(left);
  }
  await phone.page.reload();
  await phone.type('Password', PASSWORD);
  await phone.seesNo('Use my PIN');
  await phone.tap('Unlock');
  await phone.tap(/Lock, or change user/);
  await phone.type('Your PIN', PINS.nurse);
  await phone.sees('0 of 2 recorded');
});

test("a locked phone tells of the nurse's urgent alert, and neither it nor the next person sees whom it is about", async () => {
  const phone = await wardPhone();
  await changeTo(phone, 'nurse');
  await phone.tap(/^Alerts/);
  await phone.tap(/Lock, or change user/);
  await ok(
    centre.caregiver.post(`/residents/${resident.id}/vitals`, { spo2: 84 }),
  );
  await phone.sees('A clinical alert is waiting');
  await phone.seesNo(/Tan Ah Kow|84/);
  await phone.type('Your PIN', PINS.nurse);
  await phone.sees(/SpO2 84/);

  await phone.setOffline(true);
  await changeTo(phone, 'caregiver');
  await phone.sees('This could not be loaded');
  await phone.seesNo(/SpO2 84/);

  await phone.setOffline(false);
  await phone.tap(/Lock, or change user/);
  await phone.sees('A clinical alert is waiting');
});

test.each([
  [
    'is deactivated',
    ({ id }) =>
      centre.admin.patch(`/staff/${id}`, { version: 1, active: false }),
  ],
  [
    'changes their password elsewhere',
    nurse =>
      nurse.post('/auth/password', {
        current_password: PASSWORD,
        new_password: 'three other words',
      }),
  ],
])('someone who %s drops off the phone', async (_case, endAccess) => {
  const phone = await wardPhone();
  const name = await nameOf('nurse');
  await ok(endAccess(centre.nurse));
  await phone.tap(/Lock, or change user/);
  await expect
    .poll(async () => Object.keys(JSON.parse(await keychainOf(phone)).signIns))
    .toEqual([centre.caregiver.id]);
  await phone.seesNo(name);
  await phone.type('Your PIN', PINS.caregiver);
  await phone.sees('0 of 2 recorded');
});

test("a tab that is left open does not become the next person's without their PIN", async () => {
  const phone = await wardPhone();
  const other = personAt(await phone.page.context().newPage());
  await other.page.goto(`${server.url}/app/`);
  await other.tap(new RegExp(await nameOf('nurse')));
  await other.type('Your PIN', PINS.nurse);
  await other.sees('0 of 2 recorded');
  await phone.sees('Santun is locked');
});

test('losing the keychain, and the PINs in it, opens nobody’s lists', async () => {
  const phone = await nursesPhone();
  await phone.page.addInitScript(() => {
    localStorage.removeItem('santun.credentials');
    new MutationObserver(() => {
      window.wasOpen ||= document.body?.textContent.includes('Residents');
    }).observe(document, { childList: true, subtree: true });
  });
  await phone.page.reload();
  await phone.field('E-mail').waitFor();
  expect(await phone.page.evaluate(() => window.wasOpen)).toBe(false);
});

test('a message that arrives behind the lock stays unread', async () => {
  const phone = await nursesPhone();
  const channel = async () =>
    (await ok(centre.nurse.get('/channels'))).items[0];
  await phone.tap(/^Messages/);
  await phone.tap(/^General/);
  await phone.tap(/Lock, or change user/);
  const socket = await centre.caregiver.socket();
  socket.send('message', {
    channelId: (await channel()).id,
    body: 'Sudah siap',
  });
  await phone.page
    .locator('[role=log]')
    .getByText('Sudah siap')
    .waitFor({ state: 'attached' });
  await phone.page.clock.runFor(1000);
  await phone.type('Your PIN', PINS.caregiver);
  await phone.sees('4 tries');
  expect((await channel()).unread).toBe(1);

  await phone.type('Your PIN', PINS.nurse);
  await expect.poll(async () => (await channel()).unread).toBe(0);
});

test('a sign-in stored by version 0.1 is kept', async () => {
  const phone = await browser.signedInAs(centre.nurse);
  const [signIn] = Object.values(JSON.parse(await keychainOf(phone)).signIns);
  await phone.page.evaluate(
    old => localStorage.setItem('santun.credentials', old),
    JSON.stringify({ signIn, deliveryTokens: {} }),
  );
  await phone.goTo('payslips');
  await phone.sees('No payslips yet');
});
