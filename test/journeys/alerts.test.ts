import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { buildAppWithFakePush } from '../../dev/fake-push.ts';
import {
  addCentre,
  addMember,
  addResident,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { startBrowser } from '../support/browser.ts';

// Vite would otherwise bundle React's slow development build.
vi.stubEnv('NODE_ENV', 'production');
const build = await mkdtemp(join(tmpdir(), 'santun-app-'));
afterAll(() => rm(build, { recursive: true }));
const server = await startServer({}, await buildAppWithFakePush(build));
const browser = await startBrowser(server.url);

let centre, resident, vitalsTab;
beforeEach(async () => {
  centre = await addCentre(server);
  resident = await addResident(centre);
  vitalsTab = `residents/${resident.id}?tab=vitals`;
  await ok(centre.nurse.post('/attendance/clock-in', {}));
});

/** A phone that has given the server its push token. */
async function phoneOf({ email }, centreName?: string) {
  const phone = await browser.open();
  const saved = phone.page.waitForResponse('**/me/push-token');
  await phone.signIn(email);
  if (centreName) await phone.tap(new RegExp(centreName));
  const { push_token } = await (await saved).json();
  const pushes = () =>
    server.pushes.filter(({ token }) => token === push_token);
  return {
    ...phone,
    pushes,
    async tapPush() {
      await expect.poll(pushes).toHaveLength(1);
      await phone.page.evaluate(
        push => window.fakePush.emit({ ...push, opened: true }),
        pushes()[0],
      );
    },
  };
}

async function recordLowOxygen(carer) {
  await carer.tap('Record');
  await carer.type('SpO2', '89');
  await carer.tap('Save');
}

const postLowOxygen = () =>
  ok(centre.caregiver.post(`/residents/${resident.id}/vitals`, { spo2: 89 }));

test('SpO2 89 is saved as flagged, and a nurse on shift gets a push and acknowledges it', async () => {
  const nurse = await phoneOf(centre.nurse);
  const carer = await browser.signedInAs(centre.caregiver, vitalsTab);
  await recordLowOxygen(carer);
  await carer.sees('The nurses have been alerted');
  expect(
    (await ok(centre.nurse.get(`/residents/${resident.id}/vitals`))).items,
  ).toMatchObject([{ spo2: 89, flagged: true }]);

  await nurse.sees('Abnormal vitals');
  await nurse.tapPush();
  expect(nurse.pushes()).toMatchObject([{ title: 'Abnormal vitals' }]);
  expect(JSON.stringify(nurse.pushes())).not.toMatch(
    new RegExp(`Tan Ah Kow|SpO2|${resident.id}`),
  );
  await expect.poll(() => nurse.page.url()).toContain(vitalsTab);

  await nurse.tap('Acknowledge');
  await carer.sees('Acknowledged by Kavitha Raman, 07:00');
  await nurse.sees('Acknowledged by Kavitha Raman, 07:00');
  await nurse.seesNo(/^Acknowledge$/);
});

test("offline, or with the app in no nurse's view, the recorder is told to call one", async () => {
  const carer = await browser.signedInAs(centre.caregiver, vitalsTab);
  await carer.sees('No vitals yet');
  await carer.setOffline(true);
  await recordLowOxygen(carer);
  await carer.sees('Call a nurse now');
  await carer.sees('This device is offline');

  await carer.setOffline(false);
  await carer.sees('No nurse on duty has the app open');
  const nurse = await browser.signedInAs(centre.nurse);
  await carer.sees('The nurses have been alerted');

  const setVisibility = value =>
    nurse.page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');
  await carer.sees('No nurse on duty has the app open');
  await setVisibility('visible');
  await carer.sees('The nurses have been alerted');
});

test("a push from a nurse's other centre switches to it and opens the record", async () => {
  const other = await addCentre(server, 'Pusat Jagaan Damai');
  await addMember(server, other.id, 'nurse', centre.nurse);
  const nurse = await phoneOf(centre.nurse, other.name);
  await postLowOxygen();
  await nurse.tapPush();
  await expect.poll(() => nurse.page.url()).toContain(vitalsTab);
  await nurse.sees('Tan Ah Kow');
});

test('marking the inbox as read clears the badge and acknowledges nothing', async () => {
  const nurse = await browser.signedInAs(centre.nurse);
  await postLowOxygen();
  await postLowOxygen();
  await nurse.tap('Alerts, 2');
  await nurse.tap('Mark all read');
  await nurse.seesNo(/^New/);
  await nurse.tap('Back');
  await nurse.control('button', 'Alerts').waitFor();
  await nurse.sees('2 clinical alerts are waiting');
});

test('a nurse on shift can turn off any notification but the clinical ones', async () => {
  const nurse = await browser.signedInAs(centre.nurse, 'settings');
  await nurse.sees('Clinical alerts stay on while you are on shift');
  await nurse.tap(/^Payslips/, 'switch');
  await expect
    .poll(() => nurse.control('switch', /^Payslips/).isChecked())
    .toBe(false);
  expect(await nurse.control('switch', /^Clinical/).isDisabled()).toBe(true);
});

test('Home shows a banner when notifications are refused', async () => {
  const carer = await phoneOf(centre.caregiver);
  await carer.seesNo('Notifications are turned off');
  await carer.page.evaluate(() => window.fakePush.setPermission('denied'));
  await carer.reload();
  await carer.sees('Notifications are turned off');
});

test('an alert raised while a nurse is in a dead spot buzzes her phone when it reconnects', async () => {
  const nurse = await browser.signedInAs(centre.nurse);
  const buzzes = [];
  await nurse.page.exposeFunction('noteBuzz', pattern => buzzes.push(pattern));
  await nurse.page.evaluate(() => void (navigator.vibrate = window.noteBuzz));
  await nurse.setOffline(true);
  await nurse.sees('Offline');
  await postLowOxygen();
  await nurse.setOffline(false);
  await nurse.sees('Abnormal vitals');
  await expect.poll(() => buzzes).toHaveLength(1);
});
