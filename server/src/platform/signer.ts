import { randomBytes, webcrypto } from 'node:crypto';
import { addMinutes } from '@santun/domain/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Clock } from './clock.ts';
import type { Database } from './database/database.ts';
import { found } from './database/queries.ts';
import { signingKeys } from './platform.tables.ts';

/** Signs expiring claims with a key made at first start and shared by all replicas. */
export class Signer {
  static async load(database: Database, clock: Clock): Promise<Signer> {
    const { secret } = await database.transaction(async ({ db }) => {
      await db
        .insert(signingKeys)
        .values({ name: 'tokens', secret: randomBytes(32).toString('hex') })
        .onConflictDoNothing();
      return found(await db.select().from(signingKeys));
    });
    const key = await webcrypto.subtle.importKey(
      'raw',
      Buffer.from(secret, 'hex'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
    return new Signer(key, clock);
  }

  constructor(
    private readonly key: webcrypto.CryptoKey,
    private readonly clock: Clock,
  ) {}

  sign(purpose: string, claims: object, minutes: number): Promise<string> {
    return new SignJWT({ ...claims })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(purpose)
      .setExpirationTime(new Date(addMinutes(this.clock.now(), minutes)))
      .sign(this.key);
  }

  /** Null when the token is forged, expired or made for another purpose. */
  async verify<Claims>(
    token: string,
    purposes: string[],
  ): Promise<(Claims & { aud: string }) | null> {
    try {
      const options = {
        algorithms: ['HS256'],
        audience: purposes,
        currentDate: new Date(this.clock.now()),
      };
      return (
        await jwtVerify<Claims & { aud: string }>(token, this.key, options)
      ).payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }
}
