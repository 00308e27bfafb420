import { test } from 'vitest';
import { SetupService } from '../../server/src/accounts/setup.service.ts';
import { startServer } from '../../server/test/index.ts';
import {
  addNurse,
  choosePassword,
  seesCentre,
  setUpCentre,
  takeTemporaryPassword,
} from '../support/accounts.ts';
import { startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

test('with no mail server, a manager sets up two centres and a nurse who works at both', async () => {
  const nurse = await browser.open();
  await nurse.sees('This server is not set up yet');

  const manager = await browser.open(
    `setup?token=${await server.get(SetupService).issueLink()}`,
  );
  await setUpCentre(manager);

  const lapsed = await addNurse(manager);
  await manager.sees('Not signed in yet');

  server.clock.advance(73 * 60);
  await nurse.signIn('kavitha@example.com', lapsed);
  await nurse.sees('The e-mail or password is wrong.');
  await nurse.tap('Forgot password?');
  await nurse.sees('Tell your administrator');
  await nurse.tap('Back to sign-in');
  await manager.reload();
  await manager.tap(/Kavitha Raman.*Password lapsed/);
  await manager.tap('New temporary password');
  await nurse.signIn(
    'kavitha@example.com',
    await takeTemporaryPassword(manager),
  );
  await nurse.sees('Choose your own password');
  await choosePassword(nurse, 'roti canai banjir', 'Save and sign in');
  await seesCentre(nurse, 'Rumah Seri Kenanga');

  await manager.goTo('centres');
  await manager.tap('Add centre');
  await manager.type('Centre name', 'Padi Emas');
  await manager.select('State', 'Kedah');
  await manager.tap('Save');
  await manager.control('button', /Padi Emas/).waitFor();
  await manager.tap('Back');
  await manager.tap(/Switch centre/);
  await manager.tap(/Padi Emas/);
  await seesCentre(manager, 'Padi Emas');
  await manager.goTo('staff/new');
  await manager.tap('From another of my centres', 'switch');
  await manager.select(
    'Person',
    'Kavitha Raman (kavitha@example.com), Rumah Seri Kenanga',
  );
  await manager.tap('Caregiver', 'radio');
  await manager.tap('Save');

  await nurse.tap(/Switch centre/);
  await nurse.sees('Caregiver · Kedah');
});
