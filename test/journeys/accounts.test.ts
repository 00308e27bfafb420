import { expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  ok,
  PASSWORD,
  startServer,
} from '../../server/test/index.ts';
import { startMailbox } from '../../server/test/mailbox.ts';
import { choosePassword, seesCentre } from '../support/accounts.ts';
import { startBrowser } from '../support/browser.ts';

const mailbox = await startMailbox();
const server = await startServer({
  SMTP_URL: mailbox.url,
  PUBLIC_URL: 'https://santun.example.com',
});
const browser = await startBrowser(server.url);
const [kenanga, damai] = [
  await addCentre(server),
  await addCentre(server, 'Pusat Jagaan Damai', 'KDH'),
];
const resident = await addResident(kenanga, { name: 'Tan Ah Kow' });
await addResident(damai, { name: 'Zaiton Omar' });
const NEW_PASSWORD = 'roti canai banjir';

const pathOf = ({ link }) => link.split('/app/')[1];

test('a member of two centres picks one, sees only its residents, and switches', async () => {
  const member = await addMember(server, kenanga.id, 'nurse');
  await addMember(server, damai.id, 'caregiver', member);
  const person = await browser.open();
  await person.signIn(member.email);
  await person.sees('Nurse · Selangor');
  await person.tap(/Pusat Jagaan Damai.*Caregiver/);
  await person.openTab('Residents');
  await person.sees('Zaiton Omar');
  await person.seesNo('Tan Ah Kow');

  await person.page.reload();
  await person.tap(`Switch centre. Now at ${damai.name}`);
  await person.control('button', /Damai.*Current centre/).waitFor();
  await person.setOffline(true);
  await person.tap(/Rumah Seri Kenanga/);
  await person.sees("Can't reach server");
  await person.sees('Opening another centre needs a connection.');
  await person.setOffline(false);
  await person.tap(/Rumah Seri Kenanga/);
  await seesCentre(person, kenanga.name);
  await person.openTab('Residents');
  await person.sees('Tan Ah Kow');
  await person.seesNo('Zaiton Omar');
});

test('sign-in says what went wrong, and can be tried again', async () => {
  const person = await browser.open();
  await person.signIn('siti', 'a guess');
  await person.sees('Enter an e-mail address');
  await person.signIn(kenanga.caregiver.email, 'a guess');
  await person.sees('The e-mail or password is wrong.');
  await person.setOffline(true);
  await person.signIn(kenanga.caregiver.email);
  await person.sees("Can't reach server");
  await person.setOffline(false);
  await person.tap('Sign in');
  await seesCentre(person, kenanga.name);
});

test('a forgotten password is reset with a mailed code, which signs other devices out', async () => {
  const member = await addMember(server, kenanga.id, 'caregiver');
  const lostPhone = await browser.signedInAs(member);
  const person = await browser.open();
  await person.tap('Forgot password?');
  await person.sees('We will e-mail you a six-digit code.');
  await person.type('E-mail', member.email);
  await person.tap('Send code');
  const { code } = await mailbox.read(member.email);
  await person.sees(/The code expires in \d+:\d\d/);
  await person
    .field('Six-digit code')
    .pressSequentially(code === '000000' ? '111111' : '000000');
  await person.sees('This code is wrong or has expired.');
  await person.page.keyboard.insertText(` ${code} `);
  await choosePassword(person, NEW_PASSWORD, 'Save and sign in');
  await seesCentre(person, kenanga.name);
  await lostPhone.sees('Welcome to Santun');
});

test('an admin invites a nurse, who joins by typing the code', async () => {
  const admin = await browser.signedInAs(kenanga.admin, 'staff');
  await admin.tap('Add staff');
  await admin.type('Full name', 'Aina Sofea');
  await admin.type('E-mail', 'aina@example.com');
  expect(await admin.control('radio', 'Management').count()).toBe(0);
  await admin.tap('Nurse', 'radio');
  await admin.tap('Send invitation');
  await admin.sees('Invited');

  const nurse = await browser.open();
  await nurse.tap('I have an invitation');
  await nurse.type(
    'Invitation code',
    (await mailbox.read('aina@example.com')).code.toLowerCase(),
  );
  await nurse.tap('Continue');
  await nurse.type('New password', NEW_PASSWORD);
  await nurse.tap('Accept invitation');
  await nurse.sees('The two passwords differ.');
  await choosePassword(nurse, NEW_PASSWORD, 'Accept invitation');
  await seesCentre(nurse, kenanga.name);
  await admin.seesNo('Invited');
  await admin.sees('Aina Sofea');
});

