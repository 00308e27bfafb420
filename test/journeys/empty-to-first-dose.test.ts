import { SetupService } from '@santun/server/accounts/setup.service';
import { test } from 'vitest';
import { PASSWORD, startServer } from '../../server/test/index.ts';
import { choosePassword, setUpCentre, addNurse } from '../support/accounts.ts';
import { startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

test('from an empty database, a browser alone gets to a given dose and a reading, which outlast a restart', async () => {
  server.clock.set('2027-03-01 07:50');
  const manager = await browser.open(
    `setup?token=${await server.get(SetupService).issueLink()}`,
  );
  await setUpCentre(manager);
  const temporaryPassword = await addNurse(manager);
  await manager.goTo('residents');
  await manager.tap('Add resident');
  await manager.type('Full name', 'Tan Ah Kow');
  await manager.type('IC or passport number', '410403-10-5123');
  await manager.select('Care status', 'Assisted');
  await manager.type('Ward', 'Ward A');
  await manager.type('Room', '101');
  await manager.tap('Save');
  await manager.sees('Ward A · Room 101');

  const nurse = await browser.open();
  await nurse.signIn('kavitha@example.com', temporaryPassword);
  await choosePassword(nurse, PASSWORD, 'Save and sign in');
  await nurse.tap('Quick actions');
  await nurse.tap('Add medication');
  await nurse.tap(/Tan Ah Kow/);
  await nurse.type('Drug', 'Amlodipine');
  await nurse.type('Dose', '5 mg');
  await nurse.tap('Save');
  await nurse.tap('Record vitals');
  await nurse.tap(/Tan Ah Kow/);
  await nurse.type('SpO2', '97');
  await nurse.tap('Save');
  await nurse.openTab('Round');
  await nurse.tap(/Amlodipine/);
  await nurse.tap('Record as given');
  await nurse.sees('1 of 1 recorded');
  await nurse.seesNo('Pending sync');

  await server.restart();
  const later = await browser.signedInAs(
    { email: 'kavitha@example.com' },
    'residents',
  );
  await later.tap(/Tan Ah Kow/);
  await later.tap('MAR', 'tab');
  await later.sees(/Given 07:(49|5\d)/);
  await later.tap('Vitals', 'tab');
  await later.sees(/97/);
});
