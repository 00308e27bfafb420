import { hash as digest, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';

export const randomToken = (): string => randomBytes(24).toString('base64url');

export const randomCode = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const fingerprint = (text: string): string =>
  digest('sha256', text, 'base64url');

// Keyboards compose the same accented letter in different ways.
export const hashPassword = (password: string): Promise<string> =>
  hash(password.normalize('NFKC'));

const decoyHash = once(() => hashPassword(randomToken()));

/** Takes as long with no hash as with one, so that timing reveals no account. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  return verify(
    passwordHash ?? (await decoyHash()),
    password.normalize('NFKC'),
  );
}
