import { PASSWORD } from '../../server/test/index.ts';

export async function setPin(phone, pin: string) {
  await phone.tap(/^Signed in as/);
  await phone.tap('Set a PIN');
  await phone.type('New PIN', pin);
  await phone.type('New PIN again', pin);
  await phone.type('Password', PASSWORD);
  await phone.tap('Save');
  await phone.sees('Your PIN is set on this device');
  await phone.tap('Back');
}
