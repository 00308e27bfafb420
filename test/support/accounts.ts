import { PASSWORD } from '../../server/test/index.ts';

export async function choosePassword(person, password: string, button: string) {
  await person.type('New password', password);
  await person.type('New password again', password);
  await person.tap(button);
}

export const seesCentre = (person, name: string) =>
  person.control('button', `Switch centre. Now at ${name}`).waitFor();

export async function takeTemporaryPassword(manager) {
  const password = await manager.text(/^\w{4}-\w{4}-\w{4}$/).textContent();
  await manager.tap('Done');
  return password;
}

export async function setUpCentre(manager) {
  await manager.type('Centre name', 'Rumah Seri Kenanga');
  await manager.select('State', 'Selangor');
  await manager.type('Full name', 'Farid Hassan');
  await manager.type('E-mail', 'farid@example.com');
  await choosePassword(manager, PASSWORD, 'Create centre');
  await manager.sees('Welcome to Santun');
  await manager.seesNo('This server is not set up yet');
  await manager.signIn('farid@example.com');
}

/** Resolves to her temporary password. */
export async function addNurse(manager) {
  await manager.openTab('More');
  await manager.tap('Staff');
  await manager.tap('Add staff');
  await manager.type('Full name', 'Kavitha Raman');
  await manager.type('E-mail', 'kavitha@example.com');
  await manager.tap('Nurse', 'radio');
  await manager.tap('Save');
  return takeTemporaryPassword(manager);
}
