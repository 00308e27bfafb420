import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { PIN_TRIES } from '@santun/domain/ward-phone';
import type { Credentials, PinHash, PinHolder } from './credentials.ts';

// Kept low for a cheap phone, on which Hermes interprets it. It is stored, so it can be raised.
const COST = 2 ** 8;

async function hashOf(
  pin: string,
  { salt, cost }: Omit<PinHash, 'hash'>,
): Promise<string> {
  return bytesToHex(await scryptAsync(pin, salt, { N: cost, r: 8, p: 1 }));
}

export async function hashPin(pin: string): Promise<PinHash> {
  const recipe = { salt: bytesToHex(randomBytes(16)), cost: COST };
  return { ...recipe, hash: await hashOf(pin, recipe) };
}

export function forgiveWrongTries(
  credentials: Credentials,
  userId: string,
): Promise<PinHolder | undefined> {
  return credentials.changeHolder(
    userId,
    holder => holder && { ...holder, wrongTries: 0 },
  );
}

/** Resolves to the holder if the PIN is theirs, and they had a try left. */
export async function tryPin(
  credentials: Credentials,
  userId: string,
  pin: string,
): Promise<PinHolder | undefined> {
  // Counted before it is judged, so that closing the app wins no free try.
  const holder = await credentials.changeHolder(
    userId,
    before => before && { ...before, wrongTries: before.wrongTries + 1 },
  );
  const isRight =
    holder &&
    holder.wrongTries <= PIN_TRIES &&
    (await hashOf(pin, holder.pin)) === holder.pin.hash;
  return isRight ? forgiveWrongTries(credentials, userId) : undefined;
}
