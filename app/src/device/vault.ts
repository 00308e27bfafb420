import { retry } from 'es-toolkit';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Vault } from '../api/credentials.ts';

const service = 'my.santun.app.credentials';

// The keystore is slow on a cheap phone, and every request needs a token.
let remembered: Promise<string | null> | undefined;
let isUnreadable = false;

/** Android's keystore can lose its key. The entry then counts as empty, so that people can sign in again. */
async function load(): Promise<string | null> {
  try {
    const stored = await retry(() => getGenericPassword({ service }), {
      retries: 3,
      delay: 500,
    });
    return stored ? stored.password : null;
  } catch {
    isUnreadable = true;
    return null;
  }
}

export const vault: Vault = {
  read: () => (remembered ??= load()),
  async write(secrets) {
    if (isUnreadable) await resetGenericPassword({ service });
    await setGenericPassword('santun', secrets, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    isUnreadable = false;
    remembered = Promise.resolve(secrets);
  },
};
