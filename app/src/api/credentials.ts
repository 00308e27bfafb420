import type { Me, SignIn } from '@santun/domain/accounts';
import type { Language } from '@santun/domain/text';
import { mapValues, Mutex, omit, pick } from 'es-toolkit';
import { Emitter } from './Emitter.ts';

export interface Vault {
  read(): Promise<string | null>;
  write(secrets: string): Promise<void>;
}

export interface PinHash {
  salt: string;
  cost: number;
  hash: string;
}

/** Someone whose PIN keeps them signed in while other people use the device. */
export interface PinHolder {
  me: Me;
  centreId: string;
  language: Language;
  pin: PinHash;
  wrongTries: number;
}

/** Each of these is by user. */
interface Secrets {
  signIns: Record<string, SignIn>;
  holders: Record<string, PinHolder>;
  /** What lets a signed-out person's queued writes still be delivered. */
  deliveryTokens: Record<string, string>;
}

/** These people keep only their delivery tokens. */
function without(userIds: string[], secrets: Secrets): Secrets {
  const { signIns, holders, deliveryTokens } = secrets;
  return {
    signIns: omit(signIns, userIds),
    holders: omit(holders, userIds),
    deliveryTokens: {
      ...deliveryTokens,
      ...mapValues(pick(signIns, userIds), ended => ended.delivery_token),
    },
  };
}

function including(signIn: SignIn, secrets: Secrets): Secrets {
  return {
    ...secrets,
    signIns: { ...secrets.signIns, [signIn.user_id]: signIn },
  };
}

export class Credentials {
  readonly holdersStored = new Emitter<PinHolder[]>();
  private readonly turn = new Mutex();

  constructor(private readonly vault: Vault) {}

  /** Asked for by user, so that nothing is ever sent with somebody else's token. */
  async signInOf(userId: string): Promise<SignIn | null> {
    return (await this.read()).signIns[userId] ?? null;
  }

  async deliveryTokenOf(userId: string): Promise<string | undefined> {
    return (await this.read()).deliveryTokens[userId];
  }

  async holders(): Promise<PinHolder[]> {
    return Object.values((await this.read()).holders);
  }

  /** Ends, and resolves to, every sign-in but those of other people who have a PIN. */
  async replaceSignIn(next: SignIn | null): Promise<SignIn[]> {
    let ended: SignIn[] = [];
    await this.update(secrets => {
      ended = Object.values(secrets.signIns).filter(
        ({ user_id }) => !secrets.holders[user_id] || user_id === next?.user_id,
      );
      const leavers = ended
        .map(({ user_id }) => user_id)
        .filter(userId => !secrets.holders[userId]);
      const rest = without(leavers, secrets);
      return next ? including(next, rest) : rest;
    });
    return ended;
  }

  async endSignIn(userId: string): Promise<void> {
    await this.update(secrets => without([userId], secrets));
  }

  async forgetEveryone(): Promise<void> {
    await this.update(() => ({ signIns: {}, holders: {}, deliveryTokens: {} }));
  }

  /** Does nothing if the person signed out, or another tab rotated, in the meantime. */
  async rotate(spent: SignIn, signIn: SignIn): Promise<void> {
    await this.update(secrets =>
      secrets.signIns[spent.user_id]?.refresh_token === spent.refresh_token
        ? including(signIn, secrets)
        : secrets,
    );
  }

  /** Resolves to the holder as stored. A PIN never outlives its sign-in. */
  async changeHolder(
    userId: string,
    change: (holder: PinHolder | undefined) => PinHolder | undefined,
  ): Promise<PinHolder | undefined> {
    const stored = await this.update(secrets => {
      const holder = secrets.signIns[userId] && change(secrets.holders[userId]);
      return holder
        ? { ...secrets, holders: { ...secrets.holders, [userId]: holder } }
        : secrets;
    });
    return stored.holders[userId];
  }

  async keepDeliveryTokensOf(userIds: string[]): Promise<void> {
    await this.update(secrets => ({
      ...secrets,
      deliveryTokens: pick(secrets.deliveryTokens, userIds),
    }));
  }

  private async read(): Promise<Secrets> {
    // Version 0.1 stored a single `signIn`.
    const { signIn, ...stored } = JSON.parse(
      (await this.vault.read()) ?? '{}',
    ) as Partial<Secrets> & { signIn?: SignIn | null };
    const secrets = { signIns: {}, holders: {}, deliveryTokens: {}, ...stored };
    return signIn ? including(signIn, secrets) : secrets;
  }

  private async update(
    change: (secrets: Secrets) => Secrets,
  ): Promise<Secrets> {
    await this.turn.acquire();
    try {
      const before = await this.read();
      const after = change(before);
      const json = JSON.stringify(after);
      if (json !== JSON.stringify(before)) {
        await this.vault.write(json);
        this.holdersStored.emit(Object.values(after.holders));
      }
      return after;
    } finally {
      this.turn.release();
    }
  }
}