test("someone already signed in opens a second centre's link", async () => {
  const member = await addMember(server, kenanga.id, 'nurse');
  const { full_name, email } = member;
  await ok(damai.admin.post('/staff', { full_name, email, role: 'nurse' }));
  const person = await browser.signedInAs(
    member,
    pathOf(await mailbox.read(email)),
  );
  await person.sees('You already have a Santun account.');
  await person.type('Password', PASSWORD);
  await person.tap('Accept invitation');
  await person.tap(/Pusat Jagaan Damai.*Nurse/);
  await seesCentre(person, damai.name);
});

test('an open app follows a new role, is put out by deactivation, and let back in', async () => {
  const member = await addMember(
    server,
    kenanga.id,
    'caregiver',
    'Devi Maniam',
  );
  const carer = await browser.signedInAs(member, 'residents');
  await carer.sees('Tan Ah Kow');
  const manager = await browser.signedInAs(
    kenanga.management,
    `staff/${member.id}`,
  );
  await manager.tap('Edit');
  await manager.tap('Administrator', 'radio');
  await manager.type('Staff number', 'SK-14');
  await manager.tap('Save');
  await carer.sees('Add resident');

  await manager.sees('Administrator · SK-14');
  await manager.tap('Deactivate');
  await manager.sees('Deactivate Devi Maniam?');
  await manager.tap('Deactivate');
  await carer.sees('Your access to Rumah Seri Kenanga has ended.');
  await carer.sees('You are not at any centre');
  await carer.seesNo('Tan Ah Kow');

  await manager.tap('Reactivate');
  await manager.sees('Reactivate Devi Maniam?');
  await manager.tap('Reactivate');
  await carer.tap(/Rumah Seri Kenanga/);
  await seesCentre(carer, kenanga.name);
});

test('Settings changes the password and the language, and signs out offline', async () => {
  const member = await addMember(server, kenanga.id, 'caregiver');
  const person = await browser.signedInAs(member, 'settings');
  await person.tap(/Change password/);
  await person.type('Current password', PASSWORD);
  await choosePassword(person, NEW_PASSWORD, 'Save');
  await person.sees('Password changed');

  await person.setOffline(true);
  await person.tap('Bahasa Melayu', 'radio');
  await person.setOffline(false);
  await expect
    .poll(async () => (await ok(member.get('/me'))).language)
    .toBe('ms');

  await person.setOffline(true);
  await person.tap('English', 'radio');
  await person.tap('Sign out');
  await person.sees(
    'Nobody can sign in on this device until it has a connection.',
  );
  await person.tap('Sign out');
  await person.setOffline(false);
  await person.signIn(member.email, NEW_PASSWORD);
  await seesCentre(person, kenanga.name);
});

test('sign-out counts the unsent records, which are then delivered', async () => {
  const carer = await browser.signedInAs(
    kenanga.caregiver,
    `vitals/new?resident=${resident.id}`,
  );
  await carer.page.getByLabel(/^Pulse/).fill('72');
  await carer.setOffline(true);
  await carer.tap('Save');
  await carer.openTab('More');
  await carer.tap('Settings');
  await carer.tap('Sign out');
  await carer.sees('1 record has not been sent yet');
  await carer.tap('Sign out');
  await carer.sees('Welcome to Santun');
  await carer.setOffline(false);
  await expect
    .poll(
      async () =>
        (await ok(kenanga.nurse.get(`/residents/${resident.id}/vitals`))).items,
    )
    .toMatchObject([{ pulse: 72, recorded_by: kenanga.caregiver.id }]);
});
