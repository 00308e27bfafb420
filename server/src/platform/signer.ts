import { randomBytes, webcrypto } from 'node:crypto';
import { addMinutes } from '@santun/domain/time';
import { JOSEError } from 'jose/errors';
import { SignJWT } from 'jose/jwt/sign';
import { jwtVerify } from 'jose/jwt/verify';
import { LruMap } from 'toad-cache';
import type { Clock } from './clock.ts';
import type { Database } from './database/database.ts';
import { found } from './database/queries.ts';
import { signingKeys } from './platform.tables.ts';

const REMEMBERED_TOKENS = 5000;

interface Signed {
  aud: string;
  exp: number;
}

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

  // A phone sends one token many times, and its signature cannot change.
  private readonly genuine = new LruMap<Readonly<Signed>>(REMEMBERED_TOKENS);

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
  ): Promise<Readonly<Claims & Signed> | null> {
    const now = new Date(this.clock.now());
    const claims =
      this.genuine.get(token) ?? (await this.checkSignature(token, now));
    return claims &&
      purposes.includes(claims.aud) &&
      now.getTime() < claims.exp * 1000
      ? (claims as Claims & Signed)
      : null;
  }

  private async checkSignature(
    token: string,
    currentDate: Date,
  ): Promise<Signed | null> {
    try {
      const { payload } = await jwtVerify<Signed>(token, this.key, {
        algorithms: ['HS256'],
        currentDate,
      });
      this.genuine.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof JOSEError) return null;
      throw error;
    }
  }
}
