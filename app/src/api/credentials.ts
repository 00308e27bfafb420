import type { SignIn } from '@santun/domain/accounts';
import { Mutex, pick } from 'es-toolkit';

export interface Vault {
  read(): Promise<string | null>;
  write(secrets: string): Promise<void>;
}

interface Secrets {
  signIn: SignIn | null;
  /** By user: what lets a signed-out person's queued writes still be delivered. */
  deliveryTokens: Record<string, string>;
}

export class Credentials {
  private readonly turn = new Mutex();

  constructor(private readonly vault: Vault) {}

  /** Asked for by user, so that nothing is ever sent with somebody else's token. */
  async signInOf(userId: string): Promise<SignIn | null> {
    const { signIn } = await this.read();
    return signIn?.user_id === userId ? signIn : null;
  }

  async deliveryTokenOf(userId: string): Promise<string | undefined> {
    return (await this.read()).deliveryTokens[userId];
  }

  /** Whoever was signed in before keeps only their delivery token. */
  replaceSignIn(next: SignIn | null): Promise<void> {
    return this.update(({ signIn, deliveryTokens }) => ({
      signIn: next,
      deliveryTokens: signIn
        ? { ...deliveryTokens, [signIn.user_id]: signIn.delivery_token }
        : deliveryTokens,
    }));
  }

  /** Does nothing if the person signed out, or another tab rotated, in the meantime. */
  rotate(spent: SignIn, signIn: SignIn): Promise<void> {
    return this.update(secrets =>
      secrets.signIn?.refresh_token === spent.refresh_token
        ? { ...secrets, signIn }
        : secrets,
    );
  }

  keepDeliveryTokensOf(userIds: string[]): Promise<void> {
    return this.update(secrets => ({
      ...secrets,
      deliveryTokens: pick(secrets.deliveryTokens, userIds),
    }));
  }

  private async read(): Promise<Secrets> {
    const stored = await this.vault.read();
    return stored
      ? (JSON.parse(stored) as Secrets)
      : { signIn: null, deliveryTokens: {} };
  }

  private async update(change: (secrets: Secrets) => Secrets): Promise<void> {
    await this.turn.acquire();
    try {
      const before = await this.read();
      const after = JSON.stringify(change(before));
      if (after !== JSON.stringify(before)) await this.vault.write(after);
    } finally {
      this.turn.release();
    }
  }
}
