import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  PASSWORD,
  startServer,
} from '../../server/test/index.ts';
import { addOrder, marOf } from '../../server/test/medication.ts';
import { DESKTOP, startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

const MOST_STOPS = 60;

let centre, resident;
beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  resident = await addResident(centre, { allergies: 'NKDA' });
  await addOrder(centre.nurse, resident);
  server.clock.set('2027-03-01 08:05');
});

function typistAt({ page, settle }) {
  const focused = () =>
    page.evaluate(() => {
      const element = document.activeElement;
      if (element.closest('[aria-hidden=true]')) return 'something hidden';
      return element.matches('h1, input, [role]')
        ? (element.ariaLabel ?? element.textContent)
        : '';
    });
  return {
    press: (key: string) => page.keyboard.press(key),
    type: (text: string) => page.keyboard.type(text),
    isOn: (name: RegExp) => expect.poll(focused).toMatch(name),
    async tabTo(name: RegExp) {
      await settle();
      const stops = [];
      while (stops.length < MOST_STOPS && !name.test(stops.at(-1) ?? '')) {
        await page.keyboard.press('Tab');
        stops.push(await focused());
      }
      expect(stops).not.toContain('something hidden');
      expect(stops.at(-1), stops.join(' > ')).toMatch(name);
    },
  };
}

test('a carer signs in and gives a dose by keyboard alone', async () => {
  const desk = await browser.open('', { viewport: DESKTOP });
  const { press, type, isOn, tabTo } = typistAt(desk);
  await isOn(/^Welcome/);
  await tabTo(/^E-mail$/);
  await type(centre.caregiver.email);
  await press('Enter');
  await isOn(/^Password$/);
  await type(PASSWORD);
  await press('Enter');
  await desk.control('link', 'Round').waitFor();

  await tabTo(/^Round$/);
  const ring = await desk.page.evaluate(
    () => getComputedStyle(document.activeElement).outline,
  );
  expect(ring).toMatch(/solid 2px/);
  await press('Enter');
  await desk.sees('0 of 1 recorded');

  await tabTo(/^Amlodipine/);
  await press('Space');
  await desk.sees('Record as given');
  await press('Escape');
  await desk.seesNo('Record as given');
  await isOn(/^Amlodipine/);

  // Once round the whole page, with Home lying behind it.
  await tabTo(/^Amlodipine/);
  await press('Enter');
  await desk.sees('Record as given');
  await tabTo(/^Refused$/);
  await press('Space');
  await desk.seesNo('Record as given');
  await press('ArrowLeft');
  await isOn(/^Given$/);
  await press('Enter');
  await tabTo(/^Record as given$/);
  await press('Enter');
  await desk.sees('1 of 1 recorded');
  await expect
    .poll(() => marOf(centre.nurse, resident))
    .toMatchObject([{ status: 'given', by: centre.caregiver.id }]);
});

test('a new screen takes the focus, Enter saves its form, and the focus comes back', async () => {
  const desk = await browser.signedInAs(centre.admin, 'settings', {
    viewport: DESKTOP,
  });
  const { press, type, isOn, tabTo } = typistAt(desk);
  await isOn(/^Settings$/);
  await tabTo(/^More$/);
  await press('Space');
  await tabTo(/^Inventory$/);
  await press('Enter');
  await desk.sees('Add product');
  await tabTo(/^Add product$/);
  await press('Enter');
  await desk.field('Name').waitFor();
  expect(await desk.page.locator('h1:focus').textContent()).toBe('Add product');
  await tabTo(/^Back$/);
  await press('Enter');
  await expect
    .poll(() => desk.page.locator('button:focus').textContent())
    .toBe('Add product');

  await desk.goTo(`residents/${resident.id}/edit`);
  await desk.field('Room').waitFor();
  await tabTo(/^Room$/);
  await type('207');
  await press('Enter');
  await expect
    .poll(() => ok(centre.admin.get(`/residents/${resident.id}`)))
    .toMatchObject({ room: '207' });
});

test('a box grows to show a long line, and Enter there still saves', async () => {
  const phone = await browser.signedInAs(
    centre.admin,
    `residents/${resident.id}/edit`,
  );
  const contact = 'Muhammad Hafizuddin bin Abdul Rahman (son), 012-555 0141';
  const box = phone.field('Emergency contact');
  await box.fill(contact);
  expect(
    await box.evaluate(input => [
      input.scrollWidth - input.clientWidth,
      input.scrollHeight - input.clientHeight,
    ]),
  ).toEqual([0, 0]);
  await box.press('Enter');
  await expect
    .poll(() => ok(centre.admin.get(`/residents/${resident.id}`)))
    .toMatchObject({ emergency_contact: contact });
});

test('a dose is given in a desktop browser zoomed to 200%', async () => {
  const desk = await browser.signedInAs(centre.caregiver, 'round', {
    viewport: { width: DESKTOP.width / 2, height: 330 },
    deviceScaleFactor: 2,
  });
  await desk.tap(/^Amlodipine/);
  await desk.tap('Record as given');
  await desk.sees('1 of 1 recorded');
});

test("a toast on a phone leaves the screen's title and tabs in view", async () => {
  const phone = await browser.signedInAs(
    centre.caregiver,
    `residents/${resident.id}?tab=notes`,
  );
  const tab = await phone.control('tab', 'Notes').boundingBox();
  await phone.tap('Add note');
  await phone.page.locator('textarea').fill('Slept well.');
  // The page does the looking, as the toast may be gone before a busy test could.
  const [toast] = await Promise.all([
    phone.page.waitForFunction(bottom => {
      const shown = document.querySelector('[role=status]');
      return shown?.getBoundingClientRect().y > bottom && shown.textContent;
    }, tab.y + tab.height),
    phone.tap('Save'),
  ]);
  expect(await toast.jsonValue()).toMatch(/saved/i);
});
