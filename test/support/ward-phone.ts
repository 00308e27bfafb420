import { PASSWORD } from '../../server/test/index.ts';

/** From the screen that a shared device opens for a newcomer. */
export async function setPin(phone, pin: string) {
  await phone.tap('Set a PIN');
  await phone.type('New PIN', pin);
  await phone.type('New PIN again', pin);
  await phone.type('Password', PASSWORD);
  await phone.tap('Save');
  await phone.sees('Your PIN is set on this device');
  await phone.tap('Back');
}

/** Sets a device's first PIN, and returns to Home. */
export async function startSharing(phone, pin: string) {
  await phone.openTab('More');
  await phone.tap('PIN and shared device');
  await setPin(phone, pin);
  await phone.openTab('Home');
}
