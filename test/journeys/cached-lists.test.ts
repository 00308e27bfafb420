import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { residents } from '../../server/src/residents/residents.tables.ts';
import {
  addCentre,
  addMember,
  addResident,
  residentFields,
  startServer,
} from '../../server/test/index.ts';
import { startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);
let centre;

beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  await addResident(centre);
});

/** Every value in the cache's own store. */
const cacheOf = ({ page }) =>
  page.evaluate(async () => {
    const resultOf = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await resultOf(indexedDB.open('santun-cache'));
    const [name] = database.objectStoreNames;
    return resultOf(database.transaction(name).objectStore(name).getAll());
  });
const cachedText = person => async () => (await cacheOf(person)).join('');

test('a long list is stored in small parts, and reopens whole with no network, showing its age', async () => {
  // This surname is outside the basic plane, so a careless cut would break it.
  const crowd = range(1200).map(index => ({
    ...residentFields({ name: `𠮷𠮷𠮷𠮷𠮷𠮷 ${index}`, room: `R${index}` }),
    centre_id: centre.id,
  }));
  await server.asSystem(centre.id, ({ db }) =>
    db.insert(residents).values(crowd),
  );
  const carer = await browser.signedInAs(centre.caregiver, 'residents');
  await expect.poll(cachedText(carer)).toContain('R1199');
  const lengths = (await cacheOf(carer)).map(({ length }) => length);
  expect(Math.max(...lengths)).toBe(200_000);
  await carer.seesNo(/Last updated/);

  await carer.setOffline(true);
  await carer.reload();
  await carer.sees(/Last updated.*07:00/);
  await carer.page.getByRole('searchbox').fill('R999');
  await carer.tap(/𠮷𠮷𠮷𠮷𠮷𠮷 999/);
  await carer.sees('Allergies not recorded');
  await carer.sees(/Last updated.*07:00/);
});

test('a switch of centre and a sign-out each leave nothing of the lists before', async () => {
  const other = await addCentre(server, 'Pusat Jagaan Damai');
  await addResident(other, { name: 'Muthusamy' });
  await addMember(server, other.id, 'nurse', centre.nurse);
  const nurse = await browser.open();
  await nurse.signIn(centre.nurse.email);
  await nurse.tap(/Kenanga/);
  await expect.poll(cachedText(nurse)).toContain('Tan Ah Kow');

  await nurse.tap(/Switch centre/);
  await nurse.tap(/Damai/);
  await expect.poll(cachedText(nurse)).toContain('Muthusamy');
  expect(await cachedText(nurse)()).not.toContain('Tan Ah Kow');

  await nurse.openTab('More');
  await nurse.tap('Settings');
  await nurse.tap('Sign out');
  await nurse.sees('Sign out?');
  await nurse.tap('Sign out');
  await expect.poll(() => cacheOf(nurse)).toEqual([]);
});

test('behind a proxy that passes no sockets, a list says that it may be stale, and still catches up', async () => {
  const carer = await browser.signedInAs(centre.caregiver);
  await carer.page.routeWebSocket(/\/ws/, socket => socket.close());
  await carer.page.clock.install();
  await carer.goTo('residents');
  await carer.sees('Tan Ah Kow');
  await carer.sees('Lists may be out of date');

  await addResident(centre, { name: 'Muthusamy' });
  await carer.page.clock.fastForward(30_000);
  await carer.sees('Muthusamy');
});

test('a first visit can change language with no network', async () => {
  const carer = await browser.signedInAs(centre.caregiver);
  await carer.setOffline(true);
  await carer.openTab('More');
  await carer.tap('Settings');
  await carer.tap('Bahasa Melayu', 'radio');
  await carer.sees('Tetapan');
});
